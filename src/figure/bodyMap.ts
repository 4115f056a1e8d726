/** The standing figure on which she chooses her stiff areas. */
import { skeletonAt } from './animation';
import { BASES } from '../catalog/poses/bases';
import type { Landmark, Scene, Shape } from '../types/figure';
import type { Area } from '../types/movement';
import { cameraFor } from './drawing/camera';
import { drawFigure } from './drawing/figure';
import { GUIDES } from './drawing/guides';
import type { Box } from './drawing/outlines';
import { viewsOf } from './drawing/views';
import { trackFor } from './motion/track';
import { sceneryFor } from './stage/props';

export type Facing = 'front' | 'back';

export const MAP_BOX: Box = { left: -37, right: 37, top: -176, bottom: 10 };

const STANDING: Pick<Scene, 'start' | 'steps' | 'keyStep'> = {
  start: {
    arms: { raise: 13, toward: 95, bend: 8, palm: [-0.5, 0, 1] },
    legs: { floor: [10, 0], turnOut: 14 },
  },
  steps: [],
  keyStep: 1,
};

const ON_BOTH_SIDES: Partial<Record<Area, Landmark[]>> = {
  shoulders: ['leftShoulder', 'rightShoulder'],
  hips: ['leftHip', 'rightHip'],
};

const GLOWS: Record<Facing, Partial<Record<Area, Landmark[]>>> = {
  front: {
    ...ON_BOTH_SIDES,
    neck: ['leftNeck', 'rightNeck'],
    feet: ['leftInstep', 'rightInstep'],
    legs: ['leftThigh', 'rightThigh', 'leftShin', 'rightShin'],
  },
  back: {
    ...ON_BOTH_SIDES,
    neck: ['nape'],
    feet: ['leftHeel', 'rightHeel'],
    upper_back: ['upperBack'],
    lower_back: ['lowerBack'],
    legs: ['leftHamstring', 'rightHamstring', 'leftCalf', 'rightCalf'],
  },
};

export const showsOn = (facing: Facing, area: Area): boolean => area in GLOWS[facing];

export function bodyMapShapes(facing: Facing, areas: readonly Area[]): Shape[] {
  const track = trackFor(STANDING, BASES.standing, {}, GUIDES.average.build);
  const body = { ...skeletonAt(track, { step: 0, progress: 1, round: 0 }), glow: 1 };
  const camera = cameraFor({ turn: facing === 'front' ? 0 : 180 });
  const glow = areas.flatMap((area) => GLOWS[facing][area] ?? []);
  return [
    ...sceneryFor({}, camera, [body]).behind,
    ...drawFigure(
      { body, camera, views: viewsOf(camera, body), guide: GUIDES.average, props: {} },
      glow,
      Infinity
    ),
  ];
}

/** Rows of places to tap, from the head down. Their heights add up to the map's. */
export function tapRows(facing: Facing): { height: number; areas: Area[] }[] {
  return [
    { height: 41, areas: ['neck'] },
    {
      height: 22,
      areas: facing === 'back' ? ['shoulders', 'upper_back', 'shoulders'] : ['shoulders'],
    },
    { height: 19, areas: ['lower_back'] },
    { height: 21, areas: ['hips'] },
    { height: 57, areas: ['legs'] },
    { height: 26, areas: ['feet'] },
  ];
}
