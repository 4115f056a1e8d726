/** Takes her data from storage to an open store, and through clearing to a new one. */
import { clearData, unfinishedClearing, type Clearing } from './clearing';
import { loadData, NewerDataError } from './loadData';
import { openStore, type OpenStore } from './openStore';
import { createSignal } from '../../services/signal';
import type { Device, Signal } from '../../types/device';

const SLOW_AFTER_MS = 8_000;

export type Trouble = 'slow' | 'unreadable' | 'newer' | 'notCleared';

export type Phase =
  | { name: 'busy' }
  | { name: 'trouble'; trouble: Trouble }
  | { name: 'ready'; opened: OpenStore };

export interface Keeper {
  phase: Signal<Phase>;
  /** Also tries again, in place of an attempt that failed or is still waiting. */
  open(): Promise<void>;
  clear(way: Clearing): Promise<void>;
  close(): Promise<void>;
}

export function createKeeper(device: Device): Keeper {
  const phase = createSignal<Phase>({ name: 'busy' });
  let attempts = 0;
  let slowTimer: ReturnType<typeof setTimeout> | undefined;
  let clearingDue: Clearing | null = null;
  /** Whatever may still be writing. An attempt that only reads is simply left behind. */
  let writing: Promise<unknown> = Promise.resolve();

  const show = (trouble: Trouble): void => phase.set({ name: 'trouble', trouble });

  async function close(): Promise<void> {
    attempts += 1;
    clearTimeout(slowTimer);
    const last = phase.get();
    phase.set({ name: 'busy' });
    if (last.name === 'ready') {
      writing = last.opened.close();
    }
    await writing;
  }

  async function open(): Promise<void> {
    const closed = close();
    const attempt = attempts;
    const isCurrent = (): boolean => attempt === attempts;
    const timer = setTimeout(() => show('slow'), SLOW_AFTER_MS);
    slowTimer = timer;
    try {
      await closed;
      const way = clearingDue ?? (await unfinishedClearing(device));
      if (way && isCurrent()) {
        clearingDue = way;
        const clearing = clearData(device, way).then(() => (clearingDue = null));
        writing = Promise.allSettled([clearing]);
        await clearing;
      }
      const loaded = await loadData(device.storage);
      if (isCurrent()) {
        const opened = await openStore(device, loaded);
        if (isCurrent()) {
          phase.set({ name: 'ready', opened });
        } else {
          await opened.close();
        }
      }
    } catch (error) {
      // The error is not reported: a JSON error quotes the text, which may be her note.
      if (isCurrent()) {
        const unloaded = error instanceof NewerDataError ? 'newer' : 'unreadable';
        show(clearingDue ? 'notCleared' : unloaded);
      }
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    phase,
    open,
    close,
    clear(way) {
      clearingDue = way;
      return open();
    },
  };
}
