/** Format 1 showed the records of several accounts together. This gives each a data set. */
import pickBy from 'lodash-es/pickBy';
import uniq from 'lodash-es/uniq';

import type { Format1Data } from './slices';
import { withSessions } from '../../../services/history/sessions';
import { UNKNOWN_OWNER, type Owner } from '../../../services/sync/ownership';
import { accountSlice, type AccountState } from '../../slices/accountSlice';
import type { DataNotice } from '../../slices/dataNoticesSlice';
import { startOver, type SyncedSlices } from '../../sync/reducer';
import type { RootState } from '../../types';

/** Signing out forgot who she was, and deleting the account also cleared its id from the records. */
function lastOwner({ account, profile, sessions }: Format1Data): Owner | null {
  const [first, ...others] = uniq(sessions.flatMap(({ ownerId }) => ownerId ?? []));
  const onlyOneLeft = !account && others.length === 0 ? first : undefined;
  const id = account?.id ?? account?.lapsed?.id ?? profile?.userId ?? onlyOneLeft;
  if (id) {
    return { id, email: account?.email ?? account?.lapsed?.email ?? null };
  }
  return account?.signIns ? UNKNOWN_OWNER : null;
}

/** The first is the one to show. It also gets whatever had no owner. */
export function splitByOwner(data: Format1Data): Partial<RootState>[] {
  const {
    account,
    profile = null,
    routines = {},
    sessions,
    deletions = [],
    ...unsynced
  } = data;
  const owner = lastOwner(data);

  // Starting over fetches the fields and the parked routines that the first release could not use.
  function recordsOf(
    ownerIds: (string | null)[],
    known: Partial<AccountState>,
    dataNotices: DataNotice[] = []
  ): SyncedSlices {
    const isHers = ({ ownerId }: { ownerId: string | null }): boolean =>
      ownerIds.includes(ownerId);
    const slices = {
      profile: profile && ownerIds.includes(profile.userId) ? profile : null,
      routines: pickBy(routines, isHers),
      sessions: withSessions(
        [],
        sessions.filter(isHers).map(({ session }) => session)
      ),
      deletions: deletions.filter(isHers).map(({ ownerId, ...deletion }) => deletion),
      parked: [],
      account: { ...accountSlice.getInitialState(), ...known },
      dataNotices,
    };
    return known.owner?.id ? startOver(slices) : slices;
  }

  const otherIds = uniq([
    profile?.userId ?? null,
    ...[...Object.values(routines), ...sessions, ...deletions].map(
      ({ ownerId }) => ownerId
    ),
  ]).filter((id) => id !== null && id !== owner?.id);
  const notices = [
    account?.lapsed && ({ kind: 'backupStopped' } as const),
    otherIds.length > 0 && ({ kind: 'othersSetAside' } as const),
  ].filter((notice) => !!notice);

  return [
    {
      ...unsynced,
      ...recordsOf(
        [null, owner?.id ?? null],
        { ...account, lapsed: !!account?.lapsed, owner },
        notices
      ),
    },
    ...otherIds.map((id) => recordsOf([id], { owner: { id, email: null } })),
  ];
}
