import { expect, test } from './support';
import { storageOf } from '../scripts/pageStorage';
import { endOf } from '../src/services/player/cues/cue';
import { loadData } from '../src/store/persistence/loadData';

/** Starts today's routine with the clock stopped, so that only `pass` moves it. */
async function start(phone) {
  await phone.openTab('Today');
  await phone.control('Start').waitFor();
  await phone.page.clock.pauseAt('2027-01-07T10:00:00Z');
  await phone.tap('Start');
  await expect.poll(() => phone.did('awake')).toEqual(['on']);
}

async function openAndStart(phone, options = {}) {
  await phone.openToday(options);
  await start(phone);
}

const pass = (phone, seconds) => phone.page.clock.fastForward(seconds * 1000);
const count = (phone) => phone.page.getByRole('timer');
const finishHeading = (phone) => phone.control('Nicely done', 'heading');

async function startHandsFree(phone) {
  await phone.openToday();
  await phone.openTab('Settings');
  await phone.tap(/^Hands-free/, 'switch');
  await start(phone);
}

async function reachFinish(phone) {
  await startHandsFree(phone);
  await pass(phone, 11 * 60);
  await expect(finishHeading(phone)).toBeVisible();
  await phone.page.clock.resume();
}

async function skipTo(phone, locator, atEachTurn?) {
  const shown = () => phone.page.locator('body').innerText();
  while (!(await locator.isVisible())) {
    await atEachTurn?.();
    const before = await shown();
    await phone.tap('Skip');
    await expect.poll(shown).not.toBe(before);
  }
}

test('Acceptance 5: Pause', async ({ phone }) => {
  await openAndStart(phone);
  await pass(phone, 20);
  await phone.tap('Pause');
  await pass(phone, 30);
  await phone.tap('Resume');
  await pass(phone, 39);
  await phone.tap('End');
  await expect(phone.text('It has lasted under a minute')).toBeVisible();

  await phone.answer('Keep going');
  await pass(phone, 1);
  await phone.tap('End');
  await phone.answer('End session');
  await phone.page.clock.resume();
  await phone.tap('Save');
  await expect(phone.control(/, 1 min, Ended early$/)).toBeVisible();
});

test('Acceptance 6: Background', async ({ phone }) => {
  await openAndStart(phone);
  await pass(phone, 15);
  await expect(phone.control('Start now')).toBeHidden();
  const before = await count(phone).innerText();
  await phone.flip({ background: true });
  await pass(phone, 60);
  await phone.flip({ background: false });
  await pass(phone, 5);

  await expect(phone.control('Resume')).toBeVisible();
  await expect(count(phone)).toHaveText(before, { useInnerText: true });
  expect(phone.did('awake')).toEqual(['on', 'off']);
  await phone.page.clock.resume();
  await phone.expectAccessible();
});

test('Acceptance 7: Finish', async ({ phone }) => {
  await reachFinish(phone);
  await phone.tap('Good, 4 of 5', 'radio');
  await phone.expectAccessible();
  await phone.tap('Save');
  await expect(phone.control(/Completed, Good, 4 of 5$/)).toBeVisible();

  await phone.reopen();
  await phone.openTab('History');
  await expect(phone.control(/Completed, Good, 4 of 5$/)).toHaveCount(1);
  await expect(phone.text('1 day in a row').last()).toBeVisible();
});

test('Acceptance 8: End early', async ({ phone }) => {
  await openAndStart(phone);
  await pass(phone, 40);
  await phone.tap('End');
  await phone.answer('End session');
  await phone.page.clock.resume();
  await expect(phone.control('Start')).toBeVisible();
  await expect(phone.control('Resume')).toBeHidden();
  await phone.openTab('History');
  await expect(phone.text('Your finished sessions will appear here.')).toBeVisible();
});

