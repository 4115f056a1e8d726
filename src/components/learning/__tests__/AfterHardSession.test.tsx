import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createTestDevice } from '../../../../dev/testing/device';
import { createPlanStore, itemsOf } from '../../../../dev/testing/plans';
import { press } from '../../../../dev/testing/render';
import { sessionOn } from '../../../../dev/testing/sessions';
import { DeviceContext } from '../../../hooks/device/useDevice';
import { selectLimits } from '../../../store/selectors/plans';
import { sessionStored } from '../../../store/slices/sessionsSlice';
import { AfterHardSession } from '../AfterHardSession';

const OFFER = /^Was it one movement/;
const ADVICE = /worth seeing a doctor or a physiotherapist/;
const items = itemsOf('hip-circles ankle-circles sphinx').map((item, at) => ({
  ...item,
  outcome: ['done', 'skipped', 'not_reached'][at],
}));

/** Her sessions, one a day. It is shown for the last. */
function showAfter(...ratings) {
  const store = createPlanStore();
  const sessions = ratings.map((rating, at) =>
    sessionOn(`2027-01-0${at + 1}`, { items, ...rating })
  );
  sessions.forEach((session) => store.dispatch(sessionStored(session)));
  render(
    <DeviceContext value={createTestDevice()}>
      <Provider store={store}>
        <AfterHardSession session={sessions.at(-1)} />
      </Provider>
    </DeviceContext>
  );
  return store;
}

it('stays away after a session that was not hard', () => {
  showAfter({ feeling: 2, effort: 'right' });
  expect(screen.toJSON()).toBeNull();
});

it.each([{ effort: 'much' }, { feeling: 1 }])(
  'after %j, eases or leaves out a movement that she reached',
  async (rating) => {
    const store = showAfter({ feeling: 1 }, rating);
    expect(screen.queryByText(ADVICE)).toBeNull();
    await press(OFFER);
    expect(screen.queryByText('Sphinx')).toBeNull();
    await press('Gentler: Hip circles', 'checkbox');
    await press('Leave out: Ankle circles', 'checkbox');
    expect(selectLimits(store.getState())).toMatchObject({
      gentler: { 'hip-circles': true },
      leftOut: ['ankle-circles'],
    });
  }
);

it('suggests seeing someone after the third "Rough" in a row', () => {
  showAfter({ feeling: 1 }, { feeling: 1 }, { feeling: 1 });
  expect(screen.getByText(ADVICE)).toBeOnTheScreen();
});
