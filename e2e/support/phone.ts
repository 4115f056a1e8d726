/** Drives the app in a page as she would, and the phone around it through the stand-ins. */
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { ACTIVITY_EVENT } from '../../dev/standIns/activity';
import { BACK_EVENT } from '../../dev/standIns/backButton';
import { PENDING_KEY } from '../../dev/standIns/notifications';
import { type Switches, SWITCHES_KEY } from '../../dev/standIns/switches';

/** A Thursday morning. */
const START = '2027-01-07T09:00:00Z';

/**
 * A test clicks faster than she could, or while its clock is paused, and the app would see
 * double taps. So each click is stamped a second after the last, or `nextTapGap` ms after it.
 */
function spaceTapsOut() {
  let at = 0;
  addEventListener(
    'click',
    (event) => {
      at += window.nextTapGap ?? 1000;
      window.nextTapGap = undefined;
      Object.defineProperty(event, 'timeStamp', { value: at });
    },
    { capture: true }
  );
}

/** axe joins a row's lines with no space between them, so its name check is repeated without spaces. */
function nameHoldsItsText(selector) {
  const letters = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  const { ariaLabel, textContent } = document.querySelector(selector);
  return letters(ariaLabel).includes(letters(textContent));
}

export class Phone {
  /** Console errors and uncaught exceptions. A test fails if any are left at its end. */
  errors = [];
  activity = [];

  constructor(readonly page: Page) {
    page.on(
      'console',
      (message) => message.type() === 'error' && this.errors.push(message.text())
    );
    page.on('pageerror', (error) => this.errors.push(error.stack));
  }

  /** A fresh install. The clock starts at `time` and runs; `page.clock` moves it on. */
  async install({
    time = START,
    ...switches
  }: Partial<Switches> & { time?: string } = {}) {
    await this.page.clock.install({ time });
    await this.page.exposeFunction('noteActivity', (entry) => this.activity.push(entry));
    await this.page.addInitScript(
      ([event, key, initial]) => {
        addEventListener(event, ({ detail }) =>
          window.noteActivity({ ...detail, at: performance.now() })
        );
        localStorage[key] ??= initial;
      },
      [ACTIVITY_EVENT, SWITCHES_KEY, JSON.stringify(switches)]
    );
    await this.page.addInitScript(spaceTapsOut);
    await this.page.goto('/');
  }

  /** A fresh install, with onboarding skipped. */
  async openToday(options?: Parameters<Phone['install']>[0]) {
    await this.install(options);
    await this.tap('Skip');
    await expect(this.control('Today', 'tab')).toBeVisible();
  }

  /** Kills the app and opens it again. */
  async reopen() {
    await this.idle();
    await this.page.reload();
  }

  control(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Text on the screen that is showing, not on those beneath it. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(...control: Parameters<Phone['control']>) {
    await this.control(...control).click();
  }

  /** Taps a control and, 120 ms later, whatever has come to be in its place. */
  async doubleTap(control: Locator, pointer: 'mouse' | 'finger' = 'mouse') {
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    const centre = [x + width / 2, y + height / 2];
    const { mouse, touchscreen } = this.page;
    const tap = () =>
      pointer === 'mouse' ? mouse.click(...centre) : touchscreen.tap(...centre);
    await tap();
    await this.idle();
    await this.page.evaluate(() => (window.nextTapGap = 120));
    await tap();
    await this.idle();
    await this.page.evaluate(() => (window.nextTapGap = undefined));
  }

  async openTab(name: string) {
    await this.tap(name, 'tab');
  }

  /** The names of all the rows of a long list, which draws only those in view. */
  async scrollThrough(rows: Locator) {
    const names = new Set<string>();
    let before;
    do {
      before = names.size;
      const drawn = await rows.evaluateAll((elements) => {
        const top = (element) => element.getBoundingClientRect().top;
        elements
          .sort((a, b) => top(a) - top(b))
          .at(-1)
          .scrollIntoView();
        return elements.map(({ ariaLabel }) => ariaLabel);
      });
      drawn.forEach((name) => names.add(name));
      await this.idle();
    } while (names.size > before);
    return [...names];
  }

  /** Waits until the page has drawn and saved what it was working on. */
  async idle() {
    // Of the page's timers, only the scheduler's are not under the test's clock.
    await this.page.evaluate(async () => {
      for (let turn = 0; turn < 4; turn++) {
        await scheduler.postTask(() => {}, { priority: 'background', delay: 50 });
      }
    });
  }

  async answer(name: string) {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  async flip(switches: Partial<Switches>) {
    await this.page.evaluate(
      ([key, changes]) => {
        localStorage[key] = JSON.stringify({
          ...JSON.parse(localStorage[key]),
          ...changes,
        });
        dispatchEvent(new Event('storage'));
      },
      [SWITCHES_KEY, switches]
    );
  }

  async pressSystemBack() {
    await this.page.evaluate((event) => dispatchEvent(new Event(event)), BACK_EVENT);
  }

  /** What the app has asked of the phone, such as every `speech` so far. */
  did(kind: string) {
    return this.activity
      .filter((entry) => entry.kind === kind)
      .map(({ detail }) => detail);
  }

  pendingNotifications() {
    return this.page.evaluate(
      (key) => JSON.parse(localStorage[key] ?? '[]'),
      PENDING_KEY
    );
  }

  async expectAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .options({ rules: { 'label-content-name-mismatch': { enabled: true } } })
      .analyze();
    const serious = violations.filter(({ impact }) =>
      ['serious', 'critical'].includes(impact)
    );
    const faults = [];
    for (const { id, nodes } of serious) {
      for (const { target, html } of nodes) {
        const falseAlarm =
          id === 'label-content-name-mismatch' &&
          (await this.page.evaluate(nameHoldsItsText, target[0]));
        if (!falseAlarm) {
          faults.push(`${id}: ${html}`);
        }
      }
    }
    expect(faults).toEqual([]);
  }
}