test('hands-free, ten minutes of holds, sides and reps need no touch', async ({
  phone,
}, info) => {
  await startHandsFree(phone);
  while (!phone.did('awake').includes('off')) {
    await pass(phone, 0.5);
  }
  await expect(finishHeading(phone)).toBeVisible();

  const began = phone.activity.find(({ kind }) => kind === 'awake').at;
  const cues = phone.activity
    .filter(({ kind }) => kind === 'speech')
    .map(({ at, detail }) => ({ at: (at - began) / 1000, text: detail }));
  const transcript = cues.map(({ at, text }) => `${at.toFixed(1)} ${text}`).join('\n');
  await info.attach('transcript', { body: transcript });
  for (const words of [
    'First:',
    'And release.',
    'Switch: right side.',
    'Last one.',
    'Well done.',
  ]) {
    expect(transcript).toContain(words);
  }
  expect(Math.round(cues.at(-1).at / 60)).toBe(10);
  expect(cues.filter((cue, index) => endOf(cue) > cues[index + 1]?.at + 0.01)).toEqual(
    []
  );
});

test('the system’s back asks first, and cancelling keeps her place', async ({
  phone,
}) => {
  await openAndStart(phone);
  await skipTo(phone, phone.text(/^3 of \d+ ·/));
  await pass(phone, 15);
  await expect(phone.control('Start now')).toBeHidden();
  const before = await count(phone).innerText();
  await phone.pressSystemBack();
  await pass(phone, 30);
  await phone.answer('Keep going');
  await pass(phone, 3);
  await expect(phone.text(/^3 of \d+ ·/)).toBeVisible();
  await expect(count(phone)).toHaveText(before, { useInnerText: true });
});

test('after a kill it is offered again, paused, until a break of three hours', async ({
  phone,
}) => {
  await openAndStart(phone);
  await pass(phone, 70);
  await skipTo(phone, phone.text(/^4 of \d+ ·/));
  await pass(phone, 4);
  await phone.page.clock.runFor(500);
  const saved = async () => (await loadData(storageOf(phone.page))).state.checkpoint;
  await expect(async () => expect((await saved()).progress.active).toBe(74_000)).toPass();

  await phone.reopen();
  await phone.page.clock.resume();
  await phone.tap('Resume');
  await expect(phone.text('Paused')).toBeVisible();
  await expect(phone.text(/^4 of \d+ ·/)).toBeVisible();

  await phone.flip({ background: true });
  await pass(phone, 3 * 3600);
  await phone.flip({ background: false });
  await expect(phone.control('Every bit counts', 'heading')).toBeVisible();
});

test('a reminder keeps the session, and another Start asks about it', async ({
  phone,
}) => {
  await phone.openToday();
  await phone.openTab('Settings');
  await phone.tap('Reminders, Off');
  await phone.tap('Remind me', 'switch');
  await phone.page.getByLabel('Time', { exact: true }).fill('10:01');
  await phone.tap('Back');
  await start(phone);
  const opening = await count(phone).getAttribute('aria-label');
  await pass(phone, 65);
  await phone.tap(/^Notification/);
  await expect(phone.text('Pick up where you left off')).toBeVisible();
  expect(phone.did('awake')).toEqual(['on', 'off']);

  await phone.tap('Start');
  await expect(phone.text('Your 1 min will be saved in History.')).toBeVisible();
  await phone.answer('End and start new');
  await expect(phone.control('Pause')).toBeVisible();
  await expect(count(phone)).toHaveAccessibleName(opening);
});

