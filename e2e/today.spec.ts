import { expect, test } from './support';
import { movements } from '../src/catalog';
import { itemNames } from './support/routines';

async function answerOnboarding(phone) {
  await phone.tap(/Improve posture/, 'radio');
  await phone.tap('Next');
  await phone.tap('Neck', 'checkbox');
  await phone.tap('Shoulders', 'checkbox');
  await phone.tap('Next');
  await phone.tap('10 min', 'radio');
  await phone.tap(/No floor/, 'switch');
}

/** The movements of today's routine, as Preview lists them. */
async function previewed(phone) {
  await phone.tap('Preview');
  await phone
    .control(/^Swap /)
    .first()
    .waitFor();
  const names = await itemNames(phone);
  await phone.tap('Back');
  return names;
}

test('Acceptance 1: First run', async ({ phone }) => {
  await phone.install();
  await answerOnboarding(phone);
  const [, promised] = (await phone.text(/Today you’ll get/).innerText()).match(/“(.+)”/);
  await phone.tap('See my routine');

  await expect(phone.control(promised, 'heading')).toBeVisible();
  await expect(phone.text(/^10 min ?$/)).toBeVisible();
  await expect(phone.text(/^No floor$/)).toBeVisible();
  await expect(
    phone.text('For your neck and shoulders, with posture in mind.')
  ).toBeVisible();
  await phone.expectAccessible();

  const offTheFloor = movements.filter(({ needsFloor }) => !needsFloor);
  expect(offTheFloor.map(({ name }) => name)).toEqual(
    expect.arrayContaining(await previewed(phone))
  );
});

test('the first stretch is two taps from a fresh install, and one on later days', async ({
  phone,
}) => {
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.install();
  await phone.tap('Skip');
  await expect(phone.control('Start')).toBeInViewport({ ratio: 1 });
  await phone.tap('Start');
  await expect(phone.page.getByRole('timer')).toBeVisible();

  await phone.page.clock.setSystemTime('2027-01-08T09:00:00Z');
  await phone.reopen();
  await phone.tap('Start');
  await expect(phone.control('Pause')).toBeVisible();
});

test('the routine she tried instead stays across a restart, and turns over at midnight', async ({
  phone,
}) => {
  await phone.openToday({ time: '2027-01-07T23:30:00Z' });
  await expect(phone.control('Good evening', 'heading')).toBeVisible();
  const suggested = await previewed(phone);
  await phone.tap('Try another');
  const tried = await previewed(phone);
  expect(tried).not.toEqual(suggested);
  await phone.reopen();
  expect(await previewed(phone)).toEqual(tried);
  await phone.tap('Back to the first one');
  expect(await previewed(phone)).toEqual(suggested);

  await phone.page.clock.fastForward('30:00');
  await expect(phone.text('Friday 8 January')).toBeVisible();
  expect([suggested, tried]).not.toContainEqual(await previewed(phone));
});

test('a completed routine is done for today, and shapes the next until she resets that', async ({
  phone,
}) => {
  await phone.openToday();
  const thursdays = await previewed(phone);
  await phone.tap('Start');
  await expect.poll(() => phone.did('awake')).toEqual(['on']);
  await phone.page.clock.fastForward('11:00');
  await phone.tap('Good, 4 of 5', 'radio');
  await phone.tap('Too easy', 'radio');
  await phone.tap('Save');
  await phone.openTab('Today');
  await expect(phone.text('Done for today')).toBeVisible();
  await expect(phone.text('You took 10 minutes for yourself.')).toBeVisible();
  await expect(phone.text(/^5 min ?$/)).toBeVisible();
  await phone.expectAccessible();

  await phone.flip({ background: true });
  await phone.page.clock.setSystemTime('2027-01-08T14:00:00Z');
  await phone.flip({ background: false });
  await expect(phone.control('Good afternoon', 'heading')).toBeVisible();
  await expect(phone.text('Done for today')).toBeHidden();
  expect(await previewed(phone)).not.toEqual(thursdays);

  const learnt = phone.text('A little longer today: you found Thursday easy.');
  await expect(learnt).toBeVisible();
  await phone.openTab('Settings');
  await phone.tap(/^Reset what Lissom has learnt/);
  await phone.answer('Reset');
  await phone.openTab('Today');
  await expect(phone.text(/^To get your whole body/)).toBeVisible();
  await expect(learnt).toBeHidden();
});

test('a left-out movement goes from the suggestion, and Settings brings it back', async ({
  phone,
}) => {
  await phone.openToday();
  const original = await previewed(phone);
  await phone.tap('Preview');
  await phone.tap(`Swap ${original[0]}`);
  await phone.tap(/^Never suggest this/);
  await phone.tap('Back');
  const [opening, ...rest] = await previewed(phone);
  expect(opening).not.toBe(original[0]);
  expect(rest).toEqual(original.slice(1));

  await phone.openTab('Settings');
  await phone.tap(/^Left-out movements/);
  await phone.expectAccessible();
  await phone.tap(`${original[0]}, Bring back`);
  await expect(phone.text('Nothing left out')).toBeVisible();
  await phone.tap('Back');
  await phone.openTab('Today');
  expect(await previewed(phone)).toEqual(original);
});

test('a stiff neck takes three taps, survives a restart, and one tap undoes it', async ({
  phone,
}) => {
  await phone.openToday();
  await expect(phone.control(/^Anything to go easy on/)).toBeVisible();
  await expect(phone.control('Just for today')).toBeInViewport({ ratio: 1 });
  const usual = await previewed(phone);
  await phone.tap('Just for today');
  await phone.tap('Neck', 'checkbox');
  await phone.expectAccessible();
  await phone.tap('Done');
  await phone.reopen();
  await expect(phone.text('Just for today: neck')).toBeVisible();
  await expect(phone.text('To get your neck moving more freely.')).toBeVisible();
  await expect(phone.control('Start')).toBeInViewport({ ratio: 1 });
  await phone.tap('Undo');
  expect(await previewed(phone)).toEqual(usual);
});

test('late in the evening one tap moves the routine to bed, until midnight', async ({
  phone,
}) => {
  await phone.openToday({ time: '2027-01-07T20:59:00Z' });
  await expect(phone.control('In bed')).toBeHidden();
  await phone.page.clock.fastForward('01:30:00');
  await phone.tap('In bed');
  await expect(phone.text('Just for today: in bed')).toBeVisible();
  await expect(phone.text(/floor|chair/i)).toBeHidden();
  await phone.page.clock.fastForward('02:00:00');
  await expect(phone.text('Just for today: in bed')).toBeHidden();
});
