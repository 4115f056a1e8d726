import { act, fireEvent, screen } from '@testing-library/react-native';

import { planOf } from '../../../dev/samplePlan';
import { openWithSession } from '../../../dev/testing/playerApp';
import { press } from '../../../dev/testing/render';
import { item } from '../../services/player/__tests__/fixtures';

async function finishInOneSecond() {
  const { pass, stored } = await openWithSession(planOf([item('chin-tuck')]));
  await press('Resume');
  await press('Start now');
  await pass(1);
  await press('Done');
  await screen.findByText('Nicely done');
  return async () => (await stored()).sessions[0];
}

test('her note is stored as she types, and one that is too long keeps all that fits', async () => {
  const session = await finishInOneSecond();
  const type = (text) =>
    act(async () => fireEvent.changeText(screen.getByLabelText('Note (optional)'), text));
  await type('Left hip felt fr');
  expect((await session()).note).toBe('Left hip felt fr');
  await type('🧘‍♀️'.repeat(281));
  expect(await screen.findByText(/1 character too many/)).toBeOnTheScreen();
  expect((await session()).note).toBe('🧘‍♀️'.repeat(280));
});

test('a second is called a second, and the effort is optional', async () => {
  const session = await finishInOneSecond();
  expect(screen.getByText('second')).toBeOnTheScreen();
  await press('Too easy', 'radio');
  expect((await session()).effort).toBe('easy');
  await new Promise((resolve) => setTimeout(resolve, 400));
  await press('Too easy', 'radio');
  expect((await session()).effort).toBeNull();
});
