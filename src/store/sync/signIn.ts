/** Signing in. Nothing is stored, shown or sent until it is clear whose records the phone holds. */
import { connect, revokeToken, signOut } from './account';
import { selectHasRecords } from './selectors';
import {
  signInQuestion,
  UNKNOWN_OWNER,
  type Identity,
  type SignInQuestion,
} from '../../services/sync/ownership';
import { keepToken } from '../../services/sync/token';
import { loadData } from '../persistence/loadData';
import { saveNow } from '../persistence/saveNow';
import type { StorageManager } from '../persistence/storageManager';
import { signedIn } from '../slices/accountSlice';
import type { AppThunk } from '../types';

/** Held in memory alone. */
export interface VerifiedSignIn extends Identity {
  token: string;
  question: SignInQuestion | null;
  /** The id of her own data set, if that is set aside on this phone. */
  setAsideId: string | undefined;
}

export const verifyCode =
  (
    storage: StorageManager,
    email: string,
    code: string
  ): AppThunk<Promise<VerifiedSignIn>> =>
  async (_dispatch, getState, device) => {
    const others = await storage
      .listSetAside()
      .catch(() => [{ id: '', owner: UNKNOWN_OWNER }]);
    const { accountId: id, token } = await (await connect(device)).verify(email, code);
    const state = getState();
    const question = selectHasRecords(state)
      ? signInQuestion(
          { id, email },
          state.account.owner,
          others.map(({ owner }) => owner)
        )
      : null;
    const hers = others.find(({ owner }) => owner?.id === id);
    // Records that cannot be read must not keep her from those in her account.
    const opens = hers && (await loadData(device.storage, hers.id).catch(() => null));
    return {
      id,
      email,
      token,
      question,
      setAsideId: opens ? hers.id : undefined,
    };
  };

/** Unless `keepRecords`, those on show are set aside. Her own come back either way. */
export const finishSignIn =
  (
    storage: StorageManager,
    { id, email, token, setAsideId }: VerifiedSignIn,
    keepRecords: boolean
  ): AppThunk<Promise<'same data' | 'other data'>> =>
  async (dispatch, getState, device) => {
    await keepToken(device.tokenStore, { accountId: id, token });
    const stays = selectHasRecords(getState())
      ? keepRecords
      : !setAsideId && getState().account.owner === null;
    if (!stays) {
      await storage.switchTo({ setId: setAsideId, firstAction: signedIn({ id, email }) });
      return 'other data';
    }
    dispatch(signedIn({ id, email }));
    await dispatch(saveNow());
    if (setAsideId) {
      // If they cannot be read now, Settings goes on offering them.
      await storage.bringBack(setAsideId).catch(() => undefined);
    }
    return 'same data';
  };

/** For when she leaves without answering. */
export const abandonSignIn =
  ({ token }: VerifiedSignIn): AppThunk<Promise<void>> =>
  (_dispatch, _getState, device) =>
    revokeToken(device, token);

/** If they cannot be hidden she stays signed in, and so sees why. */
export const signOutAndHide =
  (storage: StorageManager): AppThunk<Promise<void>> =>
  (dispatch) =>
    storage.switchTo({ beforeClosing: () => void dispatch(signOut()) });
