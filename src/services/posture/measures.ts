/** The three angles, by plain trigonometry on the dots she confirmed. */
import type {
  Facing,
  Landmark,
  Landmarks,
  Measure,
  Measures,
  Point,
  PostureView,
} from '../../types/posture';

export const VIEWS: PostureView[] = ['front', 'side'];

export const MEASURES_OF: Record<PostureView, Measure[]> = {
  front: ['shoulderTiltDeg', 'hipTiltDeg'],
  side: ['headForwardDeg'],
};

export const MEASURES = VIEWS.flatMap((view) => MEASURES_OF[view]);

/** The two dots that each measure's line joins. */
export const ENDS_OF: Record<Measure, [Landmark, Landmark]> = {
  shoulderTiltDeg: ['rightShoulder', 'leftShoulder'],
  hipTiltDeg: ['rightHip', 'leftHip'],
  headForwardDeg: ['ear', 'shoulder'],
};

const degreesOf = (opposite: number, adjacent: number): number =>
  (Math.atan2(opposite, adjacent) * 180) / Math.PI;

/** She faces the camera, so her left is further right, whatever the dots are called. */
function tilt(a: Point, b: Point): number {
  const [herRight, herLeft] = a.x < b.x ? [a, b] : [b, a];
  return degreesOf(herRight.y - herLeft.y, herLeft.x - herRight.x);
}

export function measuresOf(landmarks: Landmarks, facing: Facing): Measures {
  const { ear, shoulder } = landmarks;
  const ahead = facing === 'right' ? ear.x - shoulder.x : shoulder.x - ear.x;
  return {
    shoulderTiltDeg: tilt(landmarks.leftShoulder, landmarks.rightShoulder),
    hipTiltDeg: tilt(landmarks.leftHip, landmarks.rightHip),
    headForwardDeg: degreesOf(ahead, shoulder.y - ear.y),
  };
}

/** An angle as it is shown, in whole tenths of a degree, rounded alike on both sides. */
export const tenthsOf = (degrees: number): number =>
  Math.sign(degrees) * Math.round(Math.abs(degrees) * 10);
