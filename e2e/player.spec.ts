import { expect, test } from './support';
import { storageOf } from '../scripts/pageStorage';
import { count, openAndStart, pass, skipTo, start } from './support/player';
import { endOf } from '../src/services/player/cues/cue';
import { loadData } from '../src/store/persistence/loadData';

const finishHeading = (phone) => phone.control('Nicely done', 'heading');

async function reachFinish(phone) {
  await openAndStart(phone);
  await pass(phone, 11 * 60);
  await expect(finishHeading(phone)).toBeVisible();
  await phone.page.clock.resume();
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
  await expect(phone.control(/ 1 min, Ended early$/)).toBeVisible();
});

test('Acceptance 6: Background', async ({ phone }) => {
  await openAndStart(phone);
  await phone.tap('Start now');
  await pass(phone, 12);
  await phone.idle();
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

test('as installed, ten minutes of holds, sides and reps need no touch', async ({
  phone,
}, info) => {
  await openAndStart(phone);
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
    'go easy on',
    'First:',
    'And rest.',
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
  await phone.tap('Start now');
  await pass(phone, 12);
  await phone.idle();
  const before = await count(phone).innerText();
  await phone.pressSystemBack();
  await pass(phone, 30);
  await phone.answer('Keep going');
  await expect(phone.text('Get ready')).toBeVisible();
  await pass(phone, parseInt(await count(phone).innerText(), 10));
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
  await phone.tap('Start now');
  await phone.page.clock.resume();
  await phone.tap('Sound: Voice');
  await phone.tap('Chimes', 'radio');
  await phone.tap(/^Wait for me/, 'switch');
  await phone.tap('Close');
  await phone.tap('End');
  await phone.answer('End session');

  await phone.openTab('Settings');
  await expect(phone.control(/^Wait for me/, 'switch')).toBeChecked();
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
  await expect(note).toHaveValue('🧘‍♀️'.repeat(280));
});

test('two quick taps on Start start one session', async ({ phone }) => {
  await phone.openToday();
  await phone.control('Start').evaluate((button) => [button.click(), button.click()]);
  await expect(phone.control('Pause')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.expectAccessible();
});
