/** The steps of a posture check-in, as she takes them. */
import { expect } from '@playwright/test';

import { findSpots, frontPicture, sidePicture } from './pictures';

export const PORTRAIT = { width: 900, height: 1200 };
export const STANCE = { shoulders: 5, hips: -2.5, head: 12, facing: 'Left' };

export async function openPosture(phone, switches?) {
  await phone.openToday(switches);
  await phone.openTab('Posture');
}

export async function beginCheckin(phone) {
  await phone.tap('New check-in');
  await phone.tap('I’m ready');
}

export async function chooseFile(phone, file) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose from library');
  await (await chooser).setFiles(await file);
}

export async function takePhoto(phone) {
  await expect(phone.page.locator('video')).toHaveJSProperty('readyState', 4);
  await phone.tap('Start 10 s timer');
  await phone.page.clock.fastForward(10_000);
}

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export const dotPosition = (phone, dot) =>
  middleOf(phone.control(dot, 'radio').locator('> :first-child'));

/** Drags a dot by its label. */
export async function dragDot(phone, dot, to) {
  const label = phone.control(dot, 'radio').getByText(dot);
  // This waits until the label is still and nothing covers it.
  await label.hover();
  const from = await dotPosition(phone, dot);
  const grip = await middleOf(label);
  const { mouse } = phone.page;
  await mouse.move(grip.x, grip.y);
  await mouse.down();
  await mouse.move(grip.x + to.x - from.x, grip.y + to.y - from.y, { steps: 3 });
  await mouse.up();
}

export async function markPhoto(phone, dots) {
  await phone
    .control('Dots', 'radiogroup')
    .locator('img')
    .evaluate((image) => image.decode());
  const spots = await findSpots(phone.page, dots);
  for (const [index, dot] of dots.entries()) {
    await dragDot(phone, dot, spots[index]);
  }
  await phone.tap('Confirm');
}

/** From the first photo to the measures, with each dot dragged to the spot she sees. */
export async function measurePictures(phone, shape = PORTRAIT, stance = STANCE) {
  await chooseFile(phone, frontPicture(shape, stance));
  await phone.tap('Next');
  await markPhoto(phone, ['Right hip', 'Left hip', 'Right shoulder', 'Left shoulder']);
  await chooseFile(phone, sidePicture(shape, stance));
  await phone.tap(stance.facing);
  await markPhoto(phone, ['Shoulder', 'Ear']);
}

export async function addCheckin(phone, stance = STANCE) {
  await beginCheckin(phone);
  await measurePictures(phone, PORTRAIT, stance);
  await phone.tap('Save check-in');
  await expect(phone.control('New check-in')).toBeVisible();
}

/** Checks that the screen shows STANCE's directions, and its angles to within 0.1°. */
export async function expectStance(phone) {
  for (const [name, degrees, direction] of [
    ['Shoulder tilt', 5, 'Left shoulder higher'],
    ['Hip tilt', 2.5, 'Right hip higher'],
    ['Head forward', 12, 'Ear ahead of shoulder'],
  ]) {
    const row = phone.control(new RegExp(`^${name}`), 'group');
    await expect(row).toContainText(direction);
    const shown = parseFloat(await row.getByText(/^\d+\.\d°$/).textContent());
    expect(Math.abs(Math.round((shown - degrees) * 10)), name).toBeLessThanOrEqual(1);
  }
}

/** The bytes of each photo in the stand-in's private folder. */
export async function keptPhotos(phone) {
  const photos = await phone.page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const folder = await result(indexedDB.open('lissom-photos'));
    // The stand-in makes its store when the first photo is kept.
    if (folder.objectStoreNames.length === 0) {
      return [];
    }
    const blobs = await result(
      folder.transaction('photos').objectStore('photos').getAll()
    );
    return Promise.all(
      blobs.map(async (blob) => new Uint8Array(await blob.arrayBuffer()))
    );
  });
  return photos.map((bytes) => Buffer.from(bytes));
}
