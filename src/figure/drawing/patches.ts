/** What every part of the drawing works from, and what it hands back. */
import type { Camera } from './camera';
import { type Material, tone } from './colour';
import type { Guide } from './guides';
import { type Point, UNITS } from './path';
import type { Views } from './views';
import type { Shape } from '../../types/figure';
import type { PartName } from '../body/bulk';
import type { Skeleton } from '../body/skeleton';

/** A prop that lies among the figure's parts, such as a pillow between the knees. */
export interface Insert {
  /** It is drawn just before the rearmost of these, or without them before every part. */
  beneath?: PartName[];
  shapes: Shape[];
}

export interface Posed {
  body: Skeleton;
  camera: Camera;
  views: Views;
  guide: Guide;
  eyesOpen?: boolean;
  /** Her feet are near enough for fine lines. */
  showsToes?: boolean;
  inserts?: Insert[];
}

/** A shape of her body. A glow may light it if it has a region. */
export interface Patch extends Shape {
  region?: string;
  /** A small shape gives its middle, and takes only the light nearest to that. */
  centre?: Point;
  /** It is left out of a frame that has no path to spare. */
  isDetail?: boolean;
}

export type LimbPatches = Record<'upper' | 'lower', Patch[]>;

export const LINE_WIDTH = 0.25 * UNITS;

/** A single outline, edged with a fine line that tells it from what lies behind it. */
export function edged(
  d: string,
  material: Material,
  shade: number,
  region?: string
): Patch {
  return {
    d,
    fill: tone(material, shade),
    stroke: material.line,
    strokeWidth: LINE_WIDTH,
    region,
  };
}

/** Several outlines, with the line beneath them so that it shows only round the whole. */
export function merged(
  d: string,
  material: Material,
  shade: number,
  region: string
): Patch[] {
  return [
    { d, fill: 'none', stroke: material.line, strokeWidth: 1.75 * LINE_WIDTH },
    { d, fill: tone(material, shade), region },
  ];
}

export function fineLines(d: string, { line }: Material): Patch {
  return {
    d,
    fill: 'none',
    stroke: line,
    strokeWidth: LINE_WIDTH * 0.75,
    isDetail: true,
  };
}
