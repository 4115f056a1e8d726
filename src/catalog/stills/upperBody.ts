/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const upperBody: Record<string, StillImage> = {
  'shoulder-rolls': {
    source: require('../../../assets/stills/shoulder-rolls.webp'),
    cutEdge: 'bottom',
  },
  'shoulder-rolls-gentler': {
    source: require('../../../assets/stills/shoulder-rolls-gentler.webp'),
    cutEdge: 'bottom',
  },
  'shrug-and-release': {
    source: require('../../../assets/stills/shrug-and-release.webp'),
    cutEdge: 'bottom',
  },
  'shrug-and-release-gentler': {
    source: require('../../../assets/stills/shrug-and-release-gentler.webp'),
    cutEdge: 'bottom',
  },
  'cross-body-arm': {
    source: require('../../../assets/stills/cross-body-arm.webp'),
    cutEdge: 'bottom',
  },
  'cross-body-arm-gentler': {
    source: require('../../../assets/stills/cross-body-arm-gentler.webp'),
    cutEdge: 'bottom',
  },
  'overhead-elbow-stretch': {
    source: require('../../../assets/stills/overhead-elbow-stretch.webp'),
    cutEdge: 'bottom',
  },
  'overhead-elbow-stretch-gentler': {
    source: require('../../../assets/stills/overhead-elbow-stretch-gentler.webp'),
    cutEdge: 'bottom',
  },
  'chest-opener': {
    source: require('../../../assets/stills/chest-opener.webp'),
    cutEdge: 'bottom',
  },
  'chest-opener-gentler': {
    source: require('../../../assets/stills/chest-opener-gentler.webp'),
    cutEdge: 'bottom',
  },
  'blade-squeeze': {
    source: require('../../../assets/stills/blade-squeeze.webp'),
    cutEdge: 'bottom',
  },
  'blade-squeeze-gentler': {
    source: require('../../../assets/stills/blade-squeeze-gentler.webp'),
    cutEdge: 'bottom',
  },
  'forward-reach': {
    source: require('../../../assets/stills/forward-reach.webp'),
    cutEdge: 'bottom',
  },
  'forward-reach-gentler': {
    source: require('../../../assets/stills/forward-reach-gentler.webp'),
    cutEdge: 'bottom',
  },
  'self-hug': {
    source: require('../../../assets/stills/self-hug.webp'),
    cutEdge: 'bottom',
  },
  'self-hug-gentler': {
    source: require('../../../assets/stills/self-hug-gentler.webp'),
    cutEdge: 'bottom',
  },
  'overhead-reach': {
    source: require('../../../assets/stills/overhead-reach.webp'),
    cutEdge: 'bottom',
  },
  'overhead-reach-gentler': {
    source: require('../../../assets/stills/overhead-reach-gentler.webp'),
    cutEdge: 'bottom',
  },
  'goalpost-arms': {
    source: require('../../../assets/stills/goalpost-arms.webp'),
    cutEdge: 'bottom',
  },
  'goalpost-arms-gentler': {
    source: require('../../../assets/stills/goalpost-arms-gentler.webp'),
    cutEdge: 'bottom',
  },
  'side-reach': {
    source: require('../../../assets/stills/side-reach.webp'),
    cutEdge: 'bottom',
  },
  'side-reach-gentler': {
    source: require('../../../assets/stills/side-reach-gentler.webp'),
    cutEdge: 'bottom',
  },
  'wrist-stretch': {
    source: require('../../../assets/stills/wrist-stretch.webp'),
    cutEdge: 'bottom',
  },
  'wrist-stretch-gentler': {
    source: require('../../../assets/stills/wrist-stretch-gentler.webp'),
    cutEdge: 'bottom',
  },
  'belly-breathing': {
    source: require('../../../assets/stills/belly-breathing.webp'),
    cutEdge: 'bottom',
  },
  'belly-breathing-gentler': {
    source: require('../../../assets/stills/belly-breathing-gentler.webp'),
    cutEdge: 'bottom',
  },
  'rib-breathing': {
    source: require('../../../assets/stills/rib-breathing.webp'),
    cutEdge: 'bottom',
  },
  'rib-breathing-gentler': {
    source: require('../../../assets/stills/rib-breathing-gentler.webp'),
    cutEdge: 'bottom',
  },
  'sweeping-breath': {
    source: require('../../../assets/stills/sweeping-breath.webp'),
    cutEdge: 'bottom',
  },
  'sweeping-breath-gentler': {
    source: require('../../../assets/stills/sweeping-breath-gentler.webp'),
    cutEdge: 'bottom',
  },
};
