import { expect, test } from './support';
import { itemNames, pickMovements } from './support/routines';

test.use({ hasTouch: true });

for (const pointer of ['finger', 'mouse']) {
  test(`with a ${pointer}, a double tap acts once, while steppers take both`, async ({
    phone,
    page,
  }) => {
    const doubleTap = (...control) =>
      phone.doubleTap(phone.control(...control).first(), pointer);
    await phone.openToday();
    await phone.openTab('Browse');
    await phone.tap('New routine');
    await phone.control('Name', 'textbox').fill('Mine');
    await pickMovements(phone, [
      'Chin tuck',
      'Ear to shoulder',
      'Shoulder rolls',
      'Bridge',
    ]);

    await doubleTap(/^Remove/);
    expect(await itemNames(phone)).toHaveLength(3);
    const target = phone.control('Ear to shoulder', 'group');
    const seconds = async () => Number((await target.textContent()).match(/\d+/));
    const before = await seconds();
    await doubleTap('More: Ear to shoulder');
    expect(await seconds()).toBe(before + 10);
    await doubleTap(/Both sides/);
    await expect(phone.control(/Right/)).toBeVisible();

    await doubleTap('Save');
    await expect(page).not.toHaveTitle(/Player|Builder/);
  });

  test(`with a ${pointer}, the second tap reaches no new screen or dialog`, async ({
    phone,
    page,
  }) => {
    const doubleTap = (name) => phone.doubleTap(phone.control(name), pointer);
    await phone.openToday();
    await phone.tap('Preview');
    await doubleTap('Start');
    await expect(phone.control('Pause')).toBeVisible();
    await doubleTap('Pause');
    await expect(phone.control('Resume')).toBeVisible();
    await doubleTap('End');
    await expect(page.getByRole('dialog')).toBeVisible();
  });
}

test('a keyboard’s quick presses all act', async ({ phone, page }) => {
  await phone.openToday();
  await phone.tap('Start');
  await phone.control('Pause').press('Enter');
  await page.evaluate(() => (window.nextTapGap = 50));
  await phone.control('Resume').press('Enter');
  await expect(phone.control('Pause')).toBeVisible();
});

test('Skip and Back move by one movement', async ({ phone }) => {
  const doubleTap = (name) => phone.doubleTap(phone.control(name), 'finger');
  await phone.openToday();
  await phone.tap('Start');
  await doubleTap('Skip');
  await doubleTap('Skip');
  await expect(phone.text(/^3 of \d+ ·/)).toBeVisible();
  await doubleTap('Back');
  await expect(phone.text(/^2 of \d+ ·/)).toBeVisible();
});

test('"Never suggest this" starts nothing, and "Bring back" restores one', async ({
  phone,
  page,
}) => {
  const doubleTap = (name) => phone.doubleTap(phone.control(name).first(), 'finger');
  await phone.openToday();
  await phone.tap('Preview');
  for (const position of [0, 1]) {
    await phone
      .control(/^Swap /)
      .nth(position)
      .click();
    await doubleTap(/^Never suggest this/);
    await expect(page).toHaveTitle(/RoutineDetail/);
  }
  await phone.tap('Back');
  await phone.openTab('Settings');
  await phone.tap(/^Left-out movements, 2/);
  await doubleTap(/Bring back$/);
  await expect(phone.control(/Bring back$/)).toHaveCount(1);
});
