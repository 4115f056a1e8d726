/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const upperBody: Record<string, StillImage> = {
  'shoulder-rolls': {
    source: require('../../../assets/stills/shoulder-rolls.webp'),
    cutEdge: 'bottom',
  },
  'shrug-and-release': {
    source: require('../../../assets/stills/shrug-and-release.webp'),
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
  'chest-opener': {
    source: require('../../../assets/stills/chest-opener.webp'),
    cutEdge: 'bottom',
  },
  'blade-squeeze': {
    source: require('../../../assets/stills/blade-squeeze.webp'),
    cutEdge: 'bottom',
  },
  'forward-reach': {
    source: require('../../../assets/stills/forward-reach.webp'),
    cutEdge: 'bottom',
  },
  'self-hug': {
    source: require('../../../assets/stills/self-hug.webp'),
    cutEdge: 'bottom',
  },
  'overhead-reach': {
    source: require('../../../assets/stills/overhead-reach.webp'),
    cutEdge: 'bottom',
  },
  'goalpost-arms': {
    source: require('../../../assets/stills/goalpost-arms.webp'),
    cutEdge: 'bottom',
  },
  'side-reach': {
    source: require('../../../assets/stills/side-reach.webp'),
    cutEdge: 'bottom',
  },
  'wrist-stretch': {
    source: require('../../../assets/stills/wrist-stretch.webp'),
    cutEdge: 'bottom',
  },
  'belly-breathing': {
    source: require('../../../assets/stills/belly-breathing.webp'),
    cutEdge: 'bottom',
  },
  'rib-breathing': {
    source: require('../../../assets/stills/rib-breathing.webp'),
    cutEdge: 'bottom',
  },
  'sweeping-breath': {
    source: require('../../../assets/stills/sweeping-breath.webp'),
    cutEdge: 'bottom',
  },
};
