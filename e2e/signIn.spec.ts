import { test, expect } from './support';
import {
  codeFor,
  enterAddress,
  enterCode,
  expectSynced,
  newAddress,
  openSignIn,
  signIn,
} from './support/account';
import { signInElsewhere } from './support/otherPhone';

test('she leaves the code step, comes back, and enters the code that she got', async ({
  phone,
}) => {
  const email = newAddress();
  await phone.openToday();
  await openSignIn(phone);
  await enterAddress(phone, email);
  await phone.control('Code', 'textbox').waitFor();
  const code = await codeFor(phone, email);
  await phone.tap('Back');

  await openSignIn(phone);
  await expect(phone.text(email)).toBeVisible();
  await enterCode(phone, code);
  await expectSynced(phone);
});

test('a code that arrives after the request failed still signs her in', async ({
  phone,
}) => {
  const email = newAddress();
  await phone.openToday();
  await phone.page.route('**/auth/request-code', async (route) => {
    await route.fetch();
    await route.fulfill({ body: 'Not our server’s reply' });
  });
  await openSignIn(phone);
  await enterAddress(phone, email);
  await expect(phone.text('We couldn’t reach Lissom')).toBeVisible();

  await phone.tap('I already have a code');
  await enterCode(phone, await codeFor(phone, email));
  await expectSynced(phone);
});

test('she signs her lost phone out from Settings', async ({ phone }) => {
  const email = newAddress();
  await phone.openToday();
  const lost = await signInElsewhere(phone, email);
  await signIn(phone, email);
  expect(await lost.pullStatus()).toBe(200);

  await phone.tap('Sign out other phones');
  await phone.answer('Sign them out');
  await expect(phone.text('Only this phone is signed in now')).toBeVisible();
  expect(await lost.pullStatus()).toBe(401);
  await phone.tap(/^Sync now/);
  await expectSynced(phone);
});

test('the privacy policy names the operator, or says where to look', async ({
  phone,
}) => {
  await phone.openToday();
  await phone.openTab('Settings');
  await phone.tap('Privacy policy');
  await expect(phone.text('reach us at hello@example.com')).toBeVisible();

  await phone.tap('Back');
  await phone.page.route('**/operator', (route) =>
    route.fulfill({ body: 'Hotel Wi-Fi' })
  );
  await phone.tap('Privacy policy');
  await expect(phone.text('page in your app store says who runs it')).toBeVisible();
});
