/** Draws the hair: what lies behind the face, and what lies over it. */
import type { Camera } from './camera';
import { stroke } from './contours';
import type { Hairstyle } from './hairstyles';
import { beside, circle, disc, type Disc, gap, heading, hull, strand } from './outlines';
import { closed, open, type Point } from './path';
import type { BoneView } from './views';
import type { Ball } from '../body/bulk';
import { unrotate } from '../body/rotation';
import { type Bone, pointOn } from '../body/skeleton';
import { add, between, clamp, dot, scale, vector, type Vector } from '../body/vector';

const FULL_TURN = 2 * Math.PI;
const STRAND_WIDTH = 0.36;
const RIM_STEP = Math.PI / 4.5;

/** A stretch of hairline that can be seen, and where it meets the rim of the ball. */
interface Run {
  points: Point[];
  enters: number;
  leaves: number;
}

function onBall(view: BoneView, { x, y, z }: Vector, radius: number): Point {
  return view.at(x * radius, y * radius, z * radius);
}

/** Tells whether a place on the ball is on the half that can be seen. */
function sightOf({ near }: BoneView): (place: Vector) => boolean {
  const { x, y, z } = near;
  return (place) => place.x * x + place.y * y + place.z * z > 0;
}

function onRim({ origin }: BoneView, angle: number, radius: number): Point {
  return {
    x: origin.x + Math.cos(angle) * radius,
    y: origin.y + Math.sin(angle) * radius,
  };
}

function rimAngle(view: BoneView, shown: Vector, hidden: Vector): number {
  const crossing = add(
    scale(hidden, dot(shown, view.near)),
    shown,
    -dot(hidden, view.near)
  );
  return Math.atan2(dot(crossing, view.down), dot(crossing, view.right));
}

function visibleRuns(view: BoneView, { hairline, radius }: Hairstyle): Run[] {
  const count = hairline.length;
  const shows = hairline.map(sightOf(view));
  const runs: Run[] = [];
  for (let before = 0; before < count; before++) {
    let index = (before + 1) % count;
    if (shows[index] && !shows[before]) {
      const enters = rimAngle(view, hairline[index], hairline[before]);
      const points: Point[] = [];
      for (; shows[index]; index = (index + 1) % count) {
        points.push(onBall(view, hairline[index], radius));
      }
      const leaves = rimAngle(
        view,
        hairline[(index + count - 1) % count],
        hairline[index]
      );
      runs.push({ points, enters, leaves });
    }
  }
  return runs;
}

const clockwise = (from: number, to: number): number =>
  (to - from + FULL_TURN) % FULL_TURN;

/** Follows the hairline while it can be seen, and the rim of the ball while it cannot. */
function scalp(view: BoneView, style: Hairstyle): string {
  const { radius, hairline } = style;
  const runs = visibleRuns(view, style);
  if (!runs.length) {
    const opening = hairline.map((point) => onBall(view, point, radius));
    return (
      closed(circle(disc(view.origin, radius))) + (view.near.y < 0 ? closed(opening) : '')
    );
  }
  const waiting = new Set(runs);
  let path = '';
  for (let run of runs) {
    const points: Point[] = [];
    while (waiting.delete(run)) {
      const { enters, leaves } = run;
      const first = onRim(view, enters, radius);
      const last = onRim(view, leaves, radius);
      points.push(first, first, ...run.points, last, last);
      run = runs.reduce((a, b) =>
        clockwise(leaves, a.enters) < clockwise(leaves, b.enters) ? a : b
      );
      const arc = clockwise(leaves, run.enters);
      const steps = Math.ceil(arc / RIM_STEP);
      for (let step = 0.5; step < steps; step++) {
        points.push(
          onRim(view, leaves + (arc * step) / steps, radius / Math.cos(arc / steps / 2))
        );
      }
    }
    path += points.length ? closed(points) : '';
  }
  return path;
}

function combing(view: BoneView, style: Hairstyle): string {
  const shows = sightOf(view);
  let path = '';
  for (const line of style.combing) {
    const points = line
      .filter(shows)
      .map((point) => onBall(view, point, style.radius - 0.5));
    path += points.length > 2 ? stroke(points, STRAND_WIDTH) : '';
  }
  return path;
}

const CURLS = [
  { x: 3.2, y: 0.4 },
  { x: 0.6, y: 3.2 },
  { x: 0.2, y: -2.6 },
];
/** Ten bumps round a circle of radius 1. */
const CLOUD = Array.from({ length: 30 }, (_, index) => {
  const reach = index % 3 ? 1.05 : 0.86;
  return {
    x: Math.cos((index * FULL_TURN) / 30) * reach,
    y: -Math.sin((index * FULL_TURN) / 30) * reach,
  };
});

