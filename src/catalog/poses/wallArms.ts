/** Ways to lean on a wall that spare the wrists. */
import type { ArmPose, RoomPoint } from '../../types/figure';

/**
 * The elbow meets a wall in front at a height of 116. It stays there only while each pose
 * keeps the shoulder an upper arm's length, 28, from that spot.
 */
export const FOREARM_ON_WALL: ArmPose = { wall: [16, 145], elbow: [0.05, -1, 1] };

/** The knuckles are 5 beyond `at`, in line with the forearm. */
export function looseFist(at: RoomPoint, elbow: ArmPose['elbow']): ArmPose {
  return { at, elbow, grip: 0.92 };
}
