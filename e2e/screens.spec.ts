/** Every screen at the sizes that are hardest to lay out. Screenshots go to test-results/. */
import { expect, test } from './support';
import { builtinRoutines } from '../src/catalog';
import { enterAddress, newAddress } from './support/account';
import { takePhoto } from './support/posture';
import { openRoutine, pickMovements } from './support/routines';

/** axe is the slow part, so it runs once in each theme: on roomy layouts and on cramped ones. */
const LOOKS = [
  { width: 390, height: 844, colorScheme: 'light', textScale: 1, axe: true },
  { width: 390, height: 844, colorScheme: 'dark', textScale: 1.6, axe: true },
  { width: 320, height: 568, colorScheme: 'dark', textScale: 1 },
  { width: 320, height: 568, colorScheme: 'light', textScale: 1.6 },
  { width: 820, height: 1180, colorScheme: 'light', textScale: 1 },
];

/** Today has the most to show then, as it also offers a routine in bed. */
const LATE_EVENING = '2027-09-29T21:30:00Z';
const LONGEST_TITLE = 'Wednesday evening after swimming lessons';
const onTheFloor = builtinRoutines.find(
  ({ needsFloor, premium }) => needsFloor && premium
);

/** Text that is cut off, or that runs off the screen outside a sideways scroller. */
const spilledText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]:not(input)')]
      .filter(
        (text) =>
          text.checkVisibility() &&
          !text.closest('[aria-hidden="true"], [aria-label="Body areas"]')
      )
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return (
          left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1
        );
      })
      .map(({ textContent }) => textContent)
  );

const TOURS = {
  async 'first routine'(phone, see) {
    await phone.tap(/^Improve posture/, 'radio');
    await see('focus');
    await phone.tap('Next');
    await phone.tap('Neck', 'checkbox');
    await phone.tap('Shoulders', 'checkbox');
    await see('areas');
    await phone.tap('Next');
    await phone.tap(/^No floor/, 'switch');
    await see('length');
    await phone.tap('See my routine');
    await see('today', 'Preview');
    await phone.tap('Start');
    await see('get-ready', 'Pause');
    await phone.page.clock.fastForward(17_000);
    await see('player');
    await phone.tap('Far view');
    await see('far', 'Near view');
    await phone.tap('Near view');
    await phone.page.clock.fastForward(90_000);
    await phone.tap('Pause');
    await see('paused', 'Resume');
    await phone.tap('End');
    await see('confirm', 'End session');
    await phone.answer('End session');
    await phone.tap(/^Rough/, 'radio');
    await see('finish');
    await phone.tap(/^Was it one movement/);
    await see('one-movement', 'Done');
    await phone.tap('Done');
    await phone.tap('Save');
    await see('history', /Ended early/);
    await phone.tap(/Ended early/);
    await see('session', /^Delete/);
  },

  async 'her own evening'(phone, see) {
    await phone.tap('Skip');
    await see('today', 'Preview');
    await phone.tap('Anything to go easy on?');
    await see('care', 'Not now');
    await phone.tap('Pregnancy', 'checkbox');
    await see('advice', 'Got it');
    await phone.tap('Got it');
    await phone.tap('Pregnancy', 'checkbox');
    await phone.tap('Osteoporosis', 'checkbox');
    await phone.tap('Got it');
    await phone.tap('Done');
    await phone.openTab('Settings');
    await phone.tap(/^What to go easy on/);
    await see('care-settings', 'Back');
    await phone.tap('Back');
    await phone.tap(/^Your guide/);
    await see('guide', 'Close');
    await phone.tap('Close');
    await phone.openTab('Today');
    await phone.tap('Just for today');
    await phone.tap('Lower back', 'checkbox');
    await phone.tap('In bed', 'radio');
    await see('just-for-today', 'Done');
    await phone.tap('Done');
    await phone.tap('Try another');
    await see('changed', 'Back to the first one');
    await phone.tap('Start');
    await see('night', 'Pause');
    await phone.tap(/^Sound/);
    await see('sound', 'Close');
  },

  async routines(phone, see) {
    await phone.tap('Skip');
    await phone.openTab('Browse');
    await see('browse', 'New routine');
    await phone.tap('More filters');
    await see('filters', 'Close');
    await phone.tap('Close');
    await openRoutine(phone, onTheFloor.title);
    await see('paywall', /^Subscribe for/);
    await phone.tap(/^Subscribe for/);
    await see('routine', 'Make it no-floor');
    await phone
      .control(/^Swap /)
      .last()
      .click();
    await see('swap', 'Close');
    await phone.tap('Close');
    await phone.page.getByRole('listitem').last().getByRole('button').first().click();
    await see('movement', 'Pause the demonstration');
    await phone.tap('Back');
    await phone.tap('Make it no-floor');
    await see('no-floor', 'Reset');
    await phone.tap('Back');
    await phone.tap('New routine');
    await phone.control('Name', 'textbox').fill(LONGEST_TITLE);
    await pickMovements(phone, ['Supported standing hip abduction', 'Bridge']);
    await see('builder', 'Save');
    await phone.tap('Add movements');
    await see('picker', 'Done');
  },

  async posture(phone, see) {
    await phone.tap('Skip');
    await phone.openTab('Posture');
    await see('empty', 'New check-in');
    await phone.tap('New check-in');
    await see('guidance', 'I’m ready');
    await phone.tap('I’m ready');
    await see('camera', 'Start 10 s timer');
    await takePhoto(phone);
    await see('front', 'Confirm');
  },

  async settings(phone, see) {
    await phone.tap('Skip');
    await phone.openTab('History');
    await phone.text('Your finished sessions').waitFor();
    await see('no-history');
    await phone.openTab('Settings');
    await see('settings', /^Reminders/);
    await phone.tap(/^Reminders/);
    await phone.tap('Remind me', 'switch');
    await see('reminders');
    await phone.tap('Back');
    await phone.tap(/^Left-out/);
    await see('left-out', 'Back');
    await phone.tap('Back');
    await phone.tap('Privacy policy');
    await see('privacy', 'Back');
    await phone.tap('Back');
    await phone.tap(/^Sign in,/);
    await see('email', 'Email me a code');
    await enterAddress(phone, newAddress());
    await see('code', 'Sign in');
  },
};

for (const { width, height, colorScheme, textScale, axe } of LOOKS) {
  const look = `${width}x${height}-${colorScheme}-${textScale * 100}`;
  test.describe(look, () => {
    test.use({ viewport: { width, height }, colorScheme });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`${name}: every screen is whole${axe ? ' and accessible' : ''}`, async ({
        phone,
        page,
      }) => {
        let count = 10;
        await phone.install({ textScale, time: LATE_EVENING });
        await tour(phone, async (screen, button) => {
          if (button) {
            await phone.control(button).waitFor();
          }
          await phone.idle();
          await page.screenshot({
            path: `test-results/screens/${look}/${name}-${count++}-${screen}.png`,
          });
          expect.soft(await spilledText(page), screen).toEqual([]);
          if (axe) {
            await phone.expectAccessible();
          }
        });
      });
    }
  });
}
