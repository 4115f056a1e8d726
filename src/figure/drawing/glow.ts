/**
 * Lights the muscle that is stretched or worked. The glow is the fill of the part that it is
 * on, so it never spills off that part, and whatever is drawn in front hides it.
 */
import { lruMemoize } from '@reduxjs/toolkit';
import memoize from 'lodash-es/memoize';

import { goldOn, mix } from './colour';
import type { Patch, Posed } from './patches';
import { type Point, UNITS } from './path';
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

/** How far the thigh has swung in the picture, for a hip muscle, which bends round with it. */
function bendOf({ bone, side }: Site, { pelvis, leftLeg, rightLeg }: Views): Point {
  const thigh = (side === 'left' ? leftLeg : rightLeg).upper;
  return bone === 'pelvis' && side
    ? { x: thigh.right.y - pelvis.right.y, y: thigh.down.y - pelvis.down.y }
    : { x: 0, y: 0 };
}

/** The glow fades out this far along, where 1 is the end of the muscle. */
const FADE = 1.2;

/** A muscle that has turned away shows only along the edge nearest to it, and then not at all. */
function lightOf(
  { site, centre, facing, run, halfWidth, regions }: Source,
  views: Views,
  glow: number
): Light {
  const view = viewUnder(site, views);
  const { right, down, near } = view;
  const away = Math.max(0, -dot(facing, near));
  const sideways = Math.sqrt(1 - away * away) + 0.01;
  const depth = Math.hypot(centre.x, centre.z);
  // An arm is thin enough for its muscles to wrap round it.
  const showsAllRound = site.limb?.endsWith('Arm');
  const toEdge =
    (showsAllRound ? 0 : (depth * (1 - sideways)) / sideways) -
    halfWidth * 0.22 * (1 - away);
  const { x, y } = view.at(centre.x, centre.y, centre.z);
  const bend = bendOf(site, views);
  const runX = dot(run, right) + bend.x * run.y * 0.45;
  const runY = dot(run, down) + bend.y * run.y * 0.45;
  const seen = Math.hypot(runX, runY) + 1e-6;
  const long =
    (Math.max(seen * FADE, halfWidth * (1.4 + Math.hypot(bend.x, bend.y) * 0.6)) / seen) *
    UNITS;
  const wide = (halfWidth / seen) * UNITS * (0.65 + 0.35 * glow);
  const { round } = Math;
  return {
    matrix: [
      round((runX + 1e-6) * long),
      round(runY * long),
      round(-runY * wide),
      round((runX + 1e-6) * wide),
      round((x - bend.x * 2.5 + dot(facing, right) * toEdge) * UNITS),
      round((y - bend.y * 2.5 + dot(facing, down) * toEdge) * UNITS),
    ],
    strength: (0.4 + 0.6 * glow) * (showsAllRound ? 1 : clamp((0.97 - away) * 6, 0, 1)),
    regions,
  };
}

/** Too fine to see as steps, yet most frames can keep the last one's stops. */
const GLOW_LEVELS = 20;

/** Even along most of the muscle, with no hot centre, and then a long fade. */
const FALLOFF = [
  { offset: 0.3, strength: 0.92 },
  { offset: 0.55, strength: 0.74 },
  { offset: 0.8, strength: 0.22 },
  { offset: 1, strength: 0 },
];

/** Fades into `ground`, or to nothing if it is laid over it. Shapes of one cloth share their stops. */
const stopsOf = memoize(
  (glow: number, ground: string, isOver: boolean): Gradient['stops'] =>
    FALLOFF.map(({ offset, strength }) => {
      const gold = goldOn(ground);
      const share = Math.round(strength * glow * 100) / 100;
      return {
        offset,
        colour: isOver ? gold : mix(ground, gold, share),
        opacity: isOver ? share : 1,
      };
    }),
  (glow, ground, isOver) => `${glow} ${ground} ${isOver}`
);

/** A shape's first light becomes its fill. A further one takes a copy laid over it. */
export function withGlow(
  patches: Patch[],
  { body, views }: Posed,
  landmarks: Landmark[]
): Patch[] {
  const lights = sourcesOf(landmarks, body.build).map((source) =>
    lightOf(source, views, body.glow)
  );
  const shapes: Patch[] = [];
  for (let index = 0; index < patches.length; index++) {
    const patch = patches[index];
    const { d, fill, region } = patch;
    shapes.push(patch);
    for (let which = 0; region && which < lights.length; which++) {
      const { matrix, strength, regions } = lights[which];
      if (strength && regions.includes(region)) {
        const level = Math.round(strength * GLOW_LEVELS) / GLOW_LEVELS;
        if (patch.gradient) {
          shapes.push({
            d,
            fill,
            gradient: { matrix, stops: stopsOf(level, fill, true) },
          });
        } else {
          patch.gradient = { matrix, stops: stopsOf(level, fill, false) };
        }
      }
    }
  }
  return shapes;
}