test('the wellness notice shows once, and her choices are remembered', async ({
  phone,
}) => {
  await openAndStart(phone);
  await expect(phone.text(/general wellness only/)).toBeVisible();
  await phone.page.clock.resume();
  await phone.tap('Sound: Voice');
  await phone.tap('Chimes', 'radio');
  await phone.tap('Close');
  await phone.tap('Pause');
  await skipTo(phone, phone.control(/^Hands-free/, 'switch'));
  await phone.tap(/^Hands-free/, 'switch');
  await phone.tap('End');
  await phone.answer('End session');

  await phone.openTab('Settings');
  await expect(phone.control(/^Hands-free/, 'switch')).toBeChecked();
  await phone.openTab('Today');
  await phone.tap('Start');
  await expect(phone.control('Sound: Chimes')).toBeVisible();
  await expect(phone.text(/general wellness only/)).toBeHidden();
  await expect.poll(() => phone.did('chime')).toContain('rest');
});

test('paused, she can read the easier way and swap the movement', async ({ phone }) => {
  await openAndStart(phone);
  await phone.tap('Pause');
  await phone.page.clock.resume();
  await expect(phone.text('Easier:')).toBeVisible();
  await expect(phone.text('Watch for:')).toBeVisible();
  const name = phone.page.getByRole('heading');
  const before = await name.innerText();
  await phone.tap('Swap or leave out');
  await phone.tap(/^Never suggest/);
  await expect(name).not.toHaveText(before);
  await expect(phone.text(/^1 of \d+ ·/)).toBeVisible();
  await expect(phone.control('Resume')).toBeVisible();
});

test('a note that is too long is refused and kept, and one of 280 is saved', async ({
  phone,
}) => {
  await reachFinish(phone);
  const note = phone.control('Note (optional)', 'textbox');
  await note.fill('🧘‍♀️'.repeat(281));
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toContainText('1 character too many');
  await expect(note).toHaveValue('🧘‍♀️'.repeat(281));

  await note.fill(` ${'🧘‍♀️'.repeat(280)}\n`);
  await phone.tap('Save');
  await phone.tap(/, Completed$/);
  await expect(phone.text('🧘‍♀️'.repeat(280))).toBeVisible();
});

test('a note is kept when she leaves the app and it is killed', async ({ phone }) => {
  await reachFinish(phone);
  await phone.control('Note (optional)', 'textbox').fill('Left hip felt freer');
  await phone.flip({ background: true });
  const saved = async () => JSON.stringify((await loadData(storageOf(phone.page))).state);
  await expect.poll(saved).toContain('Left hip felt freer');
  await phone.reopen();
  await phone.openTab('History');
  await phone.tap(/, Completed$/);
  await expect(phone.text('Left hip felt freer')).toBeVisible();
});

for (const [width, height] of [
  [320, 568],
  [375, 667],
  [844, 390],
]) {
  test(`at ${width} x ${height}, every caution is in view before its movement`, async ({
    phone,
  }) => {
    await openAndStart(phone);
    await phone.page.setViewportSize({ width, height });
    const caution = phone.text('Take care:').locator('..');
    const seen = [];
    await skipTo(phone, phone.text(/^(\d+) of \1 ·/), async () => {
      if (await caution.isVisible()) {
        await expect(caution).toBeInViewport({ ratio: 1 });
        seen.push(await caution.innerText());
      }
    });
    expect(seen).not.toEqual([]);
  });
}

test('two quick taps on Start start one session', async ({ phone }) => {
  await phone.openToday();
  await phone.control('Start').evaluate((button) => [button.click(), button.click()]);
  await expect(phone.control('Pause')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.expectAccessible();
});

for (const [width, height, textScale] of [
  [320, 568, 1.6],
  [568, 320, 1.6],
  [844, 390, 1],
]) {
  test(`at ${width} x ${height}, text x ${textScale}, figure, count and controls stay in view`, async ({
    phone,
  }) => {
    await openAndStart(phone, { textScale });
    await phone.page.setViewportSize({ width, height });
    const figure = phone.page.getByRole('img', { name: /\w/ });
    for (const part of [
      figure,
      count(phone),
      ...['End', 'Back', 'Pause', 'Skip'].map((name) => phone.control(name)),
    ]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
    expect((await figure.boundingBox()).height).toBeGreaterThan(120);
  });
}
