/** Runs one session: feeds the machine from the clock, and keeps voice, screen and store in step. */
import isEqual from 'lodash-es/isEqual';

import { createAnnouncer, type CueDevice, type Listener } from './announcer';
import { withPlan, withProgress } from './checkpoint';
import { speakingSeconds } from './cues';
import {
  advance,
  type Command,
  isRunning,
  obey,
  type PlayerState,
  withGapFor,
  withTimeline,
} from './machine';
import { SECOND } from './progress';
import { timelineOf } from './timeline';
import { FRAMES_A_SECOND } from '../../figure/beats';
import type { Device, Signal, Unsubscribe } from '../../types/device';
import type { Plan, Refusal } from '../../types/plan';
import type { Checkpoint, Outcome } from '../../types/player';
import { createSignal } from '../signal';
import { timestamp } from '../time/clock';

/** One tick to each of the figure's frames. */
const FRAME = SECOND / FRAMES_A_SECOND;
/** Leaves room for a slow write within the 5 s that a kill may cost her. */
const SAVE_EVERY = 3 * SECOND;

type PlayerDevice = CueDevice & Pick<Device, 'appActive' | 'keepAwake'>;

export interface PlayerHost extends Listener {
  save(checkpoint: Checkpoint): void;
  /** Called once, straight after the last save. */
  close(outcome: Outcome): void;
}

export interface Player {
  sessionId: string;
  plan(): Plan;
  state: Signal<PlayerState>;
  /** Seconds into the current turn's work, for the figure. */
  seconds: Signal<number>;
  send(command: Command): void;
  /** Goes on with a revised plan. A refusal ends the session, as nothing of it is left. */
  revise(plan: Plan | Refusal): void;
  /** Time passes from now until the returned function is called. */
  attach(): Unsubscribe;
}

/** The figure shows the nearest frame. A tick just as that changes may run late and lose none. */
const untilNextFrame = ({ progress }: PlayerState): number =>
  Math.ceil(
    progress.gap.left > 0
      ? Math.min(FRAME, progress.gap.left)
      : FRAME - ((progress.worked + FRAME / 2) % FRAME)
  );

/** A new session plays at once. One that she comes back to opens paused. */
export function createPlayer(
  opened: Checkpoint,
  firstPlan: Plan,
  device: PlayerDevice,
  host: PlayerHost
): Player {
  const { clock, appActive } = device;
  const announcer = createAnnouncer(device, host);
  const state = createSignal(
    withTimeline(
      {
        timeline: timelineOf(opened.plan.items, opened.restSeconds),
        progress: opened.progress,
        paused: opened.progress.active > 0 || !appActive.get(),
        confirming: false,
        outcome: null,
      },
      timelineOf(firstPlan.items, opened.restSeconds)
    )
  );
  const seconds = createSignal(state.get().progress.worked / SECOND);
  let plan = firstPlan;
  let checkpoint = withPlan(opened, plan);
  let timer: ReturnType<typeof setTimeout> | null = null;
  let countedUntil = 0;
  let attached = false;

  function save(): void {
    const { progress, timeline } = state.get();
    if (progress !== checkpoint.progress) {
      checkpoint = {
        ...withProgress(checkpoint, progress, timeline),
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
      announcer.hush();
    }
  }

  /** The work waits until she has heard what she needs for it. */
  function announced(reached: PlayerState): PlayerState {
    const cue = announcer.follow(reached);
    return cue?.introduces ? withGapFor(reached, speakingSeconds(cue.text)) : reached;
  }

  function moveTo(reached: PlayerState): void {
    const running = attached && isRunning(reached);
    const next = running ? announced(reached) : reached;
    const { progress, outcome } = next;
    state.set(next);
    seconds.set(progress.worked / SECOND);
    setTicking(running);
    if (
      !running ||
      progress.turnIndex !== checkpoint.progress.turnIndex ||
      progress.active - checkpoint.progress.active >= SAVE_EVERY
    ) {
      save();
    }
    if (outcome === 'completed') {
      announcer.finish();
    }
    if (outcome) {
      host.close(outcome);
    }
  }

  /** Adds up the clock's differences, never ticks: timers run late. */
  function caughtUp(): PlayerState {
    if (timer === null) {
      return state.get();
    }
    const elapsed = Math.round(clock.monotonic()) - countedUntil;
    countedUntil += elapsed;
    return advance(state.get(), elapsed, host.preferences().handsFree);
  }

  function tick(): void {
    moveTo(caughtUp());
    if (timer !== null) {
      timer = setTimeout(tick, untilNextFrame(state.get()));
    }
  }

  function send(command: Command): void {
    if (state.get().outcome) {
      return;
    }
    const before = caughtUp();
    const after = obey(before, command);
    if (command === 'extend') {
      announcer.replan(after);
    } else if (after !== before) {
      announcer.hush();
    }
    moveTo(after);
    save();
  }

  return {
    sessionId: opened.sessionId,
    plan: () => plan,
    state,
    seconds,
    send,
    revise(revised) {
      if (
        state.get().outcome ||
        (!revised.refused && isEqual(revised.items, plan.items))
      ) {
        return;
      }
      send('pause');
      if (revised.refused) {
        moveTo({ ...state.get(), outcome: 'ended_early' });
      } else if (!state.get().outcome) {
        plan = revised;
        checkpoint = withPlan(checkpoint, plan);
        moveTo(withTimeline(state.get(), timelineOf(plan.items, checkpoint.restSeconds)));
      }
    },
    attach() {
      attached = true;
      setTicking(isRunning(state.get()));
      const unsubscribe = appActive.subscribe(() => {
        if (!appActive.get()) {
          send('pause');
        }
      });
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
