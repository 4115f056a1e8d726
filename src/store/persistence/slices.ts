/** Where and how each slice is stored. A slice that is missing here does not compile. */
import keyBy from 'lodash-es/keyBy';
import orderBy from 'lodash-es/orderBy';
import * as z from 'zod/mini';

import { paged, single, sorted, type Encoding } from './encoding';
import {
  keptCheckpointSchema,
  keptProfileSchema,
  keptRoutineSchema,
  keptSessionSchema,
  keptSuggestionSchema,
} from './schemas';
import { newestFirst } from '../../services/history/sessions';
import { deletionSchema, parkedSchema } from '../../services/sync/library';
import { entitlementSchema } from '../../types/billing';
import { careSchema } from '../../types/care';
import type { StoreName } from '../../types/device';
import { preferencesSchema } from '../../types/player';
import { checkinSchema } from '../../types/posture';
import type { Session } from '../../types/records';
import { reminderSchema } from '../../types/reminder';
import { accountSchema } from '../slices/accountSlice';
import { adjustmentsSchema } from '../slices/adjustmentsSlice';
import { dataNoticeSchema } from '../slices/dataNoticesSlice';
import { guideSchema } from '../slices/guideSlice';
import type { RootState } from '../types';

export type SliceName = keyof RootState;

export interface StoredSlice<Value = unknown> extends Encoding<Value> {
  store: StoreName;
}

const storedIn =
  (store: StoreName) =>
  <Value>(encoding: Encoding<Value>): StoredSlice<Value> => ({ ...encoding, store });
const backedUp = storedIn('backedUp');
const phoneOnly = storedIn('phoneOnly');

const thirdOfMonth = ({ localDay }: Session): string =>
  localDay[8] === '3' ? `${localDay.slice(0, 8)}2` : localDay.slice(0, 9);

const table: { [Name in SliceName]: StoredSlice<RootState[Name]> } = {
  sessions: backedUp(sorted(keptSessionSchema, thirdOfMonth, newestFirst)),
  routines: backedUp(
    paged(
      keptRoutineSchema,
      ({ id }) => id[0],
      (all) => keyBy(all, 'id')
    )
  ),
  deletions: backedUp(
    paged(
      deletionSchema,
      ({ id }) => id[0],
      (all) => all
    )
  ),
  parked: backedUp(
    paged(
      parkedSchema,
      ({ change }) => change.id[0],
      (all) => all
    )
  ),
  profile: backedUp(single(z.nullable(keptProfileSchema))),
  account: backedUp(single(accountSchema)),
  adjustments: backedUp(single(adjustmentsSchema)),
  preferences: backedUp(single(preferencesSchema)),
  reminder: backedUp(single(z.nullable(reminderSchema))),
  entitlement: backedUp(single(z.nullable(entitlementSchema))),

  // Whatever shows her body or her concerns, or is true of this phone alone.
  checkins: phoneOnly(
    paged(
      checkinSchema,
      ({ id }) => id,
      (all) => orderBy(all, 'takenAt', 'desc')
    )
  ),
  strayPhotos: phoneOnly(single(z.array(z.string()))),
  care: phoneOnly(single(careSchema)),
  guide: phoneOnly(single(guideSchema)),
  checkpoint: phoneOnly(single(z.nullable(keptCheckpointSchema))),
  suggestion: phoneOnly(single(z.nullable(keptSuggestionSchema))),
  dataNotices: phoneOnly(single(z.array(dataNoticeSchema))),
};

export const SLICES: Record<SliceName, StoredSlice> = table;
export const SLICE_NAMES = Object.keys(table) as SliceName[];
