/** Starts and drives the Player. */
import { expect } from '.';

/** Starts today's routine with the clock stopped, so that only `pass` moves it. */
export async function start(phone) {
  await phone.openTab('Today');
  await phone.control('Start').waitFor();
  await phone.page.clock.pauseAt('2027-01-07T10:00:00Z');
  await phone.tap('Start');
  await expect.poll(() => phone.did('awake')).toEqual(['on']);
}

export async function openAndStart(phone, options = {}) {
  await phone.openToday(options);
  await start(phone);
}

export const pass = (phone, seconds) => phone.page.clock.fastForward(seconds * 1000);
export const count = (phone) => phone.page.getByRole('timer');

export async function skipTo(phone, locator) {
  const shown = () => phone.page.locator('body').innerText();
  while (!(await locator.isVisible())) {
    const before = await shown();
    await phone.tap('Skip');
    await expect.poll(shown).not.toBe(before);
  }
}
