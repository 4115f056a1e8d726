/** Decides which parts lie over which, from their depth just where they overlap. */
import type { Camera } from './camera';
import { asideOf, type Box, boxAround, heading } from './outlines';
import type { Insert } from './patches';
import { type Ball, bulkOf, LIMB_PARTS, type PartName } from '../body/bulk';
import { rotate } from '../body/rotation';
import { type Limb, LIMB_NAMES, LIMBS, type Skeleton } from '../body/skeleton';
import { distance, dot, subtract } from '../body/vector';

/** Outweighs any overlap. */
const CERTAIN = 1000;
/** Balls count as overlapping from this far beyond their skin. */
const HALO = 2;

/** As projected. */
interface Part extends Box {
  balls: Ball[];
  favour: number;
  halo: number;
}

/** Centimetres in its favour: a hand resting on the body shows, and hips cover the thighs. */
const FAVOURS: Record<PartName, number> = {
  'rightLeg.upper': -1.5,
  'rightLeg.lower': -1.5,
  'leftLeg.upper': -1.5,
  'leftLeg.lower': -1.5,
  trunk: 0,
  head: 0,
  'rightArm.upper': 3,
  'rightArm.lower': 4,
  'leftArm.upper': 3,
  'leftArm.lower': 4,
};
/** A part that is sure to cover another comes after it. */
const NAMES = Object.keys(FAVOURS) as PartName[];
const HEAD = NAMES.indexOf('head');
const TRUNK = NAMES.indexOf('trunk');

function partOf(name: PartName, balls: Ball[]): Part {
  // The trunk is wider than it is deep, which its balls leave out.
  const halo = HALO + (name === 'trunk' ? 3 : 0);
  const { left, top, right, bottom } = boxAround(balls);
  return { balls, favour: FAVOURS[name], halo, left, top, right, bottom };
}

/** Above 0 if the first part is in front. */
function frontness(first: Part, second: Part): number {
  const { balls } = second;
  const favour = first.favour - second.favour;
  const halo = first.halo + second.halo;
  // Parts that only brush each other go by their depth.
  let sum = (first.balls[1].z + favour - balls[1].z) / CERTAIN;
  const top = second.top - halo;
  const bottom = second.bottom + halo;
  const left = second.left - halo;
  const right = second.right + halo;
  if (
    first.top > bottom ||
    first.bottom < top ||
    first.left > right ||
    first.right < left
  ) {
    return sum;
  }
  for (let i = 0; i < first.balls.length; i++) {
    const { x, y, z, radius } = first.balls[i];
    if (
      y - radius > bottom ||
      y + radius < top ||
      x - radius > right ||
      x + radius < left
    ) {
      continue;
    }
    for (let j = 0; j < balls.length; j++) {
      const other = balls[j];
      const reach = radius + other.radius + halo;
      const byY = y - other.y;
      if (byY < reach && byY > -reach) {
        const byX = x - other.x;
        const overlap = 1 - (byX * byX + byY * byY) / (reach * reach);
        if (overlap > 0) {
          const nearer = z + favour - other.z;
          sum += overlap * (nearer > 6 ? 6 : nearer < -6 ? -6 : nearer);
        }
      }
    }
  }
  return sum;
}

/** Whether a forearm or shin doubles back, away from the viewer. */
function isFoldedAway({ upper, lower, end }: Limb, { near }: Camera): boolean {
  return (
    dot(subtract(end.at, lower.at), near) < -12 &&
    dot(subtract(end.at, upper.at), near) < 0 &&
    distance(upper.at, end.at) < 1.6 * distance(upper.at, lower.at)
  );
}

/** Whether a knee is seen above the hem. Until then the top lies over the thigh, in one line. */
function isAboveHem(
  { pelvis, waist }: Skeleton,
  { near, project }: Camera,
  { lower }: Limb
): boolean {
  const hips = project(pelvis.at);
  const knee = project(lower.at);
  const up = heading(hips, project(waist.at));
  const height = (knee.x - hips.x) * up.x + (knee.y - hips.y) * up.y;
  // Seen from the front, a knee that is out to the side must be much higher.
  const faceOn = dot(rotate(pelvis.turn, 0, 0, 1), near) ** 4;
  return height > 5 + (0.1 + 0.7 * faceOn) * Math.abs(asideOf(hips, up, knee));
}

/** `covers[a][b]` is how strongly part a should lie over part b, or under it below 0. */
function coversOf(body: Skeleton, camera: Camera, inserts: Insert[]): number[][] {
  const covers = NAMES.map(() => new Array<number>(NAMES.length));
  covers[HEAD][TRUNK] = CERTAIN;
  for (const name of LIMB_NAMES) {
    const upper = NAMES.indexOf(LIMB_PARTS[name].upper);
    const lower = NAMES.indexOf(LIMB_PARTS[name].lower);
    covers[lower][upper] = isFoldedAway(body[name], camera) ? -CERTAIN : CERTAIN;
    if (!LIMBS[name].isArm && !isAboveHem(body, camera, body[name])) {
      covers[TRUNK][upper] = CERTAIN;
    }
  }
  for (const { beneath = [], above = [] } of inserts) {
    for (const behind of above.map((name) => NAMES.indexOf(name))) {
      for (const inFront of beneath.map((name) => NAMES.indexOf(name))) {
        covers[inFront][behind] = CERTAIN;
        covers[behind][inFront] = -CERTAIN;
      }
    }
  }
  const bulk = bulkOf(body, camera.project);
  const parts = NAMES.map((name) => partOf(name, bulk[name]));
  for (let a = 0; a < parts.length; a++) {
    const row = covers[a];
    for (let b = 0; b < a; b++) {
      row[b] ??= frontness(parts[a], parts[b]);
      covers[b][a] = -row[b];
    }
    row[a] = 0;
  }
  return covers;
}

/** From the back to the front. */
export function layerOrder(
  body: Skeleton,
  camera: Camera,
  inserts: Insert[] = []
): PartName[] {
  const covers = coversOf(body, camera, inserts);
  const left = covers.map((row) => {
    let sum = 0;
    for (let index = 0; index < row.length; index++) {
      sum += row[index] > 0 ? row[index] : 0;
    }
    return sum;
  });
  // Taking the part that covers least of what is left also breaks any cycle cheaply.
  const waiting = NAMES.map((_, index) => index);
  return NAMES.map(() => {
    let next = waiting[0];
    for (let index = 1; index < waiting.length; index++) {
      next = left[waiting[index]] < left[next] - 1e-6 ? waiting[index] : next;
    }
    waiting.splice(waiting.indexOf(next), 1);
    for (let index = 0; index < waiting.length; index++) {
      const weight = covers[waiting[index]][next];
      left[waiting[index]] -= weight > 0 ? weight : 0;
    }
    return NAMES[next];
  });
}
