/** Calls to the server. It brings axios along, so load it with `import()`. */
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import type { ZodMiniType } from 'zod/mini';

import { ApiFailure } from './failure';
import { BYTES_A_REQUEST } from './unsent';
import { ERROR_STATUSES, type ErrorCode } from '../../../contract/api';
import {
  credentialsSchema,
  operatorSchema,
  type Credentials,
  type Operator,
} from '../../../contract/auth';
import type { Change } from '../../../contract/ranking';
import { pushPath, type Kind } from '../../../contract/records';
import {
  pageSchema,
  receiptSchema,
  type Cursor,
  type Page,
  type Receipt,
} from '../../../contract/sync';

const TIMEOUT_MS = 10_000;
const NO_CONTENT = 204;

/** Every call rejects with an ApiFailure. */
export interface Api {
  requestCode(email: string): Promise<void>;
  verify(email: string, code: string): Promise<Credentials>;
  signOut(): Promise<void>;
  signOutOthers(): Promise<void>;
  operator(): Promise<Operator>;
  deleteAccount(): Promise<void>;
  push(kind: Kind, changes: Change[]): Promise<Receipt>;
  pull(cursor: Cursor): Promise<Page>;
}

function failureOf({ response }: AxiosError<{ error?: ErrorCode } | null>): ApiFailure {
  const named = response?.data?.error;
  // A status alone proves nothing: a hotel's Wi-Fi page can answer 401 too.
  const code = named && ERROR_STATUSES[named] === response.status ? named : 'unreachable';
  return new ApiFailure(code, 1000 * (Number(response?.headers['retry-after']) || 0));
}

export function createApi(baseURL: string, token?: string, signal?: AbortSignal): Api {
  const http = axios.create({
    baseURL,
    signal,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  http.interceptors.response.use(null, (error) => Promise.reject(failureOf(error)));

  // Both check the reply, because a hotel's Wi-Fi page answers 200 to anything.
  async function tell(request: AxiosRequestConfig): Promise<void> {
    if ((await http.request(request)).status !== NO_CONTENT) {
      throw new ApiFailure('unreachable');
    }
  }

  async function ask<Reply>(
    schema: ZodMiniType<Reply>,
    request: AxiosRequestConfig
  ): Promise<Reply> {
    const reply = schema.safeParse((await http.request(request)).data);
    if (!reply.success) {
      throw new ApiFailure('unreachable');
    }
    return reply.data;
  }

  return {
    requestCode: (email) =>
      tell({ method: 'POST', url: '/auth/request-code', data: { email } }),
    verify: (email, code) =>
      ask(credentialsSchema, {
        method: 'POST',
        url: '/auth/verify',
        data: { email, code },
      }),
    signOut: () => tell({ method: 'POST', url: '/auth/sign-out' }),
    signOutOthers: () => tell({ method: 'POST', url: '/auth/sign-out-others' }),
    operator: () => ask(operatorSchema, { url: '/operator' }),
    deleteAccount: () => tell({ method: 'DELETE', url: '/account' }),
    push: (kind, changes) =>
      ask(receiptSchema, { method: 'PUT', url: pushPath(kind), data: { changes } }),
    pull: ({ revision: since, after }) =>
      ask(pageSchema, {
        url: '/sync/changes',
        params: { since, after, maxBytes: BYTES_A_REQUEST },
      }),
  };
}
