import { test, expect } from './support';
import { codeFor, enterAddress, excuse, newAddress } from './support/account';
import { signInElsewhere } from './support/otherPhone';

async function expectFinished(phone, title) {
  await expect(phone.control(title, 'heading')).toBeVisible();
  await phone.expectAccessible();
  const { page } = phone;
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    page.viewportSize().width
  );
  await page.screenshot({ path: test.info().outputPath(`${title}.png`), fullPage: true });
}

test('the policy and the terms read on a small phone in the dark', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.page.goto('/api/privacy');
  await expectFinished(phone, 'Privacy policy');
  await expect(phone.text('run by Lissom, and you can reach us at hello@')).toBeVisible();
  for (const title of ['Terms', 'Delete your account']) {
    await phone.tap(title, 'link');
    await expectFinished(phone, title);
  }
});

test('she deletes her account with an emailed code and no app', async ({ phone }) => {
  const { page } = phone;
  const email = `josé.${newAddress()}`;
  const herPhone = await signInElsewhere(phone, email);

  await page.goto('/api/delete-account');
  await enterAddress(phone, 'her@example');
  await expect(page.getByRole('alert')).toHaveText(/^Enter an email address/);
  await expect(phone.control('Email address', 'textbox')).toHaveValue('her@example');
  await expectFinished(phone, 'Delete your account');

  await enterAddress(phone, ` ${email.toUpperCase()}`);
  await phone.tap('Send it again');
  await expect(phone.text('Another email is on its way')).toBeVisible();
  await expectFinished(phone, 'Check your email');
  expect(await herPhone.pullStatus()).toBe(200);

  const code = await codeFor(phone, email);
  await phone.control('Code', 'textbox').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.keyboard.press('Enter');
  await expectFinished(phone, 'Your account is deleted');
  expect(await herPhone.pullStatus()).toBe(401);
  excuse(phone, 400);
});
