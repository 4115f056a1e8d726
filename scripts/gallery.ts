/**
 * `npm run gallery -- [ids or groups] [flags]`: writes contact sheets to dist/gallery, and
 * lists what is wrong with the poses. docs/movements.md has the flags.
 */
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import chunk from 'lodash-es/chunk';
import shuffle from 'lodash-es/shuffle';
import sharp from 'sharp';

import { written } from './figure/contacts';
import {
  type Drawing,
  drawingsFor,
  labelOf,
  momentsOf,
  showingsOf,
  variantsOf,
} from './figure/drawings';
import { faultsOf } from './figure/faults';
import { pictureSvg } from './figure/svg';
import { wordsFor } from '../src/catalog/movements';
import { animationFor, keyMoment, skeletonAt } from '../src/figure/animation';
import type { StepMoment } from '../src/figure/beats';
import { LIMB_NAMES } from '../src/figure/body/skeleton';
import type { Showing } from '../src/figure/form';
import { DEFAULT_GUIDE, GUIDE_IDS, guidesFor } from '../src/services/movement/guides';
import type { Form } from '../src/types/figure';

const { values: options, positionals: names } = parseArgs({
  allowPositionals: true,
  options: {
    form: { type: 'string' },
    place: { type: 'string' },
    guide: { type: 'string', default: DEFAULT_GUIDE },
    key: { type: 'boolean' },
    film: { type: 'boolean' },
    large: { type: 'boolean' },
    dark: { type: 'boolean' },
    blind: { type: 'boolean' },
    where: { type: 'boolean' },
  },
});

const FOLDER = 'dist/gallery';
const SHEET = { width: 1560, height: 1600 };
const FILM_FRAMES = 12;
const LABEL_HEIGHT = 22;
const [STAGE, INK] = options.dark ? ['#3A4543', '#F6F0E6'] : ['#F6F0E6', '#3A4543'];
const showsAllGuides = options.guide === 'all';

function columnCount(): number {
  if (options.large) {
    return options.film ? 3 : 2;
  }
  if (showsAllGuides) {
    return GUIDE_IDS.length;
  }
  return options.film ? 6 : 4;
}

const COLUMNS = columnCount();
const CELL = { width: SHEET.width / COLUMNS, height: Math.floor(1510 / COLUMNS) };

interface Subject {
  drawing: Drawing;
  variant: Showing;
}

interface Cell {
  label?: string;
  svg: string;
}

function isWanted({ gentler, place }: Showing): boolean {
  const form = gentler ? 'gentler' : 'full';
  return (
    (options.form ?? form) === form &&
    (!options.place || options.place === (place ?? 'home'))
  );
}

/** The start, the way in, the key pose, and the middle of the last step. */
function shownMoments({ movement }: Drawing, form: Form): StepMoment[] {
  if (options.film) {
    const moments = momentsOf({ ...movement, rhythm: 'hold' }, FILM_FRAMES - 1);
    return moments.filter((_, index) => index % movement.beats.length === 0);
  }
  const key = keyMoment(form);
  if (options.key || showsAllGuides) {
    return [key];
  }
  const wayIn =
    key.step > 1 ? { step: key.step - 1, progress: 1 } : { step: 1, progress: 0.5 };
  return [
    { step: 0, progress: 1, round: 0 },
    { ...wayIn, round: 0 },
    key,
    { step: movement.beats.length, progress: 0.5, round: 0 },
  ];
}

/** A movement that suits either base starts and ends on the chair, so that both are seen. */
function picturesOf({ drawing, variant }: Subject): string[] {
  const guides = guidesFor([drawing.movement], variant.place).filter(
    (guide) => showsAllGuides || guide === options.guide
  );
  return guides.flatMap((guide) => {
    const usual = animationFor(drawing.scene, { ...variant, guide });
    const seated =
      usual.form.base === 'either' && !options.blind
        ? animationFor(drawing.scene, { ...variant, guide, base: 'chair' })
        : usual;
    return shownMoments(drawing, usual.form).map((moment, index, { length }) => {
      const isAtEnd = length > 1 && index % (length - 1) === 0;
      return pictureSvg(isAtEnd ? seated : usual, moment, CELL.width, CELL.height);
    });
  });
}

