/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const floorSeated: Record<string, StillImage> = {
  butterfly: { source: require('../../../assets/stills/butterfly.webp') },
  'one-leg-reach': { source: require('../../../assets/stills/one-leg-reach.webp') },
  'cross-legged-side-bend': {
    source: require('../../../assets/stills/cross-legged-side-bend.webp'),
  },
  'floor-twist': { source: require('../../../assets/stills/floor-twist.webp') },
  'knee-sways': { source: require('../../../assets/stills/knee-sways.webp') },
};
