/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const supported: Record<string, StillImage> = {
  'side-lunge-stretch': {
    source: require('../../../assets/stills/side-lunge-stretch.webp'),
  },
  'leg-swings': { source: require('../../../assets/stills/leg-swings.webp') },
  'hip-abduction': { source: require('../../../assets/stills/hip-abduction.webp') },
  'hip-extension': { source: require('../../../assets/stills/hip-extension.webp') },
  'slow-march': { source: require('../../../assets/stills/slow-march.webp') },
  'standing-quad': { source: require('../../../assets/stills/standing-quad.webp') },
  'heel-raises': { source: require('../../../assets/stills/heel-raises.webp') },
  'mini-squat': { source: require('../../../assets/stills/mini-squat.webp') },
  'heel-toe-rock': {
    source: require('../../../assets/stills/heel-toe-rock.webp'),
    cutEdge: 'top',
  },
  'tandem-stand': { source: require('../../../assets/stills/tandem-stand.webp') },
  'one-leg-balance': { source: require('../../../assets/stills/one-leg-balance.webp') },
};
