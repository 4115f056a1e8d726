/** The movements that the scripts and tests work on, each with its scene. */
import compact from 'lodash-es/compact';

import { movementById } from '../../src/catalog/movements';
import { GROUPS, sceneOf } from '../../src/catalog/poses';
import type { StepMoment } from '../../src/figure/beats';
import { setupFor, type Showing } from '../../src/figure/form';
import type { Scene } from '../../src/types/figure';
import type { Movement } from '../../src/types/movement';

export interface Drawing {
  movement: Movement;
  group: string;
  scene: Scene;
}

/** `names` are movement ids and group names. None means every movement. */
export function drawingsFor(names: string[]): Drawing[] {
  names
    .filter((name) => !GROUPS.some((group) => group.name === name))
    .forEach(movementById);
  const drawings: Drawing[] = [];
  for (const { name: group, members } of GROUPS) {
    for (const { id } of members) {
      if (!names.length || names.includes(group) || names.includes(id)) {
        drawings.push({ movement: movementById(id), group, scene: sceneOf(id) });
      }
    }
  }
  return drawings;
}

/** The places that change the picture: a bed, or a desk in place of a chair that the figure holds. */
function placesOf({ movement, scene }: Drawing, gentler: boolean): Showing['place'][] {
  const changed = movement.places.filter((place) => {
    const { bed, support } = setupFor(scene, { gentler, place }).props;
    return bed || support === 'desk';
  });
  return [undefined, ...changed];
}

/** Each form, in each place where it looks different. */
export function variantsOf(drawing: Drawing): Showing[] {
  return [false, true].flatMap((gentler) =>
    placesOf(drawing, gentler).map((place) => ({ gentler, place }))
  );
}

/** The variants, with those that suit either base on both. */
export function showingsOf(drawing: Drawing): Showing[] {
  return variantsOf(drawing).flatMap((variant) =>
    setupFor(drawing.scene, variant).form.base === 'either'
      ? [variant, { ...variant, base: 'chair' as const }]
      : [variant]
  );
}

export const labelOf = (
  { movement }: Drawing,
  { gentler, place, base }: Showing
): string => compact([movement.id, gentler && 'gentler', place, base]).join(' ');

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
