/** What a variant's still is called, in assets/stills and in the lists here. */
import compact from 'lodash-es/compact';

import type { Variant } from '../../types/movement';

export const stillName = (movementId: string, { gentler, place }: Variant): string =>
  compact([movementId, gentler && 'gentler', place]).join('-');
