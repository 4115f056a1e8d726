/** Where the dots start, how far a nudge moves one, and when they cannot give an angle. */
import { moveOnPhoto, placeWithin, pointInBox } from './geometry';
import { ENDS_OF, MEASURES_OF } from './measures';
import type {
  Landmark,
  Landmarks,
  Measure,
  Point,
  PostureView,
  Size,
} from '../../types/posture';

/** The frame of the body outline that the camera shows. */
export const OUTLINE_FRAME: Size = { width: 300, height: 400 };

export const OUTLINE_LANDMARKS: Landmarks = {
  rightShoulder: { x: 116, y: 98 },
  leftShoulder: { x: 184, y: 98 },
  rightHip: { x: 124, y: 192 },
  leftHip: { x: 176, y: 192 },
  ear: { x: 150, y: 54 },
  shoulder: { x: 150, y: 100 },
};

/** These two are shares of the photo's longer side. */
const NUDGE = 1 / 1000;
const ONE_SPOT = 1 / 100;

const longerSide = (photo: Size): number => Math.max(photo.width, photo.height);

export const dotsOf = (view: PostureView): Landmark[] =>
  MEASURES_OF[view].flatMap((measure) => ENDS_OF[measure]);

/** Where a view's dots would be if she stood exactly in the outline. */
export function startingDots(view: PostureView, photo: Size): Partial<Landmarks> {
  const outline = placeWithin(OUTLINE_FRAME, photo);
  return Object.fromEntries(
    dotsOf(view).map((dot) => [dot, pointInBox(OUTLINE_LANDMARKS[dot], outline)])
  );
}

export function nudge(from: Point, steps: Point, photo: Size): Point {
  const step = longerSide(photo) * NUDGE;
  return moveOnPhoto(from, { x: steps.x * step, y: steps.y * step }, photo);
}

/** The measures whose dots are both where they started. They read 0°, which is no measure of her. */
export function untouchedMeasures(
  view: PostureView,
  landmarks: Landmarks,
  photo: Size
): Measure[] {
  const start = { ...landmarks, ...startingDots(view, photo) };
  // Flipping a photo can leave a rounding error.
  const isUntouched = (dot: Landmark): boolean =>
    Math.hypot(landmarks[dot].x - start[dot].x, landmarks[dot].y - start[dot].y) < 1e-6;
  return MEASURES_OF[view].filter((measure) => ENDS_OF[measure].every(isUntouched));
}

/** The dots of a front photo that is flipped: each stays on its spot, and left and right swap. */
export function flipFrontDots(landmarks: Landmarks, { width }: Size): Landmarks {
  const flipped = (dot: Landmark): Point => ({
    x: width - landmarks[dot].x,
    y: landmarks[dot].y,
  });
  return {
    ...landmarks,
    leftShoulder: flipped('rightShoulder'),
    rightShoulder: flipped('leftShoulder'),
    leftHip: flipped('rightHip'),
    rightHip: flipped('leftHip'),
  };
}

export interface DotProblem {
  measure: Measure;
  /** `misplaced`: no one who stands upright has them there. */
  kind: 'together' | 'misplaced';
}

export function findDotProblem(
  view: PostureView,
  landmarks: Landmarks,
  photo: Size
): DotProblem | null {
  for (const measure of MEASURES_OF[view]) {
    const [first, second] = ENDS_OF[measure].map((dot) => landmarks[dot]);
    const across = Math.abs(second.x - first.x);
    const down = second.y - first.y;
    if (Math.hypot(across, down) < longerSide(photo) * ONE_SPOT) {
      return { measure, kind: 'together' };
    }
    if (view === 'front' ? Math.abs(down) > across : down <= 0) {
      return { measure, kind: 'misplaced' };
    }
  }
  return null;
}
