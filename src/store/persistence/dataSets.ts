/** Which data set is on show, and which are set aside. */
import countBy from 'lodash-es/countBy';
import maxBy from 'lodash-es/maxBy';
import uniq from 'lodash-es/uniq';
import { v4 as uuid } from 'uuid';

import { decodePage } from './encoding';
import {
  CURRENT_SET_KEY,
  listKeys,
  pageKey,
  parseKey,
  removeAll,
  STORE_NAMES,
  type StoredKeys,
} from './keys';
import { SLICES } from './slices';
import { UNKNOWN_OWNER, type Owner } from '../../services/sync/ownership';
import type { Stores } from '../../types/device';
import type { AccountState } from '../slices/accountSlice';

export interface SetAside {
  id: string;
  owner: Owner | null;
}

/** Random, so that a launch which wrongly finds storage empty writes over nothing. */
export const newSetId = (): string => uuid().slice(0, 8);

const SET_ID = /\b([\da-f]{8}|old\d+-\d+)\b/;

/** The id is written twice, so that damage to one copy does not hide her data. */
export const makeCurrent = ({ backedUp }: Stores, id: string): Promise<void> =>
  backedUp.setMany({ [CURRENT_SET_KEY]: JSON.stringify([id, id]) });

/** Until one has been set aside, none is named, and only such a launch can have left a second. */
export async function currentSetId(stores: Stores, keys: StoredKeys): Promise<string> {
  const named = (await stores.backedUp.getMany([CURRENT_SET_KEY]))[CURRENT_SET_KEY];
  if (named || keys.backedUp.includes(CURRENT_SET_KEY)) {
    return named?.match(SET_ID)?.[0] ?? newSetId();
  }
  const sizes = countBy(
    Object.values(keys)
      .flat()
      .flatMap((key) => parseKey(key)?.setId ?? [])
  );
  return maxBy(Object.keys(sizes), (id) => sizes[id]) ?? newSetId();
}

export async function listSetAside(
  { backedUp }: Stores,
  currentId: string
): Promise<SetAside[]> {
  const ids = uniq(
    (await backedUp.getAllKeys())
      .flatMap((key) => parseKey(key) ?? [])
      .filter(
        ({ setId, slice }) =>
          setId !== currentId &&
          ['profile', 'routines', 'sessions', 'deletions'].includes(slice)
      )
      .map(({ setId }) => setId)
  );
  const accounts = await backedUp.getMany(ids.map((id) => pageKey(id, 'account')));
  return ids.map((id) => {
    const text = accounts[pageKey(id, 'account')];
    if (text === null) {
      return { id, owner: null };
    }
    const [account] = decodePage(text, SLICES.account.isRecord).records as AccountState[];
    return { id, owner: account ? account.owner : UNKNOWN_OWNER };
  });
}

/** Its damaged bytes stay. */
export async function removeSet(stores: Stores, id: string): Promise<void> {
  const keys = await listKeys(stores);
  const isPage = (key: string): boolean => {
    const place = parseKey(key);
    return place?.setId === id && place.slice in SLICES;
  };
  for (const name of STORE_NAMES) {
    await removeAll(stores[name], keys[name].filter(isPage));
  }
}
