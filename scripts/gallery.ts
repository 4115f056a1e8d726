/**
 * `npm run gallery -- [ids or groups] [--dark] [--film] [--where] [--blind]`: writes
 * contact sheets to dist/gallery, and lists what is wrong with the poses.
 */
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import chunk from 'lodash-es/chunk';
import shuffle from 'lodash-es/shuffle';
import sharp from 'sharp';

import { written } from './figure/contacts';
import { type Drawing, drawingsFor, keyMoment, momentsOf } from './figure/drawings';
import { faultsOf } from './figure/faults';
import { pictureSvg } from './figure/svg';
import { animationFor, skeletonAt } from '../src/figure/animation';
import type { StepMoment } from '../src/figure/beats';
import { LIMB_NAMES } from '../src/figure/body/skeleton';

const { values: options, positionals: names } = parseArgs({
  allowPositionals: true,
  options: {
    dark: { type: 'boolean' },
    film: { type: 'boolean' },
    blind: { type: 'boolean' },
    where: { type: 'boolean' },
  },
});

const FOLDER = 'dist/gallery';
const CELL = options.film ? { width: 250, height: 250 } : { width: 470, height: 370 };
const COLUMNS = options.film ? 6 : 3;
const MOVEMENTS_A_SHEET = options.film ? 2 : 3;
const LABEL_HEIGHT = 22;
const [STAGE, INK] = options.dark ? ['#3A4543', '#F6F0E6'] : ['#F6F0E6', '#3A4543'];

/** Start, middle and key pose. The middle is another step's end where there is one. */
function shownMoments({ movement, scene }: Drawing): StepMoment[] {
  if (options.film) {
    const moments = momentsOf({ ...movement, rhythm: 'hold' }, 2 * COLUMNS - 1);
    return moments.filter((_, index) => index % movement.beats.length === 0);
  }
  const key = keyMoment(scene);
  const middle =
    key.step > 1 ? { step: key.step - 1, progress: 1 } : { step: 1, progress: 0.5 };
  return [{ step: 0, progress: 1, round: 0 }, { ...middle, round: 0 }, key];
}

/** A movement that suits either base starts on the chair, so that both are seen. */
function picturesOf(drawing: Drawing): string[] {
  const standing = animationFor(drawing.scene);
  const first = options.blind ? standing : animationFor(drawing.scene, 'chair');
  return shownMoments(drawing).map((moment, index) =>
    pictureSvg(index ? standing : first, moment, CELL.width, CELL.height)
  );
}

async function writeSheet(
  path: string,
  rows: { label: string; pictures: string[] }[]
): Promise<void> {
  const width = COLUMNS * CELL.width;
  const rowHeight = LABEL_HEIGHT + (rows[0].pictures.length / COLUMNS) * CELL.height;
  const layers = rows.flatMap(({ label, pictures }, row) => [
    {
      input: Buffer.from(
        `<svg width="${width}" height="${LABEL_HEIGHT}"><text x="8" y="17" font-family="sans-serif" font-size="15" fill="${INK}">${label}</text></svg>`
      ),
      left: 0,
      top: row * rowHeight,
    },
    ...pictures.map((svg, index) => ({
      input: Buffer.from(svg),
      left: (index % COLUMNS) * CELL.width,
      top: row * rowHeight + LABEL_HEIGHT + Math.floor(index / COLUMNS) * CELL.height,
    })),
  ]);
  await sharp({
    create: { width, height: rows.length * rowHeight, channels: 3, background: STAGE },
  })
    .composite(layers)
    .toFile(path);
  console.log(path);
}

const lettersFor = (index: number): string =>
  String.fromCharCode(65 + Math.floor(index / 26), 65 + (index % 26));

/** The steps without their names, in another order, and the answers apart from them. */
async function writeBlindLists(pictured: Drawing[]): Promise<void> {
  const listed = shuffle(pictured);
  const steps = listed.map(
    ({ movement }, index) => `${lettersFor(index)}: ${movement.steps.join(' ')}\n`
  );
  const key = pictured.map(
    (drawing, index) =>
      `${index + 1} ${lettersFor(listed.indexOf(drawing))} ${drawing.movement.id}\n`
  );
  await writeFile(`${FOLDER}/steps.txt`, steps.join(''));
  await writeFile(`${FOLDER}/key.txt`, key.join(''));
}

/** Where her joints are at the end of each step, to place hands and feet by. */
function printJoints({ movement, scene }: Drawing): void {
  const { track } = animationFor(scene);
  track.forEach((_, step) => {
    const body = skeletonAt(track, { step, progress: 1, round: 0 });
    console.log(
      `${movement.id} step ${step + 1}: hips ${written(body.pelvis.at)} neck ${written(body.neck.at)}`
    );
    for (const name of LIMB_NAMES) {
      const { upper, lower, end } = body[name];
      console.log(`  ${name}`, ...[upper, lower, end].map(({ at }) => written(at)));
    }
  });
}

async function main(): Promise<void> {
  const chosen = await drawingsFor(names);
  const drawings = options.blind ? shuffle(chosen) : chosen;
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER, { recursive: true });
  if (options.blind) {
    await writeBlindLists(drawings);
  } else {
    drawings.flatMap(faultsOf).forEach((fault) => console.log(fault));
  }
  if (options.where) {
    drawings.forEach(printJoints);
  }
  const rows = drawings.map((drawing, index) => ({
    label: options.blind ? `${index + 1}` : drawing.movement.id,
    pictures: picturesOf(drawing),
  }));
  for (const [index, sheet] of chunk(rows, MOVEMENTS_A_SHEET).entries()) {
    await writeSheet(`${FOLDER}/${String(index + 1).padStart(2, '0')}.png`, sheet);
  }
}

void main();
