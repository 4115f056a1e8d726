/** Remembers where a code was sent, so that she can leave sign-in and come back to it. */
import { CODE_MINUTES } from '../../../contract/api';
import { MINUTE } from '../../services/time/units';
import type { AppStore } from '../../store/types';
import { useDevice } from '../device/useDevice';
import { useAppStore } from '../store/useStore';

interface AwaitedCode {
  /** The address, while its code can still work. */
  email(): string | undefined;
  remember(email: string): void;
  forget(): void;
}

/** In memory only, and by store, so that "Delete all data" forgets it too. */
const awaited = new WeakMap<AppStore, { email: string; until: number }>();

export function useAwaitedCode(): AwaitedCode {
  const store = useAppStore();
  const { clock } = useDevice();
  return {
    email() {
      const last = awaited.get(store);
      return last && clock.now() < last.until ? last.email : undefined;
    },
    remember: (email) =>
      awaited.set(store, { email, until: clock.now() + CODE_MINUTES * MINUTE }),
    forget: () => awaited.delete(store),
  };
}
