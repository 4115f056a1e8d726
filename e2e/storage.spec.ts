import { expect, test } from './support';
import { reopenWithHistory, storageOf } from '../scripts/pageStorage';
import { keyOfNewestSample } from './support/sampleHistory';

const UNREADABLE = 'We could not load your data';

async function expectNewStart(phone) {
  await phone.tap('Skip');
  await phone.openTab('History');
  await expect(phone.text('Your finished sessions will appear here.')).toBeVisible();
}

test.describe('with some history', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openToday();
    await reopenWithHistory(phone.page, 3);
    await expect(phone.text('3 days in a row')).toBeVisible();
  });

  test('after a failed load, trying again finds everything', async ({ phone }) => {
    await phone.flip({ storage: 'reads fail' });
    await phone.reopen();
    await expect(phone.text(UNREADABLE)).toBeVisible();
    await phone.expectAccessible();
    await phone.flip({ storage: 'works' });
    await phone.tap('Try again');
    await expect(phone.text('3 days in a row')).toBeVisible();
  });

  test('a damaged session is named, and the others open', async ({ phone }) => {
    const { backedUp } = storageOf(phone.page);
    const key = await keyOfNewestSample(phone.page);
    const { [key]: page } = await backedUp.getMany([key]);
    await backedUp.setMany({ [key]: page.slice(0, -1) });
    await phone.reopen();
    await expect(phone.text('we couldn’t read one session')).toBeVisible();
    await expect(phone.text('2 days in a row')).toBeVisible();
    await phone.expectAccessible();
    await phone.tap('Got it');
    await expect(phone.text('we couldn’t read')).toBeHidden();
  });

  test('after starting afresh, she can bring her records back', async ({ phone }) => {
    await phone.flip({ storage: 'reads fail' });
    await phone.reopen();
    await phone.tap('Start afresh');
    await phone.flip({ storage: 'works' });
    await phone.answer('Start afresh');
    await expectNewStart(phone);

    await phone.openTab('Settings');
    await phone.tap('Bring back set-aside records');
    await phone.answer('Bring back');
    await expect(phone.text('Your records are back')).toBeVisible();
    await phone.openTab('Today');
    await expect(phone.text('3 days in a row')).toBeVisible();
  });

  test('"Delete all data" empties storage and returns to onboarding', async ({
    phone,
  }) => {
    await phone.openTab('Settings');
    await phone.tap('Delete all data');
    await phone.answer('Delete everything');
    await expectNewStart(phone);
    expect(await keyOfNewestSample(phone.page)).toBeUndefined();
  });
});

test('a failed write is shown until a retry saves it', async ({ phone }) => {
  await phone.openToday({ storage: 'writes fail' });
  await expect(phone.text('Not saved yet')).toBeVisible();
  await phone.flip({ storage: 'works' });
  await phone.page.clock.fastForward(15_000);
  await expect(phone.text('Not saved yet')).toBeHidden();
  await phone.reopen();
  await expect(phone.control('Today', 'tab')).toBeVisible();
});
