/** Draws the head. The features lie on its surface, so they turn with it. */
import type { Camera } from './camera';
import type { Guide } from './guides';
import { hairPaths } from './hair';
import { heading, hull } from './outlines';
import { edged, filled, LINE_WIDTH, type Patch } from './patches';
import { closed, open, type Point } from './path';
import { type BoneView, keptWhileStill, viewOf } from './views';
import type { RoomPoint } from '../../types/figure';
import { pointOn } from '../body/skeleton';
import { clamp } from '../body/vector';

/** A feature on the left, from the centre of the skull, and the way that it faces. */
interface Feature {
  points: RoomPoint[];
  facing: RoomPoint;
}

// prettier-ignore
const FEATURES = {
  eye: {
    points: [[1.7, -1.8, 7.1], [3, -2.6, 6.7], [4.7, -1.7, 5.8], [4.7, -1.7, 5.8], [3.2, -2.9, 6.6], [1.7, -1.8, 7.1]],
    facing: [0.5, 0, 0.86],
  },
  // The upper lid, with the iris hanging from it.
  openEye: {
    points: [[1.7, -2.3, 7.1], [2.9, -1.1, 6.8], [4.7, -2, 5.8], [4.7, -2, 5.8], [3.7, -1.7, 6.3], [3.85, -2.95, 6.2], [2.35, -2.95, 6.9], [2.45, -1.7, 6.9], [1.7, -2.3, 7.1]],
    facing: [0.5, 0, 0.86],
  },
  brow: {
    points: [[1.7, 0.35, 7.4], [3.5, 0.85, 6.7], [4.9, 0.1, 5.9], [4.9, 0.1, 5.9], [3.4, 0.65, 6.7], [1.7, 0.2, 7.4]],
    facing: [0.5, 0, 0.86],
  },
  cheek: {
    points: [[2.7, -3.7, 6.9], [5.4, -3.4, 4.6], [5.1, -5.5, 4.6], [2.7, -5.6, 6.7]],
    facing: [0.72, -0.1, 0.6],
  },
  ear: {
    points: [[7.4, -1.8, 0.6], [7.9, -0.8, -0.2], [8.4, -2, -1.5], [7.7, -4.5, -0.6], [6.9, -4.5, 0.6]],
    facing: [0.8, 0, 0.17],
  },
  lips: {
    points: [[0, -6.85, 8.45], [0.6, -6.55, 8.4], [1.2, -6.85, 7.7], [2.15, -6.45, 6.5], [2.15, -6.45, 6.5], [1.2, -7.8, 7.7], [0, -7.8, 8.2]],
    facing: [0.42, 0, 0.9],
  },
  laughLine: {
    points: [[2.2, -5.5, 7.1], [2.8, -5.9, 6.6], [2.85, -6.7, 6.2]],
    facing: [0.6, 0, 0.6],
  },
  eyeLine: {
    points: [[4.7, -2.7, 5.4], [5.2, -2.8, 4.9], [5.5, -3.3, 4.5]],
    facing: [0.72, 0, 0.5],
  },
} satisfies Record<string, Feature>;

/** The left and right of a feature, each only while it faces the viewer. */
function pair(view: BoneView, { points, facing }: Feature, trace = open): string {
  const { near } = view;
  // In true perspective, the brows would scowl from above and droop from below.
  const levelling = near.y * Math.max(0, near.z);
  const firstZ = points[0][2];
  let path = '';
  for (let side = -1; side <= 1; side += 2) {
    if (near.x * facing[0] * side + near.y * facing[1] + near.z * facing[2] > 0.08) {
      path += trace(
        points.map((point) =>
          view.at(point[0] * side, point[1] + levelling * (point[2] - firstZ), point[2])
        )
      );
    }
  }
  return path;
}

/** A small curve from the front, which opens into a profile as the head turns. */
function nose(view: BoneView): string {
  if (view.near.z < -0.42) {
    return '';
  }
  const side = view.near.x < 0 ? -1 : 1;
  const turned = clamp(Math.abs(view.near.x) * 2.4, 0, 1);
  const bridge = clamp(Math.abs(view.near.x) * 3 - 1.6, 0, 1);
  const width = side * (1 - turned);
  return open([
    view.at(-0.9 * width, -4.6 + 1.7 * turned + 1.8 * bridge, 8.4 - 0.3 * bridge),
    view.at(-0.6 * width, -5 + 1.4 * turned + bridge, 8.8 - 0.55 * bridge),
    view.at(0, -5.2 + 0.75 * turned, 9 + 0.8 * turned + 0.4 * bridge),
    view.at(0.6 * width, -5.1, 8.6 + 0.5 * turned),
    view.at(0.9 * side, -4.6 - 0.6 * turned, 8.2 - 0.2 * bridge),
  ]);
}

/** `fullness` rounds the cheeks and the jaw, in centimetres. */
function face(view: BoneView, fullness: number): Point[] {
  const chin = view.at(0, -8.3, 5, 2.6 + fullness * 0.25);
  const discs = [
    view.at(0, 0.6, 0.6, 7.6),
    view.at(2.2 + fullness * 0.6, -3, 3.2, 4.7),
    view.at(-2.2 - fullness * 0.6, -3, 3.2, 4.7),
    view.at(0, -6.3, 5.8, 2.4),
    view.at(2.6, -5.7, 3, 3.5 + fullness),
    view.at(-2.6, -5.7, 3, 3.5 + fullness),
    chin,
  ];
  return hull(discs, heading(view.origin, chin), 14);
}

interface HeadPatches {
  /** Goes behind the neck. */
  hairBehind: Patch;
  face: Patch;
  overFace: Patch[];
}

/** No patch here has a region, so no glow alters one that is kept for the next frame. */
export const drawHead = keptWhileStill(
  ({ bone }: BoneView, camera: Camera, guide: Guide, eyesOpen?: boolean): HeadPatches => {
    const { skin, hair, lips, lashes } = guide;
    const view = viewOf(camera, { at: pointOn(bone, 0, 8, 0.5), turn: bone.turn });
    const hairView = viewOf(camera, { at: pointOn(bone, 0, 8, -0.1), turn: bone.turn });
    const { behind, over, strands } = hairPaths(camera, hairView, guide.hairstyle);
    const ears = guide.hairstyle.ends ? '' : pair(view, FEATURES.ear);
    const lines = guide.hasLaughLines
      ? pair(view, FEATURES.laughLine) + pair(view, FEATURES.eyeLine)
      : '';
    return {
      hairBehind: edged(behind, hair, 0),
      face: edged(closed(face(view, guide.build.neck)), skin, 0),
      overFace: [
        {
          d: pair(view, FEATURES.cheek, closed),
          fill: lips,
          opacity: 0.16,
          isDetail: true,
        },
        { d: pair(view, FEATURES.lips), fill: lips },
        {
          d:
            pair(view, eyesOpen ? FEATURES.openEye : FEATURES.eye) +
            pair(view, FEATURES.brow),
          fill: lashes,
          stroke: lashes,
          strokeWidth: LINE_WIDTH * 0.75,
        },
        filled(over, hair, 0),
        { d: strands, fill: hair.line, isDetail: true },
        edged(nose(view) + ears + lines, skin, 0),
      ],
    };
  }
);
