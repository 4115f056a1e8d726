/**
 * Lights the muscle that is stretched or worked. The glow is the fill of the part that it is
 * on, so it never spills off that part, and whatever is drawn in front hides it.
 */
import { lruMemoize } from '@reduxjs/toolkit';
import memoize from 'lodash-es/memoize';

import { GLOW, mix } from './colour';
import type { Patch, Posed } from './patches';
import { UNITS } from './path';
import type { BoneView, LimbViews, Views } from './views';
import type { Gradient, Landmark } from '../../types/figure';
import type { Build } from '../body/builds';
import { placeOf, type Site, SITES } from '../body/landmarks';
import { MUSCLES } from '../body/muscles';
import type { SpineBone } from '../body/skeleton';
import { add, clamp, dot, fromPlace, unit, vector, type Vector } from '../body/vector';

/** A muscle on its bone. */
interface Source {
  site: Site;
  centre: Vector;
  facing: Vector;
  run: Vector;
  halfWidth: number;
  regions: string[];
}

interface Light {
  matrix: Gradient['matrix'];
  strength: number;
  regions: string[];
}

const sourcesOf = lruMemoize((lit: Landmark[], build: Build) =>
  lit.map((landmark): Source => {
    const site = SITES[landmark];
    const [[x, y, z], halfWidth, parts, shift = 0] = MUSCLES[site.name];
    const run = vector(site.side === 'right' ? -x : x, y, z);
    const sides = site.side ? [site.side] : ['left', 'right'];
    return {
      site,
      centre: add(placeOf(site, build), run, shift),
      facing: unit(fromPlace(site.facing)),
      run,
      // A fuller build has a wider muscle.
      halfWidth: halfWidth * (1 + build.legs / 14),
      regions: parts.flatMap((part) =>
        part.includes('.') ? sides.map((side) => side + part) : part
      ),
    };
  })
);

function viewUnder({ limb, bone }: Site, views: Views): BoneView {
  return limb ? views[limb][bone as keyof LimbViews] : views[bone as SpineBone];
}

/** A muscle that has turned away shows only along the edge nearest to it, and then not at all. */
function lightOf(
  { site, centre, facing, run, halfWidth, regions }: Source,
  views: Views
): Light {
  const view = viewUnder(site, views);
  const { right, down, near } = view;
  const away = Math.max(0, -dot(facing, near));
  const sideways = Math.sqrt(1 - away * away) + 0.01;
  const toEdge =
    (Math.hypot(centre.x, centre.z) * (1 - sideways)) / sideways -
    halfWidth * 0.22 * (1 - away);
  const { x, y } = view.at(centre.x, centre.y, centre.z);
  const runX = dot(run, right);
  const runY = dot(run, down);
  const seen = Math.hypot(runX, runY) + 1e-6;
  const long = (Math.max(seen, halfWidth * 1.3) / seen) * UNITS;
  const wide = (halfWidth / seen) * UNITS;
  const { round } = Math;
  return {
    matrix: [
      round((runX + 1e-6) * long),
      round(runY * long),
      round(-runY * wide),
      round((runX + 1e-6) * wide),
      round((x + dot(facing, right) * toEdge) * UNITS),
      round((y + dot(facing, down) * toEdge) * UNITS),
    ],
    strength: clamp((0.97 - away) * 6, 0, 1),
    regions,
  };
}

/** Too fine to see as steps, yet most frames can keep the last one's stops. */
const GLOW_LEVELS = 20;

const FALLOFF = [
  { offset: 0.25, colour: GLOW.heart, strength: 0.97 },
  { offset: 0.58, colour: GLOW.rim, strength: 0.8 },
  { offset: 0.82, colour: GLOW.rim, strength: 0.24 },
  { offset: 1, colour: GLOW.rim, strength: 0 },
];

/** Fades into `ground`, or with none to nothing. Shapes of one cloth share their stops. */
const stopsOf = memoize(
  (glow: number, ground?: string): Gradient['stops'] =>
    FALLOFF.map(({ offset, colour, strength }) =>
      ground
        ? {
            offset,
            colour: strength ? mix(ground, colour, strength * glow) : ground,
            opacity: 1,
          }
        : { offset, colour, opacity: Math.round(strength * glow * 100) / 100 }
    ),
  (glow, ground) => `${glow} ${ground}`
);

/** A shape's first light becomes its fill. A further one takes a copy laid over it. */
export function withGlow(
  patches: Patch[],
  { body, views }: Posed,
  landmarks: Landmark[]
): Patch[] {
  const lights = sourcesOf(landmarks, body.build).map((source) => lightOf(source, views));
  const shapes: Patch[] = [];
  for (let index = 0; index < patches.length; index++) {
    const patch = patches[index];
    const { d, fill, region } = patch;
    shapes.push(patch);
    for (let which = 0; region && which < lights.length; which++) {
      const { matrix, strength, regions } = lights[which];
      if (strength && regions.includes(region)) {
        const level = Math.round(body.glow * strength * GLOW_LEVELS) / GLOW_LEVELS;
        if (patch.gradient) {
          shapes.push({ d, fill, gradient: { matrix, stops: stopsOf(level) } });
        } else {
          patch.gradient = { matrix, stops: stopsOf(level, fill) };
        }
      }
    }
  }
  return shapes;
}
