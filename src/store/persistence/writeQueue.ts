/** Runs one write at a time, always of the newest state, and tries a failed one again. */
import { createSignal } from '../../services/signal';
import type { Signal } from '../../types/device';
import type { RootState } from '../types';
import type { Write } from './createWriter';
import type { Save } from './saveNow';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 15_000;
const HANGING_AFTER_MS = 5_000;

interface WriteQueue {
  /** True from a failed or hanging write until the next good one. */
  failing: Signal<boolean>;
  offer(state: RootState): Promise<boolean>;
  flush: Save;
  /** Resolves when the writes already asked for are over. None comes after. */
  close(): Promise<void>;
}

export function createWriteQueue(write: Write): WriteQueue {
  const failing = createSignal(false);
  let unsaved: RootState | null = null;
  let queue = Promise.resolve(true);
  let closed = false;
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function attempt(): Promise<boolean> {
    const state = unsaved;
    if (!state) {
      return true;
    }
    unsaved = null;
    clearTimeout(retry);
    try {
      await write(state);
    } catch {
      unsaved ??= state;
      if (!closed) {
        retry = setTimeout(flush, retryMs);
        retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
      }
      failing.set(true);
      return false;
    }
    retryMs = FIRST_RETRY_MS;
    failing.set(false);
    return true;
  }

  async function flush(): Promise<boolean> {
    if (closed) {
      return false;
    }
    queue = queue.then(attempt);
    return new Promise((resolve) => {
      const hanging = setTimeout(() => {
        failing.set(true);
        resolve(false);
      }, HANGING_AFTER_MS);
      void queue.then((saved) => {
        clearTimeout(hanging);
        resolve(saved);
      });
    });
  }

  return {
    failing,
    flush,
    offer(state) {
      if (!closed) {
        unsaved = state;
      }
      return flush();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await queue;
    },
  };
}
