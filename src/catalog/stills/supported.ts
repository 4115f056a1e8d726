/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const supported: Record<string, StillImage> = {
  'side-lunge-stretch': {
    source: require('../../../assets/stills/side-lunge-stretch.webp'),
  },
  'side-lunge-stretch-gentler': {
    source: require('../../../assets/stills/side-lunge-stretch-gentler.webp'),
  },
  'leg-swings': { source: require('../../../assets/stills/leg-swings.webp') },
  'leg-swings-gentler': {
    source: require('../../../assets/stills/leg-swings-gentler.webp'),
  },
  'hip-abduction': { source: require('../../../assets/stills/hip-abduction.webp') },
  'hip-abduction-gentler': {
    source: require('../../../assets/stills/hip-abduction-gentler.webp'),
  },
  'hip-extension': { source: require('../../../assets/stills/hip-extension.webp') },
  'hip-extension-desk': {
    source: require('../../../assets/stills/hip-extension-desk.webp'),
  },
  'hip-extension-gentler': {
    source: require('../../../assets/stills/hip-extension-gentler.webp'),
  },
  'hip-extension-gentler-desk': {
    source: require('../../../assets/stills/hip-extension-gentler-desk.webp'),
  },
  'slow-march': { source: require('../../../assets/stills/slow-march.webp') },
  'slow-march-gentler': {
    source: require('../../../assets/stills/slow-march-gentler.webp'),
  },
  'standing-quad': { source: require('../../../assets/stills/standing-quad.webp') },
  'standing-quad-gentler': {
    source: require('../../../assets/stills/standing-quad-gentler.webp'),
  },
  'heel-raises': { source: require('../../../assets/stills/heel-raises.webp') },
  'heel-raises-desk': { source: require('../../../assets/stills/heel-raises-desk.webp') },
  'heel-raises-gentler': {
    source: require('../../../assets/stills/heel-raises-gentler.webp'),
  },
  'heel-raises-gentler-desk': {
    source: require('../../../assets/stills/heel-raises-gentler-desk.webp'),
  },
  'mini-squat': { source: require('../../../assets/stills/mini-squat.webp') },
  'mini-squat-gentler': {
    source: require('../../../assets/stills/mini-squat-gentler.webp'),
  },
  'heel-toe-rock': {
    source: require('../../../assets/stills/heel-toe-rock.webp'),
    cutEdge: 'top',
  },
  'heel-toe-rock-desk': {
    source: require('../../../assets/stills/heel-toe-rock-desk.webp'),
    cutEdge: 'top',
  },
  'heel-toe-rock-gentler': {
    source: require('../../../assets/stills/heel-toe-rock-gentler.webp'),
    cutEdge: 'top',
  },
  'heel-toe-rock-gentler-desk': {
    source: require('../../../assets/stills/heel-toe-rock-gentler-desk.webp'),
    cutEdge: 'top',
  },
  'tandem-stand': { source: require('../../../assets/stills/tandem-stand.webp') },
  'tandem-stand-gentler': {
    source: require('../../../assets/stills/tandem-stand-gentler.webp'),
  },
  'one-leg-balance': { source: require('../../../assets/stills/one-leg-balance.webp') },
  'one-leg-balance-gentler': {
    source: require('../../../assets/stills/one-leg-balance-gentler.webp'),
  },
};
