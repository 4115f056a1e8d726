/** Draws the whole figure, from the back of the picture to the front. */
import type { Landmark, Shape } from '../../types/figure';
import { LIMB_PARTS, type PartName } from '../body/bulk';
import { LIMB_NAMES, LIMBS } from '../body/skeleton';
import { joined } from '../lists';
import { drawArm } from './arm';
import { withGlow } from './glow';
import { drawHead } from './head';
import { isJointHidden } from './joints';
import { layerOrder } from './layers';
import { drawLeg } from './leg';
import type { Patch, Posed } from './patches';
import { drawShadow } from './shadow';
import { drawTorso } from './torso';
import type { Views } from './views';

const MOST_PATHS = 40;

/** The hips go just beneath the top, or beneath a thigh that is nearer than they are. */
function hipsLayer(order: PartName[], views: Views): number {
  let index = order.indexOf('trunk');
  for (const name of ['leftLeg', 'rightLeg'] as const) {
    const { upper, lower } = views[name];
    if (upper.origin.z * 0.7 + lower.origin.z * 0.3 > views.pelvis.origin.z + 1.5) {
      index = Math.min(index, order.indexOf(LIMB_PARTS[name].upper));
    }
  }
  return index;
}

/** Details are left out, from the back, if there would be more than `mostPaths` shapes. */
export function drawFigure(
  posed: Posed,
  glow: Landmark[],
  mostPaths = MOST_PATHS
): Shape[] {
  const { body, camera, views, guide, eyesOpen } = posed;
  const order = layerOrder(body, camera, posed.inserts);
  const layers = new Array<Patch[]>(order.length);

  const { hips, top, neck } = drawTorso(posed);
  const { hairBehind, face, overFace } = drawHead(views.head, camera, guide, eyesOpen);
  const facesAway = views.head.near.z < -0.45;
  const behindNeck = facesAway ? [hairBehind, face] : [hairBehind];
  // From straight behind, a sliver of cheek would show inside the hair.
  if (views.head.near.z < -0.8) {
    behindNeck.reverse();
  }
  layers[order.indexOf('trunk')] = top.concat(behindNeck, neck);
  layers[order.indexOf('head')] = facesAway ? overFace : [face].concat(overFace);

  for (const name of LIMB_NAMES) {
    const upper = order.indexOf(LIMB_PARTS[name].upper);
    const lower = order.indexOf(LIMB_PARTS[name].lower);
    const draw = LIMBS[name].isArm ? drawArm : drawLeg;
    const between = order.slice(upper + 1, lower);
    const limb = draw(
      posed,
      name,
      isJointHidden(views[name].lower.origin, between, views)
    );
    layers[upper] = limb.upper;
    layers[lower] = limb.lower;
  }

  const hipsAt = hipsLayer(order, views);
  layers[hipsAt] = hips.concat(layers[hipsAt]);

  layers.push([]);
  for (const { beneath = order, shapes } of posed.inserts ?? []) {
    const index = Math.min(order.length, ...beneath.map((name) => order.indexOf(name)));
    layers[index] = shapes.concat(layers[index]);
  }

  const patches = drawShadow(posed)
    .concat(joined(layers))
    .filter(({ d }) => d);
  const shapes = withGlow(patches, posed, glow);
  let excess = shapes.length - mostPaths;
  return excess > 0
    ? shapes.filter(({ isDetail }) => !isDetail || excess-- <= 0)
    : shapes;
}
