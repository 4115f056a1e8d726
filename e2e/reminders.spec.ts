import { expect, test } from './support';

async function switchOn(phone, options = {}) {
  await phone.openToday(options);
  await phone.openTab('Settings');
  await phone.tap('Reminders, Off');
  await phone.tap('Remind me', 'switch');
}

const setTime = (phone, time) =>
  phone.page.getByLabel('Time', { exact: true }).fill(time);

test('Acceptance 11: Reminder', async ({ phone }) => {
  await switchOn(phone, { time: '2027-01-07T08:50:00Z' });
  await phone.page.clock.setSystemTime('2027-01-07T09:00:00Z');
  await setTime(phone, '09:02');
  await expect(phone.text('Next reminder: Thursday 7 January at 9:02 am.')).toBeVisible();
  await phone.expectAccessible();

  await phone.page.clock.fastForward('02:00');
  await phone.tap('Notification: Time for a stretch');
  await expect(phone.control('Today', 'tab')).toHaveAttribute('aria-selected', 'true');
});

test('edits leave no duplicates, a return tops them up, and off cancels all', async ({
  phone,
}) => {
  const pending = async () =>
    (await phone.pendingNotifications()).map(({ at }) =>
      new Date(at).toISOString().slice(0, 16)
    );
  await switchOn(phone);
  await setTime(phone, '18:30');
  await phone.tap('Friday', 'checkbox');
  await expect
    .poll(async () => (await pending()).slice(0, 3))
    .toEqual(['2027-01-07T18:30', '2027-01-09T18:30', '2027-01-10T18:30']);

  await phone.flip({ background: true });
  await phone.page.clock.fastForward(3 * 86_400_000);
  await phone.flip({ background: false });
  await expect.poll(async () => (await pending())[0]).toBe('2027-01-10T18:30');
  expect(await pending()).toHaveLength(42);

  await phone.tap('Remind me', 'switch');
  await expect.poll(pending).toEqual([]);
});

test('when notifications are denied, a link opens system settings', async ({ phone }) => {
  await switchOn(phone, { notifications: 'blocked' });
  await phone.tap('Open system settings');
  await expect.poll(() => phone.did('link')).toEqual(['app settings']);
  await expect(phone.text('Next reminder')).toBeHidden();

  await phone.flip({ background: true });
  await phone.flip({ background: false, notifications: 'granted' });
  await expect(phone.text('Next reminder')).toBeVisible();
});

for (const [fault, mended, words] of [
  [
    { notifications: 'blocked' },
    { notifications: 'granted' },
    'Notifications are turned off',
  ],
  [
    { schedulingWorks: false },
    { schedulingWorks: true },
    'Your phone couldn’t update them',
  ],
]) {
  test(`Settings says "${words}" until it is mended`, async ({ phone }) => {
    await switchOn(phone, fault);
    await phone.tap('Back');
    await expect(phone.control(`Reminders, ${words}`)).toBeVisible();
    await phone.reopen();
    await phone.openTab('Settings');
    await expect(phone.control(`Reminders, ${words}`)).toBeVisible();

    await phone.flip({ background: true });
    await phone.flip({ background: false, ...mended });
    await expect(phone.control('Reminders, Every day at 8:00 am')).toBeVisible();
  });
}

test('without exact alarms she is told that reminders may be late', async ({ phone }) => {
  await switchOn(phone, { exactAlarms: false });
  await phone.tap('Allow alarms');
  await expect.poll(() => phone.did('link')).toEqual(['alarm settings']);
});

test('a tap on a reminder closes a question along with its screen', async ({ phone }) => {
  await switchOn(phone);
  await setTime(phone, '10:00');
  await phone.tap('Back');
  await phone.openTab('Today');
  await phone.tap('Start');
  await phone.tap('End');
  await expect(phone.page.getByRole('dialog')).toBeVisible();

  await phone.page.clock.fastForward('01:00:00');
  await phone.tap('Notification: Time for a stretch');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.control('Resume')).toBeVisible();
});
