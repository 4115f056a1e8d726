/** Builds the spine, and finds where the limbs join it. */
import type { Build } from './builds';
import { about, pitched, type Rotation, turnBetween, turned } from './rotation';
import {
  type Bone,
  type LimbName,
  LIMBS,
  type PartSkeleton,
  pointAlong,
  pointOn,
  type Spine,
} from './skeleton';
import { add, vector, type Vector } from './vector';

type Joint = 'pelvis' | 'waist' | 'chest' | 'head';

/** All of a pose but its limbs, as numbers that blend. x, y and z place the hips. */
export type Trunk = Record<
  | keyof Vector
  | `${Joint}${'Bend' | 'Lean' | 'Turn'}`
  | `${'left' | 'right'}${'Lift' | 'Forward'}`
  | 'glide'
  | 'belly'
  | 'ribs'
  | 'interlace'
  | 'glow',
  number
>;

/** The left shoulder joint at rest, on the chest bone. */
export const SHOULDER = vector(13.8, 18.5, -1);
const LENGTHS = { pelvis: 10, waist: 15, chest: 25, neck: 8 };
/** The neck slants by this many degrees for each centimetre that the head glides. */
const GLIDE_SLANT = 6.5;

function bent(from: Rotation, bend: number, lean: number, turn: number): Rotation {
  const tipped = turned(pitched(from, bend), 0, 0, -lean);
  return turned(tipped, 0, turn, 0);
}

export function spineOf(trunk: Trunk): Spine {
  const pelvis = {
    at: vector(trunk.x, trunk.y, trunk.z),
    turn: bent(about(0, 0, 0), trunk.pelvisBend, trunk.pelvisLean, trunk.pelvisTurn),
  };
  const waist = {
    at: pointAlong(pelvis, LENGTHS.pelvis),
    turn: bent(pelvis.turn, trunk.waistBend, trunk.waistLean, trunk.waistTurn),
  };
  const chest = {
    at: pointAlong(waist, LENGTHS.waist),
    turn: bent(waist.turn, trunk.chestBend, trunk.chestLean, trunk.chestTurn),
  };
  // The head turns first, so that a nod goes the way that the figure is looking.
  const looking = turned(chest.turn, 0, trunk.headTurn, 0);
  const headTurn = bent(looking, trunk.headBend, trunk.headLean, 0);
  const neck = {
    at: pointOn(chest, 0, LENGTHS.chest, -1),
    turn: pitched(turnBetween(chest.turn, headTurn, 0.55), 6 + trunk.glide * GLIDE_SLANT),
  };
  const head = { at: pointAlong(neck, LENGTHS.neck), turn: headTurn };
  return { pelvis, waist, chest, neck, head };
}

export function shifted({ pelvis, waist, chest, neck, head }: Spine, by: Vector): Spine {
  return {
    pelvis: { at: add(pelvis.at, by), turn: pelvis.turn },
    waist: { at: add(waist.at, by), turn: waist.turn },
    chest: { at: add(chest.at, by), turn: chest.turn },
    neck: { at: add(neck.at, by), turn: neck.turn },
    head: { at: add(head.at, by), turn: head.turn },
  };
}

/** Every field is there from the start, since adding one to an object is slow. */
export function limbless(
  { pelvis, waist, chest, neck, head }: Spine,
  { belly, ribs, glow, interlace }: Trunk,
  build: Build
): PartSkeleton {
  return {
    pelvis,
    waist,
    chest,
    neck,
    head,
    build,
    belly,
    ribs,
    glow,
    interlace,
    leftLeg: undefined,
    rightLeg: undefined,
    leftArm: undefined,
    rightArm: undefined,
  };
}

/** The shoulder or hip joint, with the axes of the bone that carries it. */
export function rootOf(name: LimbName, { pelvis, chest }: Spine, trunk: Trunk): Bone {
  const { isArm, side } = LIMBS[name];
  if (!isArm) {
    return { at: pointOn(pelvis, 8.5 * side, 0, 0), turn: pelvis.turn };
  }
  const lift = (side > 0 ? trunk.leftLift : trunk.rightLift) + trunk.ribs * 0.8;
  const forward = side > 0 ? trunk.leftForward : trunk.rightForward;
  // A shoulder swings on its collarbone, so as it moves it also comes inwards.
  const out = SHOULDER.x - (lift ** 2 + forward ** 2) / 40;
  return {
    at: pointOn(chest, out * side, SHOULDER.y + lift, SHOULDER.z + forward),
    turn: chest.turn,
  };
}
