/** Opens the whole app on a session that has been started, for the Player's and Finish's tests. */
import { act } from '@testing-library/react-native';

import { createTestClock, createTestDevice } from './device';
import { diskOf, launch, stateIn } from './launch';
import { renderApp } from './render';
import { UNANSWERED } from '../../src/services/profile/answers';
import { saveAnswers } from '../../src/store/thunks/profile';
import { startSession } from '../../src/store/thunks/startSession';

export async function openWithSession(plan, ...actions) {
  let time = 1000;
  const device = createTestDevice({
    clock: { ...createTestClock(), monotonic: () => time },
  });
  const app = await launch(device);
  await app.save(saveAnswers(UNANSWERED), startSession(plan), ...actions);
  await app.storage.close();
  renderApp(device);
  return {
    device,
    /** The Player's time moves only by this. */
    pass: (seconds) =>
      act(async () => {
        time += seconds * 1000;
        await new Promise((resolve) => setTimeout(resolve, 50));
      }),
    /** What a launch would find if the app were killed now. */
    stored: () => stateIn(diskOf(device)),
  };
}
