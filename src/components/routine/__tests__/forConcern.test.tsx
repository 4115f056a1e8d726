/** A routine that is written for a concern, opened by someone who has chosen none. */
import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createTestDevice } from '../../../../dev/testing/device';
import { createPlanStore } from '../../../../dev/testing/plans';
import { press } from '../../../../dev/testing/render';
import { builtinRoutines, movementById } from '../../../catalog';
import { DeviceContext } from '../../../hooks/device/useDevice';
import { Still } from '../../figure/Still';
import { PlaceActions } from '../PlaceActions';
import { SwapSheet } from '../SwapSheet';

const app = createPlanStore();
const device = createTestDevice();
const routine = {
  routineId: builtinRoutines.find(({ forConcern }) => forConcern === 'pregnant').id,
};
const plan = app.plan(routine);
const wrapper = ({ children }) => (
  <DeviceContext value={device}>
    <Provider store={app}>{children}</Provider>
  </DeviceContext>
);

test('a routine for pregnancy is not offered in bed', async () => {
  render(<PlaceActions routine={routine} plan={plan} />, { wrapper });
  await press('Change place');
  expect(screen.getByRole('radio', { name: 'Seated' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'In bed' })).toBeNull();
});

test('its swaps are pictured in the form that she would get', () => {
  const adapted = plan.items.flatMap((item) => {
    render(<SwapSheet plan={plan} item={item} />, { wrapper });
    return screen
      .UNSAFE_queryAllByType(Still)
      .map(({ props }) => props)
      .filter(({ movementId }) => movementById(movementId).adapt.includes('pregnant'));
  });
  expect(adapted).not.toEqual([]);
  expect(adapted.filter(({ gentler }) => !gentler)).toEqual([]);
});