function cloud(centre: Disc, along: Point): Point[] {
  return CLOUD.map(({ x, y }) =>
    beside(centre, along, x * centre.radius, y * centre.radius)
  );
}

/** A curl, or the twist of a bun. */
function swirl(centre: Disc, along: Point): string {
  const size = centre.radius * 0.62;
  return stroke(
    [
      beside(centre, along, 0, size),
      beside(centre, along, size * 1.3, size * 0.5),
      beside(centre, along, size * 0.6, -size * 0.8),
    ],
    STRAND_WIDTH
  );
}

/** How far out from the tie, to one side and down each part lies, and how thick it is. */
const PONYTAIL = [
  { out: 0.9, sway: 0, fall: 0, radius: 1.8 },
  { out: 1.45, sway: 1.5, fall: 0, radius: 2.2 },
  { out: 1.9, sway: 8, fall: 7, radius: 3.9 },
  { out: 1.75, sway: 8, fall: 17, radius: 2.9 },
  { out: 1.9, sway: 10.5, fall: 27, radius: 0.2 },
];

/** The same parts when they lie on the mat, beyond the crown and to one side. */
const PONYTAIL_AT_REST = [
  { sway: 0, up: 6 },
  { sway: 1, up: 10 },
  { sway: 3.5, up: 15 },
  { sway: 11, up: 17.5 },
  { sway: 20, up: 16 },
];

/** The same parts when they lie down the back of a bowed head, and on along the neck. */
const PONYTAIL_BOWED = [
  vector(0, 5.6, -5.8),
  vector(0.5, 8.5, -10),
  vector(2, 1, -14),
  vector(5, -11, -10),
  vector(8, -22, -6),
];

/** It hangs straight down, follows the neck if the head bows, and lies on the mat beside a head that is on it. */
function ponytail(camera: Camera, skull: Bone, tie: Vector): string {
  const up = unrotate(skull.turn, vector(0, 1, 0));
  // Once the crown is lowest, it falls forwards over it.
  const bowed = clamp(-2.5 * up.z, 0, 1) * clamp(1.5 + up.y * 5, 0, 1);
  const resting = clamp((36 - skull.at.y) / 10, 0, 1) * (1 - bowed);
  // It sways to the camera's side, or from the front the head would hide it.
  const side = camera.near.x < 0 ? -1 : 1;
  const discs = PONYTAIL.map(({ out, sway, fall, radius }, index) => {
    const held = between(
      vector(sway * side, tie.y * out, tie.z * out),
      PONYTAIL_BOWED[index],
      bowed
    );
    const hanging = pointOn(skull, held.x, held.y, held.z);
    hanging.y -= fall * (1 - bowed);
    const rest = PONYTAIL_AT_REST[index];
    const lying = pointOn(
      skull,
      rest.sway * up.z,
      rest.up,
      tie.z * 0.6 - rest.sway * up.x
    );
    lying.y -= fall * 0.7;
    const { x, y, z } = between(hanging, lying, resting);
    return camera.project({ x, y: Math.max(radius * 0.8, y), z }, radius);
  });
  return open(strand(discs));
}

/** `view` is from the centre of the hair's ball. */
export function hairPaths(
  camera: Camera,
  view: BoneView,
  style: Hairstyle
): Record<'behind' | 'over' | 'strands', string> {
  const { radius, bun, ends, tie } = style;
  // In profile the far side of the hair must not show beyond the nose.
  const inset = Math.hypot(view.right.z, view.down.z) ** 10;
  const ball = view.at(0, 0, -inset, radius - inset);
  const place = ({ x, y, z, radius: size }: Ball): Disc => view.at(x, y, z, size);
  const down = heading(view.origin, view.at(0, -1, 0));
  let behind = closed(ends ? hull(ends.map(place).concat(ball), down, 14) : circle(ball));
  let over = scalp(view, style);
  let strands = combing(view, style);
  if (bun) {
    const centre = place(bun);
    const outline = closed(style.isCurly ? cloud(centre, down) : circle(centre));
    const isInFront = dot(bun, view.near) > 0;
    over += isInFront ? outline : '';
    behind += outline;
    // Over the rest of the hair, only a line under it shows that it is there.
    strands +=
      isInFront && !style.isCurly ? swirl(disc(centre, centre.radius * 1.7), down) : '';
    if (isInFront || gap(view.origin, centre) > radius) {
      const outwards = heading(view.origin, centre);
      const twists = style.isCurly
        ? CURLS.map((curl) => disc(beside(centre, outwards, curl.x, curl.y), 2.2))
        : [centre];
      strands += twists.map((twist) => swirl(twist, outwards)).join('');
    }
  }
  if (tie && view.near.z < -0.3) {
    over += ponytail(camera, view.bone, tie);
  } else if (tie) {
    behind += ponytail(camera, view.bone, tie);
  }
  return { behind, over, strands };
}
