/** What one variant of a movement needs around her. */
import type { AidCounts, MovementFacts, Prop, Variant } from '../../types/movement';

/** In bed there is none. At a desk, whatever she would stand and hold becomes the desk. */
export function propFor(
  movement: MovementFacts,
  { gentler, place }: Variant = {}
): Prop | undefined {
  const prop = gentler ? (movement.gentlerProp ?? movement.prop) : movement.prop;
  switch (specialPlace(movement, place)) {
    case 'bed':
      return undefined;
    case 'desk':
      return prop && movement.position === 'standing' ? 'desk' : prop;
    case undefined:
      return prop;
  }
}

export const aidsFor = (movement: MovementFacts, { gentler }: Variant = {}): AidCounts =>
  (gentler ? movement.gentlerAids : undefined) ?? movement.aids ?? {};

/** The place, if the movement has a version for it. In her own routine it may have none. */
export const specialPlace = (
  { places }: MovementFacts,
  place: Variant['place']
): 'desk' | 'bed' | undefined =>
  (place === 'desk' || place === 'bed') && places.includes(place) ? place : undefined;
