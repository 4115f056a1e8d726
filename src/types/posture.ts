/** Posture check-ins: two photos, the dots she placed on them, and three angles. */
import * as z from 'zod/mini';

const point = z.object({ x: z.number(), y: z.number() });
const size = z.object({ width: z.number(), height: z.number() });

const measures = z.object({
  /** Positive when her left shoulder is the higher one. */
  shoulderTiltDeg: z.number(),
  /** Positive when her left hip is the higher one. */
  hipTiltDeg: z.number(),
  /** Positive when her ear is ahead of her shoulder. */
  headForwardDeg: z.number(),
});

const reading = z.extend(measures, {
  photoSizes: z.object({ front: size, side: size }),
  /**
   * In pixels of the upright, unmirrored photo, from its top left corner. Left and right are
   * her own. `ear` and `shoulder` are on the side photo.
   */
  landmarks: z.record(
    z.enum(['leftShoulder', 'rightShoulder', 'leftHip', 'rightHip', 'ear', 'shoulder']),
    point
  ),
  /** The edge of the side photo that she looks towards. */
  facing: z.enum(['left', 'right']),
  /** The front photo's file is a mirror image, so it is always shown flipped. */
  frontMirrored: z.optional(z.boolean()),
});

export const checkinSchema = z.extend(reading, {
  id: z.string(),
  takenAt: z.iso.datetime(),
  /** Her own date and time then, wherever she travels later. */
  localTime: z.object({ day: z.iso.date(), time: z.iso.time() }),
  /** Relative to the private photo folder, which can move. */
  frontPhotoPath: z.string(),
  sidePhotoPath: z.string(),
});

export type Point = z.infer<typeof point>;
export type Size = z.infer<typeof size>;
export type Measures = z.infer<typeof measures>;
export type Measure = keyof Measures;
/** All that is needed to draw the angles over the photos. */
export type Reading = z.infer<typeof reading>;
export type PostureView = keyof Reading['photoSizes'];
export type Facing = Reading['facing'];
export type Landmarks = Reading['landmarks'];
export type Landmark = keyof Landmarks;
export type PostureCheckin = z.infer<typeof checkinSchema>;
