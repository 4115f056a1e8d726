/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const lying: Record<string, StillImage> = {
  'open-book': { source: require('../../../assets/stills/open-book.webp') },
  clamshell: { source: require('../../../assets/stills/clamshell.webp') },
  'side-lying-quad': { source: require('../../../assets/stills/side-lying-quad.webp') },
  'side-lying-rest': { source: require('../../../assets/stills/side-lying-rest.webp') },
  sphinx: { source: require('../../../assets/stills/sphinx.webp') },
  'w-lift': { source: require('../../../assets/stills/w-lift.webp'), cutEdge: 'right' },
  bridge: { source: require('../../../assets/stills/bridge.webp') },
  'pelvic-tilt': { source: require('../../../assets/stills/pelvic-tilt.webp') },
  'heel-slide': { source: require('../../../assets/stills/heel-slide.webp') },
  'knee-to-chest': { source: require('../../../assets/stills/knee-to-chest.webp') },
  'both-knees-hug': { source: require('../../../assets/stills/both-knees-hug.webp') },
  'lying-twist': { source: require('../../../assets/stills/lying-twist.webp') },
  'lying-figure-four': {
    source: require('../../../assets/stills/lying-figure-four.webp'),
  },
  'lying-hamstring': { source: require('../../../assets/stills/lying-hamstring.webp') },
  'full-body-reach': { source: require('../../../assets/stills/full-body-reach.webp') },
  'lying-head-roll': {
    source: require('../../../assets/stills/lying-head-roll.webp'),
    cutEdge: 'right',
  },
  'legs-up-the-wall': { source: require('../../../assets/stills/legs-up-the-wall.webp') },
  'resting-breath': { source: require('../../../assets/stills/resting-breath.webp') },
};
