import { test as base, expect, Phone } from './support';
import {
  codeFor,
  enterAddress,
  enterAddressAndCode,
  enterCode,
  excuse,
  expectSynced,
  flipServer,
  newAddress,
  openSignIn,
  signIn,
  syncNow,
} from './support/account';
import { buildRoutine, itemNames, openRoutine } from './support/routines';

const test = base.extend<{ tablet: Phone }>({
  async tablet({ browser }, provide) {
    const tablet = new Phone(await browser.newPage());
    await provide(tablet);
    await tablet.page.close();
    expect(tablet.errors).toEqual([]);
  },
});

async function stretchFor(phone, minutes) {
  await phone.openTab('Today');
  await phone.tap('Start');
  await phone.control('Pause').waitFor();
  await phone.page.clock.fastForward(minutes * 60_000);
  await phone.tap('End');
  await phone.answer('End session');
  await phone.tap('Save');
}

async function expectSessions(phone, count) {
  await phone.openTab('History');
  await expect(phone.control('History', 'heading')).toBeVisible();
  await expect(phone.control(/Ended early$/)).toHaveCount(count);
}

test('two profiles on one account end with the same history, routines and profile', async ({
  phone,
  tablet,
}) => {
  const email = newAddress();
  await phone.openToday();
  await stretchFor(phone, 1);
  await phone.openTab('Settings');
  await phone.tap(/^Change focus/);
  await phone.tap(/^Unwind/, 'radio');
  for (const button of ['Next', 'Next', 'See my routine']) {
    await phone.tap(button);
  }
  await signIn(phone, email);
  await expectSynced(phone);

  await tablet.openToday();
  await signIn(tablet, email);
  await stretchFor(tablet, 1);
  await buildRoutine(tablet, 'Café ☕', ['Sit-to-stand', 'Wall push-up']);
  await syncNow(tablet);
  await syncNow(phone);

  for (const each of [phone, tablet]) {
    await expect(each.control('Change focus, Unwind')).toBeVisible();
    await expectSessions(each, 2);
    await openRoutine(each, 'Café ☕');
    await expect.poll(() => itemNames(each)).toEqual(['Sit-to-stand', 'Wall push-up']);
    await each.reopen();
  }

  await phone.openTab('History');
  await phone
    .control(/Ended early$/)
    .first()
    .click();
  await phone.tap('Delete session');
  await phone.answer('Delete');
  await syncNow(phone);
  await syncNow(tablet);
  await expectSessions(tablet, 1);
});

test('signing in names each slip, sends the code again and takes a pasted one', async ({
  phone,
}) => {
  const email = newAddress();
  await phone.openToday();
  await openSignIn(phone);
  await enterAddress(phone, 'her@example');
  await expect(phone.text('Enter an email address')).toBeVisible();
  await phone.expectAccessible();

  await enterAddress(phone, ` ${email.toUpperCase()} `);
  await enterCode(phone, '123');
  await expect(phone.text('Enter the six digits')).toBeVisible();
  await enterCode(
    phone,
    (await codeFor(phone, email)) === '000000' ? '000001' : '000000'
  );
  await expect(phone.text('That code doesn’t match')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap('Send it again');
  await expect(phone.text('Another email is on its way')).toBeVisible();
  const code = await codeFor(phone, email);
  await enterCode(phone, ` ${code.slice(0, 3)}-${code.slice(3)} `);
  await expectSynced(phone);
  await expect(phone.text(email)).toBeVisible();
  await phone.expectAccessible();
  excuse(phone, 400);
});

test('she carries on while the server is slow, failing or out of reach', async ({
  phone,
}) => {
  await phone.openToday();
  await signIn(phone, newAddress());
  await expectSynced(phone);

  await flipServer(phone, { delayMs: 12_000 });
  await phone.tap(/^Sync now/);
  await stretchFor(phone, 1);
  await expectSessions(phone, 1);
  await phone.openTab('Settings');
  await expect(phone.text('We couldn’t sync just now')).toBeVisible();

  await flipServer(phone, { delayMs: 0, failing: true });
  await phone.tap('Delete account');
  await phone.answer('Delete');
  await expect(phone.text('Something went wrong on our side')).toBeVisible();

  await phone.flip({ offline: true });
  await expect(phone.text('We’ll sync when you’re back online')).toBeVisible();
  await flipServer(phone, { failing: false });
  await phone.flip({ offline: false });
  await expectSynced(phone);
  excuse(phone, 503);
});

test('a 401 signs her out and keeps her data', async ({ phone }) => {
  const email = newAddress();
  await phone.openToday();
  await signIn(phone, email);
  await flipServer(phone, { unauthorised: true });
  await stretchFor(phone, 1);
  await phone.openTab('Settings');
  await expect(phone.text('You were signed out')).toBeVisible();
  await expectSessions(phone, 1);

  await phone.openTab('Today');
  await expect(phone.text('backup has stopped')).toBeVisible();
  await phone.tap('Sign in again');
  await expect(phone.control('Email address', 'textbox')).toHaveValue(email);
  excuse(phone, 401);
});

test('two people share a phone, and each sees only her own', async ({ phone }) => {
  const first = newAddress();
  await phone.openToday();
  await signIn(phone, first);
  await stretchFor(phone, 1);
  await phone.openTab('Settings');
  await phone.tap('Sign out');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out', exact: true })
    .click();

  await openSignIn(phone);
  await enterAddressAndCode(phone, newAddress());
  await expect(phone.text('Are these records yours?')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('No, set them aside');
  await phone.tap('Skip');
  await expectSessions(phone, 0);

  await phone.openTab('Settings');
  await phone.tap('Sign out');
  await phone.tap('Sign out and hide my records');
  await phone.tap('I already have an account');
  await enterAddressAndCode(phone, first);
  await expectSessions(phone, 1);
});

test('a new phone signs in from onboarding, and asks before a deleted account’s records go up again', async ({
  phone,
  tablet,
}) => {
  const email = newAddress();
  await phone.openToday();
  await stretchFor(phone, 1);
  await signIn(phone, email);
  await expectSynced(phone);

  await tablet.install();
  await tablet.tap('I already have an account');
  await enterAddressAndCode(tablet, email);
  await expectSessions(tablet, 1);

  await tablet.openTab('Settings');
  await tablet.tap('Delete account');
  await expect(tablet.text('This does not cancel a subscription')).toBeVisible();
  await tablet.answer('Delete');
  await expect(tablet.text('Your account has been deleted')).toBeVisible();
  await openSignIn(tablet);
  await enterAddressAndCode(tablet, email);
  await tablet.tap('Back them up');
  await expectSynced(tablet);
  await expectSessions(tablet, 1);
});

test('the preview shows the code and the server’s switches beside the phone', async ({
  page,
}) => {
  const email = newAddress();
  await page.setViewportSize({ width: 1400, height: 1000 });
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Skip' }).click();
  await app.getByRole('tab', { name: 'Settings' }).click();
  await app.getByRole('button', { name: /^Sign in,/ }).click();
  const field = app.getByRole('textbox');
  await field.fill(email);

  await page.getByLabel('Server fails').check();
  await field.press('Enter');
  await expect(app.getByRole('alert')).toContainText('Something went wrong on our side');
  await page.getByLabel('Server fails').uncheck();
  await field.press('Enter');
  await expect(page.getByRole('list', { name: 'Outbox' })).toContainText(
    new RegExp(`\\d{6} to ${email}`)
  );
});
