/** What a prop hands to the stage, and the flat pieces and blocks that props are made of. */
import type { RoomPoint, Shape } from '../../types/figure';
import { unrotate } from '../body/rotation';
import { type Bone, pointOn } from '../body/skeleton';
import type { Vector } from '../body/vector';
import type { Camera } from '../drawing/camera';
import type { Disc } from '../drawing/outlines';
import { type Point, straight, UNITS } from '../drawing/path';

export interface Scenery {
  behind: Shape[];
  inFront: Shape[];
  /** What the picture must make room for. */
  extent: Disc[];
}

export interface Tones {
  light: string;
  dark: string;
  darker: string;
}

/** A stroke in its own colour gives a flat piece its thickness and soft corners. */
export function slab(d: string, colour: string, thickness: number): Shape {
  return { d, fill: colour, stroke: colour, strokeWidth: thickness * UNITS };
}

export const line = (d: string, colour: string, thickness: number): Shape => ({
  ...slab(d, colour, thickness),
  fill: 'none',
});

export const polygon = (points: Point[]): string => `${straight(points)}z`;

/** Draws in a prop's own axes. */
export interface Painter {
  /** Towards the viewer. */
  near: Vector;
  at(...places: RoomPoint[]): Vector[];
  /** The three faces of a box that show, with edges as round as `softness`. */
  block(from: RoomPoint, to: RoomPoint, tones: Tones, softness?: number): Shape[];
}

export function painterFor(camera: Camera, bone: Bone): Painter {
  const near = unrotate(bone.turn, camera.near);
  const at = (...places: RoomPoint[]): Vector[] =>
    places.map((place) => camera.project(pointOn(bone, ...place)));
  return {
    near,
    at,
    block([left, low, back], [right, high, front], tones, softness = 1) {
      const x = near.x > 0 ? right : left;
      const z = near.z > 0 ? front : back;
      const side = at([x, low, back], [x, high, back], [x, high, front], [x, low, front]);
      const end = at([left, low, z], [left, high, z], [right, high, z], [right, low, z]);
      const top = at(
        [left, high, back],
        [right, high, back],
        [right, high, front],
        [left, high, front]
      );
      const [narrow, wide] =
        Math.abs(near.x) > Math.abs(near.z) ? [end, side] : [side, end];
      return [
        slab(polygon(narrow), tones.darker, softness),
        slab(polygon(wide), tones.dark, softness),
        slab(polygon(top), tones.light, softness),
      ];
    },
  };
}
