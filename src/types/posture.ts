/** Posture check-ins: two photos, the dots she placed on them, and three angles. */
import type { LocalTime } from './device';
import type { DateTime } from './records';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type PostureView = 'front' | 'side';

/** The edge of the side photo that she looks towards. */
export type Facing = 'left' | 'right';

/** Left and right are her own. `ear` and `shoulder` are on the side photo. */
export type Landmark =
  'leftShoulder' | 'rightShoulder' | 'leftHip' | 'rightHip' | 'ear' | 'shoulder';

/** In pixels of the upright, unmirrored photo, from its top left corner. */
export type Landmarks = Record<Landmark, Point>;

export interface Measures {
  /** Positive when her left shoulder is the higher one. */
  shoulderTiltDeg: number;
  /** Positive when her left hip is the higher one. */
  hipTiltDeg: number;
  /** Positive when her ear is ahead of her shoulder. */
  headForwardDeg: number;
}

export type Measure = keyof Measures;

/** All that is needed to draw the angles over the photos. */
export interface Reading extends Measures {
  photoSizes: Record<PostureView, Size>;
  landmarks: Landmarks;
  facing: Facing;
  /** The front photo's file is a mirror image, so it is always shown flipped. */
  frontMirrored?: boolean;
}

export interface PostureCheckin extends Reading {
  id: string;
  takenAt: DateTime;
  /** Her own date and time then, wherever she travels later. */
  localTime: LocalTime;
  /** Relative to the private photo folder, which can move. */
  frontPhotoPath: string;
  sidePhotoPath: string;
}
