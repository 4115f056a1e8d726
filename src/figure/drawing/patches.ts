/** What every part of the drawing works from, and what it hands back. */
import type { Camera } from './camera';
import { type Material, tone, WASH_OPACITY } from './colour';
import type { Guide } from './guides';
import { UNITS } from './path';
import type { Views } from './views';
import type { Props, Shape } from '../../types/figure';
import type { PartName } from '../body/bulk';
import type { Skeleton } from '../body/skeleton';

/** A prop that lies among the figure's parts, such as a pillow between the knees. */
export interface Insert {
  /** It is drawn just before the rearmost of these, or without them before every part. */
  beneath?: PartName[];
  /** The parts that it lies on, which are kept behind those in `beneath`. */
  above?: PartName[];
  shapes: Shape[];
}

export interface Posed {
  body: Skeleton;
  camera: Camera;
  views: Views;
  guide: Guide;
  eyesOpen?: boolean;
  props: Props;
  inserts?: Insert[];
}

/** A shape of the figure. A glow may light it if it has a region. */
export interface Patch extends Shape {
  region?: string;
  /** It is left out of a frame that has no path to spare. */
  isDetail?: boolean;
}

export type LimbPatches = Record<'upper' | 'lower', Patch[]>;

export const LINE_WIDTH = 0.2 * UNITS;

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

/** `far` darkens a limb on the far side, from 0 to 1. */
export function filled(
  d: string,
  material: Material,
  far: number,
  region?: string
): Patch {
  return { d, fill: tone(material, far), region };
}

/** Goes beneath a shape of several pieces, so that the line shows only round the whole. */
export function outline(d: string, { line }: Material): Patch {
  return { d, fill: 'none', stroke: line, strokeWidth: 2.1 * LINE_WIDTH };
}

/** A thin wash, through which the colours and the glow beneath it show. */
export function shading(
  d: string,
  { wash }: Material,
  far = 0,
  isDetail?: boolean
): Patch {
  return { d, fill: wash, opacity: WASH_OPACITY * Math.min(1, 3 - 3 * far), isDetail };
}
