/** Opens the data set on show as a store, and replaces that store to erase or to change data sets. */
import type { UnknownAction } from '@reduxjs/toolkit';

import {
  listSetAside,
  makeCurrent,
  newSetId,
  removeSet,
  type SetAside,
} from './dataSets';
import { cancelReminders, eraseEverything, isEraseUnfinished } from './erase';
import { hasFormat1, migrateFormat1 } from './format1';
import { STORE_NAMES, writeAll } from './keys';
import { loadData, NewerDataError } from './loadData';
import { openStore, type OpenStore } from './openStore';
import { saveNow } from './saveNow';
import { createSignal } from '../../services/signal';
import { NotSavedError } from '../../services/sync/failure';
import type { Device, Signal } from '../../types/device';
import { recordsBroughtBack } from '../combine';
import { entitlementChecked } from '../slices/entitlementSlice';
import { topUpReminders } from '../thunks/reminders';

const SLOW_AFTER_MS = 8_000;

export type Trouble = 'slow' | 'unreadable' | 'newer' | 'notErased';

export type Phase =
  | { name: 'busy' }
  | { name: 'trouble'; trouble: Trouble }
  | { name: 'ready'; opened: OpenStore };

interface Switch {
  setId?: string;
  /** Runs once the switch is certain, while the old store still saves. */
  beforeClosing?(): void;
  /** Reaches the new store before any screen does. */
  firstAction?: UnknownAction;
}

export interface StorageManager {
  phase: Signal<Phase>;
  /** Also tries again, in place of an attempt that failed or is still waiting. */
  open(): Promise<void>;
  close(): Promise<void>;
  /** Deletes every data set. */
  erase(): Promise<void>;
  listSetAside(): Promise<SetAside[]>;
  /**
   * Sets the data on show aside and opens another set, by default a new one.
   * It rejects, with nothing changed, if storage refuses a write.
   */
  switchTo(options?: Switch): Promise<void>;
  /** Moves the records of a set-aside data set into the one on show. */
  bringBack(setId: string): Promise<void>;
}

export function createStorageManager(device: Device): StorageManager {
  const phase = createSignal<Phase>({ name: 'busy' });
  let attempts = 0;
  let slowTimer: ReturnType<typeof setTimeout> | undefined;
  let isEraseDue = false;
  /** Whatever may still be writing. An attempt that only reads is simply left behind. */
  let writing: Promise<unknown> = Promise.resolve();

  const show = (trouble: Trouble): void => phase.set({ name: 'trouble', trouble });

  function current(): OpenStore | undefined {
    const now = phase.get();
    return now.name === 'ready' ? now.opened : undefined;
  }

  function whileWriting(work: Promise<unknown>): Promise<unknown> {
    writing = Promise.allSettled([work]);
    return work;
  }

  async function close(): Promise<void> {
    attempts += 1;
    clearTimeout(slowTimer);
    const opened = current();
    phase.set({ name: 'busy' });
    await (opened ? whileWriting(opened.close()) : writing);
  }

  async function open(firstActions: UnknownAction[] = []): Promise<void> {
    const closed = close();
    const attempt = attempts;
    const isCurrent = (): boolean => attempt === attempts;
    const timer = setTimeout(() => show('slow'), SLOW_AFTER_MS);
    slowTimer = timer;
    try {
      await closed;
      if ((isEraseDue || (await isEraseUnfinished(device))) && isCurrent()) {
        isEraseDue = true;
        await whileWriting(eraseEverything(device).then(() => (isEraseDue = false)));
      }
      if ((await hasFormat1(device.storage)) && isCurrent()) {
        await whileWriting(migrateFormat1(device));
      }
      const loaded = await loadData(device.storage);
      if (isCurrent()) {
        const opened = await openStore(device, loaded);
        if (isCurrent()) {
          firstActions.forEach((action) => opened.store.dispatch(action));
          phase.set({ name: 'ready', opened });
        } else {
          await opened.close();
        }
      }
    } catch (error) {
      // The error is not reported: it may quote stored text, such as her note.
      if (isCurrent()) {
        const unloaded = error instanceof NewerDataError ? 'newer' : 'unreadable';
        show(isEraseDue ? 'notErased' : unloaded);
      }
    } finally {
      clearTimeout(timer);
    }
  }

  async function saveOrReject(): Promise<void> {
    if ((await current()?.store.dispatch(saveNow())) === false) {
      throw new NotSavedError();
    }
  }

  return {
    phase,
    open: () => open(),
    close,
    erase() {
      isEraseDue = true;
      return open();
    },
    listSetAside: () => listSetAside(device.storage, current()?.setId ?? ''),
    async switchTo({ setId = newSetId(), beforeClosing, firstAction } = {}) {
      await saveOrReject();
      await makeCurrent(device.storage, setId).catch(() =>
        Promise.reject(new NotSavedError())
      );
      // A subscription belongs to the phone's store account, not to a data set.
      const entitlement = current()?.store.getState().entitlement;
      beforeClosing?.();
      cancelReminders(device);
      await open(
        [entitlement && entitlementChecked(entitlement), firstAction].filter(
          (action) => !!action
        )
      );
    },
    async bringBack(setId) {
      const store = current()?.store;
      const { state, due } = await loadData(device.storage, setId);
      for (const name of STORE_NAMES) {
        await writeAll(device.storage[name], due[name]);
      }
      store?.dispatch(recordsBroughtBack(state));
      store?.dispatch(topUpReminders());
      if (!(await store?.dispatch(saveNow()))) {
        throw new NotSavedError();
      }
      await removeSet(device.storage, setId);
    },
  };
}
