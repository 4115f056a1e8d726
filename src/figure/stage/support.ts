/** A desk or a kitchen worktop. Its near edge is where the back of the chair would be. */
import { CUPBOARD, LEAF, LINEN, METAL, ROSE, TIMBER } from './propColours';
import { line, type Painter, painterFor, polygon, type Scenery, slab } from './scenery';
import type { Props, RoomPoint, Shape } from '../../types/figure';
import { chairBone, SUPPORT } from '../body/furniture';
import type { Camera } from '../drawing/camera';
import { disc, type Disc } from '../drawing/outlines';
import { closed, open, type Point, straight } from '../drawing/path';

const { half, top, edge, far, overhang } = SUPPORT;
const UNDERSIDE = top - 3.5;

/** A flat sketch that stands upright on a spot, in centimetres right and up from it. */
const sketch = (spot: Point, ...points: [right: number, up: number][]): Point[] =>
  points.map(([right, up]) => ({ x: spot.x + right, y: spot.y - up }));

function pottedPlant(spot: Point): Shape[] {
  const leaf = (right: number, up: number): string =>
    closed(
      sketch(
        spot,
        [0, 7],
        [right * 0.6 - 4, up * 0.7 + right / 3],
        [right, up],
        [right, up],
        [right * 0.6 + 4, up * 0.7 - right / 3]
      )
    );
  return [
    { d: leaf(-10, 21) + leaf(-1, 28) + leaf(9, 23), fill: LEAF },
    slab(polygon(sketch(spot, [-3.2, 1], [3.2, 1], [4.6, 9], [-4.6, 9])), ROSE.dark, 2),
  ];
}

function mug(spot: Point): Shape[] {
  return [
    line(open(sketch(spot, [3, 7], [7, 7], [7, 2.5], [3, 2.5])), ROSE.dark, 1.1),
    slab(polygon(sketch(spot, [-2.7, 1], [2.7, 1], [3, 8], [-3, 8])), ROSE.dark, 1.8),
  ];
}

function laptop({ at, block, near }: Painter): Shape[] {
  const hinge = far - 14;
  const lid = (inset: number): string =>
    polygon(
      at(
        [inset - 16, top + 1 + inset, hinge + inset / 3],
        [16 - inset, top + 1 + inset, hinge + inset / 3],
        [16 - inset, top + 22 - inset, hinge + 7 - inset / 3],
        [inset - 16, top + 22 - inset, hinge + 7 - inset / 3]
      )
    );
  return [
    ...block([-16, top + 0.4, hinge - 22], [16, top + 1.2, hinge], METAL, 0.8),
    slab(lid(0), METAL.darker, 1.4),
    ...(near.z < 0 ? [{ d: lid(1), fill: LINEN.light }] : []),
  ];
}

function desk(painter: Painter): Shape[] {
  const { at, block, near } = painter;
  const legs = [half - 5, 5 - half].flatMap((x) =>
    [edge + 7, far - 7].map((z) =>
      straight(at([x, 1.5, z * 1.12], [x, UNDERSIDE - 3, z]))
    )
  );
  return [
    slab(legs.join(''), TIMBER.darker, 3.4),
    ...block([4 - half, UNDERSIDE - 6, edge + 5], [half - 4, UNDERSIDE, far - 5], {
      ...TIMBER,
      dark: TIMBER.darker,
    }),
    ...block([-half, UNDERSIDE, edge], [half, top - 0.5, far], TIMBER),
    ...laptop(painter),
    ...mug(at([Math.sign(near.x || 1) * (half - 9), top, far - 9])[0]),
  ];
}

function worktop({ at, block, near }: Painter): Shape[] {
  const face = edge + overhang;
  const inner = half - 2;
  const side = Math.sign(near.x || 1) * inner;
  const panel = ([x, z]: number[], [toX, toZ]: number[]): string =>
    polygon(at([x, 15, z], [x, top - 10, z], [toX, top - 10, toZ], [toX, 15, toZ]));
  const panels = [
    panel([4 - inner, face], [-2, face]),
    panel([2, face], [inner - 4, face]),
    panel([side, face + 6], [side, far - 8]),
  ];
  const handles = [-18, 18].map((x) =>
    straight(at([x - 4, 72, face - 1], [x + 4, 72, face - 1]))
  );
  return [
    ...block([2 - inner, 0.5, face + 6], [inner - 2, 9, far - 3], {
      ...CUPBOARD,
      dark: CUPBOARD.darker,
    }),
    ...block([-inner, 9, face], [inner, UNDERSIDE, far - 2], CUPBOARD),
    line(panels.join(''), CUPBOARD.light, 0.7),
    line(handles.join(''), TIMBER.darker, 1.2),
    ...block([-half, UNDERSIDE, edge], [half, top - 0.5, far], TIMBER),
    ...pottedPlant(at([side / 2, top, far - 13])[0]),
  ];
}

export function support(camera: Camera, props: Props): Scenery & { feet: Disc[] } {
  const painter = painterFor(camera, chairBone(props));
  const corners = (y: number): Disc[] =>
    painter
      .at(...[half, -half].flatMap((x) => [edge, far].map((z): RoomPoint => [x, y, z])))
      .map((corner) => disc(corner, 0));
  return {
    behind: props.support === 'desk' ? desk(painter) : worktop(painter),
    inFront: [],
    extent: [...corners(0), ...corners(top)],
    feet: corners(0),
  };
}
