import { expect, test } from './support';
import { count, openAndStart, pass, skipTo } from './support/player';

/** Width, height and text size. */
const SCREENS = [
  [320, 568, 1.6],
  [375, 667, 1],
  [390, 844, 1.6],
  [844, 390, 1],
];

for (const [width, height, textScale] of SCREENS) {
  test(`at ${width} x ${height}, text x ${textScale}, she can read what keeps her safe, and the steps when paused`, async ({
    phone,
  }) => {
    await phone.page.setViewportSize({ width, height });
    await openAndStart(phone, { textScale });
    await expect(phone.text(/general wellness only/)).toBeInViewport({ ratio: 1 });
    const whoShouldSkip = phone.text(/^Skip if you/);
    await skipTo(phone, whoShouldSkip);
    await expect(whoShouldSkip).toBeInViewport({ ratio: 1 });

    await phone.tap('Pause');
    await expect(phone.page.getByRole('listitem').first()).toBeInViewport({ ratio: 1 });
    await expect(phone.page.getByRole('listitem').nth(1)).toBeInViewport();
    await phone.page.clock.resume();
    await expect(phone.text(/^More$/)).toBeInViewport();
  });
}

for (const view of ['near', 'far']) {
  test(`the stage holds its size through every phase of the ${view} view`, async ({
    phone,
  }) => {
    await openAndStart(phone);
    if (view === 'far') {
      await phone.tap('Far view');
    }
    const figure = phone.page.getByRole('img', { name: /\w/ });
    const sizes = new Set();
    for (let seconds = 0; seconds < 180; seconds += 3) {
      await pass(phone, 3);
      sizes.add(JSON.stringify(await figure.boundingBox()));
    }
    expect(sizes.size).toBe(1);
    await phone.page.clock.resume();
    await phone.expectAccessible();
  });
}

test('in the far view, a tap on the figure pauses and one on the count resumes', async ({
  phone,
}) => {
  await openAndStart(phone);
  await phone.tap('Far view');
  await phone.page.mouse.click(195, 300);
  await expect(phone.text('Paused')).toBeVisible();
  await phone.page.mouse.click(60, 660);
  await expect(phone.control('Pause')).toBeVisible();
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
