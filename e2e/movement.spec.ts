/** Movement Detail, opened from a routine's row. */
import { expect, test } from './support';
import { builtinRoutines } from '../src/catalog';
import { openRoutine } from './support/routines';

const withBridge = builtinRoutines.find(
  ({ premium, items }) => !premium && items.some((item) => item.movementId === 'bridge')
);

test('a movement row opens its moving picture and its no-floor counterpart', async ({
  phone,
  page,
}) => {
  await phone.openToday();
  await openRoutine(phone, withBridge.title);
  await phone.tap('Bridge');

  const picture = phone.control(/lifts her hips/, 'img');
  await expect(picture.locator('path').first()).toBeAttached();
  await phone.tap('Pause the demonstration');
  const paused = await picture.innerHTML();
  await page.clock.fastForward(3000);
  expect(await picture.innerHTML()).toBe(paused);
  await phone.expectAccessible();

  await phone.tap('Play the demonstration');
  await expect.poll(() => picture.innerHTML()).not.toBe(paused);

  await phone.tap('Sit-to-stand, Without the floor');
  await expect(phone.control('Sit-to-stand', 'heading')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.control('Bridge', 'heading')).toBeVisible();
});
