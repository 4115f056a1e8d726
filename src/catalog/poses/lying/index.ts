/** This group's scenes, by movement id. */
import type { Scene } from '../../../types/figure';
import { bridge } from './bridge';
import { clamshell } from './clamshell';
import { lyingTwist } from './lying-twist';

export const scenes: Record<string, Scene> = {
  bridge,
  clamshell,
  'lying-twist': lyingTwist,
};
