/** Draws her head. The features lie on its surface, so they turn with it. */
import type { Camera } from './camera';
import type { Guide } from './guides';
import { hairPaths } from './hair';
import { heading, hull } from './outlines';
import { edged, LINE_WIDTH, type Patch } from './patches';
import { closed, open, type Point } from './path';
import { type BoneView, keptWhileStill, viewOf } from './views';
import type { RoomPoint } from '../../types/figure';
import { pointOn } from '../body/skeleton';
import { clamp } from '../body/vector';

/** A feature on her left, from the centre of her skull, and the way that it faces. */
interface Feature {
  points: RoomPoint[];
  facing: RoomPoint;
}

// prettier-ignore
const FEATURES = {
  eye: {
    points: [[1.6, -1.7, 7.7], [3, -2.5, 7.2], [4.9, -1.5, 5.6], [4.9, -1.5, 5.6], [3.2, -3, 7.1], [1.6, -1.7, 7.7]],
    facing: [0.5, 0, 0.86],
  },
  // The upper lid, with the iris hanging from it.
  openEye: {
    points: [[1.7, -2.2, 7.7], [3, -0.8, 7.2], [4.9, -1.9, 5.6], [4.9, -1.9, 5.6], [3.8, -1.5, 6.6], [4, -3, 6.5], [2.4, -3, 7.4], [2.5, -1.5, 7.4], [1.7, -2.2, 7.7]],
    facing: [0.5, 0, 0.86],
  },
  brow: {
    points: [[1.6, 0.5, 7.9], [3.5, 1.2, 7.1], [5.1, 0.2, 5.6]],
    facing: [0.5, 0, 0.86],
  },
  cheek: {
    points: [[2.7, -3.5, 7.2], [5.5, -3.3, 4.9], [5.1, -5.6, 4.9], [2.7, -5.7, 7]],
    facing: [0.72, -0.1, 0.66],
  },
  ear: {
    points: [[7.5, -1.8, 0.6], [8.3, -0.5, -0.2], [8.8, -2, -1.7], [8, -4.7, -0.7], [7, -4.7, 0.6]],
    facing: [0.8, 0, 0.35],
  },
  lips: {
    points: [[0, -7, 8.4], [0.6, -6.7, 8.3], [1.2, -7, 7.7], [2.1, -6.6, 6.5], [2.1, -6.6, 6.5], [1.2, -8, 7.7], [0, -8, 8.1]],
    facing: [0.42, 0, 0.9],
  },
} satisfies Record<string, Feature>;

/** The left and right of a feature, each only while it faces the viewer. */
function pair(view: BoneView, { points, facing }: Feature, trace = open): string {
  const { near } = view;
  // In true perspective, her brows would scowl from above and droop from below.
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

/** A small curve from the front, which opens into a profile as she turns. */
function nose(view: BoneView): string {
  if (view.near.z < -0.3) {
    return '';
  }
  const side = view.near.x < 0 ? -1 : 1;
  const turned = clamp(Math.abs(view.near.x) * 2.2, 0, 1);
  const width = side * (1 - turned);
  return open([
    view.at(-0.9 * width, -4.8 + 3.6 * turned, 8.05),
    view.at(-0.6 * width, -5.2 + 2.2 * turned, 8.5),
    view.at(0, -5.4 + 0.7 * turned, 9 + 1.2 * turned),
    view.at(0.6 * side, -5.3, 8.6),
    view.at(0.9 * side, -4.8 - 0.7 * turned, 7.8),
  ]);
}

function face(view: BoneView): Point[] {
  const chin = view.at(0, -8.7, 5.3, 2.6);
  const discs = [
    view.at(0, 0, 0.6, 7.6),
    view.at(0, -3.2, 1.7, 6.5),
    view.at(2.6, -6, 2.4, 3.4),
    view.at(-2.6, -6, 2.4, 3.4),
    chin,
  ];
  return hull(discs, heading(view.origin, chin), 18);
}

interface HeadPatches {
  /** Goes behind her neck. */
  hairBehind: Patch;
  face: Patch;
  overFace: Patch[];
}

/** No patch here has a region, so no glow alters one that is kept for the next frame. */
export const drawHead = keptWhileStill(
  ({ bone }: BoneView, camera: Camera, guide: Guide, eyesOpen?: boolean): HeadPatches => {
    const { skin, hair, lips, lashes } = guide;
    const view = viewOf(camera, { at: pointOn(bone, 0, 8, 0.5), turn: bone.turn });
    const { behind, over } = hairPaths(camera, view, guide.hairstyle);
    return {
      hairBehind: edged(behind, hair, 0.3),
      face: edged(closed(face(view)), skin, 0),
      overFace: [
        { d: pair(view, FEATURES.cheek, closed), fill: lips, opacity: 0.2 },
        { d: pair(view, FEATURES.lips), fill: lips },
        {
          d:
            pair(view, eyesOpen ? FEATURES.openEye : FEATURES.eye) +
            pair(view, FEATURES.brow),
          fill: lashes,
          stroke: lashes,
          strokeWidth: LINE_WIDTH * 0.75,
        },
        edged(over, hair, 0),
        edged(nose(view) + pair(view, FEATURES.ear), skin, 0),
      ],
    };
  }
);
