/** Calls about her account, such as signing out and deleting it. They reject with an ApiFailure. */
import type { Operator } from '../../../contract/auth';
import type { Api } from '../../services/sync/api';
import { ApiFailure, failedWith } from '../../services/sync/failure';
import { readToken } from '../../services/sync/token';
import type { Device } from '../../types/device';
import { saveNow } from '../persistence/saveNow';
import {
  accountDeleted,
  deletionAwaited,
  signedOut,
  signInLapsed,
} from '../slices/accountSlice';
import { deletionConfirmedLate } from '../slices/dataNoticesSlice';
import type { AppThunk } from '../types';

export async function connect(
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

/** If the server cannot be told, it keeps the hash of a token that nobody has. */
export const revokeToken = (device: Device, token: string): Promise<void> =>
  connect(device, token)
    .then((api) => api.signOut())
    .catch(() => undefined);

interface AccountAccess {
  api: Api;
  accountId: string;
  /** False once she has signed out or the work was called off. Replies are then ignored. */
  isCurrent(): boolean;
}

/** Does `work` with her token, if she is signed in. A 401 signs her out. */
export const withAccount =
  (
    work: (access: AccountAccess) => Promise<void>,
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
    const token = await readToken(device.tokenStore, accountId);
    try {
      if (!token) {
        throw new ApiFailure('unauthorised');
      }
      await work({ api: await connect(device, token, signal), accountId, isCurrent });
    } catch (error) {
      if (failedWith(error, 'unauthorised') && isCurrent()) {
        if (getState().account.deletionUnconfirmed && token) {
          dispatch(accountDeleted());
          dispatch(deletionConfirmedLate());
        } else {
          dispatch(signInLapsed());
        }
        await discardToken(device);
      }
      throw error;
    }
  };

export const requestCode =
  (email: string): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, device) =>
    (await connect(device)).requestCode(email);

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
      await revokeToken(device, token);
    }
  };

export const signOutOthers = (): AppThunk<Promise<void>> =>
  withAccount(({ api }) => api.signOutOthers());

export const fetchOperator =
  (): AppThunk<Promise<Operator>> => async (_dispatch, _getState, device) =>
    (await connect(device)).operator();

/** If the answer is lost, the next refusal of her token shows that the account did go. */
export const deleteAccount =
  (): AppThunk<Promise<void>> => async (dispatch, getState, device) => {
    if (!device.online.get()) {
      throw new ApiFailure('unreachable');
    }
    const isRepeat = getState().account.deletionUnconfirmed;
    dispatch(deletionAwaited(true));
    await dispatch(saveNow());
    await dispatch(
      withAccount(async ({ api }) => {
        await api.deleteAccount().catch((error) => {
          if (!isRepeat && failedWith(error, 'unauthorised')) {
            dispatch(deletionAwaited(false));
          }
          throw error;
        });
        dispatch(accountDeleted());
        await dispatch(saveNow());
        await discardToken(device);
      })
    ).catch((error) => {
      if (!getState().account.owner?.deleted) {
        throw error;
      }
      // Her earlier try had worked. Settings tells her now, so this takes the notice off Today.
      dispatch(accountDeleted());
    });
  };
