/** A virtual clock, and the queue of tasks that React Native would run on the JavaScript thread. */
import { launch, microtasksDone } from './host';

type Callback = (...args: unknown[]) => unknown;

interface Task {
  id: number;
  dueAt: number;
  run(): void;
}

let tasks: Task[] = [];
let lastId = 0;
let elapsed = 0;
let realWork: Promise<unknown> | null = null;

export const display = { framesPerSecond: 60 };

export const uptime = (): number => elapsed;
export const now = (): number => launch.startsAt + Math.floor(elapsed);

export function later(run: () => void, delay = 0, id = ++lastId): number {
  tasks.push({ id, run, dueAt: elapsed + Math.max(delay || 0, 0) });
  tasks.sort((a, b) => a.dueAt - b.dueAt || a.id - b.id);
  return id;
}

export function cancel(id: number): void {
  tasks = tasks.filter((task) => task.id !== id);
}

/** Time stands still until the work is done, so a slow server changes nothing. */
export function holdClockFor(work: () => Promise<void>): void {
  realWork = Promise.resolve(realWork).then(work);
}

async function finishCurrentWork(): Promise<void> {
  do {
    const work = realWork;
    realWork = null;
    await work;
    await microtasksDone();
  } while (realWork);
}

/** Moves the clock on, and runs each task that falls due. */
export async function wait(milliseconds: number): Promise<void> {
  const end = elapsed + milliseconds;
  await finishCurrentWork();
  while (tasks.length > 0 && tasks[0].dueAt <= end) {
    const [task] = tasks.splice(0, 1);
    elapsed = task.dueAt;
    try {
      task.run();
    } catch (error) {
      ErrorUtils.getGlobalHandler()(error, true);
    }
    await finishCurrentWork();
  }
  elapsed = end;
}

function repeat(run: () => void, interval: number, id = ++lastId): number {
  const again = (): void => {
    repeat(run, interval, id);
    run();
  };
  return later(again, Math.max(interval, 1), id);
}

function requestAnimationFrame(callback: Callback): number {
  const frame = 1000 / display.framesPerSecond;
  // Without the margin, rounding could make the next frame this one.
  const next = (Math.floor(elapsed / frame + 1e-6) + 1) * frame;
  return later(() => callback(elapsed), next - elapsed);
}

/** React's work may return its own continuation. */
function runToEnd(work: unknown): void {
  if (typeof work === 'function') {
    runToEnd(work(false));
  }
}

export const timerGlobals: object = {
  setTimeout: (callback: Callback, delay: number, ...args: unknown[]) =>
    later(() => callback(...args), delay),
  setInterval: (callback: Callback, interval: number, ...args: unknown[]) =>
    repeat(() => callback(...args), interval),
  requestAnimationFrame,
  clearTimeout: cancel,
  clearInterval: cancel,
  cancelAnimationFrame: cancel,
  nativePerformanceNow: uptime,
  nativeRuntimeScheduler: {
    unstable_ImmediatePriority: 1,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: 3,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
    unstable_scheduleCallback: (_priority: number, work: Callback) => ({
      id: later(() => runToEnd(work)),
    }),
    unstable_cancelCallback: ({ id }: { id: number }) => cancel(id),
    unstable_getCurrentPriorityLevel: () => 3,
    unstable_shouldYield: () => false,
    unstable_requestPaint() {},
    unstable_now: uptime,
  },
};
