/** Loads the scenes of one group of movements at a time, when the first is needed. */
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
  load: () => Promise<{ scenes: Record<string, Scene> }>;
}

export const GROUPS: Group[] = [
  { name: 'neck', members: neck, load: () => import('./neck') },
  { name: 'upperBody', members: upperBody, load: () => import('./upperBody') },
  { name: 'standing', members: standing, load: () => import('./standing') },
  { name: 'wall', members: wall, load: () => import('./wall') },
  { name: 'supported', members: supported, load: () => import('./supported') },
  { name: 'chair', members: chair, load: () => import('./chair') },
  { name: 'kneeling', members: kneeling, load: () => import('./kneeling') },
  { name: 'floorSeated', members: floorSeated, load: () => import('./floorSeated') },
  { name: 'lying', members: lying, load: () => import('./lying') },
];

const loaded: Record<string, Scene | undefined> = {};

export const loadedScene = (movementId: string): Scene | undefined => loaded[movementId];

export async function loadScene(movementId: string): Promise<Scene> {
  const group = GROUPS.find(({ members }) => members.some(({ id }) => id === movementId));
  if (!group) {
    throw new Error(`No movement has the id "${movementId}"`);
  }
  const { scenes } = await group.load();
  Object.assign(loaded, scenes);
  return scenes[movementId];
}
