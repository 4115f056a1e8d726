/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const floorSeated: Record<string, StillImage> = {
  butterfly: { source: require('../../../assets/stills/butterfly.webp') },
  'butterfly-gentler': {
    source: require('../../../assets/stills/butterfly-gentler.webp'),
  },
  'one-leg-reach': { source: require('../../../assets/stills/one-leg-reach.webp') },
  'one-leg-reach-gentler': {
    source: require('../../../assets/stills/one-leg-reach-gentler.webp'),
  },
  'cross-legged-side-bend': {
    source: require('../../../assets/stills/cross-legged-side-bend.webp'),
  },
  'cross-legged-side-bend-gentler': {
    source: require('../../../assets/stills/cross-legged-side-bend-gentler.webp'),
  },
  'floor-twist': { source: require('../../../assets/stills/floor-twist.webp') },
  'floor-twist-gentler': {
    source: require('../../../assets/stills/floor-twist-gentler.webp'),
  },
  'knee-sways': { source: require('../../../assets/stills/knee-sways.webp') },
  'knee-sways-gentler': {
    source: require('../../../assets/stills/knee-sways-gentler.webp'),
  },
};
