/** What each slice must look like to count as readable. */
import { AREAS, FOCUSES, LENGTHS, SIDES, TARGET_LIMITS } from '../../../contract/values';
import type { Entitlement } from '../../types/billing';
import type { Checkpoint } from '../../types/player';
import type { PostureCheckin } from '../../types/posture';
import type { CustomRoutine, MovementTarget, Profile } from '../../types/records';
import { rootReducer } from '../rootReducer';
import type { KeptSuggestion } from '../slices/suggestionSlice';
import type { RootState } from '../types';
import {
  isDate,
  isFlag,
  isNumber,
  isObject,
  isText,
  like,
  listOf,
  oneOf,
  orNull,
  recordOf,
  withFields,
  type Check,
} from './checks';
import { isPage } from './sessionRows';

const syncable = {
  id: isText,
  editCount: isNumber,
  updatedAt: isText,
  syncedAt: orNull(isText),
};

const areAreas = listOf(oneOf(AREAS));

const areItems = listOf(
  withFields<MovementTarget>({
    movementId: isText,
    targetType: oneOf(Object.keys(TARGET_LIMITS)),
    target: isNumber,
    side: oneOf(SIDES),
  })
);

const isRoutine = withFields<CustomRoutine>({
  id: isText,
  title: isText,
  items: areItems,
});

const recordChecks: Partial<Record<keyof RootState, Check>> = {
  sessions: isPage,
  profile: orNull(
    withFields<Profile>({
      ...syncable,
      focus: oneOf(FOCUSES),
      areas: areAreas,
      preferredMinutes: oneOf(LENGTHS),
      noFloor: isFlag,
      leftOut: listOf(isText),
    })
  ),
  routines: recordOf(
    withFields<CustomRoutine>({
      ...syncable,
      title: isText,
      areas: areAreas,
      items: areItems,
      createdAt: isText,
    })
  ),
  checkins: listOf(
    withFields<PostureCheckin>({
      id: isText,
      takenAt: isText,
      localTime: isObject,
      frontPhotoPath: isText,
      sidePhotoPath: isText,
      photoSizes: isObject,
      landmarks: isObject,
    })
  ),
  checkpoint: orNull(
    withFields<Checkpoint>({
      sessionId: isText,
      plan: isObject,
      startedAt: isDate,
      localDay: isDate,
      progress: isObject,
    })
  ),
  suggestion: orNull(withFields<KeptSuggestion>({ routine: isRoutine })),
  entitlement: orNull(withFields<Entitlement>({ premium: isFlag, checkedAt: isText })),
};

const initialState = rootReducer(undefined, { type: 'storage/defaults' });

export const sliceChecks: Record<string, Check> = {
  ...Object.fromEntries(
    Object.entries(initialState).map(([name, initial]) => [name, like(initial)])
  ),
  ...recordChecks,
};
