/** Runs one session: feeds the machine from the clock, and keeps voice, screen and store in step. */
import isEqual from 'lodash-es/isEqual';

import { createAnnouncer, type CueDevice, type PlayerSettings } from './announcer';
import { withPlan, withProgress } from './checkpoint';
import { type Command, applyCommand } from './commands';
import { figureSeconds } from './figureClock';
import {
  advance,
  isRunning,
  type MachineState,
  playingFrom,
  withTimeline,
} from './machine';
import { elapsedOf, segmentOf } from './progress';
import { isNight } from './session';
import { timelineOf } from './timeline';
import { FRAMES_A_SECOND } from '../../figure/beats';
import type { Device, Signal, Unsubscribe } from '../../types/device';
import type { Plan, Refusal } from '../../types/plan';
import type { Checkpoint, Outcome } from '../../types/player';
import { createSignal } from '../signal';
import { timestamp } from '../time/clock';
import { MINUTE, SECOND } from '../time/units';

/** One tick to each of the figure's frames. */
const FRAME = SECOND / FRAMES_A_SECOND;
/** Leaves room for a slow write within the 5 s that a kill may cost her. */
const SAVE_EVERY = 3 * SECOND;
/** After a call that rang out, she may still be in position. After longer, she may be anywhere. */
const SHORT_INTERRUPTION = MINUTE;

type PlayerDevice = CueDevice & Pick<Device, 'appActive' | 'keepAwake'>;

interface PlayerHost {
  settings(): PlayerSettings;
  save(checkpoint: Checkpoint): void;
  /** Called once, straight after the last save. */
  close(outcome: Outcome): void;
}

export interface Player {
  sessionId: string;
  /** Dark and quiet. Fixed on opening, so that a revised plan cannot brighten the screen. */
  night: boolean;
  plan(): Plan;
  state: Signal<MachineState>;
  /** The figure's clock. */
  seconds: Signal<number>;
  send(command: Command): void;
  /** Goes on with a revised plan. A refusal ends the session, as nothing of it is left. */
  revise(plan: Plan | Refusal): void;
  /** Starts the session's clock. The returned function stops it. */
  attach(): Unsubscribe;
}

/** The figure shows the nearest frame. A tick just as that changes may run late and lose none. */
const untilNextFrame = (state: MachineState): number =>
  Math.ceil(
    Math.min(
      FRAME - ((elapsedOf(state) + FRAME / 2) % FRAME),
      state.progress.gap.left || FRAME
    )
  );

/** A new session plays at once. One that she comes back to opens paused. */
export function createPlayer(
  opened: Checkpoint,
  firstPlan: Plan,
  device: PlayerDevice,
  host: PlayerHost
): Player {
  const { clock, appActive } = device;
  const night = isNight(firstPlan);
  const announcer = createAnnouncer(device, host.settings, night);
  const saved = playingFrom({
    timeline: timelineOf(opened.plan.items, opened.restSeconds),
    progress: opened.progress,
  });
  const state = createSignal({
    ...withTimeline(saved, timelineOf(firstPlan.items, opened.restSeconds)),
    paused: opened.progress.active > 0 || !appActive.get(),
  });
  const seconds = createSignal(figureSeconds(state.get()));
  let plan = firstPlan;
  let checkpoint = withPlan(opened, plan);
  let timer: ReturnType<typeof setTimeout> | null = null;
  let countedUntil = 0;
  let interruptedAt = -Infinity;
  let attached = false;

  function save(): void {
    if (state.get().progress !== checkpoint.progress) {
      checkpoint = {
        ...withProgress(checkpoint, state.get()),
        savedAt: timestamp(clock),
      };
      host.save(checkpoint);
    }
  }

  function setTicking(on: boolean): void {
    if (on && timer === null) {
      countedUntil = Math.round(clock.monotonic());
      timer = setTimeout(tick, 0);
      device.keepAwake(true);
    } else if (!on && timer !== null) {
      clearTimeout(timer);
      timer = null;
      device.keepAwake(false);
      announcer.silence();
    }
  }

  function moveTo(reached: MachineState): void {
    const running = attached && isRunning(reached);
    const next = running ? announcer.follow(reached) : reached;
    const { progress, outcome } = next;
    state.set(next);
    seconds.set(figureSeconds(next));
    setTicking(running);
    if (
      !running ||
      progress.segmentIndex !== checkpoint.progress.segmentIndex ||
      progress.done.length !== checkpoint.progress.done.length ||
      progress.active - checkpoint.progress.active >= SAVE_EVERY
    ) {
      save();
    }
    if (outcome === 'completed') {
      announcer.finish(next);
    }
    if (outcome) {
      host.close(outcome);
    }
  }

  /** Adds up the clock's differences, never ticks: timers run late. */
  function caughtUp(): MachineState {
    if (timer === null) {
      return state.get();
    }
    const elapsed = Math.round(clock.monotonic()) - countedUntil;
    countedUntil += elapsed;
    // In bed she may have dozed off, and the session must still end by itself.
    const waits = host.settings().preferences.waitAfterReps && !night;
    return advance(state.get(), elapsed, waits);
  }

  function tick(): void {
    moveTo(caughtUp());
    if (timer !== null) {
      timer = setTimeout(tick, untilNextFrame(state.get()));
    } else if (state.get().paused) {
      announcer.sayPaused();
    }
  }

  /** Applies a tap or a revision at this very moment, unless the session has just ended. */
  function apply(update: (before: MachineState) => MachineState): void {
    if (!state.get().outcome) {
      const before = caughtUp();
      moveTo(before.outcome ? before : update(before));
      save();
    }
  }

  const send = (command: Command): void =>
    apply((before) => {
      const after = applyCommand(before, command);
      if (command === 'extend') {
        announcer.replan(after);
      } else if (after !== before) {
        announcer.silence();
      }
      return after;
    });

  function withRevision(before: MachineState, revised: Plan | Refusal): MachineState {
    if (revised.refused) {
      return { ...before, outcome: 'ended_early' };
    }
    plan = revised;
    checkpoint = withPlan(withProgress(checkpoint, before), plan);
    const after = withTimeline(before, timelineOf(plan.items, checkpoint.restSeconds));
    if (!isEqual(segmentOf(after).item, segmentOf(before).item)) {
      announcer.silence();
    }
    return after;
  }

  function followApp(): void {
    if (!appActive.get()) {
      interruptedAt = isRunning(state.get()) ? clock.now() : -Infinity;
      send('pause');
    } else if (clock.now() - interruptedAt < SHORT_INTERRUPTION) {
      announcer.sayPaused();
    }
  }

  return {
    sessionId: opened.sessionId,
    night,
    plan: () => plan,
    state,
    seconds,
    send,
    revise(revised) {
      if (revised.refused || !isEqual(revised.items, plan.items)) {
        apply((before) => withRevision(before, revised));
      }
    },
    attach() {
      attached = true;
      // Her limits may have taken away all that was left of it.
      if (state.get().outcome) {
        moveTo(state.get());
      }
      setTicking(isRunning(state.get()));
      const unsubscribe = appActive.subscribe(followApp);
      return () => {
        attached = false;
        unsubscribe();
        if (timer !== null) {
          tick();
        }
      };
    },
  };
}
