/** Prepares a scene once, and then gives its picture at any moment. */
import { FRAMES_A_SECOND, stepAt, type StepMoment, type Timing } from './beats';
import { BASES } from '../catalog/poses/bases';
import type { GuideId, Crop, EitherBase, Props, Scene, Shape } from '../types/figure';
import type { BodySide } from '../types/movement';
import { unrotate } from './body/rotation';
import type { Skeleton } from './body/skeleton';
import type { Vector } from './body/vector';
import { type Camera, cameraFor } from './drawing/camera';
import { drawFigure } from './drawing/figure';
import { GUIDES } from './drawing/guides';
import { type Box, disc, type Disc } from './drawing/outlines';
import { UNITS } from './drawing/path';
import { type Views, viewsOf } from './drawing/views';
import { joined } from './lists';
import { skeletonIn } from './motion/blend';
import { type Sampler, samplerFor, samplesFor } from './motion/samples';
import { spanAt, type Track, trackFor } from './motion/track';
import { arrowPath, arrowShape } from './stage/arrows';
import { allBalls, flattened } from './stage/bounds';
import { stageBox } from './stage/crop';
import { type Scenery, sceneryFor } from './stage/props';

export interface Animation {
  scene: Scene;
  guide: GuideId;
  props: Props;
  track: Track;
  camera: Camera;
  /** From behind her, or from above while she faces the floor. */
  showsBack: boolean;
  scenery: Scenery;
  /** The arrows to show during each written step. */
  arrows: Shape[][];
  arrowExtents: Disc[][];
  /** What the stage must show. */
  box: Box;
  /** From the frame before, so that what has not moved since is not drawn again. */
  views?: Views;
}

const ARROW_SIZE: Record<Crop, number> = {
  whole: 1,
  lap: 0.75,
  legs: 0.75,
  upper: 0.6,
  neck: 0.45,
  feet: 0.55,
};

const TOE_CROPS: Crop[] = ['legs', 'feet'];

export function skeletonAt(track: Track, moment: StepMoment): Skeleton {
  return skeletonIn(spanAt(track, moment));
}

function arrowPaths(
  {
    scene,
    track,
    camera,
    showsBack,
  }: Pick<Animation, 'scene' | 'track' | 'camera' | 'showsBack'>,
  bodiesThrough: Sampler,
  size: number
): Vector[][][] {
  const paths = track.map((): Vector[][] => []);
  const flip = showsBack ? -1 : 1;
  for (const arrow of scene.arrows) {
    const steps = (arrow.steps ?? [scene.keyStep]).map((number) => number - 1);
    const perKey = arrow.toward ? 1 : samplesFor(track[steps[0]]).trail;
    const bodies = joined(steps.map((step) => bodiesThrough(step, perKey)));
    const atKeys = bodies.filter((_, index) => index % perKey === 0);
    const obstacles = flattened(camera, joined(atKeys.map(allBalls)));
    const shift = arrow.shift && ([arrow.shift[0] * flip, arrow.shift[1]] as const);
    const bow = arrow.bow && arrow.bow * flip;
    const path = arrowPath({ ...arrow, shift, bow }, camera, bodies, obstacles, size);
    steps.forEach((step) => paths[step].push(path));
  }
  return paths;
}

export function animationFor(
  scene: Scene,
  either: EitherBase = 'standing',
  guide: GuideId = 'average'
): Animation {
  const base = BASES[scene.base === 'either' ? either : scene.base];
  const props = {
    chair: scene.chair ?? (base.chair && (scene.seat ?? base.chair)),
    wall: scene.wall ?? base.wall,
    mat: scene.mat ?? base.mat,
  };
  const { crop = 'whole' } = scene.camera;
  const camera = cameraFor(scene.camera);
  const track = trackFor(scene, base, props, GUIDES[guide].build);
  const bodiesThrough = samplerFor(track);
  const bodies = joined(
    track.map((passage, step) =>
      bodiesThrough(step, step ? samplesFor(passage).room : 1).slice(1)
    )
  );
  const scenery = sceneryFor(props, camera, bodies, GUIDES[guide].skin);
  const showsBack = unrotate(bodies[0].waist.turn, camera.near).z < -0.5;
  const paths = arrowPaths(
    { scene, track, camera, showsBack },
    bodiesThrough,
    ARROW_SIZE[crop]
  );
  const arrowExtents = paths.map((ofStep) =>
    joined(ofStep).map((point) => disc(point, 1))
  );
  return {
    scene,
    guide,
    props,
    track,
    camera,
    showsBack,
    scenery,
    arrows: paths.map((ofStep) =>
      ofStep.length ? [arrowShape(ofStep, ARROW_SIZE[crop])] : []
    ),
    arrowExtents,
    box: stageBox(crop, camera, bodies, joined(arrowExtents), scenery.extent),
  };
}

export function frameAt(animation: Animation, moment: StepMoment): Shape[] {
  const { scene, track, camera } = animation;
  const body = skeletonAt(track, moment);
  animation.views = viewsOf(camera, body, animation.views);
  return drawFigure(
    {
      body,
      views: animation.views,
      camera,
      guide: GUIDES[animation.guide],
      eyesOpen: scene.eyesOpen,
      showsToes: TOE_CROPS.includes(scene.camera.crop ?? 'whole'),
    },
    scene.glow
  );
}

/** The time to draw. It stands still while she does, so that nothing is redrawn. */
export function drawnSeconds(
  { track }: Animation,
  timing: Timing,
  seconds: number
): number {
  const { step, progress } = stepAt(timing, seconds);
  if (progress < 1 && track[step].keys.length) {
    return Math.round(seconds * FRAMES_A_SECOND) / FRAMES_A_SECOND;
  }
  const stepEnds = timing.beats.slice(0, step).reduce((sum, beat) => sum + beat, 0);
  return track[step].keys.length ? stepEnds : stepEnds - timing.beats[step - 1] / 2;
}

/** Poses are written for the left. From behind she is no mirror image, so that flips too. */
export function isMirrored({ showsBack }: Animation, side: BodySide): boolean {
  return showsBack !== (side === 'right');
}

export function viewBoxOf({ left, top, right, bottom }: Box): string {
  return [left, top, right - left, bottom - top]
    .map((length) => Math.round(length * UNITS))
    .join(' ');
}
