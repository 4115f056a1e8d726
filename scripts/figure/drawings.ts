/** The movements that the scripts and tests work on, each with its scene. */
import { movementById } from '../../src/catalog/movements';
import { GROUPS, loadScene } from '../../src/catalog/poses';
import type { StepMoment } from '../../src/figure/beats';
import type { EitherBase, Scene } from '../../src/types/figure';
import type { Movement } from '../../src/types/movement';

export interface Drawing {
  movement: Movement;
  group: string;
  scene: Scene;
}

/** `names` are movement ids and group names. None means every movement. */
export async function drawingsFor(names: string[]): Promise<Drawing[]> {
  names
    .filter((name) => !GROUPS.some((group) => group.name === name))
    .forEach(movementById);
  const drawings: Drawing[] = [];
  for (const { name: group, members } of GROUPS) {
    for (const { id } of members) {
      if (!names.length || names.includes(group) || names.includes(id)) {
        drawings.push({ movement: movementById(id), group, scene: await loadScene(id) });
      }
    }
  }
  return drawings;
}

export function basesOf(scene: Scene): EitherBase[] {
  return scene.base === 'either' ? ['standing', 'chair'] : ['standing'];
}

export function keyMoment({ keyStep, keyShare = 1 }: Scene): StepMoment {
  return { step: keyStep - 1, progress: keyShare, round: 0 };
}

/** The start, then even times through every step. A cycle goes on into its second round. */
export function momentsOf({ rhythm, beats }: Movement, perStep: number): StepMoment[] {
  const steps = beats.map((_, index) => ({ step: index + 1, round: 0 }));
  return [
    { step: 0, progress: 1, round: 0 },
    ...[...steps, ...(rhythm === 'cycle' ? [{ step: 1, round: 1 }] : [])].flatMap(
      (step) =>
        Array.from({ length: perStep }, (_, index) => ({
          ...step,
          progress: (index + 1) / perStep,
        }))
    ),
  ];
}
