/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const neck: Record<string, StillImage> = {
  'ear-to-shoulder': {
    source: require('../../../assets/stills/ear-to-shoulder.webp'),
    cutEdge: 'bottom',
  },
  'chin-tuck': {
    source: require('../../../assets/stills/chin-tuck.webp'),
    cutEdge: 'bottom',
  },
};
