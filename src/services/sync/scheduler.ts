/** Decides when a round of sync runs. Rounds never overlap. */
import { ApiFailure } from './failure';

/** Lets a burst of edits go in one round. */
const AFTER_EDIT_MS = 1_000;
/** Fetches what her other phones have done while this one stays open. */
const IDLE_MS = 5 * 60_000;
const FIRST_RETRY_MS = 2_000;

interface Scheduler {
  /** Cuts any wait short and forgets past failures. */
  now(): void;
  /** For an edit. It does not cut the wait after a failure short. */
  soon(): void;
  stop(): void;
}

/** Doubles each time. The jitter keeps phones from all returning at once after an outage. */
function retryDelay(failures: number, error: unknown): number {
  const ceiling = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), IDLE_MS);
  const asked = error instanceof ApiFailure ? error.retryAfterMs : 0;
  return Math.max((ceiling * (1 + Math.random())) / 2, asked);
}

/** While `canRun` is false nothing runs or waits: call `now` when it turns true. */
export function createScheduler(
  round: () => Promise<void>,
  canRun: () => boolean
): Scheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let running = false;
  let stopped = false;
  let nextDelay = IDLE_MS;

  function runIn(delay: number): void {
    clearTimeout(timer);
    if (running) {
      nextDelay = Math.min(nextDelay, delay);
    } else if (!stopped) {
      timer = setTimeout(run, delay);
    }
  }

  async function run(): Promise<void> {
    if (!canRun()) {
      return;
    }
    running = true;
    nextDelay = IDLE_MS;
    try {
      await round();
      failures = 0;
    } catch (error) {
      failures += 1;
      // A round that failed on the old connection must not delay one on the new.
      nextDelay = nextDelay === 0 ? 0 : retryDelay(failures, error);
    }
    running = false;
    runIn(nextDelay);
  }

  return {
    now() {
      failures = 0;
      runIn(0);
    },
    soon() {
      if (failures === 0 || running) {
        runIn(AFTER_EDIT_MS);
      }
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
