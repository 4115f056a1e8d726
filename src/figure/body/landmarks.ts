/** Named places on the figure's skin, for hands to rest on, glows to light and arrows to follow. */
import type { Build, Measure } from './builds';
import { rotate } from './rotation';
import {
  type Bone,
  type LimbName,
  type PartSkeleton,
  pointOn,
  type SpineBone,
} from './skeleton';
import { add, fromPlace, unit, type Vector } from './vector';
import type {
  CentralLandmark,
  Landmark,
  PairedLandmark,
  RoomPoint,
} from '../../types/figure';

type LimbBone = 'upper' | 'lower' | 'end';
type Row = [
  bone: SpineBone | `${'Arm' | 'Leg'}.${LimbBone}`,
  at: RoomPoint,
  facing: RoomPoint,
  /** It moves outwards by this share of what a build adds to this measure. */
  measure?: Measure,
  share?: number,
];

const FRONT: RoomPoint = [0, 0, 1];
const BACK: RoomPoint = [0, 0, -1];
const OUT: RoomPoint = [1, 0, 0];
const IN: RoomPoint = [-1, 0, 0];

const CENTRAL: Record<CentralLandmark, Row> = {
  crown: ['head', [0, 17, 2], [0, 1, 0]],
  forehead: ['head', [0, 10, 9.5], FRONT],
  chin: ['head', [0, -2, 8.5], FRONT],
  backOfHead: ['head', [0, 7, -8.5], BACK],
  throat: ['neck', [0, 2, 4], FRONT, 'neck'],
  nape: ['neck', [0, 3, -4], BACK, 'neck'],
  chest: ['chest', [0, 16, 9.5], [0, 0.5, 1], 'bust', 0.6],
  belly: ['waist', [0, 4, 9.5], FRONT, 'belly'],
  upperBack: ['chest', [0, 14, -8.5], BACK, 'back'],
  midBack: ['chest', [0, 2, -8.5], BACK, 'back'],
  lowerBack: ['waist', [0, 4, -7.5], BACK, 'back'],
  pelvicFloor: ['pelvis', [0, 2.5, 6], FRONT, 'legs'],
  tailbone: ['pelvis', [0, 0, -11], BACK, 'seat'],
};

/** Written for the left. */
const PAIRED: Record<PairedLandmark, Row> = {
  Temple: ['head', [8.5, 9, 2], OUT],
  Neck: ['neck', [5, 2, -1], OUT, 'neck'],
  ShoulderTop: ['chest', [9, 24, -2], [0.3, 1, 0], 'neck'],
  ShoulderFront: ['chest', [13, 18, 3.5], FRONT, 'arms'],
  ShoulderBack: ['chest', [13, 17, -5.5], BACK, 'arms'],
  InnerForearm: ['Arm.lower', [-2.8, -11, 0], IN, 'arms', 0.5],
  Wrist: ['Arm.end', [1.8, 0, 0], OUT],
  OuterHip: ['pelvis', [16, 2, -2], OUT, 'hips'],
  LowCalf: ['Leg.lower', [0, -24, -3.8], BACK, 'legs', 0.25],
  Chest: ['chest', [9, 19, 6.5], [0, 0.6, 1], 'bust', 0.5],
  Blade: ['chest', [9, 14, -7.5], [0.4, 0, -1], 'back'],
  Ribs: ['chest', [12.5, 1, 2], [1, 0, 0.3], 'ribs'],
  LowRibs: ['chest', [12, -3, 1], OUT, 'waist', 0.8],
  Waist: ['waist', [12, 6, 0], OUT, 'waist'],
  LowerBack: ['waist', [7, 1, -7.5], [0.4, 0, -1], 'back', 1.4],
  Hip: ['pelvis', [15, 7, 1], [1, 0.3, 0], 'hips'],
  HipFront: ['pelvis', [9, 0, 8], FRONT, 'legs'],
  Buttock: ['pelvis', [10, -2, -9], [0.4, 0, -1], 'seat'],
  Shoulder: ['Arm.upper', [4.5, -1, 0], [1, 0.3, 0], 'arms', 0.7],
  UpperArm: ['Arm.upper', [0, -15, -4], BACK, 'arms'],
  Elbow: ['Arm.upper', [0, -25, -3.3], BACK, 'arms', 0.6],
  Forearm: ['Arm.lower', [2.7, -14, 0], OUT, 'arms', 0.4],
  Hand: ['Arm.end', [-1.9, -5.5, 0], IN],
  Thigh: ['Leg.upper', [0, -22, 7], FRONT, 'legs', 0.85],
  InnerThigh: ['Leg.upper', [-6.5, -23, 0], IN, 'legs', 0.7],
  OuterThigh: ['Leg.upper', [7.5, -14, 0], OUT, 'hips', 0.9],
  Hamstring: ['Leg.upper', [0, -22, -7], BACK, 'legs', 0.85],
  Knee: ['Leg.upper', [0, -37, 5.4], FRONT, 'legs', 0.4],
  Shin: ['Leg.lower', [0, -10, 5], FRONT, 'legs', 0.3],
  Calf: ['Leg.lower', [0, -14, -5], BACK, 'legs', 0.45],
  Ankle: ['Leg.lower', [0, -37, 3], FRONT],
  Heel: ['Leg.end', [0, -3.5, -5.3], BACK],
  Instep: ['Leg.end', [0, -0.8, 7], [0, 1, 0.5]],
  Sole: ['Leg.end', [0, -7, 6], [0, -1, 0]],
  Toes: ['Leg.end', [0, -5.5, 18], FRONT],
};

