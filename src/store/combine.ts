/** Adds a data set that was set aside to the one on show. Where they cannot merge, the one on show stands. */
import { createAction } from '@reduxjs/toolkit';
import mapValues from 'lodash-es/mapValues';
import orderBy from 'lodash-es/orderBy';
import pickBy from 'lodash-es/pickBy';
import union from 'lodash-es/union';
import unionBy from 'lodash-es/unionBy';

import type { Adjustments } from './slices/adjustmentsSlice';
import { guideSlice, type GuideChoice } from './slices/guideSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { startOver, type SyncedSlices } from './sync/reducer';
import { KINDS } from '../../contract/records';
import { LOCAL } from '../services/sync/library';
import { mergeRecords } from '../services/sync/merge';
import type { Care } from '../types/care';
import type { Preferences } from '../types/player';
import type { PostureCheckin } from '../types/posture';

interface Combinable extends SyncedSlices {
  checkins: PostureCheckin[];
  strayPhotos: string[];
  care: Care;
  adjustments: Adjustments;
  preferences: Preferences;
  guide: GuideChoice;
}

/** A setting that is still at its default here gives way. */
const chosenOver = <Settings extends object>(
  other: Settings,
  here: Settings,
  defaults: Settings
): Settings => ({
  ...other,
  ...pickBy(here, (value, name) => value !== defaults[name as keyof Settings]),
});

export const recordsBroughtBack = createAction<Combinable>('storage/recordsBroughtBack');

export function combine<State extends Combinable>(
  state: State,
  other: Combinable
): State {
  const deletions = unionBy(state.deletions, other.deletions, 'id');
  const merged = KINDS.reduce(
    (soFar, kind) => {
      const markers = other.deletions
        .filter((deletion) => deletion.kind === kind)
        .map((deletion) => ({ ...deletion, deleted: true as const }));
      return {
        ...soFar,
        ...mergeRecords(soFar, kind, [...LOCAL[kind].list(other), ...markers]).library,
      };
    },
    startOver({ ...state, deletions })
  );

  return {
    // What she has not set here, such as a reminder, is taken from there.
    ...(mapValues(
      startOver(merged),
      (slice, name) => slice ?? other[name as keyof Combinable]
    ) as State),
    account: { ...merged.account, asks: merged.account.asks + 1 },
    preferences: chosenOver(
      other.preferences,
      state.preferences,
      preferencesSlice.getInitialState()
    ),
    guide: chosenOver(other.guide, state.guide, guideSlice.getInitialState()),
    dataNotices: [
      ...state.dataNotices,
      ...other.dataNotices.filter(({ kind }) => kind === 'damaged'),
    ],
    checkins: orderBy(unionBy(state.checkins, other.checkins, 'id'), 'takenAt', 'desc'),
    strayPhotos: union(state.strayPhotos, other.strayPhotos),
    care: {
      ...state.care,
      concerns: union(state.care.concerns, other.care.concerns),
      answeredAt: state.care.answeredAt ?? other.care.answeredAt,
    },
    adjustments: mapValues(state.adjustments, (hers, name: keyof Adjustments) => ({
      ...other.adjustments[name],
      ...hers,
    })),
  };
}
