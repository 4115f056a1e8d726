/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const standing: Record<string, StillImage> = {
  'arm-circles': { source: require('../../../assets/stills/arm-circles.webp') },
  'standing-twist': { source: require('../../../assets/stills/standing-twist.webp') },
  'standing-back-arch': {
    source: require('../../../assets/stills/standing-back-arch.webp'),
  },
  'hip-circles': { source: require('../../../assets/stills/hip-circles.webp') },
  'hip-hinge': { source: require('../../../assets/stills/hip-hinge.webp') },
};
