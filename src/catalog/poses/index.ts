/** Every movement's scene. A group's scenes are evaluated when the first of them is needed. */
import type { Scene } from '../../types/figure';
import { chair } from '../movements/chair';
import { floorSeated } from '../movements/floorSeated';
import { kneeling } from '../movements/kneeling';
import { lying } from '../movements/lying';
import { neck } from '../movements/neck';
import { standing } from '../movements/standing';
import { supported } from '../movements/supported';
import { upperBody } from '../movements/upperBody';
import { wall } from '../movements/wall';

interface Group {
  name: string;
  members: { id: string }[];
  scenes: () => Record<string, Scene>;
}

export const GROUPS: Group[] = [
  { name: 'neck', members: neck, scenes: () => require('./neck').scenes },
  { name: 'upperBody', members: upperBody, scenes: () => require('./upperBody').scenes },
  { name: 'standing', members: standing, scenes: () => require('./standing').scenes },
  { name: 'wall', members: wall, scenes: () => require('./wall').scenes },
  { name: 'supported', members: supported, scenes: () => require('./supported').scenes },
  { name: 'chair', members: chair, scenes: () => require('./chair').scenes },
  { name: 'kneeling', members: kneeling, scenes: () => require('./kneeling').scenes },
  {
    name: 'floorSeated',
    members: floorSeated,
    scenes: () => require('./floorSeated').scenes,
  },
  { name: 'lying', members: lying, scenes: () => require('./lying').scenes },
];

export function sceneOf(movementId: string): Scene {
  const group = GROUPS.find(({ members }) => members.some(({ id }) => id === movementId));
  if (!group) {
    throw new Error(`No movement has the id "${movementId}"`);
  }
  return group.scenes()[movementId];
}
