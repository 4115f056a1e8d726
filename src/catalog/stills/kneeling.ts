/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const kneeling: Record<string, StillImage> = {
  'cat-cow': { source: require('../../../assets/stills/cat-cow.webp') },
  'childs-pose': { source: require('../../../assets/stills/childs-pose.webp') },
  'thread-the-needle': {
    source: require('../../../assets/stills/thread-the-needle.webp'),
  },
  'bird-dog': { source: require('../../../assets/stills/bird-dog.webp') },
  'low-lunge': { source: require('../../../assets/stills/low-lunge.webp') },
};
