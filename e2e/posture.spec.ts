import sharp from 'sharp';

import { expect, test } from './support';
import { frontPicture, sidePicture } from './support/pictures';
import {
  addCheckin,
  beginCheckin,
  chooseFile,
  dotPosition,
  dragDot,
  expectStance,
  keptPhotos,
  markPhoto,
  measurePictures,
  openPosture,
  PORTRAIT,
  STANCE,
  takePhoto,
} from './support/posture';

const DISCLAIMER = /For general wellness only, not a diagnosis/;
const CHECKIN = /^7 January 2027/;

test('Acceptance 9: Posture', async ({ phone, page, context }) => {
  await openPosture(phone);
  await phone.expectAccessible();
  await beginCheckin(phone);
  // The preview fetches its chimes and icon, which a phone has built in.
  await page.route('**/*.{wav,svg}', async (route) =>
    route.fulfill({ response: await route.fetch() })
  );
  await context.setOffline(true);

  await phone.tap('Use the back camera');
  await phone.expectAccessible();
  await takePhoto(phone);
  await phone.tap('Retake');
  await takePhoto(phone);
  await phone.tap('Nudge down');
  await phone.expectAccessible();
  await phone.tap('Confirm');
  await expect(phone.text('Are the hip dots in place?')).toBeVisible();
  await phone.answer('They are');
  await takePhoto(phone);
  await phone.tap('Right');
  await phone.tap('Confirm');
  await phone.answer('They are');
  await expect(phone.text(DISCLAIMER)).toBeVisible();
  await phone.tap('Save check-in');

  await expect(phone.control(CHECKIN)).toBeVisible();
  await expect(phone.text(/^\d+\.\d°$/)).toHaveCount(3);
  await expect(phone.text('Left shoulder higher')).toBeVisible();
  await expect(phone.text(DISCLAIMER)).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await phone.expectAccessible();
});