export interface Site {
  /** Without its side. */
  name: CentralLandmark | PairedLandmark;
  side?: 'left' | 'right';
  limb?: LimbName;
  bone: SpineBone | LimbBone;
  /** On the slim build. */
  at: RoomPoint;
  facing: RoomPoint;
  measure?: Measure;
  share: number;
}

function siteFrom(
  name: string,
  [path, at, facing, measure, share = 1]: Row,
  side?: Site['side']
): Site {
  const [bone, limb] = path.split('.').reverse();
  const sign = side === 'right' ? -1 : 1;
  return {
    name: name as Site['name'],
    side,
    limb: limb ? (`${side}${limb}` as LimbName) : undefined,
    bone: bone as Site['bone'],
    at: [at[0] * sign, at[1], at[2]],
    facing: [facing[0] * sign, facing[1], facing[2]],
    measure,
    share,
  };
}

export const SITES = Object.fromEntries([
  ...Object.entries(CENTRAL).map(([name, row]) => [name, siteFrom(name, row)]),
  ...Object.entries(PAIRED).flatMap(([name, row]) => [
    [`left${name}`, siteFrom(name, row, 'left')],
    [`right${name}`, siteFrom(name, row, 'right')],
  ]),
]) as Record<Landmark, Site>;

/** Where a site is on its bone, for this build. */
export function placeOf({ at, facing, measure, share }: Site, build: Build): Vector {
  return add(
    fromPlace(at),
    unit(fromPlace(facing)),
    measure ? build[measure] * share : 0
  );
}

export function boneUnder(body: PartSkeleton, landmark: Landmark): Bone {
  const { limb, bone } = SITES[landmark];
  const found = limb ? body[limb]?.[bone as LimbBone] : body[bone as SpineBone];
  if (!found) {
    throw new Error(
      `Nothing can rest on ${landmark} here: place its limb with "at" or "raise"`
    );
  }
  return found;
}

export function landmarkAt(body: PartSkeleton, landmark: Landmark): Vector {
  const { x, y, z } = placeOf(SITES[landmark], body.build);
  return pointOn(boneUnder(body, landmark), x, y, z);
}

export function landmarkFacing(body: PartSkeleton, landmark: Landmark): Vector {
  return unit(rotate(boneUnder(body, landmark).turn, ...SITES[landmark].facing));
}
