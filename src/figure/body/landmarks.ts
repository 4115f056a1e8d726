/** Named places on her skin, for hands to rest on, glows to light and arrows to follow. */
import { rotate } from './rotation';
import {
  type Bone,
  type LimbName,
  type PartSkeleton,
  pointOn,
  type SpineBone,
} from './skeleton';
import { type Sign, unit, type Vector } from './vector';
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
  glowRadius: number,
];

const FRONT: RoomPoint = [0, 0, 1];
const BACK: RoomPoint = [0, 0, -1];
const OUT: RoomPoint = [1, 0, 0];
const IN: RoomPoint = [-1, 0, 0];

const CENTRAL: Record<CentralLandmark, Row> = {
  crown: ['head', [0, 17, 2], [0, 1, 0], 9],
  forehead: ['head', [0, 10, 9.5], FRONT, 7],
  chin: ['head', [0, -2, 8.5], FRONT, 6],
  backOfHead: ['head', [0, 7, -8.5], BACK, 9],
  throat: ['neck', [0, 2, 4], FRONT, 9],
  nape: ['neck', [0, 3, -4], BACK, 11],
  chest: ['chest', [0, 16, 9.5], [0, 0.5, 1], 16],
  belly: ['waist', [0, 4, 9.5], FRONT, 15],
  upperBack: ['chest', [0, 14, -8.5], BACK, 17],
  midBack: ['chest', [0, 2, -8.5], BACK, 19],
  lowerBack: ['waist', [0, 4, -7.5], BACK, 16],
  pelvicFloor: ['pelvis', [0, -1, 6], FRONT, 12],
  tailbone: ['pelvis', [0, 0, -11], BACK, 15],
};

/** Written for her left. */
const PAIRED: Record<PairedLandmark, Row> = {
  Temple: ['head', [8.5, 9, 2], OUT, 7],
  Neck: ['neck', [5, 1.5, -1], OUT, 10],
  BackOfNeck: ['neck', [2.6, 3, -3.2], [0.6, 0, -1], 9],
  ShoulderTop: ['chest', [9, 24, -2], [0.3, 1, 0], 10],
  ShoulderFront: ['chest', [13, 18, 3.5], FRONT, 10],
  ShoulderBack: ['chest', [13, 17, -5.5], BACK, 10],
  InnerForearm: ['Arm.lower', [-2.8, -11, 0], IN, 11],
  Wrist: ['Arm.end', [1.8, 0, 0], OUT, 7],
  OuterHip: ['pelvis', [16, 2, -2], OUT, 13],
  LowCalf: ['Leg.lower', [0, -24, -3.8], BACK, 11],
  Chest: ['chest', [9, 19, 6.5], [0, 0.6, 1], 12],
  Blade: ['chest', [9, 14, -7.5], [0.4, 0, -1], 12],
  Ribs: ['chest', [12.5, 1, 2], [1, 0, 0.3], 15],
  LowRibs: ['chest', [12, -3, 1], OUT, 10],
  Waist: ['waist', [12, 6, 0], OUT, 16],
  LowerBack: ['waist', [7, 1, -7.5], [0.4, 0, -1], 13],
  Hip: ['pelvis', [15, 7, 1], [1, 0.3, 0], 16],
  HipFront: ['pelvis', [9, 0, 8], FRONT, 15],
  Buttock: ['pelvis', [10, -2, -9], [0.4, 0, -1], 16],
  Shoulder: ['Arm.upper', [4.5, -1, 0], [1, 0.3, 0], 12],
  UpperArm: ['Arm.upper', [0, -15, -4], BACK, 14],
  Elbow: ['Arm.upper', [0, -25, -3.3], BACK, 9],
  Forearm: ['Arm.lower', [2.7, -14, 0], OUT, 11],
  Hand: ['Arm.end', [-1.9, -5.5, 0], IN, 9],
  Thigh: ['Leg.upper', [0, -22, 7], FRONT, 19],
  InnerThigh: ['Leg.upper', [-6.5, -23, 0], IN, 15],
  OuterThigh: ['Leg.upper', [7.5, -14, 0], OUT, 18],
  Hamstring: ['Leg.upper', [0, -22, -7], BACK, 19],
  Knee: ['Leg.upper', [0, -37, 5.4], FRONT, 11],
  Shin: ['Leg.lower', [0, -10, 5], FRONT, 16],
  Calf: ['Leg.lower', [0, -14, -5], BACK, 16],
  Ankle: ['Leg.lower', [0, -37, 3], FRONT, 10],
  Heel: ['Leg.end', [0, -3.5, -5.3], BACK, 9],
  Instep: ['Leg.end', [0, -0.8, 7], [0, 1, 0.5], 9],
  Sole: ['Leg.end', [0, -7, 6], [0, -1, 0], 10],
  Toes: ['Leg.end', [0, -5.5, 18], FRONT, 8],
};

export interface Site {
  limb?: LimbName;
  bone: SpineBone | LimbBone;
  at: RoomPoint;
  facing: RoomPoint;
  glowRadius: number;
}

function siteFrom([path, at, facing, glowRadius]: Row, side: Sign): Site {
  const [bone, limb] = path.split('.').reverse();
  return {
    limb: limb ? (`${side > 0 ? 'left' : 'right'}${limb}` as LimbName) : undefined,
    bone: bone as Site['bone'],
    at: [at[0] * side, at[1], at[2]],
    facing: [facing[0] * side, facing[1], facing[2]],
    glowRadius,
  };
}

export const SITES = Object.fromEntries([
  ...Object.entries(CENTRAL).map(([name, row]) => [name, siteFrom(row, 1)]),
  ...Object.entries(PAIRED).flatMap(([name, row]) => [
    [`left${name}`, siteFrom(row, 1)],
    [`right${name}`, siteFrom(row, -1)],
  ]),
]) as Record<Landmark, Site>;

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
  return pointOn(boneUnder(body, landmark), ...SITES[landmark].at);
}

export function landmarkFacing(body: PartSkeleton, landmark: Landmark): Vector {
  return unit(rotate(boneUnder(body, landmark).turn, ...SITES[landmark].facing));
}
