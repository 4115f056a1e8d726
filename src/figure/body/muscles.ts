/** The muscle that glows under each landmark. */
import type { CentralLandmark, PairedLandmark, RoomPoint } from '../../types/figure';

/** A limb's part is the one on the landmark's side, or both for a central landmark. */
export type GlowPart =
  'neck' | 'top' | 'hips' | 'Arm.upper' | 'Arm.lower' | 'Leg.upper' | 'Leg.lower';

export type Muscle = [
  /** From its middle to one end, on the landmark's bone. Written for the left. */
  run: RoomPoint,
  halfWidth: number,
  /** The glow lights these parts and no others. */
  parts: GlowPart[],
  /** Its middle lies this share of `run` from the landmark. */
  shift?: number,
];

const along = (length: number): RoomPoint => [0, length, 0];

const COLLAR: GlowPart[] = ['neck', 'top', 'Arm.upper'];
const TOP: GlowPart[] = ['top'];
const WAIST: GlowPart[] = ['top', 'hips'];
const SHOULDER: GlowPart[] = ['top', 'Arm.upper'];
const HIP: GlowPart[] = ['hips', 'Leg.upper'];
const FOREARM: GlowPart[] = ['Arm.lower'];
const SHIN: GlowPart[] = ['Leg.lower'];
/** The face never glows. */
const NONE: Muscle = [along(1), 1, []];

export const MUSCLES: Record<CentralLandmark | PairedLandmark, Muscle> = {
  crown: NONE,
  forehead: NONE,
  chin: NONE,
  backOfHead: NONE,
  Temple: NONE,
  throat: [[0, 9, -1.5], 4.2, ['neck']],
  nape: [[0, 9.5, 2], 4.2, COLLAR],
  Neck: [[-6.5, 6.5, 0], 4.4, COLLAR],
  ShoulderTop: [[8.5, -3, 0], 4.2, COLLAR, 0.3],
  chest: [[18, 0, 0], 5.6, COLLAR],
  Chest: [[11, 2.5, -4], 5.8, COLLAR],
  belly: [along(11.5), 7.5, WAIST, 0.35],
  upperBack: [along(13), 7.5, TOP, -0.15],
  midBack: [along(17), 7, TOP, -0.1],
  lowerBack: [along(15), 6.8, WAIST, 0.27],
  LowerBack: [along(15), 6, WAIST],
  Blade: [[3, 12, 0], 7, SHOULDER],
  Ribs: [[1.2, 15.5, 0], 6.5, TOP, -0.1],
  LowRibs: [[0, 11, -3], 8, TOP],
  Waist: [along(14), 6.5, WAIST, 0.3],
  tailbone: [along(12), 7, ['hips']],
  // It rises from behind the hem, since on the lap it would look like a stain.
  pelvicFloor: [[16, 0, 0], 15, TOP],
  Hip: [[-2.5, 14, 0], 7, HIP, -0.5],
  OuterHip: [[-1.5, 13, 0], 6.4, HIP],
  HipFront: [[-1, 16, 0], 6.5, HIP, -0.4],
  Buttock: [[-3, 14, -3], 7.2, HIP],
  Shoulder: [along(12.5), 5, SHOULDER, -0.2],
  ShoulderFront: [[7, -5, -2], 5, SHOULDER],
  ShoulderBack: [[8, -3, 2], 5.5, SHOULDER],
  UpperArm: [along(14), 4.4, ['Arm.upper']],
  Elbow: [along(8), 4, ['Arm.upper', 'Arm.lower']],
  Forearm: [along(13), 3.8, FOREARM],
  InnerForearm: [along(13), 3.8, FOREARM],
  Wrist: [along(7.5), 3.8, FOREARM],
  Hand: [along(8), 4, FOREARM],
  Thigh: [[0, 18.5, 1.5], 6.8, HIP, 0.12],
  // It stops well short of the groin, where it would read as a stain.
  InnerThigh: [[-1.2, 15, 0], 4.8, HIP, -0.12],
  OuterThigh: [[1.5, 20, 0], 6, HIP],
  Hamstring: [[0, 18.5, -2.5], 6.8, HIP, 0.12],
  Knee: [along(9), 5.5, ['Leg.upper', 'Leg.lower']],
  Shin: [[0, 14.5, 1.5], 4.2, SHIN, -0.45],
  Calf: [[0, 11.5, -1], 5.2, SHIN, -0.2],
  LowCalf: [[0, 13, -2], 4.2, SHIN],
  Ankle: [along(11), 3.2, SHIN, 0.3],
  Heel: [along(8), 4, SHIN],
  Instep: [[0, -4.5, 10], 3.8, SHIN],
  Sole: [[0, 0, 12], 4, SHIN],
  Toes: [[0, 0, 7], 5, SHIN],
};
