/** Draws the whole figure, from the back of the picture to the front. */
import type { Landmark, Shape } from '../../types/figure';
import { LIMB_PARTS } from '../body/bulk';
import { LIMB_NAMES, LIMBS } from '../body/skeleton';
import { joined } from '../lists';
import { drawArm } from './arm';
import { withGlow } from './glow';
import { drawHead } from './head';
import { layerOrder } from './layers';
import { drawLeg } from './leg';
import type { Patch, Posed } from './patches';
import { drawShadow } from './shadow';
import { drawTorso } from './torso';

const MOST_PATHS = 40;

/** Details are left out, from the back, if there would be more than `mostPaths` shapes. */
export function drawFigure(
  posed: Posed,
  glow: Landmark[],
  mostPaths = MOST_PATHS
): Shape[] {
  const { body, camera, views, guide, eyesOpen } = posed;
  const order = layerOrder(body, camera);
  const layers = new Array<Patch[]>(order.length);

  const { clothes, neck } = drawTorso(posed);
  const { hairBehind, face, overFace } = drawHead(views.head, camera, guide, eyesOpen);
  const facesAway = views.head.near.z < -0.45;
  const behindNeck = facesAway ? [hairBehind, face] : [hairBehind];
  layers[order.indexOf('trunk')] = clothes.concat(behindNeck, neck);
  layers[order.indexOf('head')] = facesAway ? overFace : [face].concat(overFace);

  for (const name of LIMB_NAMES) {
    const upper = order.indexOf(LIMB_PARTS[name].upper);
    const lower = order.indexOf(LIMB_PARTS[name].lower);
    const draw = LIMBS[name].isArm ? drawArm : drawLeg;
    const limb = draw(posed, name);
    layers[upper] = limb.upper;
    layers[lower] = limb.lower;
  }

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