test('Acceptance 10: Camera denied', async ({ phone }) => {
  await openPosture(phone, { camera: 'blocked' });
  await phone.tap('New check-in');
  await expect(phone.text(/Camera access is off/)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Use library photos');
  await phone.tap('Open system settings');
  await expect.poll(() => phone.did('link')).toEqual(['app settings']);

  await measurePictures(phone);
  await phone.tap('Save check-in');
  await expect(phone.control(CHECKIN)).toBeVisible();
  await expectStance(phone);
});

test('a check-in sends nothing, and its photos keep no location', async ({
  phone,
  page,
}) => {
  const sent = [];
  page.on('websocket', (socket) => socket.on('framesent', (frame) => sent.push(frame)));
  await openPosture(phone);
  // The preview has now fetched the screen's code, which a phone has built in.
  await beginCheckin(phone);
  page.on('request', (request) => sent.push(request.url()));

  await measurePictures(phone);
  await phone.tap('Save check-in');
  await expect(phone.control(CHECKIN)).toBeVisible();
  await page.clock.fastForward('10:00');

  expect(sent.filter((url) => !/^blob:|\/icon\.svg$/.test(url))).toEqual([]);
  const exifOf = async (bytes) => (await sharp(bytes).metadata()).exif;
  expect(await exifOf((await frontPicture(PORTRAIT, STANCE)).buffer)).toBeDefined();
  const kept = await keptPhotos(phone);
  expect(await Promise.all(kept.map(exifOf))).toEqual([undefined, undefined]);
});

test('a check-in outlives a restart, and deleting it removes its photos', async ({
  phone,
}) => {
  await openPosture(phone);
  await addCheckin(phone);
  await phone.reopen();
  await phone.openTab('Posture');
  await phone.tap(CHECKIN);
  const side = phone.control('Side photo', 'img').locator('img');
  await expect(side).toHaveJSProperty('naturalWidth', PORTRAIT.width);
  await expectStance(phone);
  await expect(phone.text(DISCLAIMER)).toBeVisible();
  await phone.expectAccessible();

  await phone.tap('Delete check-in');
  await phone.answer('Delete');
  await expect(phone.text('See how you stand')).toBeVisible();
  expect(await keptPhotos(phone)).toEqual([]);
});

test('bad files and dots get a message, and leaving asks first', async ({
  phone,
  page,
}) => {
  await openPosture(phone);
  await beginCheckin(phone);
  await chooseFile(phone, {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await expect(page.getByRole('alert')).toContainText('couldn’t be opened as a photo');
  await chooseFile(phone, frontPicture({ width: 1200, height: 900 }, STANCE));
  await phone.tap('Next');

  const stage = await phone.control('Dots', 'radiogroup').boundingBox();
  await dragDot(phone, 'Right hip', { x: -50, y: stage.y + stage.height / 2 });
  await expect
    .poll(async () => (await dotPosition(phone, 'Right hip')).x)
    .toBeCloseTo(stage.x, 0);
  await dragDot(phone, 'Left hip', await dotPosition(phone, 'Right hip'));
  await phone.tap('Confirm');
  await expect(page.getByRole('alert')).toContainText(
    'The hip dots are on the same spot'
  );

  await phone.tap('Close');
  await phone.answer('Keep going');
  await phone.tap('Close');
  await phone.answer('Leave');
  await expect(phone.text('See how you stand')).toBeVisible();
  expect(await keptPhotos(phone)).toEqual([]);
});

test('a mirrored library photo reads true once she flips it, and stays flipped', async ({
  phone,
}) => {
  await openPosture(phone);
  await beginCheckin(phone);
  const file = await frontPicture(PORTRAIT, STANCE);
  await chooseFile(phone, {
    ...file,
    buffer: await sharp(file.buffer).flop().toBuffer(),
  });
  await expect(phone.text('Is it mirrored?')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Flip it');
  await phone.tap('Next');
  await markPhoto(phone, ['Right hip', 'Left hip', 'Right shoulder', 'Left shoulder']);
  await chooseFile(phone, sidePicture(PORTRAIT, STANCE));
  await phone.tap(STANCE.facing);
  await markPhoto(phone, ['Shoulder', 'Ear']);
  await phone.tap('Save check-in');
  await expect(phone.control(CHECKIN)).toBeVisible();

  await phone.reopen();
  await phone.openTab('Posture');
  await phone.tap(CHECKIN);
  await expectStance(phone);
  const flipped = (name) =>
    phone
      .control(name, 'img')
      .locator('*')
      .evaluateAll((parts) =>
        parts.some((part) => getComputedStyle(part).transform.startsWith('matrix(-1'))
      );
  await expect.poll(() => flipped('Front photo')).toBe(true);
  expect(await flipped('Side photo')).toBe(false);
});

test('on the smallest phone with the largest text, the whole viewfinder shows', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPosture(phone, { textScale: 1.6 });
  await beginCheckin(phone);
  await expect(page.locator('video')).toBeInViewport({ ratio: 0.99 });
});

test('comparing two check-ins needs premium', async ({ phone }) => {
  await openPosture(phone);
  await addCheckin(phone);
  await addCheckin(phone, { shoulders: 1, hips: -1, head: 3, facing: 'Right' });
  await phone.tap('Compare, Premium');
  await expect(phone.page).toHaveTitle(/Paywall/);

  await phone.flip({ subscription: 'yearly' });
  await phone.reopen();
  await phone.openTab('Posture');
  await phone.tap('Compare');
  await expect(phone.control('Shoulder tilt', 'group')).toContainText('° less tilt');
  await expect(phone.control('Hip tilt', 'group')).toContainText('About the same');
  await expect(phone.control('Head forward', 'group')).toContainText('° further back');
  await expect(phone.text(DISCLAIMER)).toBeVisible();
  await phone.tap('Side', 'radio');
  await expect(phone.control(/^Side photo/, 'img')).toHaveCount(2);
  await expect(phone.page.getByRole('group').first()).toHaveAccessibleName(
    'Head forward'
  );
  await phone.expectAccessible();
});

test.describe('pictures with known angles read within 0.1°', () => {
  test.use({ deviceScaleFactor: 2 });

  async function expectTrueReading(phone, shape, facing) {
    await test.step(`${JSON.stringify(shape)}, facing ${facing}`, async () => {
      await beginCheckin(phone);
      await measurePictures(phone, shape, { ...STANCE, facing });
      await expectStance(phone);
    });
  }

  for (const [width, height, orientations] of [
    [320, 568, [1, 4, 7]],
    [390, 844, [2, 5, 8]],
    [768, 1024, [3, 6]],
  ]) {
    test(`EXIF ${orientations} on a ${width} x ${height} screen`, async ({
      phone,
      page,
    }) => {
      await page.setViewportSize({ width, height });
      await openPosture(phone);
      for (const orientation of orientations) {
        const shapes = [PORTRAIT, { width: 1200, height: 900 }];
        for (const [index, shape] of shapes.entries()) {
          const facing = (orientation + index) % 2 ? 'Left' : 'Right';
          await expectTrueReading(phone, { ...shape, orientation }, facing);
          await phone.tap('Save check-in');
        }
      }
    });
  }

  test('a 3024 x 4032 portrait stored on its side reads 5.0°', async ({ phone }) => {
    await openPosture(phone);
    await expectTrueReading(phone, { width: 3024, height: 4032, orientation: 6 }, 'Left');
    await expect(phone.control(/^Shoulder tilt/, 'group')).toContainText('5.0°');
  });

  test('a 48-megapixel photo', async ({ phone }) => {
    await openPosture(phone);
    await expectTrueReading(
      phone,
      { width: 6048, height: 8064, orientation: 6 },
      'Right'
    );
    await phone.tap('Save check-in');
    await expect(phone.control(CHECKIN)).toBeVisible();
  });
});
