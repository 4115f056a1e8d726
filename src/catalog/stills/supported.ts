/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const supported: Record<string, StillImage> = {
  'standing-quad': { source: require('../../../assets/stills/standing-quad.webp') },
  'heel-raises': { source: require('../../../assets/stills/heel-raises.webp') },
};
