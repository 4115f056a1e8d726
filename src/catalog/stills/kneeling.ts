/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const kneeling: Record<string, StillImage> = {
  'cat-cow': { source: require('../../../assets/stills/cat-cow.webp') },
  'childs-pose': { source: require('../../../assets/stills/childs-pose.webp') },
  'low-lunge': { source: require('../../../assets/stills/low-lunge.webp') },
};
