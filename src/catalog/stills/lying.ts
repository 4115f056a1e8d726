/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const lying: Record<string, StillImage> = {
  'open-book': { source: require('../../../assets/stills/open-book.webp') },
  'open-book-bed': { source: require('../../../assets/stills/open-book-bed.webp') },
  'open-book-gentler': {
    source: require('../../../assets/stills/open-book-gentler.webp'),
  },
  'open-book-gentler-bed': {
    source: require('../../../assets/stills/open-book-gentler-bed.webp'),
  },
  clamshell: { source: require('../../../assets/stills/clamshell.webp') },
  'clamshell-bed': { source: require('../../../assets/stills/clamshell-bed.webp') },
  'clamshell-gentler': {
    source: require('../../../assets/stills/clamshell-gentler.webp'),
  },
  'clamshell-gentler-bed': {
    source: require('../../../assets/stills/clamshell-gentler-bed.webp'),
  },
  'side-lying-quad': { source: require('../../../assets/stills/side-lying-quad.webp') },
  'side-lying-quad-bed': {
    source: require('../../../assets/stills/side-lying-quad-bed.webp'),
  },
  'side-lying-quad-gentler': {
    source: require('../../../assets/stills/side-lying-quad-gentler.webp'),
  },
  'side-lying-quad-gentler-bed': {
    source: require('../../../assets/stills/side-lying-quad-gentler-bed.webp'),
  },
  'side-lying-rest': { source: require('../../../assets/stills/side-lying-rest.webp') },
  'side-lying-rest-bed': {
    source: require('../../../assets/stills/side-lying-rest-bed.webp'),
  },
  'side-lying-rest-gentler': {
    source: require('../../../assets/stills/side-lying-rest-gentler.webp'),
  },
  'side-lying-rest-gentler-bed': {
    source: require('../../../assets/stills/side-lying-rest-gentler-bed.webp'),
  },
  sphinx: { source: require('../../../assets/stills/sphinx.webp') },
  'sphinx-bed': { source: require('../../../assets/stills/sphinx-bed.webp') },
  'sphinx-gentler': { source: require('../../../assets/stills/sphinx-gentler.webp') },
  'sphinx-gentler-bed': {
    source: require('../../../assets/stills/sphinx-gentler-bed.webp'),
  },
  'w-lift': { source: require('../../../assets/stills/w-lift.webp'), cutEdge: 'right' },
  'w-lift-bed': {
    source: require('../../../assets/stills/w-lift-bed.webp'),
    cutEdge: 'right',
  },
  'w-lift-gentler': {
    source: require('../../../assets/stills/w-lift-gentler.webp'),
    cutEdge: 'right',
  },
  'w-lift-gentler-bed': {
    source: require('../../../assets/stills/w-lift-gentler-bed.webp'),
    cutEdge: 'right',
  },
  bridge: { source: require('../../../assets/stills/bridge.webp') },
  'bridge-bed': { source: require('../../../assets/stills/bridge-bed.webp') },
  'bridge-gentler': { source: require('../../../assets/stills/bridge-gentler.webp') },
  'bridge-gentler-bed': {
    source: require('../../../assets/stills/bridge-gentler-bed.webp'),
  },
  'pelvic-tilt': { source: require('../../../assets/stills/pelvic-tilt.webp') },
  'pelvic-tilt-bed': { source: require('../../../assets/stills/pelvic-tilt-bed.webp') },
  'pelvic-tilt-gentler': {
    source: require('../../../assets/stills/pelvic-tilt-gentler.webp'),
  },
  'pelvic-tilt-gentler-bed': {
    source: require('../../../assets/stills/pelvic-tilt-gentler-bed.webp'),
  },
  'heel-slide': { source: require('../../../assets/stills/heel-slide.webp') },
  'heel-slide-bed': { source: require('../../../assets/stills/heel-slide-bed.webp') },
  'heel-slide-gentler': {
    source: require('../../../assets/stills/heel-slide-gentler.webp'),
  },
  'heel-slide-gentler-bed': {
    source: require('../../../assets/stills/heel-slide-gentler-bed.webp'),
  },
  'knee-to-chest': { source: require('../../../assets/stills/knee-to-chest.webp') },
  'knee-to-chest-bed': {
    source: require('../../../assets/stills/knee-to-chest-bed.webp'),
  },
  'knee-to-chest-gentler': {
    source: require('../../../assets/stills/knee-to-chest-gentler.webp'),
  },
  'knee-to-chest-gentler-bed': {
    source: require('../../../assets/stills/knee-to-chest-gentler-bed.webp'),
  },
  'both-knees-hug': { source: require('../../../assets/stills/both-knees-hug.webp') },
  'both-knees-hug-bed': {
    source: require('../../../assets/stills/both-knees-hug-bed.webp'),
  },
  'both-knees-hug-gentler': {
    source: require('../../../assets/stills/both-knees-hug-gentler.webp'),
  },
  'both-knees-hug-gentler-bed': {
    source: require('../../../assets/stills/both-knees-hug-gentler-bed.webp'),
  },
  'lying-twist': { source: require('../../../assets/stills/lying-twist.webp') },
  'lying-twist-bed': { source: require('../../../assets/stills/lying-twist-bed.webp') },
  'lying-twist-gentler': {
    source: require('../../../assets/stills/lying-twist-gentler.webp'),
  },
  'lying-twist-gentler-bed': {
    source: require('../../../assets/stills/lying-twist-gentler-bed.webp'),
  },
  'lying-figure-four': {
    source: require('../../../assets/stills/lying-figure-four.webp'),
  },
  'lying-figure-four-bed': {
    source: require('../../../assets/stills/lying-figure-four-bed.webp'),
  },
  'lying-figure-four-gentler': {
    source: require('../../../assets/stills/lying-figure-four-gentler.webp'),
  },
  'lying-figure-four-gentler-bed': {
    source: require('../../../assets/stills/lying-figure-four-gentler-bed.webp'),
  },
  'lying-hamstring': { source: require('../../../assets/stills/lying-hamstring.webp') },
  'lying-hamstring-bed': {
    source: require('../../../assets/stills/lying-hamstring-bed.webp'),
  },
  'lying-hamstring-gentler': {
    source: require('../../../assets/stills/lying-hamstring-gentler.webp'),
  },
  'lying-hamstring-gentler-bed': {
    source: require('../../../assets/stills/lying-hamstring-gentler-bed.webp'),
  },
  'full-body-reach': { source: require('../../../assets/stills/full-body-reach.webp') },
  'full-body-reach-bed': {
    source: require('../../../assets/stills/full-body-reach-bed.webp'),
  },
  'full-body-reach-gentler': {
    source: require('../../../assets/stills/full-body-reach-gentler.webp'),
  },
  'full-body-reach-gentler-bed': {
    source: require('../../../assets/stills/full-body-reach-gentler-bed.webp'),
  },
  'lying-head-roll': {
    source: require('../../../assets/stills/lying-head-roll.webp'),
    cutEdge: 'right',
  },
  'lying-head-roll-bed': {
    source: require('../../../assets/stills/lying-head-roll-bed.webp'),
    cutEdge: 'right',
  },
  'lying-head-roll-gentler': {
    source: require('../../../assets/stills/lying-head-roll-gentler.webp'),
    cutEdge: 'right',
  },
  'lying-head-roll-gentler-bed': {
    source: require('../../../assets/stills/lying-head-roll-gentler-bed.webp'),
    cutEdge: 'right',
  },
  'legs-up-the-wall': { source: require('../../../assets/stills/legs-up-the-wall.webp') },
  'legs-up-the-wall-gentler': {
    source: require('../../../assets/stills/legs-up-the-wall-gentler.webp'),
  },
  'resting-breath': { source: require('../../../assets/stills/resting-breath.webp') },
  'resting-breath-bed': {
    source: require('../../../assets/stills/resting-breath-bed.webp'),
  },
  'resting-breath-gentler': {
    source: require('../../../assets/stills/resting-breath-gentler.webp'),
  },
  'resting-breath-gentler-bed': {
    source: require('../../../assets/stills/resting-breath-gentler-bed.webp'),
  },
};
