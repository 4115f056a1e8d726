/** Decides which parts lie over which, from their depth just where they overlap. */
import { type Ball, bulkOf, type PartName } from '../body/bulk';
import { rotate } from '../body/rotation';
import { LIMB_NAMES, type LimbName, LIMBS, type Skeleton } from '../body/skeleton';
import { clamp, distance, dot, subtract } from '../body/vector';
import { type Camera, project } from './camera';

/** Outweighs any overlap. */
const CERTAIN = 1000;
/** Parts whose second balls are this far apart cannot overlap. */
const OUT_OF_REACH = 56;
const SPREAD = 16;

/** Centimetres in its favour: a hand resting on her shows, and hips cover the thighs. */
function favourOf(name: string): number {
  if (name.includes('Arm')) {
    return name.endsWith('lower') ? 4 : 3;
  }
  return name.includes('Leg') ? -1.5 : 0;
}

/** Above 0 if the first part is in front. */
function frontness(first: Ball[], second: Ball[]): number {
  // Parts that only brush each other go by their depth.
  let sum = (first[1].z - second[1].z) / CERTAIN;
  if (Math.hypot(first[1].x - second[1].x, first[1].y - second[1].y) > OUT_OF_REACH) {
    return sum;
  }
  for (let i = 0; i < first.length; i++) {
    const { x, y, z, radius } = first[i];
    for (let j = 0; j < second.length; j++) {
      const other = second[j];
      const reach = radius + other.radius + 4;
      const byY = y - other.y;
      if (byY < reach && byY > -reach) {
        const byX = x - other.x;
        const overlap = 1 - (byX * byX + byY * byY) / (reach * reach);
        sum += overlap > 0 ? overlap * clamp(z - other.z, -6, 6) : 0;
      }
    }
  }
  return sum;
}

/** Whether a knee is seen well out to its own side, so that her hem lies over the thigh. */
function isSpread(body: Skeleton, { near }: Camera, name: LimbName): boolean {
  const { upper, lower } = body[name];
  const thigh = subtract(lower.at, upper.at);
  const out = rotate(body.pelvis.turn, LIMBS[name].side, 0, 0);
  return dot(thigh, out) - dot(thigh, near) * dot(out, near) > SPREAD;
}

/** From the back to the front. */
export function layerOrder(body: Skeleton, camera: Camera): PartName[] {
  const bulk = bulkOf(body);
  const names = Object.keys(bulk) as PartName[];
  const parts = names.map((name) => {
    const favour = favourOf(name);
    // Her trunk is wider than it is deep, which its balls leave out.
    const wider = name === 'trunk' ? 3 : 0;
    return bulk[name].map((one) => {
      const { x, y, z } = project(camera, one);
      return { x, y, z: z + favour, radius: one.radius + wider };
    });
  });

  // covers[a][b] is how strongly part a should lie over part b.
  const covers = names.map(() => new Array<number>(names.length).fill(0));
  function rank(a: number, b: number, weight: number): void {
    covers[a][b] = weight > 0 ? weight : 0;
    covers[b][a] = weight < 0 ? -weight : 0;
  }
  for (let a = 0; a < parts.length; a++) {
    for (let b = 0; b < a; b++) {
      rank(a, b, frontness(parts[a], parts[b]));
    }
  }
  rank(names.indexOf('head'), names.indexOf('trunk'), CERTAIN);
  for (const name of LIMB_NAMES) {
    const { upper, lower, end } = body[name];
    const isFoldedAway =
      distance(upper.at, end.at) < 1.6 * distance(upper.at, lower.at) &&
      dot(subtract(end.at, lower.at), camera.near) < -12 &&
      dot(subtract(end.at, upper.at), camera.near) < 0;
    rank(
      names.indexOf(`${name}.lower`),
      names.indexOf(`${name}.upper`),
      isFoldedAway ? -CERTAIN : CERTAIN
    );
    if (!LIMBS[name].isArm && isSpread(body, camera, name)) {
      rank(names.indexOf('trunk'), names.indexOf(`${name}.upper`), CERTAIN);
    }
  }

  // Taking the part that covers least of what is left also breaks any cycle cheaply.
  const left = covers.map((row) => row.reduce((sum, weight) => sum + weight));
  return names.map(() => {
    let next = 0;
    for (let index = 1; index < left.length; index++) {
      next = left[index] < left[next] - 1e-6 ? index : next;
    }
    for (let index = 0; index < left.length; index++) {
      left[index] -= covers[index][next];
    }
    left[next] = Infinity;
    return names[next];
  });
}
