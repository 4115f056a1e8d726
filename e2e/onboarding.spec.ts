import { expect, test } from './support';

test('Skip leads to Today', async ({ phone }) => {
  await phone.openToday();
  await expect(phone.control('Today', 'tab')).toHaveAttribute('aria-selected', 'true');
  await phone.expectAccessible();
});
