/** Places on a photo and on the screen. */
import type { Point, Size } from '../../types/posture';

/** Where a picture lies when it is shown whole in the middle of a box. */
export interface Placement extends Size {
  left: number;
  top: number;
  /** The box's units for each pixel of the picture. */
  scale: number;
}

export function placeWithin(picture: Size, box: Size): Placement {
  const scale = Math.min(box.width / picture.width, box.height / picture.height);
  const width = picture.width * scale;
  const height = picture.height * scale;
  return {
    left: (box.width - width) / 2,
    top: (box.height - height) / 2,
    width,
    height,
    scale,
  };
}

export function pointInBox({ x, y }: Point, { left, top, scale }: Placement): Point {
  'worklet';
  return { x: left + x * scale, y: top + y * scale };
}

/** A point moved by some pixels, stopping at the photo's edges. */
export function moveOnPhoto(from: Point, by: Point, photo: Size): Point {
  'worklet';
  return {
    x: Math.min(Math.max(from.x + by.x, 0), photo.width),
    y: Math.min(Math.max(from.y + by.y, 0), photo.height),
  };
}
