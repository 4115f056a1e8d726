import { act, render, renderHook, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Provider } from 'react-redux';

import { createTestDevice } from '../../../../dev/testing/device';
import { press } from '../../../../dev/testing/render';
import { movementById, movements } from '../../../catalog';
import { DeviceContext } from '../../../hooks/device/useDevice';
import { useGuide } from '../../../hooks/figure/useGuide';
import { createAppStore } from '../../../store';
import { careAnswered } from '../../../store/slices/careSlice';
import { guideChosen, selectGuide } from '../../../store/slices/guideSlice';
import { GuideRow } from '../GuideRow';
import { PregnantGuideOffer } from '../PregnantGuideOffer';

function setUp(...actions) {
  const device = createTestDevice();
  const store = createAppStore(device);
  actions.forEach((action) => store.dispatch(action));
  const wrapper = ({ children }) => (
    <DeviceContext value={device}>
      <Provider store={store}>{children}</Provider>
    </DeviceContext>
  );
  return { store, wrapper, guide: () => selectGuide(store.getState()) };
}

const answered = (...concerns) => careAnswered({ concerns, at: '2027-01-07T09:00:00Z' });

test('she chooses one of five guides', async () => {
  const { wrapper, guide } = setUp();
  render(<GuideRow />, { wrapper });
  await press(/^Your guide/);
  expect(screen.getAllByRole('radio')).toHaveLength(5);
  await press(/^Silver hair/, 'radio');
  await press('Close');
  expect(guide()).toBe('older');
  expect(
    screen.getByRole('button', { name: /Your guide.*Silver hair/ })
  ).toBeOnTheScreen();
});

test('the pregnant guide is offered and not imposed, and leaves with the pregnancy', async () => {
  const { store, wrapper, guide } = setUp(guideChosen('full'), answered('pregnant'));
  render(<PregnantGuideOffer />, { wrapper });
  const seen = [guide()];
  for (let taps = 0; taps < 3; taps++) {
    await press(/pregnant guide/, 'checkbox');
    seen.push(guide());
  }
  expect(seen).toEqual(['full', 'pregnant', 'full', 'pregnant']);

  act(() => void store.dispatch(answered('pregnant', 'knees')));
  expect(guide()).toBe('pregnant');
  act(() => void store.dispatch(answered('knees')));
  expect(guide()).toBe('full');
});

describe('with the pregnant guide chosen', () => {
  function leaderOf(session, place) {
    const { wrapper } = setUp(guideChosen('slim'), guideChosen('pregnant'));
    return renderHook(() => useGuide(session, place), { wrapper }).result.current;
  }

  test('her usual guide leads just those sessions that have something to avoid', () => {
    fc.assert(
      fc.property(fc.subarray(movements, { minLength: 1, maxLength: 8 }), (session) => {
        const isAvoided = session.some(({ avoid }) => avoid.includes('pregnant'));
        expect(leaderOf(session)).toBe(isAvoided ? 'slim' : 'pregnant');
      }),
      { seed: 17, numRuns: 40 }
    );
  });

  test('the pregnant figure never lies on her back in bed', () => {
    expect(leaderOf([movementById('chin-tuck')], 'bed')).toBe('slim');
    expect(leaderOf([movementById('clamshell')], 'bed')).toBe('pregnant');
  });
});
