/** Draws an arrow from the path that a landmark takes, and finds it a clear place. */
import type { Arrow, Shape } from '../../types/figure';
import { landmarkAt } from '../body/landmarks';
import type { Skeleton } from '../body/skeleton';
import {
  add,
  between,
  distance,
  fromDirection,
  RADIANS,
  scale,
  subtract,
  vector,
  type Vector,
} from '../body/vector';
import type { Camera } from '../drawing/camera';
import { ARROW } from '../drawing/colour';
import { beside, boxAround, disc, type Disc, heading } from '../drawing/outlines';
import { open, type Point, straight, UNITS } from '../drawing/path';

const POINTS = 12;
/** In a picture of the figure's whole body. A close-up scales them down. */
const SIZES = {
  shortest: 22,
  longest: 48,
  loop: 62,
  clearance: 7,
  head: 4.8,
  width: 1.55,
};

function lengthOf(path: Vector[]): number {
  return path
    .slice(1)
    .reduce((sum, point, index) => sum + distance(path[index], point), 0);
}

function pointAlong(path: Vector[], length: number): Vector {
  let left = length;
  for (let index = 1; index < path.length; index++) {
    const stretch = distance(path[index - 1], path[index]);
    if (left < stretch) {
      return between(path[index - 1], path[index], left / stretch);
    }
    left -= stretch;
  }
  return path[path.length - 1];
}

const centreOf = (path: Vector[]): Vector =>
  scale(
    path.reduce((sum, point) => add(sum, point)),
    1 / path.length
  );

function smoothed(path: Vector[]): Vector[] {
  return path.map((point, index) =>
    index && path[index + 1]
      ? between(point, between(path[index - 1], path[index + 1], 0.5), 0.5)
      : point
  );
}

/** Keeps the end of a long path, enlarges a short one, and leaves a gap in a loop. */
function readable(path: Vector[], size: number): Vector[] {
  const length = lengthOf(path);
  const isLoop = distance(path[0], path[path.length - 1]) < length / 4;
  const kept = isLoop ? length * 0.84 : Math.min(length, SIZES.longest * size);
  const points = Array.from({ length: POINTS }, (_, index) =>
    pointAlong(path, length - kept + (kept * index) / (POINTS - 1))
  );
  const smooth = smoothed(smoothed(points));
  const centre = centreOf(smooth);
  const zoom = Math.max(1, ((isLoop ? SIZES.loop : SIZES.shortest) * size) / kept);
  return smooth.map((point) => between(centre, point, zoom));
}

/** An arc, or with no `bow` a line, that goes the same way as `path`. */
function arcAlong(path: Vector[], bow = 0, length = lengthOf(path)): Vector[] {
  const { x, y } = heading(path[0], path[POINTS - 1]);
  const arc = [path[0]];
  for (let index = 1; index < POINTS; index++) {
    const angle = Math.atan2(y, x) + bow * RADIANS * (index / POINTS - 0.5);
    const way = vector(Math.cos(angle), Math.sin(angle), 0);
    arc.push(add(arc[index - 1], way, length / (POINTS - 1)));
  }
  return arc;
}

/** Twelfths of a turn from straight ahead, the nearest first. */
const SHIFT_ANGLES = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6].map(
  (twelfths) => (twelfths * Math.PI) / 6
);

/** The shortest shift that clears everything, leaning away from `middle`. */
function clearShift(
  path: Vector[],
  obstacles: Disc[],
  middle: Vector,
  floor: number,
  clearance: number
): Vector {
  const away = heading(middle, centreOf(path));
  const probes = path.filter((_, index) => index % 2 || !index);
  const lowest = Math.max(...path.map(({ y }) => y));
  const { left, top, right, bottom } = boxAround(
    probes.map((one) => disc(one, clearance))
  );
  function blocks(obstacle: Disc, shift: Point): boolean {
    const { radius } = obstacle;
    const x = obstacle.x - shift.x;
    const y = obstacle.y - shift.y;
    if (
      y - radius > bottom ||
      y + radius < top ||
      x - radius > right ||
      x + radius < left
    ) {
      return false;
    }
    return probes.some(
      (probe) => Math.hypot(probe.x - x, probe.y - y) < radius + clearance
    );
  }
  // Whatever blocked a way before most likely blocks it still.
  const tries: { way: Point; blocker?: Disc }[] = SHIFT_ANGLES.map((angle) => ({
    way: beside({ x: 0, y: 0 }, away, Math.cos(angle), Math.sin(angle)),
  }));
  for (let length = 0; length < 70; length += 2) {
    for (const attempt of tries) {
      const { way, blocker = tries[0].blocker } = attempt;
      const shift = { x: way.x * length, y: way.y * length, z: 0 };
      if (lowest + shift.y < floor && !(blocker && blocks(blocker, shift))) {
        attempt.blocker = obstacles.find((one) => blocks(one, shift));
        if (!attempt.blocker) {
          return shift;
        }
      }
    }
  }
  return vector(0, 0, 0);
}

/** `bodies` go through the arrow's step, and `obstacles` are what it must not cover. */
export function arrowPath(
  arrow: Arrow,
  camera: Camera,
  bodies: Skeleton[],
  obstacles: Disc[],
  size: number
): Vector[] {
  function flat(point: Vector): Vector {
    const { x, y } = camera.project(point);
    return { x, y, z: 0 };
  }
  const last = bodies[bodies.length - 1];
  const end = landmarkAt(last, arrow.follow);
  const side = arrow.follow.startsWith('right') ? -1 : 1;
  const trail = (
    arrow.toward
      ? [end, add(end, fromDirection(arrow.toward, side), 2)]
      : bodies.map((body) => landmarkAt(body, arrow.follow))
  ).map(flat);
  if (lengthOf(trail) < 0.5) {
    throw new Error(
      `The camera sees no movement of ${arrow.follow}: give its arrow "toward" or other "steps"`
    );
  }
  const traced = readable(trail, size);
  const path =
    arrow.bow || arrow.length ? arcAlong(traced, arrow.bow, arrow.length) : traced;
  const floor = Math.max(...obstacles.map(({ y }) => y));
  const shift = arrow.shift
    ? add(subtract(flat(end), centreOf(path)), vector(arrow.shift[0], -arrow.shift[1], 0))
    : clearShift(path, obstacles, flat(last.waist.at), floor, SIZES.clearance * size);
  return path.map((point) => add(point, shift));
}

export function arrowShape(paths: Vector[][], size: number): Shape {
  const head = SIZES.head * size;
  const d = paths.map((path) => {
    const tip = path[POINTS - 1];
    const along = heading(pointAlong(path, lengthOf(path) - head), tip);
    return (
      open(path) +
      straight([
        beside(tip, along, -head * 0.8, head * 0.65),
        tip,
        beside(tip, along, -head * 0.8, -head * 0.65),
      ])
    );
  });
  return {
    d: d.join(''),
    fill: 'none',
    stroke: ARROW,
    strokeWidth: Math.round(SIZES.width * size * UNITS),
  };
}
