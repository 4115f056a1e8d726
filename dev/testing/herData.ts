/** Actions that give a store some of everything that she can keep. */
import { sessionOn } from './sessions';
import { builtinRoutines } from '../../src/catalog';
import { OUTLINE_FRAME, OUTLINE_LANDMARKS } from '../../src/services/posture/dots';
import { measuresOf } from '../../src/services/posture/measures';
import { UNANSWERED } from '../../src/services/profile/answers';
import { checkpointSaved } from '../../src/store/slices/checkpointSlice';
import { sessionStored } from '../../src/store/slices/sessionsSlice';
import { answerCare } from '../../src/store/thunks/care';
import { saveCheckin } from '../../src/store/thunks/checkins';
import { planFor } from '../../src/store/thunks/plans';
import { saveAnswers } from '../../src/store/thunks/profile';
import { saveRoutine } from '../../src/store/thunks/routines';
import { startSession } from '../../src/store/thunks/startSession';
import { refreshSuggestion } from '../../src/store/thunks/suggestion';

export const READING = {
  photoSizes: { front: OUTLINE_FRAME, side: OUTLINE_FRAME },
  landmarks: OUTLINE_LANDMARKS,
  facing: 'left',
  ...measuresOf(OUTLINE_LANDMARKS, 'left'),
};

/** Matches her concerns, whatever follows from them, and her dots. */
export const HEALTH_DATA =
  /"knees"|pregnant|dizziness|cautions"|objections|"gentler":true|leftShoulder|TiltDeg/;

const freePlan = planFor({
  routineId: builtinRoutines.find(({ premium }) => !premium).id,
});

export const checkIn = async (dispatch, _getState, { photos }) =>
  dispatch(
    saveCheckin({
      photos: { front: await photos.pick(), side: await photos.pick() },
      reading: READING,
    })
  );

export function playTwoMinutes(dispatch, getState) {
  dispatch(startSession(dispatch(freePlan)));
  const { checkpoint } = getState();
  dispatch(
    checkpointSaved({
      ...checkpoint,
      progress: { ...checkpoint.progress, active: 120_000 },
    })
  );
}

export async function fillEverySlice(dispatch) {
  dispatch(answerCare(['knees', 'pregnant', 'dizziness']));
  dispatch(saveAnswers({ ...UNANSWERED, focus: 'unwind' }));
  // A plan's items carry her concerns, as they do when she edits a routine that she has open.
  dispatch(
    saveRoutine({
      id: crypto.randomUUID(),
      title: 'Mine',
      items: dispatch(freePlan).items,
    })
  );
  dispatch(sessionStored(sessionOn('2027-01-05', { note: 'Private' })));
  dispatch(refreshSuggestion({ day: '2027-01-07', premium: false }));
  dispatch(playTwoMinutes);
  await dispatch(checkIn);
}
