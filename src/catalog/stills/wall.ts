/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const wall: Record<string, StillImage> = {
  'wall-push-up': { source: require('../../../assets/stills/wall-push-up.webp') },
  'wall-angel': { source: require('../../../assets/stills/wall-angel.webp') },
  'wall-chest-stretch': {
    source: require('../../../assets/stills/wall-chest-stretch.webp'),
    cutEdge: 'bottom',
  },
  'long-back-stretch': {
    source: require('../../../assets/stills/long-back-stretch.webp'),
  },
  'wall-pelvic-tilt': { source: require('../../../assets/stills/wall-pelvic-tilt.webp') },
  'standing-hip-flexor': {
    source: require('../../../assets/stills/standing-hip-flexor.webp'),
  },
  'standing-hamstring': {
    source: require('../../../assets/stills/standing-hamstring.webp'),
  },
  'outer-hip-stretch': {
    source: require('../../../assets/stills/outer-hip-stretch.webp'),
  },
  'wall-calf-stretch': {
    source: require('../../../assets/stills/wall-calf-stretch.webp'),
  },
  'bent-knee-calf': { source: require('../../../assets/stills/bent-knee-calf.webp') },
  'wall-sole-stretch': {
    source: require('../../../assets/stills/wall-sole-stretch.webp'),
    cutEdge: 'top',
  },
};
