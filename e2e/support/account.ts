/** Signs in through the screens, with the code from the stand-in API's outbox. */
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { cookieName, OUTBOX_PATH, type Switches } from '../../dev/api/switches';

/** Tests share one server, so each has an address of its own. */
export const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;

export async function codeFor(phone, email) {
  const letters = await (await phone.page.request.get(`/api${OUTBOX_PATH}`)).json();
  return letters.find(({ to }) => to === email).code;
}

export async function enterAddress(phone, email) {
  await phone.control('Email address', 'textbox').fill(email);
  await phone.tap('Email me a code');
}

export async function enterCode(phone, code) {
  await phone.control('Code', 'textbox').fill(code);
  await phone.tap('Sign in');
}

export async function openSignIn(phone) {
  await phone.openTab('Settings');
  await phone.tap(/^Sign in,/);
}

export async function enterAddressAndCode(phone, email) {
  await enterAddress(phone, email);
  await phone.control('Code', 'textbox').waitFor();
  await enterCode(phone, await codeFor(phone, email));
}

export async function signIn(phone, email) {
  await openSignIn(phone);
  await enterAddressAndCode(phone, email);
  await expect(phone.text('Sync now')).toBeVisible();
}

export const expectSynced = (phone) =>
  expect(phone.text(/^Last synced today at [\d:]+\sam$/)).toBeVisible();

export async function syncNow(phone) {
  await phone.openTab('Settings');
  await phone.tap(/^Sync now/);
  await expectSynced(phone);
}

/** For this browser profile alone. */
export const flipServer = (phone, switches: Partial<Switches>) =>
  phone.page.context().addCookies(
    Object.entries(switches).map(([name, value]) => ({
      name: cookieName(name),
      value: String(value),
      url: new URL(phone.page.url()).origin,
    }))
  );

/** Chromium logs every refused request as an error. These were meant. */
export function excuse(phone, status) {
  phone.errors = phone.errors.filter((error) => !error.includes(`status of ${status}`));
}
