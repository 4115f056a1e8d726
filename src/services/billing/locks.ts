/** The one place that decides what needs premium. */
import type { CustomRoutine, Routine } from '../../types/records';

export type Lockable =
  Pick<Routine, 'id' | 'kind' | 'premium'> | 'newRoutine' | 'comparison';

export interface Access {
  premium: boolean;
  customRoutines: Pick<CustomRoutine, 'id' | 'createdAt'>[];
}

export function isLocked(thing: Lockable, { premium, customRoutines }: Access): boolean {
  if (premium) {
    return false;
  }
  if (thing === 'comparison') {
    return true;
  }
  if (thing === 'newRoutine') {
    return customRoutines.length > 0;
  }
  if (thing.kind !== 'custom') {
    return thing.premium;
  }
  // Her oldest stays open. The id breaks a tie the same way on each of her phones.
  const [oldest] = [...customRoutines].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1)
  );
  return thing.id !== oldest?.id;
}
