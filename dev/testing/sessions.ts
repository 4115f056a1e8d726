/** Sessions for tests: one on a given day, or any that fast-check can think of. */
import fc from 'fast-check';
import { v4 as uuid } from 'uuid';

import { shiftDay } from '../../src/services/time/days';
import type { LocalDay, Session } from '../../src/types/records';

export const sessionOn = (day: LocalDay, fields: Partial<Session> = {}): Session => ({
  id: uuid(),
  routineId: uuid(),
  routineTitle: 'Stand taller',
  startedAt: `${day}T08:00:00.000Z`,
  endedAt: `${day}T08:10:00.000Z`,
  localDay: day,
  activeSeconds: 600,
  itemsCompleted: 8,
  itemsTotal: 8,
  status: 'completed',
  feeling: null,
  note: null,
  editCount: 1,
  updatedAt: `${day}T08:10:00.000Z`,
  syncedAt: null,
  ...fields,
});

/** Ids repeat, days are few, and the longest notes fill a page with a handful of sessions. */
export const anySession = fc
  .record({
    day: fc.nat(12).map((days) => shiftDay('2026-12-27', days)),
    id: fc.nat(60).map(String),
    status: fc.constantFrom('completed', 'completed', 'ended_early'),
    activeSeconds: fc.integer({ min: 60, max: 900 }),
    note: fc.constantFrom(null, 'Looser "today"\n', '👩‍👩‍👧‍👧'.repeat(280)),
  })
  .map(({ day, ...fields }) => sessionOn(day, fields));
