/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const standing: Record<string, StillImage> = {
  'arm-circles': { source: require('../../../assets/stills/arm-circles.webp') },
};
