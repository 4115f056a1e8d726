/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const standing: Record<string, StillImage> = {
  'arm-circles': { source: require('../../../assets/stills/arm-circles.webp') },
  'arm-circles-gentler': {
    source: require('../../../assets/stills/arm-circles-gentler.webp'),
  },
  'standing-twist': { source: require('../../../assets/stills/standing-twist.webp') },
  'standing-twist-gentler': {
    source: require('../../../assets/stills/standing-twist-gentler.webp'),
  },
  'standing-back-arch': {
    source: require('../../../assets/stills/standing-back-arch.webp'),
  },
  'standing-back-arch-gentler': {
    source: require('../../../assets/stills/standing-back-arch-gentler.webp'),
  },
  'standing-back-arch-gentler-desk': {
    source: require('../../../assets/stills/standing-back-arch-gentler-desk.webp'),
  },
  'hip-circles': { source: require('../../../assets/stills/hip-circles.webp') },
  'hip-circles-gentler': {
    source: require('../../../assets/stills/hip-circles-gentler.webp'),
  },
  'hip-hinge': { source: require('../../../assets/stills/hip-hinge.webp') },
  'hip-hinge-gentler': {
    source: require('../../../assets/stills/hip-hinge-gentler.webp'),
  },
};
