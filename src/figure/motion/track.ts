/** Lays a scene's keys out along its written steps, and finds her place among them. */
import type { Base, Props, Scene, Step, Waypoint } from '../../types/figure';
import type { StepMoment } from '../beats';
import type { Span } from './blend';
import { changed, EMPTY_POSE } from './changes';
import { type Key, keyFor } from './keys';
import type { Build } from '../body/builds';

/** The keys that one written step goes through. It has none if she stays still. */
export interface Passage {
  keys: Key[];
  /** 0 unless the keys go round a circle. */
  laps: number;
}

/** One passage for each written step. The first holds only the starting position. */
export type Track = Passage[];

/** The glow never goes out, so that she knows where to feel it from the start. */
const RESTING_GLOW = 0.25;

function waypointsOf(step: Step): { waypoints: Waypoint[]; laps: number } {
  if (Array.isArray(step)) {
    return { waypoints: step, laps: 0 };
  }
  if (step !== 'start' && 'circle' in step) {
    return { waypoints: step.circle, laps: step.laps ?? 1 };
  }
  return { waypoints: Object.keys(step).length ? [step] : [], laps: 0 };
}

export function trackFor(
  scene: Pick<Scene, 'start' | 'steps' | 'keyStep'>,
  base: Base,
  props: Props,
  build: Build
): Track {
  const start = changed(changed(EMPTY_POSE, base.pose), scene.start ?? {});
  const startKey = keyFor(start, RESTING_GLOW, props, build);
  let pose = start;
  const passages = scene.steps.map((step, index) => {
    const { waypoints, laps } = waypointsOf(step);
    const glow = laps || index + 2 >= scene.keyStep ? 1 : 0.6;
    const lap = waypoints.map((waypoint) => {
      pose = waypoint === 'start' ? start : changed(pose, waypoint);
      return pose === start ? startKey : keyFor(pose, glow, props, build);
    });
    return { keys: Array.from({ length: laps || 1 }, () => lap).flat(), laps };
  });
  return [{ keys: [startKey], laps: 0 }, ...passages];
}

/** Where a step sets out from. Later rounds carry on from the end of the last step. */
function keyBefore(track: Track, { step, round }: StepMoment): Key {
  const earlier = [...(round ? track : [track[0]]), ...track.slice(1, step)];
  const { keys } = earlier.filter((passage) => passage.keys.length).pop() ?? track[0];
  return keys[keys.length - 1];
}

/** Gathers speed over the first `ramp` of the way, and sheds it over the last. */
function eased(progress: number, ramp: number): number {
  if (progress > 0.5) {
    return 1 - eased(1 - progress, ramp);
  }
  const covered =
    progress < ramp
      ? (2 * ramp * (1 - Math.cos((Math.PI * progress) / (2 * ramp)))) / Math.PI
      : (2 * ramp) / Math.PI + progress - ramp;
  return covered / ((4 * ramp) / Math.PI + 1 - 2 * ramp);
}

export function spanAt(track: Track, moment: StepMoment): Span {
  const { keys, laps } = track[moment.step];
  const path = [keyBefore(track, moment), ...keys];
  const last = keys.length;
  if (last <= 1) {
    const [from, to = from] = path;
    const share = eased(moment.progress, 0.5);
    return { before: from, from, to, after: to, share, curve: 'straight' };
  }
  const along = (laps ? eased(moment.progress, 0.4 / last) : moment.progress) * last;
  const index = Math.min(Math.floor(along), last - 1);
  return {
    before: path[index - 1] ?? path[laps ? last - 1 : 0],
    from: path[index],
    to: path[index + 1],
    after: path[index + 2] ?? path[laps ? 1 : last],
    share: along - index,
    curve: laps ? 'circle' : 'smooth',
  };
}
