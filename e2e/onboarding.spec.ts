import { expect, test } from './support';

test('Back keeps her answers, and Today shows the routine that the last step named', async ({
  phone,
}) => {
  await phone.install();
  await phone.tap('Next');
  await expect(phone.page.getByRole('alert')).toHaveText('Pick one to go on.');
  await phone.tap(/^Unwind/, 'radio');
  await phone.expectAccessible();
  await phone.tap('Next');
  await phone.tap('Hips', 'checkbox');
  await phone.expectAccessible();

  await phone.pressSystemBack();
  await expect(phone.control(/^Unwind/, 'radio')).toBeChecked();
  await phone.tap('Next');
  await expect(phone.control('Hips', 'checkbox')).toBeChecked();
  await phone.tap('Next');

  const line = phone.page.getByRole('status');
  const before = await line.textContent();
  await phone.tap('5 min', 'radio');
  await expect(line).not.toHaveText(before);
  await phone.expectAccessible();
  const [, title] = (await line.textContent()).match(/“(.*)”/);
  await phone.tap('See my routine');
  await expect(phone.control(title, 'heading')).toBeVisible();
});

test('Skip fills only what she has not answered', async ({ phone }) => {
  await phone.install();
  await phone.tap(/^Unwind/, 'radio');
  await phone.tap('Next');
  await phone.tap('Skip');

  await phone.tap('Change focus');
  await expect(phone.control(/^Unwind/, 'radio')).toBeChecked();
  await phone.tap('Next');
  await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveCount(7);
  await phone.tap('Next');
  await expect(phone.control('10 min', 'radio')).toBeChecked();
  await expect(phone.control(/^No floor/, 'switch')).not.toBeChecked();
});

test('cancelling "Change focus" changes nothing, and finishing it does', async ({
  phone,
}) => {
  await phone.openToday();
  await phone.openTab('Settings');
  await phone.tap('Change focus, Move more freely');
  await phone.tap(/^Unwind/, 'radio');
  await phone.tap('Cancel');

  await phone.tap('Change focus, Move more freely');
  await phone.tap(/^Unwind/, 'radio');
  await phone.tap('Next');
  await phone.tap('Next');
  await phone.tap('See my routine');
  await expect(phone.text('to help you unwind')).toBeVisible();
});
