/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const floorSeated: Record<string, StillImage> = {
  butterfly: { source: require('../../../assets/stills/butterfly.webp') },
};
