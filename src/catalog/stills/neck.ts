/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const neck: Record<string, StillImage> = {
  'ear-to-shoulder': {
    source: require('../../../assets/stills/ear-to-shoulder.webp'),
    cutEdge: 'bottom',
  },
  'neck-turn': {
    source: require('../../../assets/stills/neck-turn.webp'),
    cutEdge: 'bottom',
  },
  'chin-tuck': {
    source: require('../../../assets/stills/chin-tuck.webp'),
    cutEdge: 'bottom',
  },
  'chin-to-chest': {
    source: require('../../../assets/stills/chin-to-chest.webp'),
    cutEdge: 'bottom',
  },
  'diagonal-neck-stretch': {
    source: require('../../../assets/stills/diagonal-neck-stretch.webp'),
    cutEdge: 'bottom',
  },
  'neck-half-circles': {
    source: require('../../../assets/stills/neck-half-circles.webp'),
    cutEdge: 'bottom',
  },
  'front-neck-stretch': {
    source: require('../../../assets/stills/front-neck-stretch.webp'),
    cutEdge: 'bottom',
  },
  'side-neck-press': {
    source: require('../../../assets/stills/side-neck-press.webp'),
    cutEdge: 'bottom',
  },
};