async function writeSheet(path: string, rows: Cell[][]): Promise<void> {
  const rowHeight = LABEL_HEIGHT + CELL.height;
  const layers = rows.flatMap((cells, row) =>
    cells.flatMap(({ label, svg }, column) => {
      const left = column * CELL.width;
      const top = row * rowHeight;
      const text = `<svg width="${CELL.width}" height="${LABEL_HEIGHT}"><text x="8" y="17" font-family="sans-serif" font-size="15" fill="${INK}">${label}</text></svg>`;
      return [
        ...(label ? [{ input: Buffer.from(text), left, top }] : []),
        { input: Buffer.from(svg), left, top: top + LABEL_HEIGHT },
      ];
    })
  );
  const height = rows.length * rowHeight;
  await sharp({ create: { width: SHEET.width, height, channels: 3, background: STAGE } })
    .composite(layers)
    .png({ compressionLevel: 2 })
    .toFile(path);
  console.log(path);
}

const lettersFor = (index: number): string =>
  String.fromCharCode(65 + Math.floor(index / 26), 65 + (index % 26));

/** The steps without their names, in another order, and the answers apart from them. */
async function writeBlindLists(pictured: Subject[]): Promise<void> {
  const listed = shuffle(pictured);
  const steps = listed.map(
    ({ drawing, variant }, index) =>
      `${lettersFor(index)}: ${wordsFor(drawing.movement.id, variant).steps.join(' ')}\n`
  );
  const key = pictured.map(
    (subject, index) =>
      `${index + 1} ${lettersFor(listed.indexOf(subject))} ${labelOf(subject.drawing, subject.variant)}\n`
  );
  await writeFile(`${FOLDER}/steps.txt`, steps.join(''));
  await writeFile(`${FOLDER}/key.txt`, key.join(''));
}

/** Where the figure's joints are at the end of each step, to place hands and feet by. */
function printJoints({ drawing, variant }: Subject): void {
  const { track } = animationFor(drawing.scene, variant);
  track.forEach((_, step) => {
    const body = skeletonAt(track, { step, progress: 1, round: 0 });
    console.log(
      `${labelOf(drawing, variant)} step ${step + 1}: hips ${written(body.pelvis.at)} neck ${written(body.neck.at)}`
    );
    for (const name of LIMB_NAMES) {
      const { upper, lower, end } = body[name];
      console.log(`  ${name}`, ...[upper, lower, end].map(({ at }) => written(at)));
    }
  });
}

async function main(): Promise<void> {
  const drawings = drawingsFor(names);
  const chosen = drawings.flatMap((drawing) =>
    variantsOf(drawing)
      .filter(isWanted)
      .map((variant) => ({ drawing, variant }))
  );
  const subjects = options.blind ? shuffle(chosen) : chosen;
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER, { recursive: true });
  if (options.blind) {
    await writeBlindLists(subjects);
  } else {
    drawings
      .flatMap((drawing) => faultsOf(drawing, showingsOf(drawing).filter(isWanted)))
      .forEach((fault) => console.log(fault));
  }
  if (options.where) {
    subjects.forEach(printJoints);
  }
  const cells = subjects.map((subject, index) => {
    const label = options.blind
      ? `${index + 1}`
      : labelOf(subject.drawing, subject.variant);
    return picturesOf(subject).map((svg, order) => ({
      svg,
      label: order ? undefined : label,
    }));
  });
  const rows = (options.key && !showsAllGuides ? [cells.flat()] : cells).flatMap((run) =>
    chunk(run, COLUMNS)
  );
  if (!rows.length) {
    throw new Error('No picture has that form, place and guide');
  }
  const rowsASheet = Math.round(SHEET.height / (LABEL_HEIGHT + CELL.height));
  for (const [index, sheet] of chunk(rows, rowsASheet).entries()) {
    await writeSheet(`${FOLDER}/${String(index + 1).padStart(2, '0')}.png`, sheet);
  }
}

void main();
