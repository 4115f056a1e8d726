/** The figure's body at even times through a step, for fitting the stage and the arrows round it. */
import { skeletonIn } from './blend';
import { type Passage, spanAt, type Track } from './track';
import type { Skeleton } from '../body/skeleton';

/** Bodies for each key of a step: to find the room that the figure needs, and an arrow's trail. */
export function samplesFor({ keys, laps }: Passage): { room: number; trail: number } {
  return laps ? { room: 2, trail: 4 } : { room: keys.length > 2 ? 3 : 4, trail: 6 };
}

/** The body that a step begins with, and then `perKey` on the way to each of its keys. */
export type Sampler = (step: number, perKey: number) => Skeleton[];

/** A circle gives just its last lap. Each body is worked out once, whoever asks for it. */
export function samplerFor(track: Track): Sampler {
  const known = track.map(() => new Map<number, Skeleton>());
  return (step, perKey) => {
    const { keys, laps } = track[step];
    const lap = keys.slice(0, keys.length / (laps || 1));
    const count = Math.max(1, lap.length * perKey);
    const oneLap = [
      { keys: lap.slice(-1), laps: 0 },
      { keys: lap, laps: 1 },
    ];
    return Array.from({ length: count + 1 }, (_, index) => {
      const progress = index / count;
      const moment = { step: laps ? 1 : step, progress, round: 0 };
      const body =
        known[step].get(progress) ?? skeletonIn(spanAt(laps ? oneLap : track, moment));
      known[step].set(progress, body);
      return body;
    });
  };
}
