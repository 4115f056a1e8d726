/** Draws a cushion, a pillow, or a folded or rolled towel. Each is thinnest along its own y. */
import { LINEN, ROSE, TOWEL } from './propColours';
import { line, type Tones } from './scenery';
import type { Padding, Shape } from '../../types/figure';
import type { Bone } from '../body/skeleton';
import type { Camera } from '../drawing/camera';
import { asideOf, type Disc, heading, hull } from '../drawing/outlines';
import type { Patch } from '../drawing/patches';
import { closed, open, UNITS } from '../drawing/path';
import { type BoneView, viewOf } from '../drawing/views';
import { joined } from '../lists';

export interface PaddingBox {
  /** At its middle. */
  bone: Bone;
  thickness: number;
  /** Its width and depth, as a share of the usual. */
  size?: number;
}

interface Look {
  halfWidth: number;
  halfDepth: number;
  tones: Tones;
}

interface Kind extends Look {
  /** With nothing on it. */
  thickness: number;
  /** The least and the most that it can fill under the figure. */
  fills: [least: number, most: number];
  /** How far the figure sinks into it. */
  give: number;
}

// prettier-ignore
export const PADDING: Record<Padding['item'], Kind> = {
  cushion: { halfWidth: 19, halfDepth: 18, thickness: 11, fills: [0, 36], give: 2.5, tones: ROSE },
  pillow: { halfWidth: 28, halfDepth: 18, thickness: 12, fills: [0, 36], give: 4, tones: LINEN },
  foldedTowel: { halfWidth: 23, halfDepth: 13, thickness: 4, fills: [0, 9], give: 1, tones: TOWEL },
  rolledTowel: { halfWidth: 22, halfDepth: 5, thickness: 9, fills: [3, 18], give: 1.5, tones: TOWEL },
};

const SIDES = 24;
const EDGE_WIDTH = 0.3 * UNITS;
const CORNERS = [
  [1, 1],
  [1, -1],
  [-1, -1],
  [-1, 1],
];

/** A quarter of a pillow. Each point is its share of the width, depth and height, and a radius. */
// prettier-ignore
const STUFFED = {
  filling: [[0.93, 0.89, -0.1, 0.25], [0.72, 0.6, 0, 0.85], [0.2, 0.64, -0.1, 0.95], [0.3, 0.3, 0.1, 1.1]],
  top: [[0.88, 0.82, 0.15, 0.18], [0.72, 0.6, 0.5, 0.36], [0.2, 0.62, 0.5, 0.36], [0.3, 0.3, 0.3, 0.88]],
  seam: [[0.3, 0.92, 0, 0], [0.78, 0.9, 0, 0], [0.99, 1.03, 0, 0], [1.03, 0.94, 0, 0], [0.93, 0.68, 0, 0], [0.93, 0.25, 0, 0]],
  crease: [[0.9, 0.84, 0.15, 0], [0.82, 0.76, 0.5, 0], [0.7, 0.64, 0.7, 0]],
};

function skin(view: BoneView, discs: Disc[]): string {
  return closed(hull(discs, heading(view.origin, view.at(1, 0, 0)), SIDES));
}

function outline(view: BoneView, discs: Disc[], fill: string, stroke: string): Shape {
  return { d: skin(view, discs), fill, stroke, strokeWidth: EDGE_WIDTH };
}

/** `up` is half its thickness, with the sign of the face that the viewer sees. */
function stuffed(view: BoneView, look: Look, middle: number, up: number): Patch[] {
  const { halfWidth, halfDepth, tones } = look;
  // Every other quarter is reversed, so that the points run in order all the way round.
  const quarters = (points: number[][]): Disc[][] =>
    CORNERS.map((corner, index) =>
      (index % 2 ? points.slice().reverse() : points).map((point) =>
        view.at(
          corner[0] * point[0] * halfWidth,
          middle + point[2] * up,
          corner[1] * point[1] * halfDepth,
          point[3] * Math.abs(up)
        )
      )
    );
  const ring = joined(quarters(STUFFED.seam));
  const isClockwise = asideOf(ring[0], heading(ring[0], ring[8]), ring[16]) < 0;
  const seam = closed(isClockwise ? ring : ring.reverse());
  const withSeam = (points: number[][]): string =>
    skin(view, joined(quarters(points))) + seam;
  const creases = line(quarters(STUFFED.crease).map(open).join(''), tones.dark, 0.6);
  return [
    {
      d: withSeam(STUFFED.filling),
      fill: tones.dark,
      stroke: tones.darker,
      strokeWidth: 1.6 * EDGE_WIDTH,
    },
    { d: withSeam(STUFFED.top), fill: tones.light },
    Object.assign(creases, { isDetail: true }),
  ];
}

function folded(view: BoneView, kind: Look, middle: number, up: number): Shape[] {
  const { halfWidth, halfDepth, tones } = kind;
  const sheet = (y: number, radius: number): Disc[] =>
    CORNERS.map((corner) =>
      view.at(corner[0] * halfWidth, y, corner[1] * halfDepth, radius)
    );
  return [
    outline(view, sheet(middle, Math.abs(up)), tones.dark, tones.darker),
    outline(view, sheet(middle + up / 2, Math.abs(up) / 3), tones.light, tones.light),
  ];
}

function rolled(view: BoneView, { halfWidth, tones }: Look, radius: number): Shape[] {
  const nearEnd = view.near.x > 0 ? halfWidth : -halfWidth;
  const coil = (x: number, count: number, shrink: number): Disc[] =>
    Array.from({ length: count }, (_, index) => {
      const reach = radius * (1 - (shrink * index) / count);
      const angle = (index * Math.PI) / 8;
      return view.at(x, -reach * Math.cos(angle), reach * Math.sin(angle));
    });
  const end = coil(nearEnd, 16, 0);
  return [
    outline(view, end.concat(coil(-nearEnd, 16, 0)), tones.dark, tones.darker),
    outline(view, end, tones.light, tones.darker),
    line(open(coil(nearEnd, 42, 0.95)), tones.darker, 0.4),
  ];
}

/** One too thick for a single item is drawn as a pile. */
export function paddingShapes(
  item: Padding['item'],
  camera: Camera,
  { bone, thickness, size = 1 }: PaddingBox
): Shape[] {
  const { halfWidth, halfDepth, tones } = PADDING[item];
  const kind = { halfWidth: halfWidth * size, halfDepth: halfDepth * size, tones };
  const view = viewOf(camera, bone);
  if (item === 'rolledTowel') {
    return rolled(view, kind, thickness / 2);
  }
  const isTowel = item === 'foldedTowel';
  const count = Math.ceil(thickness / (isTowel ? 2.5 : kind.halfDepth));
  const each = (view.near.y < 0 ? -thickness : thickness) / count;
  return joined(
    Array.from({ length: count }, (_, index) =>
      (isTowel ? folded : stuffed)(view, kind, each * (index + (1 - count) / 2), each / 2)
    )
  );
}
