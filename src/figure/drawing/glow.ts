/**
 * Lights the muscle that is stretched or worked. The glow is the fill of the part that it is
 * on, so it never spills off that part, and whatever is drawn in front hides it.
 */
import { lruMemoize } from '@reduxjs/toolkit';
import memoize from 'lodash-es/memoize';

import { goldOn, mix } from './colour';
import type { Patch, Posed } from './patches';
import { type Point, UNITS } from './path';
import { liftOf } from './shoulders';
import type { BoneView, LimbViews, Views } from './views';
import type { Gradient, Landmark } from '../../types/figure';
import type { Build } from '../body/builds';
import { LIMB_PARTS } from '../body/bulk';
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

/** How a joint's movement carries a muscle's middle (`shift`) and its end (`swing`) across the picture. */
type Pull = Record<'shift' | 'swing', Point>;
const NO_PULL: Pull = { shift: { x: 0, y: 0 }, swing: { x: 0, y: 0 } };

/**
 * A hip's muscles bend round with the thigh, the top of a shoulder rises with it, and the side
 * of the neck stays on the slope of the shoulder as the head turns.
 */
function pullOn({ name, bone, side }: Site, views: Views): Pull {
  if (name === 'ShoulderTop') {
    const lift = liftOf(views, side === 'left' ? 1 : -1) * 0.55;
    const shift = { x: views.chest.right.y * lift, y: views.chest.down.y * lift };
    return { shift, swing: shift };
  }
  if (name === 'Neck') {
    const { chest, neck } = views;
    const out = side === 'left' ? 4 : -4;
    const x = (chest.right.x - neck.right.x) * out;
    const y = (chest.down.x - neck.down.x) * out;
    return {
      shift: {
        x: x + (chest.right.x * out) / 4 + chest.right.y * 2,
        y: y + (chest.down.x * out) / 4 + chest.down.y * 2,
      },
      swing: { x: -x, y: -y },
    };
  }
  if (bone !== 'pelvis' || !side) {
    return NO_PULL;
  }
  const thigh = views[side === 'left' ? 'leftLeg' : 'rightLeg'].upper;
  const x = thigh.right.y - views.pelvis.right.y;
  const y = thigh.down.y - views.pelvis.down.y;
  return { shift: { x: -2.5 * x, y: -2.5 * y }, swing: { x: 6.3 * x, y: 6.3 * y } };
}

/** The glow fades out this far along, where 1 is the end of the muscle. */
const FADE = 1.2;
/** From the spine to just beyond the side of the trunk. */
const TRUNK_EDGE = 15;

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
  const depth =
    site.limb || site.bone === 'neck' ? Math.hypot(centre.x, centre.z) : TRUNK_EDGE;
  // An arm is thin enough for its muscles to wrap round it.
  const showsAllRound = site.limb?.endsWith('Arm');
  const toEdge =
    (showsAllRound ? 0 : (depth * (1 - sideways)) / sideways) -
    halfWidth * 0.22 * (1 - away);
  const { x, y } = view.at(centre.x, centre.y, centre.z);
  const { shift, swing } = pullOn(site, views);
  const runX = dot(run, right) + swing.x;
  const runY = dot(run, down) + swing.y;
  const seen = Math.hypot(runX, runY) + 1e-6;
  const long =
    (Math.max(seen * FADE, halfWidth * (1.4 + Math.hypot(swing.x, swing.y) / 10)) /
      seen) *
    UNITS;
  const wide = (halfWidth / seen) * UNITS * (0.65 + 0.35 * glow);
  const { round } = Math;
  return {
    matrix: [
      round((runX + 1e-6) * long),
      round(runY * long),
      round(-runY * wide),
      round((runX + 1e-6) * wide),
      round((x + shift.x + dot(facing, right) * toEdge) * UNITS),
      round((y + shift.y + dot(facing, down) * toEdge) * UNITS),
    ],
    strength: (0.4 + 0.6 * glow) * (showsAllRound ? 1 : clamp((0.985 - away) * 14, 0, 1)),
    regions,
  };
}

/** Too fine to see as steps, yet most frames can keep the last one's stops. */
const GLOW_LEVELS = 20;

/** Even along most of the muscle, with no hot centre, and then a long fade. */
const FALLOFF = [
  { offset: 0.2, strength: 0.86 },
  { offset: 0.48, strength: 0.68 },
  { offset: 0.8, strength: 0.18 },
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

/** A glow on the trunk runs on into a sleeve beside it, but not into one that has come in front. */
function shareFor(region: string, { site }: Source, views: Views): number {
  if (site.limb || !region.endsWith('Arm.upper')) {
    return 1;
  }
  const arm = region === LIMB_PARTS.leftArm.upper ? views.leftArm : views.rightArm;
  return clamp(2.6 + arm.upper.near.y * 4, 0, 1);
}

/** A shape's first light becomes its fill. A further one takes a copy laid over it. */
export function withGlow(
  patches: Patch[],
  { body, views }: Posed,
  landmarks: Landmark[]
): Patch[] {
  const sources = sourcesOf(landmarks, body.build);
  const lights = sources.map((source) => lightOf(source, views, body.glow));
  const shapes: Patch[] = [];
  for (let index = 0; index < patches.length; index++) {
    const patch = patches[index];
    const { d, fill, region } = patch;
    shapes.push(patch);
    for (let which = 0; region && which < lights.length; which++) {
      const { matrix, strength, regions } = lights[which];
      if (strength && regions.includes(region)) {
        const share = shareFor(region, sources[which], views);
        const level = Math.round(strength * share * GLOW_LEVELS) / GLOW_LEVELS;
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
