/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const wall: Record<string, StillImage> = {
  'wall-push-up': { source: require('../../../assets/stills/wall-push-up.webp') },
  'wall-calf-stretch': {
    source: require('../../../assets/stills/wall-calf-stretch.webp'),
  },
};
