/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const chair: Record<string, StillImage> = {
  'sit-to-stand': { source: require('../../../assets/stills/sit-to-stand.webp') },
  'seated-figure-four': {
    source: require('../../../assets/stills/seated-figure-four.webp'),
  },
  'ankle-circles': {
    source: require('../../../assets/stills/ankle-circles.webp'),
    cutEdge: 'top',
  },
};
