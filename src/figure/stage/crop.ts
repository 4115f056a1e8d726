/** Frames a movement, so that all that matters stays in view and fills the stage. */
import type { Crop, CutEdge } from '../../types/figure';
import { ball, type Ball, bulkOf } from '../body/bulk';
import { CHAIR } from '../body/furniture';
import type { Skeleton } from '../body/skeleton';
import { dot, subtract, unit } from '../body/vector';
import type { Camera } from '../drawing/camera';
import { type Box, boxAround, type Disc } from '../drawing/outlines';
import type { Point } from '../drawing/path';
import { joined } from '../lists';
import { allBalls, flattened, hairBall } from './bounds';

interface Framing {
  box: Box;
  cutEdge?: CutEdge;
}

/** Space round the figure, as a share of the picture's longer side. */
const MARGIN = 0.05;
const HIPS_AND_SEAT = 16;

function aboveWaist(body: Skeleton): Ball[] {
  const up = unit(subtract(body.chest.at, body.waist.at));
  const least = dot(body.waist.at, up) + 6;
  return allBalls(body).filter((one) => dot(one, up) > least);
}

/** What each crop must show. */
export function subjectOf(body: Skeleton, crop: Crop): Ball[] {
  const { pelvis, waist, chest } = body;
  switch (crop) {
    case 'whole':
      return allBalls(body);
    case 'upper':
      return [...aboveWaist(body), ball(waist.at, 3)];
    case 'lap':
      return [
        ...allBalls(body).filter(({ y, radius }) => y + radius > pelvis.at.y - 5),
        ball(pelvis.at, HIPS_AND_SEAT),
      ];
  }
  const bulk = bulkOf(body);
  const shins = [...bulk['leftLeg.lower'], ...bulk['rightLeg.lower']];
  switch (crop) {
    case 'neck':
      return [...bulk.head, hairBall(body), ...bulk.trunk.slice(-1), ball(chest.at, 0)];
    case 'legs':
      return [
        ...shins,
        ...bulk['leftLeg.upper'],
        ...bulk['rightLeg.upper'],
        bulk.trunk[0],
      ];
    case 'feet':
      return shins.map((one) => ball(one, one.radius + 4));
  }
}

function edgeCut(subject: Box, whole: Box): keyof Box {
  const edges = ['bottom', 'top', 'left', 'right'] as const;
  const lost = edges.map((edge) => Math.abs(whole[edge] - subject[edge]));
  return edges[lost.indexOf(Math.max(...lost))];
}

function padded({ left, top, right, bottom }: Box): Box {
  const margin = 1.5 + MARGIN * Math.max(right - left, bottom - top);
  return {
    left: left - margin,
    top: top - margin,
    right: right + margin,
    bottom: bottom + margin,
  };
}

function subjectBox(crop: Crop, camera: Camera, bodies: Skeleton[], others: Disc[]): Box {
  const balls = joined(bodies.map((body) => subjectOf(body, crop)));
  return boxAround([...flattened(camera, balls), ...others]);
}

/** On a stage, whatever a close-up leaves out simply runs off the edges. */
export function stageBox(
  crop: Crop,
  camera: Camera,
  bodies: Skeleton[],
  arrows: Disc[],
  props: Disc[]
): Box {
  const hips = camera.project(bodies[0].pelvis.at);
  const shown = props.filter(
    ({ y }) => crop === 'whole' || (crop === 'lap' && y < hips.y)
  );
  return padded(subjectBox(crop, camera, bodies, [...arrows, ...shown]));
}

/** Seated legs and a chair are too wide for a thumbnail, so the figure's shins fill its corner. */
function cornerFraming(subject: Box, scene: Box, hips: Point): Framing {
  const { left, top, right } = padded(subject);
  const isLeft = hips.x < (left + right) / 2;
  const sides = isLeft
    ? { left, right: scene.right + 5 }
    : { left: scene.left - 5, right };
  const bottom = scene.bottom + 5;
  const leastHeight = (sides.right - sides.left) * 0.85;
  return {
    box: { ...sides, top: Math.min(top, bottom - leastHeight), bottom },
    cutEdge: isLeft ? 'top left' : 'top right',
  };
}

/**
 * A still may be narrower than its card, so a close-up cuts the figure at one edge only, and
 * takes in everything short of that edge.
 */
export function stillFraming(
  crop: Crop,
  camera: Camera,
  body: Skeleton,
  arrows: Disc[],
  props: Disc[]
): Framing {
  const her = flattened(camera, allBalls(body));
  const everything = [...her, ...arrows, ...props];
  if (crop === 'whole') {
    return { box: padded(boxAround(everything)) };
  }
  const subject = subjectBox(crop, camera, [body], arrows);
  if (crop === 'feet' && body.pelvis.at.y < CHAIR.seat + HIPS_AND_SEAT) {
    return cornerFraming(subject, boxAround(everything), camera.project(body.pelvis.at));
  }
  const cutEdge = edgeCut(subject, boxAround([...her, ...arrows]));
  const outwards = cutEdge === 'bottom' || cutEdge === 'right' ? 1 : -1;
  const axis = cutEdge === 'left' || cutEdge === 'right' ? 'x' : 'y';
  // Feet hang from the top of a thumbnail, so they need the figure's whole legs to fill it.
  const cut =
    cutEdge === 'top'
      ? Math.min(subject.top, camera.project(body.waist.at).y) - 3
      : subject[cutEdge] + 4 * outwards;
  const shown = everything.filter((one) => (one[axis] - cut) * outwards < one.radius);
  return { box: { ...padded(boxAround(shown)), [cutEdge]: cut }, cutEdge };
}
