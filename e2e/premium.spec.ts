import { expect, test } from './support';
import { builtinRoutines } from '../src/catalog';
import { buildRoutine, openRoutine } from './support/routines';

const { title } = builtinRoutines.find(({ premium }) => premium);
const lockedRow = new RegExp(`^${title},.*locked$`);

async function openPaywall(phone, switches = {}) {
  await phone.openToday(switches);
  await openRoutine(phone, title);
  await expect(phone.control('Lissom Premium', 'heading')).toBeVisible();
}

async function expectUnlocked(phone) {
  await expect(phone.text(/Premium is unlocked/)).toBeVisible();
  await expect(phone.control(title, 'heading')).toBeVisible();
  await expect(phone.control('Start')).toBeVisible();
}

test('Acceptance 12: Restore', async ({ phone }) => {
  await openPaywall(phone);
  await phone.tap('Restore purchases');
  await expect(phone.text('no Lissom subscription to restore')).toBeVisible();

  await phone.flip({ subscription: 'yearly' });
  await phone.tap('Restore purchases');
  await expectUnlocked(phone);
});

test('a purchase thanks her and opens the routine that she wanted', async ({ phone }) => {
  await openPaywall(phone);
  await expect(phone.text(title)).toBeVisible();
  await expect(phone.text('74% less than weekly')).toBeVisible();
  await phone.tap('$2.99 a week, Weekly', 'radio');
  await expect(phone.text('billed $2.99 a week. It renews automatically')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap(/^Subscribe for/);
  await expectUnlocked(phone);

  await phone.tap('Back');
  await phone.openTab('Settings');
  await expect(phone.text('Paid until 14 January 2027')).toBeVisible();
  await phone.expectAccessible();
});

test('a purchase that does not go through says why and changes nothing', async ({
  phone,
}) => {
  await openPaywall(phone);
  await expect(phone.control(/a year/, 'radio')).toBeChecked();
  for (const [store, words] of Object.entries({
    cancelled: 'was cancelled',
    refused: 'refused the purchase',
    fail: 'couldn’t reach the store',
    pending: 'waiting for approval',
  })) {
    await phone.flip({ store });
    await phone.tap(/^Subscribe for/);
    await expect(phone.text(words)).toBeVisible();
  }
  await phone.tap('Close');
  await expect(phone.control(lockedRow)).toBeVisible();
});

test('a slow store allows no second purchase, and its late answer still counts', async ({
  phone,
}) => {
  await openPaywall(phone, { store: 'fail' });
  await expect(phone.text('couldn’t reach the store')).toBeVisible();
  await phone.flip({ store: 'succeed' });
  await phone.tap('Try again');
  await expect(phone.control(/a year/, 'radio')).toBeChecked();

  await phone.flip({ store: 'stall' });
  await phone.tap(/^Subscribe for/);
  await phone.page.clock.fastForward(10_000);
  await expect(phone.text('Still waiting for the store')).toBeVisible();
  await expect(phone.control(/a week/, 'radio')).toBeDisabled();
  await phone.tap('Close');
  await phone.tap(lockedRow);
  await expect(phone.text('Still waiting for the store')).toBeVisible();
  await expect(phone.control('Restore purchases')).toBeDisabled();
  await phone.flip({ store: 'succeed' });
  await expectUnlocked(phone);
});

test('a pending purchase unlocks when it is approved', async ({ phone }) => {
  await openPaywall(phone, { store: 'pending' });
  await phone.tap(/^Subscribe for/);
  await expect(phone.text('waiting for approval')).toBeVisible();
  await phone.flip({ subscription: 'yearly' });
  await expectUnlocked(phone);
});

test('Settings keeps no word that has stopped being true', async ({ phone }) => {
  await phone.openToday({ store: 'cancelled' });
  await phone.openTab('Settings');
  await phone.tap('Restore purchases');
  await expect(phone.text('Sign-in was cancelled')).toBeVisible();

  await phone.flip({ store: 'succeed', offline: true });
  await phone.tap('Restore purchases');
  await expect(phone.text('couldn’t reach the store')).toBeVisible();
  await phone.flip({ offline: false });
  await expect(phone.text('couldn’t reach the store')).toBeHidden();

  await phone.tap('Restore purchases');
  await expect(phone.text('no Lissom subscription')).toBeVisible();
  await phone.tap(/^Free plan/);
  await phone.tap(/^Subscribe for/);
  await expect(phone.text('Paid until')).toBeVisible();
  await expect(phone.text('no Lissom subscription')).toBeHidden();

  await phone.flip({ store: 'grace period', background: true });
  await phone.flip({ background: false });
  await expect(phone.text('renewal hasn’t gone through')).toBeVisible();
  await expect(phone.text('Paid until')).toBeHidden();
});

test('prices that could not load appear when she is back online', async ({ phone }) => {
  await openPaywall(phone, { offline: true });
  await expect(phone.text('couldn’t reach the store')).toBeVisible();
  await phone.flip({ offline: false });
  await expect(phone.control(/^Subscribe for/)).toBeVisible();
  await expect(phone.text('couldn’t reach the store')).toBeHidden();
});

test('after 8 days offline a subscriber is not sold Premium again', async ({ phone }) => {
  await phone.openToday({ subscription: 'yearly' });
  await phone.flip({ offline: true });
  await phone.page.clock.fastForward(8 * 86_400_000);
  await openRoutine(phone, title);
  await expect(phone.control('Premium is on hold', 'heading')).toBeVisible();
  await expect(phone.control(/^Subscribe/)).toBeHidden();
  await phone.flip({ offline: false });
  await expectUnlocked(phone);
});

test('offline, premium lasts 7 days; then her newer routine locks and can still be deleted', async ({
  phone,
}) => {
  await phone.openToday({ subscription: 'weekly' });
  await buildRoutine(phone, 'Older', ['Chin tuck']);
  await buildRoutine(phone, 'Newer', ['Bridge']);
  await phone.flip({ offline: true });

  await phone.page.clock.fastForward(7 * 86_400_000 - 3_600_000);
  await expect(phone.control(/^Newer,.*Floor$/)).toBeVisible();
  await phone.page.clock.fastForward(3_600_000);
  await expect(phone.control(/^Newer,.*locked$/)).toBeVisible();
  await expect(phone.control(/^Older,.*locked$/)).toBeHidden();

  await phone.tap('Delete Newer');
  await phone.answer('Delete');
  await expect(phone.control(/^Newer,/)).toBeHidden();
});
