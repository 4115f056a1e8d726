/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const upperBody: Record<string, StillImage> = {
  'shoulder-rolls': {
    source: require('../../../assets/stills/shoulder-rolls.webp'),
    cutEdge: 'bottom',
  },
  'cross-body-arm': {
    source: require('../../../assets/stills/cross-body-arm.webp'),
    cutEdge: 'bottom',
  },
  'overhead-elbow-stretch': {
    source: require('../../../assets/stills/overhead-elbow-stretch.webp'),
    cutEdge: 'bottom',
  },
  'blade-squeeze': {
    source: require('../../../assets/stills/blade-squeeze.webp'),
    cutEdge: 'bottom',
  },
  'side-reach': {
    source: require('../../../assets/stills/side-reach.webp'),
    cutEdge: 'bottom',
  },
  'belly-breathing': {
    source: require('../../../assets/stills/belly-breathing.webp'),
    cutEdge: 'bottom',
  },
};
