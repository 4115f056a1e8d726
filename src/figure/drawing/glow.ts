/** Lights where to feel it. The glow is a shape's own fill, so it never spills off her. */
import { lruMemoize } from '@reduxjs/toolkit';
import memoize from 'lodash-es/memoize';
import minBy from 'lodash-es/minBy';

import type { Patch, Posed } from './patches';
import type { Gradient, Landmark } from '../../types/figure';
import { LIMB_PARTS } from '../body/bulk';
import { landmarkAt, landmarkFacing, SITES } from '../body/landmarks';
import { add } from '../body/vector';
import { joined } from '../lists';
import { GLOW, mix } from './colour';
import { UNITS } from './path';

interface Light {
  x: number;
  y: number;
  radius: number;
  regions: string[];
}

/** How far under her skin a glow is centred. */
const DEPTH = 2;
/** Shading takes only this share of a glow, so that her shoulder blades still show. */
const ON_SHADE = 0.35;

/** One of a lit pair keeps to its own side, and so does the front of a hip. */
function thighsLitBy(landmark: Landmark, lit: Landmark[]): string[] {
  const part = landmark.replace(/^(left|right)/, '');
  const isPair = lit.some((other) => other !== landmark && other.endsWith(part));
  return isPair || part === 'HipFront'
    ? [landmark.replace(part, 'Leg.upper')]
    : ['leftLeg.upper', 'rightLeg.upper'];
}

/** A glow carries on into the neighbours of the part that it is on. */
function regionsOf(landmark: Landmark, lit: Landmark[]): string[] {
  const { limb, bone } = SITES[landmark];
  if (limb) {
    const { upper, lower } = LIMB_PARTS[limb];
    const joinedTo = limb.endsWith('Arm') ? 'top' : 'hips';
    return bone === 'upper' ? [upper, lower, joinedTo] : [upper, lower];
  }
  if (bone === 'pelvis' || bone === 'waist') {
    return ['top', 'hips', ...thighsLitBy(landmark, lit)];
  }
  if (bone === 'chest' && SITES[landmark].at[1] < 10) {
    return ['top', 'hips'];
  }
  return bone === 'chest'
    ? ['top', 'neck', 'leftArm.upper', 'rightArm.upper']
    : ['top', 'neck'];
}

/** The same in every frame of a scene. */
const sourcesOf = lruMemoize((lit: Landmark[]) =>
  lit.map((landmark) => ({ landmark, regions: regionsOf(landmark, lit) }))
);

/** Lights that fall almost together, as a pair does from the side, become one. */
function lightsFor({ body, camera }: Posed, landmarks: Landmark[]): Light[] {
  const lights: Light[] = [];
  for (const { landmark, regions } of sourcesOf(landmarks)) {
    const centre = camera.project(
      add(landmarkAt(body, landmark), landmarkFacing(body, landmark), -DEPTH)
    );
    const x = Math.round(centre.x * UNITS);
    const y = Math.round(centre.y * UNITS);
    const radius = SITES[landmark].glowRadius * UNITS;
    const twin = lights.find(
      (light) => Math.hypot(light.x - x, light.y - y) < radius * 0.55
    );
    if (twin) {
      twin.x = (twin.x + x) / 2;
      twin.y = (twin.y + y) / 2;
      twin.regions = twin.regions.concat(regions);
    } else {
      lights.push({ x, y, radius, regions });
    }
  }
  return lights;
}

function lightsOn({ region = '', centre }: Patch, lights: Light[]): Light[] {
  const reaching = lights.filter(({ regions }) => regions.includes(region));
  const nearest =
    centre &&
    minBy(reaching, ({ x, y }) => Math.hypot(x / UNITS - centre.x, y / UNITS - centre.y));
  return nearest ? [nearest] : reaching;
}

const FALLOFF = [
  { offset: 0.15, colour: GLOW.heart, strength: 0.95 },
  { offset: 0.48, colour: GLOW.rim, strength: 0.68 },
  { offset: 0.78, colour: GLOW.rim, strength: 0.18 },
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

function gradientOf({ x, y, radius }: Light, glow: number, ground?: string): Gradient {
  return { matrix: [radius, 0, 0, radius, x, y], stops: stopsOf(glow, ground) };
}

/** Too fine to see as steps, yet most frames can keep the last one's stops. */
const GLOW_LEVELS = 20;

/** Each copy costs a path, so a moving picture can afford only these few. */
const MOST_COPIES = 2;

/** A shape's first light becomes its fill. A further one takes a copy laid over it. */
export function withGlow(
  patches: Patch[],
  posed: Posed,
  landmarks: Landmark[],
  mostCopies = MOST_COPIES
): Patch[] {
  const lights = lightsFor(posed, landmarks);
  const glow = Math.round(posed.body.glow * GLOW_LEVELS) / GLOW_LEVELS;
  const shapes: Patch[] = [];
  let copies = 0;
  const litRegions = joined(lights.map(({ regions }) => regions));
  for (let index = 0; index < patches.length; index++) {
    const patch = patches[index];
    shapes.push(patch);
    if (!patch.region || !litRegions.includes(patch.region)) {
      continue;
    }
    const { d, fill } = patch;
    for (const light of lightsOn(patch, lights)) {
      if (!patch.gradient) {
        patch.gradient = gradientOf(light, patch.opacity ? glow * ON_SHADE : glow, fill);
      } else if (copies++ < mostCopies) {
        shapes.push({ d, fill, gradient: gradientOf(light, glow) });
      }
    }
  }
  return shapes;
}
