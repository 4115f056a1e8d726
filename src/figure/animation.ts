/** Prepares a scene once, and then gives its picture at any moment. */
import { FRAMES_A_SECOND, stepAt, type StepMoment, type Timing } from './beats';
import type { Crop, Form, GuideId, Props, Scene, Shape } from '../types/figure';
import type { BodySide } from '../types/movement';
import { unrotate } from './body/rotation';
import type { Skeleton } from './body/skeleton';
import type { Vector } from './body/vector';
import { type Camera, cameraFor } from './drawing/camera';
import { drawFigure } from './drawing/figure';
import { GUIDES } from './drawing/guides';
import { type Box, disc, type Disc } from './drawing/outlines';
import type { Insert } from './drawing/patches';
import { UNITS } from './drawing/path';
import { type Views, viewsOf } from './drawing/views';
import { isUnderHead, setupFor, type Showing } from './form';
import { joined } from './lists';
import { skeletonIn } from './motion/blend';
import { type Sampler, samplerFor, samplesFor } from './motion/samples';
import { spanAt, type Track, trackFor } from './motion/track';
import { arrowPath, arrowShape } from './stage/arrows';
import { allBalls, flattened } from './stage/bounds';
import { stageBox } from './stage/crop';
import {
  isScenery,
  paddingInsert,
  type PlacedPadding,
  placePadding,
} from './stage/padding';
import { sceneryFor } from './stage/props';
import type { Scenery } from './stage/scenery';
import { strapInserts } from './stage/strap';

export interface Animation {
  form: Form;
  guide: GuideId;
  props: Props;
  padding: PlacedPadding[];
  track: Track;
  camera: Camera;
  /** From behind the figure, or from above while it faces the floor. */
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

export function skeletonAt(track: Track, moment: StepMoment): Skeleton {
  return skeletonIn(spanAt(track, moment));
}

function arrowPaths(
  {
    form,
    track,
    camera,
    showsBack,
  }: Pick<Animation, 'form' | 'track' | 'camera' | 'showsBack'>,
  bodiesThrough: Sampler,
  size: number
): Vector[][][] {
  const paths = track.map((): Vector[][] => []);
  const flip = showsBack ? -1 : 1;
  for (const arrow of form.arrows) {
    const steps = (arrow.steps ?? [form.keyStep]).map((number) => number - 1);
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
  { guide = 'average', ...showing }: Showing & { guide?: GuideId } = {}
): Animation {
  const { form, base, props, padding: written } = setupFor(scene, showing);
  const { crop = 'whole' } = form.camera;
  const camera = cameraFor(form.camera);
  const track = trackFor(form, base, props, GUIDES[guide].build);
  const bodiesThrough = samplerFor(track);
  const bodies = joined(
    track.map((passage, step) =>
      bodiesThrough(step, step ? samplesFor(passage).room : 1).slice(1)
    )
  );
  const bodyAfter = (number: number): Skeleton =>
    skeletonAt(track, { step: number - 1, progress: 1, round: 0 });
  const padding = written.map((one) => placePadding(one, bodyAfter, camera, props));
  const scenery = sceneryFor(props, camera, bodies, {
    skin: GUIDES[guide].skin,
    padding,
    hasSparePillow: !written.some(isUnderHead),
  });
  const showsBack = unrotate(bodies[0].waist.turn, camera.near).z < -0.5;
  const paths = arrowPaths(
    { form, track, camera, showsBack },
    bodiesThrough,
    ARROW_SIZE[crop]
  );
  const arrowExtents = paths.map((ofStep) =>
    joined(ofStep).map((point) => disc(point, 1))
  );
  return {
    form,
    guide,
    props,
    padding,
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

function insertsAt(
  { form, camera, padding }: Animation,
  body: Skeleton,
  step: number
): Insert[] {
  const { strap } = form;
  const inserts = padding
    .filter((one) => !isScenery(one))
    .map((one) => paddingInsert(one, body, camera));
  return strap && (strap.steps?.includes(step + 1) ?? true)
    ? inserts.concat(strapInserts(strap, body, camera))
    : inserts;
}

/** The moment that a still shows. */
export function keyMoment({ keyStep, keyShare = 1 }: Form): StepMoment {
  return { step: keyStep - 1, progress: keyShare, round: 0 };
}

/** What a stage must show of the key pose alone. */
export function keyBox({ form, track, camera, arrowExtents, scenery }: Animation): Box {
  const moment = keyMoment(form);
  const { crop = 'whole' } = form.camera;
  const bodies = [skeletonAt(track, moment)];
  return stageBox(crop, camera, bodies, arrowExtents[moment.step], scenery.extent);
}

export function frameAt(animation: Animation, moment: StepMoment): Shape[] {
  const { form, track, camera } = animation;
  const body = skeletonAt(track, moment);
  animation.views = viewsOf(camera, body, animation.views);
  return drawFigure(
    {
      body,
      views: animation.views,
      camera,
      guide: GUIDES[animation.guide],
      eyesOpen: form.eyesOpen,
      props: animation.props,
      inserts: insertsAt(animation, body, moment.step),
    },
    form.glow
  );
}

/** The figure with its props and arrows, for a picture that does not move. */
export function pictureAt(animation: Animation, moment: StepMoment): Shape[] {
  const { scenery, arrows } = animation;
  return joined([
    scenery.behind,
    frameAt(animation, moment),
    scenery.inFront,
    arrows[moment.step],
  ]);
}

/** The time to draw. It stands still while the figure does, so that nothing is redrawn. */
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

/** Poses are written for the left. Seen from behind, the figure is no mirror image, so that flips too. */
export function isMirrored({ showsBack }: Animation, side: BodySide): boolean {
  return showsBack !== (side === 'right');
}

export function viewBoxOf({ left, top, right, bottom }: Box): string {
  return [left, top, right - left, bottom - top]
    .map((length) => Math.round(length * UNITS))
    .join(' ');
}
