/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const neck: Record<string, StillImage> = {
  'ear-to-shoulder': {
    source: require('../../../assets/stills/ear-to-shoulder.webp'),
    cutEdge: 'bottom',
  },
  'ear-to-shoulder-gentler': {
    source: require('../../../assets/stills/ear-to-shoulder-gentler.webp'),
    cutEdge: 'bottom',
  },
  'neck-turn': {
    source: require('../../../assets/stills/neck-turn.webp'),
    cutEdge: 'bottom',
  },
  'neck-turn-gentler': {
    source: require('../../../assets/stills/neck-turn-gentler.webp'),
    cutEdge: 'bottom',
  },
  'chin-tuck': {
    source: require('../../../assets/stills/chin-tuck.webp'),
    cutEdge: 'bottom',
  },
  'chin-tuck-bed': {
    source: require('../../../assets/stills/chin-tuck-bed.webp'),
    cutEdge: 'right',
  },
  'chin-tuck-gentler': {
    source: require('../../../assets/stills/chin-tuck-gentler.webp'),
    cutEdge: 'bottom',
  },
  'chin-tuck-gentler-bed': {
    source: require('../../../assets/stills/chin-tuck-gentler-bed.webp'),
    cutEdge: 'right',
  },
  'chin-to-chest': {
    source: require('../../../assets/stills/chin-to-chest.webp'),
    cutEdge: 'bottom',
  },
  'chin-to-chest-gentler': {
    source: require('../../../assets/stills/chin-to-chest-gentler.webp'),
    cutEdge: 'bottom',
  },
  'diagonal-neck-stretch': {
    source: require('../../../assets/stills/diagonal-neck-stretch.webp'),
    cutEdge: 'bottom',
  },
  'diagonal-neck-stretch-gentler': {
    source: require('../../../assets/stills/diagonal-neck-stretch-gentler.webp'),
    cutEdge: 'bottom',
  },
  'neck-half-circles': {
    source: require('../../../assets/stills/neck-half-circles.webp'),
    cutEdge: 'bottom',
  },
  'neck-half-circles-gentler': {
    source: require('../../../assets/stills/neck-half-circles-gentler.webp'),
    cutEdge: 'bottom',
  },
  'front-neck-stretch': {
    source: require('../../../assets/stills/front-neck-stretch.webp'),
    cutEdge: 'bottom',
  },
  'front-neck-stretch-gentler': {
    source: require('../../../assets/stills/front-neck-stretch-gentler.webp'),
    cutEdge: 'bottom',
  },
  'side-neck-press': {
    source: require('../../../assets/stills/side-neck-press.webp'),
    cutEdge: 'bottom',
  },
  'side-neck-press-gentler': {
    source: require('../../../assets/stills/side-neck-press-gentler.webp'),
    cutEdge: 'bottom',
  },
};
