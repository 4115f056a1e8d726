/** Holds a check-in being made. Its temporary photos go when it does, saved or not. */
import { type Dispatch, useEffect, useReducer } from 'react';

import {
  type Draft,
  type DraftEvent,
  NEW_DRAFT,
  updateDraft,
} from '../../services/posture/draft';
import { useDevice } from '../device/useDevice';

export function useCheckinDraft(): [Draft, Dispatch<DraftEvent>] {
  const { photos, crashReports } = useDevice();
  useEffect(
    () => () => {
      photos.files.sweepTemporary().catch(crashReports.report);
    },
    [photos, crashReports]
  );
  return useReducer(updateDraft, NEW_DRAFT);
}
