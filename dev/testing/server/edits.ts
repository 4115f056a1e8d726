/** Valid records as they travel, for tests to vary. */
import { randomUUID } from 'node:crypto';

import type { ProfileEdit, RoutineEdit, SessionEdit } from '../../../contract/records';
import { sessionOn } from '../sessions';

const AT = '2027-01-07T08:00:00.000Z';

export function sessionEdit(fields: Partial<SessionEdit> = {}): SessionEdit {
  const { syncedAt, ...edit } = sessionOn('2027-01-07', fields);
  return edit;
}

export const itemOf = (
  routineId: string,
  movementId = 'sit-to-stand'
): RoutineEdit['items'][number] => ({
  id: randomUUID(),
  routineId,
  movementId,
  position: 0,
  targetType: 'reps',
  target: 8,
  side: 'both',
});

export const routineEdit = ({
  id = randomUUID(),
  ...fields
}: Partial<RoutineEdit> = {}): RoutineEdit => ({
  id,
  editCount: 1,
  updatedAt: AT,
  createdAt: AT,
  title: 'Before work',
  areas: ['legs'],
  needsFloor: false,
  items: [itemOf(id)],
  ...fields,
});

export const profileEdit = (fields: Partial<ProfileEdit> = {}): ProfileEdit => ({
  id: randomUUID(),
  editCount: 1,
  updatedAt: AT,
  createdAt: AT,
  focus: 'posture',
  areas: ['neck'],
  preferredMinutes: 10,
  noFloor: false,
  leftOut: [],
  ...fields,
});
