/** Checks how the figure meets the floor, the wall and the chair. */
import type { Finding } from './joints';
import type { Animation } from '../../src/figure/animation';
import { type Ball, bulkOf } from '../../src/figure/body/bulk';
import { CHAIR, chairBone, SUPPORT, towardWall } from '../../src/figure/body/furniture';
import { unrotate } from '../../src/figure/body/rotation';
import { LIMB_NAMES, type Skeleton } from '../../src/figure/body/skeleton';
import { distance, dot, subtract, type Vector } from '../../src/figure/body/vector';
import { blendHold, type Span } from '../../src/figure/motion/blend';
import { targetOf } from '../../src/figure/motion/holds';
import type { Props, RoomPoint } from '../../src/types/figure';

const MOST_SLIP = 0.95;
/** Flesh and mats give a little. */
const GIVE = 1.5;

export const written = ({ x, y, z }: Vector): string =>
  `[${[x, y, z].map(Math.round).join(', ')}]`;

/** How far a ball is into a box, whose corners are given in the chair's axes. */
function depthInBox(one: Ball, props: Props, from: RoomPoint, to: RoomPoint): number {
  const chair = chairBone(props);
  const { x, y, z } = unrotate(chair.turn, subtract(one, chair.at));
  const gaps = [x, y, z].map((at, axis) => Math.max(0, from[axis] - at, at - to[axis]));
  return one.radius - Math.hypot(...gaps);
}

function depthInFurniture(one: Ball, props: Props): number {
  if (!props.support) {
    const { half, seat } = CHAIR;
    return depthInBox(one, props, [-half, seat - 4, -half], [half, seat, half]);
  }
  const { half, top, edge, far, overhang } = SUPPORT;
  const lowest = props.support === 'desk' ? top - 10 : 9;
  return depthInBox(one, props, [-half, lowest, edge + overhang], [half, top, far]);
}

function depthsOf(one: Ball, props: Props): Record<string, number> {
  const { wall, chair } = props;
  return {
    floor: one.radius - one.y,
    wall: wall ? dot(one, towardWall(wall)) + one.radius - wall.distance : -Infinity,
    [props.support ?? 'seat']: chair ? depthInFurniture(one, props) : -Infinity,
  };
}

export function sinkingFindings(body: Skeleton, { props }: Animation): Finding[] {
  // A soft belly flattens against what it lies on. A bump must stay clear.
  const build = body.build.isPregnant ? body.build : { ...body.build, belly: 0 };
  const bulk = Object.entries(bulkOf({ ...body, build }));
  const height = Math.min(
    ...bulk.flatMap(([, balls]) => balls.map(({ y, radius }) => y - radius))
  );
  const sunk = bulk.flatMap(([part, balls]) =>
    balls.flatMap((one) =>
      Object.entries(depthsOf(one, props))
        .filter(([, depth]) => depth > GIVE)
        .map(([solid, depth]) => ({
          topic: `${part} in ${solid}`,
          excess: depth - GIVE,
          message: `${part} is ${depth.toFixed(1)} cm into the ${solid} at ${written(one)}`,
        }))
    )
  );
  return [
    ...sunk,
    {
      topic: 'floating',
      excess: height - GIVE,
      message: `she floats ${height.toFixed(1)} cm above the floor`,
    },
  ];
}

export function slipFindings(body: Skeleton, { from, to, share }: Span): Finding[] {
  return LIMB_NAMES.flatMap((name) => {
    const hold =
      share === 1 ? to.holds[name] : blendHold(from.holds[name], to.holds[name], share);
    if (!hold) {
      return [];
    }
    const { upper, lower, end } = body[name];
    const target = hold.knee ?? targetOf(hold, body).at;
    const slip = distance(hold.knee ? lower.at : end.at, target);
    const advice = hold.knee
      ? "keep hips.y 'auto' and the hips level"
      : 'bring them closer';
    return {
      topic: `${name} slip`,
      excess: slip - MOST_SLIP,
      message: `${name} misses ${written(target)} by ${slip.toFixed(1)} cm, reaching from ${written(upper.at)}: ${advice}`,
    };
  });
}

/** Whether the figure's knees, hips or back are down, or on a cushion: feet and fingertips do not count. */
export function isOnFloor(body: Skeleton): boolean {
  const bulk = bulkOf(body);
  return [...bulk.trunk, ...bulk['leftLeg.upper'], ...bulk['rightLeg.upper']].some(
    ({ y, radius }) => y - radius < 12
  );
}
