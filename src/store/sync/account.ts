/** Signing in and out, and deleting the account. They reject with an ApiFailure. */
import type { Operator } from '../../../contract/auth';
import type { Api } from '../../services/sync/api';
import { ApiFailure, failedWith } from '../../services/sync/failure';
import { keepToken, readToken } from '../../services/sync/token';
import type { Device } from '../../types/device';
import { saveNow } from '../persistence/saveNow';
import {
  accountDeleted,
  signedIn,
  signedOut,
  signInLapsed,
} from '../slices/accountSlice';
import type { AppThunk } from '../types';

async function connect(
  { apiUrl }: Device,
  token?: string,
  signal?: AbortSignal
): Promise<Api> {
  // In a browser the module is fetched, which can fail like any request.
  const loaded = await import('../../services/sync/api').catch(() => null);
  if (!loaded || apiUrl === null) {
    throw new ApiFailure('unreachable');
  }
  return loaded.createApi(apiUrl, token, signal);
}

/** If the keychain refuses, the next launch discards the token. */
export const discardToken = ({ tokenStore, crashReports }: Device): Promise<void> =>
  tokenStore.clear().catch((error) => crashReports.report(error));

interface Visit {
  api: Api;
  accountId: string;
  /** False once she has signed out or the work was called off. Replies are then ignored. */
  isCurrent(): boolean;
}

/** Does `work` with her token, if she is signed in. A 401 signs her out. */
export const withAccount =
  (
    work: (visit: Visit) => Promise<void>,
    signal?: AbortSignal
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, device) => {
    const { id: accountId, signIns } = getState().account;
    if (accountId === null) {
      return;
    }
    const isCurrent = (): boolean => {
      const { account } = getState();
      return !signal?.aborted && account.id !== null && account.signIns === signIns;
    };
    try {
      const token = await readToken(device.tokenStore, accountId);
      if (!token) {
        throw new ApiFailure('unauthorised');
      }
      await work({ api: await connect(device, token, signal), accountId, isCurrent });
    } catch (error) {
      if (failedWith(error, 'unauthorised') && isCurrent()) {
        dispatch(signInLapsed());
        await discardToken(device);
      }
      throw error;
    }
  };

export const requestCode =
  (email: string): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, device) =>
    (await connect(device)).requestCode(email);

export const signIn =
  (email: string, code: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, device) => {
    const credentials = await (await connect(device)).verify(email, code);
    await keepToken(device.tokenStore, credentials);
    const { lapsed } = getState().account;
    // Her address has a new id, so the old account was deleted from another phone.
    if (lapsed?.email === email && lapsed.id !== credentials.accountId) {
      dispatch(accountDeleted(lapsed.id));
    }
    dispatch(signedIn({ id: credentials.accountId, email }));
    await dispatch(saveNow());
  };

/** Takes effect at once, offline too, and never rejects. */
export const signOut =
  (): AppThunk<Promise<void>> => async (dispatch, getState, device) => {
    const { id } = getState().account;
    if (id === null) {
      return;
    }
    dispatch(signedOut());
    const token = await readToken(device.tokenStore, id).catch(() => undefined);
    await discardToken(device);
    if (token) {
      // If the server cannot be told, it keeps the hash of a token that nobody has.
      await connect(device, token)
        .then((api) => api.signOut())
        .catch(() => undefined);
    }
  };

export const signOutOthers = (): AppThunk<Promise<void>> =>
  withAccount(({ api }) => api.signOutOthers());

export const fetchOperator =
  (): AppThunk<Promise<Operator>> => async (_dispatch, _getState, device) =>
    (await connect(device)).operator();

export const deleteAccount =
  (): AppThunk<Promise<void>> => (dispatch, _getState, device) =>
    dispatch(
      withAccount(async ({ api, accountId }) => {
        await api.deleteAccount();
        dispatch(accountDeleted(accountId));
        await dispatch(saveNow());
        await discardToken(device);
      })
    );
