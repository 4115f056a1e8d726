/** Writes a picture as SVG text, from the same shapes that the app draws. */
import {
  type Animation,
  isMirrored,
  pictureAt,
  viewBoxOf,
} from '../../src/figure/animation';
import type { StepMoment } from '../../src/figure/beats';
import type { Gradient, Shape } from '../../src/types/figure';

function gradientTag({ matrix, stops }: Gradient, id: string): string {
  const stopTags = stops.map(
    ({ offset, colour, opacity }) =>
      `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${opacity}"/>`
  );
  return `<radialGradient id="${id}" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="1" gradientTransform="matrix(${matrix.join(' ')})">${stopTags.join('')}</radialGradient>`;
}

function pathTag(shape: Shape, index: number): string {
  const { d, fill, gradient, stroke = 'none', strokeWidth = 0, opacity = 1 } = shape;
  const id = `glow${index}`;
  const path = `<path d="${d}" fill="${gradient ? `url(#${id})` : fill}" fill-opacity="${opacity.toFixed(2)}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
  return gradient ? gradientTag(gradient, id) + path : path;
}

export function pictureSvg(
  animation: Animation,
  moment: StepMoment,
  width: number,
  height: number
): string {
  const shapes = pictureAt(animation, moment);
  const flip = isMirrored(animation, 'left')
    ? ` transform="matrix(-1 0 0 1 ${width} 0)"`
    : '';
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
    `<g stroke-linecap="round" stroke-linejoin="round"${flip}>` +
    `<svg width="${width}" height="${height}" viewBox="${viewBoxOf(animation.box)}">${shapes.map(pathTag).join('')}</svg>` +
    '</g></svg>'
  );
}
