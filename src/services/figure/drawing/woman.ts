/** Draws the whole woman, from the back of the picture to the front. */
import type { Landmark, Shape } from '../../../types/figure';
import type { PartName } from '../body/bulk';
import { unrotate } from '../body/rotation';
import type { LimbName } from '../body/skeleton';
import { drawForearm, drawUpperArm } from './arm';
import { withGlow } from './glow';
import { drawHead } from './head';
import { layerOrder } from './layers';
import { drawShin, drawThigh } from './leg';
import type { Patch, Sitter } from './sitter';
import { drawTorso } from './torso';

const MOST_PATHS = 30;

function drawLimbPart(sitter: Sitter, part: PartName, order: PartName[]): Patch[] {
  const name = part.slice(0, part.indexOf('.')) as LimbName;
  const isUpper = part.endsWith('upper');
  const isBehind = order.indexOf(part) < order.indexOf(`${name}.upper`);
  if (name === 'leftArm' || name === 'rightArm') {
    return isUpper ? drawUpperArm(sitter, name) : drawForearm(sitter, name, isBehind);
  }
  return isUpper ? drawThigh(sitter, name) : drawShin(sitter, name, isBehind);
}

export function drawWoman(
  sitter: Sitter,
  glow: Landmark[],
  mostCopies?: number
): Shape[] {
  const { body, camera } = sitter;
  const { clothes, neck } = drawTorso(sitter);
  const { hairBehind, face, overFace } = drawHead(sitter);
  const facesAway = unrotate(body.head.turn, camera.near).z < -0.45;
  const trunk = clothes.concat(hairBehind, facesAway ? face : [], neck);
  const head = facesAway ? overFace : [face].concat(overFace);

  const order = layerOrder(body, camera);
  const patches = order.flatMap((part) => {
    if (part === 'trunk' || part === 'head') {
      return part === 'trunk' ? trunk : head;
    }
    return drawLimbPart(sitter, part, order);
  });
  const shapes = withGlow(
    patches.filter(({ d }) => d),
    sitter,
    glow,
    mostCopies
  );
  return shapes.length > MOST_PATHS ? shapes.filter(({ isDetail }) => !isDetail) : shapes;
}
