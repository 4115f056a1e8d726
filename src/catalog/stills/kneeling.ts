/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const kneeling: Record<string, StillImage> = {
  'cat-cow': { source: require('../../../assets/stills/cat-cow.webp') },
  'childs-pose': { source: require('../../../assets/stills/childs-pose.webp') },
  'childs-pose-side': { source: require('../../../assets/stills/childs-pose-side.webp') },
  'thread-the-needle': {
    source: require('../../../assets/stills/thread-the-needle.webp'),
  },
  'puppy-stretch': { source: require('../../../assets/stills/puppy-stretch.webp') },
  'bird-dog': { source: require('../../../assets/stills/bird-dog.webp') },
  'low-lunge': { source: require('../../../assets/stills/low-lunge.webp') },
  'kneeling-hamstring': {
    source: require('../../../assets/stills/kneeling-hamstring.webp'),
  },
  'inner-thigh-rock': { source: require('../../../assets/stills/inner-thigh-rock.webp') },
  'kneeling-toe-stretch': {
    source: require('../../../assets/stills/kneeling-toe-stretch.webp'),
  },
};
