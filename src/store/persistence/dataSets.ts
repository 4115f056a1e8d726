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
  readAll,
  removeAll,
  STORE_NAMES,
  type StoredKeys,
} from './keys';
import { SLICES } from './slices';
import { likelyOwner, type Owner } from '../../services/sync/ownership';
import type { Stores } from '../../types/device';
import type { Profile } from '../../types/records';
import type { AccountState } from '../slices/accountSlice';

export interface SetAside {
  id: string;
  owner: Owner | null;
}

/** Random, so that a launch which wrongly finds storage empty writes over nothing. */
export const newSetId = (): string => uuid().slice(0, 8);

const SET_ID = /\b([\da-f]{8}|old\d+-\d+)\b/;

/** For when no copy of the name can be read. It is the same at each launch, so what she adds stays. */
const SPARE_SET_ID = '00000000';

/** The id is written twice in each store, so that no damage shows her another person's data. */
export async function makeCurrent(stores: Stores, id: string): Promise<void> {
  const entry = { [CURRENT_SET_KEY]: JSON.stringify([id, id]) };
  await stores.backedUp.setMany(entry);
  // The switch has happened by now, whatever becomes of this copy.
  await stores.phoneOnly.setMany(entry).catch(() => undefined);
}

/** None is named until one has been set aside. Before that, only a wrongly empty launch leaves a second. */
export async function currentSetId(stores: Stores, keys: StoredKeys): Promise<string> {
  const copies = await Promise.all(
    STORE_NAMES.filter((name) => keys[name].includes(CURRENT_SET_KEY)).map(
      async (name) => (await readAll(stores[name], [CURRENT_SET_KEY]))[CURRENT_SET_KEY]
    )
  );
  if (copies.length > 0) {
    return copies.join().match(SET_ID)?.[0] ?? SPARE_SET_ID;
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
  const texts = await backedUp.getMany(
    ids.flatMap((id) => [pageKey(id, 'account'), pageKey(id, 'profile')])
  );
  return ids.map((id) => {
    const [accounts, profiles] = (['account', 'profile'] as const).map((slice) =>
      decodePage(texts[pageKey(id, slice)], SLICES[slice].isRecord)
    );
    const [account] = accounts.records as AccountState[];
    const likely = likelyOwner((profiles.records as Profile[]).at(0));
    const hadAccount = accounts.unread.length > 0 || likely.id !== null;
    return { id, owner: account ? account.owner : hadAccount ? likely : null };
  });
}

/** Its damaged bytes stay. */
export async function removeSet(stores: Stores, id: string): Promise<void> {
  const keys = await listKeys(stores);
  const isPage = (key: string): boolean => {
    const place = parseKey(key);
    return place?.setId === id && place.slice !== 'damaged';
  };
  // Only the backed-up store says that it is there, so after a kill it is still offered.
  for (const name of ['phoneOnly', 'backedUp'] as const) {
    await removeAll(stores[name], keys[name].filter(isPage));
  }
}
