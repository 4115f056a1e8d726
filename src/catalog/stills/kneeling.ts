/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const kneeling: Record<string, StillImage> = {
  'cat-cow': { source: require('../../../assets/stills/cat-cow.webp') },
};
