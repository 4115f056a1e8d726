/** Lays a scene's keys out along its written steps, and finds the figure's place among them. */
import type { Base, Form, Props, Step, Waypoint } from '../../types/figure';
import type { StepMoment } from '../beats';
import type { Span } from './blend';
import { changed, EMPTY_POSE, type WholePose } from './changes';
import { type Key, keyFor } from './keys';
import { shortened } from './range';
import type { Build } from '../body/builds';

/** The keys that one written step goes through. It has none if the figure stays still. */
export interface Passage {
  keys: Key[];
  /** 0 unless the keys go round a circle. */
  laps: number;
}

/** One passage for each written step. The first holds only the starting position. */
export type Track = Passage[];

/** The glow never goes out, so that she knows where to feel it from the start. */
const RESTING_GLOW = 0.25;

function waypointsOf(
  step: Step,
  isAdjusted: boolean
): { waypoints: Waypoint[]; laps: number } {
  if (Array.isArray(step)) {
    return { waypoints: step, laps: 0 };
  }
  if (step !== 'start' && 'circle' in step) {
    return { waypoints: step.circle, laps: step.laps ?? 1 };
  }
  return { waypoints: isAdjusted || Object.keys(step).length ? [step] : [], laps: 0 };
}

export function trackFor(
  form: Pick<Form, 'start' | 'steps' | 'keyStep' | 'adjust' | 'always' | 'range'>,
  base: Base,
  props: Props,
  build: Build
): Track {
  const { adjust = {}, always = {}, range = 1 } = form;
  const start = [base.pose, form.start ?? {}, adjust[1] ?? {}, always].reduce<WholePose>(
    changed,
    EMPTY_POSE
  );
  const startKey = keyFor(start, RESTING_GLOW, props, build);
  const isWholeRange = typeof range === 'number';
  let written = start;
  let reached = { pose: start, key: startKey };

  const passages = form.steps.map((step, index) => {
    const number = index + 2;
    const { waypoints, laps } = waypointsOf(step, number in adjust);
    const glow = laps || number >= form.keyStep ? 1 : 0.6;
    const share = isWholeRange ? range : (range[number] ?? 1);
    const from = isWholeRange ? { pose: start, key: startKey } : reached;
    // A step after a shortened one carries on from where that one really ended.
    written = isWholeRange ? written : reached.pose;
    const lap = waypoints.map((waypoint, order) => {
      const added = order === waypoints.length - 1 ? adjust[number] : undefined;
      written =
        waypoint === 'start' ? start : changed(changed(written, waypoint), always);
      written = added ? changed(written, added) : written;
      if (written === start) {
        reached = { pose: start, key: startKey };
      } else {
        const pose =
          share === 1 ? written : shortened(from.pose, from.key, written, share);
        reached = { pose, key: keyFor(pose, glow, props, build) };
      }
      return reached.key;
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
