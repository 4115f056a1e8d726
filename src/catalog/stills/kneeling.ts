/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const kneeling: Record<string, StillImage> = {
  'cat-cow': { source: require('../../../assets/stills/cat-cow.webp') },
  'cat-cow-gentler': { source: require('../../../assets/stills/cat-cow-gentler.webp') },
  'childs-pose': { source: require('../../../assets/stills/childs-pose.webp') },
  'childs-pose-gentler': {
    source: require('../../../assets/stills/childs-pose-gentler.webp'),
  },
  'thread-the-needle': {
    source: require('../../../assets/stills/thread-the-needle.webp'),
  },
  'thread-the-needle-gentler': {
    source: require('../../../assets/stills/thread-the-needle-gentler.webp'),
  },
  'bird-dog': { source: require('../../../assets/stills/bird-dog.webp') },
  'bird-dog-gentler': { source: require('../../../assets/stills/bird-dog-gentler.webp') },
  'low-lunge': { source: require('../../../assets/stills/low-lunge.webp') },
  'low-lunge-gentler': {
    source: require('../../../assets/stills/low-lunge-gentler.webp'),
  },
};
