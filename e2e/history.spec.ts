import { expect, test } from './support';
import { reopenWithHistory } from '../scripts/pageStorage';
import { keyOfNewestSample } from './support/sampleHistory';

const rowsOf = (phone) => phone.control(/, (Completed|Ended early)/);

async function openHistory(phone, sessions, options?) {
  await phone.openToday(options);
  await reopenWithHistory(phone.page, sessions);
  await phone.openTab('History');
}

test('with no sessions, History says so and leads to Today', async ({ phone }) => {
  await phone.openToday();
  await phone.openTab('History');
  await expect(phone.text('Your finished sessions will appear here.')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('See today’s routine');
  await expect(phone.control('Today', 'tab')).toHaveAttribute('aria-selected', 'true');
});

test('she reads a session, and deleting it changes her streak and minutes', async ({
  phone,
}) => {
  await openHistory(phone, 4);
  const thisWeek = phone.control(/^This week: \d+ minutes/, 'img');
  const routineMinutes = async (element) =>
    Number((await element.getAttribute('aria-label')).match(/(\d+) min/)[1]);
  const newest = rowsOf(phone).first();
  await expect(phone.text('4 days in a row').last()).toBeVisible();
  await expect(phone.control('Yesterday', 'heading')).toBeVisible();
  await expect(newest).toHaveAccessibleName(/7:10 am · \d+ min, Completed, Good, 4 of 5/);
  const minutesLeft = (await routineMinutes(thisWeek)) - (await routineMinutes(newest));
  await phone.expectAccessible();

  await newest.click();
  await expect(phone.page.getByRole('textbox')).toHaveValue(
    'Shoulders feel much looser.'
  );
  await phone.expectAccessible();
  await phone.tap('Delete session');
  await phone.answer('Cancel');
  await phone.tap('Delete session');
  await phone.answer('Delete');
  await expect(rowsOf(phone)).toHaveCount(3);
  await expect(phone.text('Start a streak today').last()).toBeVisible();
  expect(await routineMinutes(thisWeek)).toBe(minutesLeft);

  await expect.poll(() => keyOfNewestSample(phone.page)).toBeUndefined();
  await phone.reopen();
  await phone.openTab('History');
  await expect(rowsOf(phone)).toHaveCount(3);
});

test('she changes a session’s feeling and note, and does it again', async ({
  phone,
  page,
}) => {
  await openHistory(phone, 1);
  await rowsOf(phone).click();
  await phone.tap(/^Great/, 'radio');
  await page.getByRole('textbox').fill('Better than I thought.');
  await phone.reopen();
  await phone.openTab('History');
  await phone.tap(/Great, 5 of 5$/);
  await expect(page.getByRole('textbox')).toHaveValue('Better than I thought.');

  const first = phone.control('Movements', 'group').getByRole('button').first();
  const [name] = (await first.getAttribute('aria-label')).split(', ');
  await phone.tap('Do it again');
  await expect(phone.control('Pause')).toBeVisible();
  await expect(phone.text(name).first()).toBeVisible();
});

test('the streak breaks at midnight while History is open', async ({ phone }) => {
  await openHistory(phone, 2, { time: '2027-01-07T23:30:00Z' });
  await expect(phone.text('2 days in a row').last()).toBeVisible();
  await phone.page.clock.fastForward('31:00');
  await expect(phone.text('Start a streak today').last()).toBeVisible();
  await expect(phone.control('Wednesday 6 January', 'heading')).toBeVisible();
});

test('a long history draws only the rows in view, and returns to a new session', async ({
  phone,
}) => {
  await openHistory(phone, 2000);
  await rowsOf(phone).first().hover();
  await phone.page.mouse.wheel(0, 20_000);
  await expect(
    phone.control(/^\d+ (?!December)\w+ 2026$/, 'heading').first()
  ).toBeVisible();
  expect(await rowsOf(phone).count()).toBeLessThan(40);

  await phone.openTab('Today');
  await phone.tap('Start');
  await expect.poll(() => phone.did('awake')).toContain('on');
  await phone.page.clock.fastForward(70_000);
  await phone.tap('End');
  await phone.answer('End session');
  await phone.tap('Save');
  await expect(phone.control(/, 9:0\d am · \d min, Ended early$/)).toBeInViewport();
});

test('Back from the 19th of 30 sessions returns to the same place', async ({
  phone,
  page,
}) => {
  await openHistory(phone, 30);
  await rowsOf(phone).first().hover();
  await page.mouse.wheel(0, 3000);
  await phone.idle();
  const rowInTheMiddle = () =>
    page.evaluate(() =>
      [420, 490]
        .map((y) => ({
          y,
          name: document.elementFromPoint(195, y).closest('button')?.ariaLabel,
        }))
        .find(({ name }) => name)
    );
  await expect(phone.control('Yesterday', 'heading')).toBeHidden();
  const row = await rowInTheMiddle();
  await page.mouse.click(195, row.y);
  await phone.idle();
  await phone.tap('Back');
  await phone.idle();
  await expect.poll(rowInTheMiddle).toEqual(row);
});

for (const [locale, heading, time, weekOf] of [
  ['en-US', 'Tuesday, January 5', '9:05 pm', 'Dec 27'],
  ['fr-FR', 'Tuesday 5 January', '21:05', '28 Dec'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('dates, times and weeks follow her region', async ({ phone }) => {
      await openHistory(phone, 2);
      await expect(phone.control(heading, 'heading')).toBeVisible();
      await expect(phone.text(time)).toBeVisible();
      await expect(phone.control(new RegExp(`^Week of ${weekOf}`), 'img')).toBeVisible();
    });
  });
}
