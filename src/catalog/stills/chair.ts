/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const chair: Record<string, StillImage> = {
  'sit-to-stand': { source: require('../../../assets/stills/sit-to-stand.webp') },
  'seated-march': { source: require('../../../assets/stills/seated-march.webp') },
  'seated-cat-cow': {
    source: require('../../../assets/stills/seated-cat-cow.webp'),
    cutEdge: 'bottom',
  },
  'seated-twist': {
    source: require('../../../assets/stills/seated-twist.webp'),
    cutEdge: 'bottom',
  },
  'seated-back-arch': {
    source: require('../../../assets/stills/seated-back-arch.webp'),
    cutEdge: 'bottom',
  },
  'seated-fold': { source: require('../../../assets/stills/seated-fold.webp') },
  'seated-pelvic-rock': {
    source: require('../../../assets/stills/seated-pelvic-rock.webp'),
    cutEdge: 'bottom',
  },
  'pelvic-floor-lift': {
    source: require('../../../assets/stills/pelvic-floor-lift.webp'),
    cutEdge: 'bottom',
  },
  'seated-figure-four': {
    source: require('../../../assets/stills/seated-figure-four.webp'),
  },
  'seated-knee-hug': { source: require('../../../assets/stills/seated-knee-hug.webp') },
  'seated-hamstring': { source: require('../../../assets/stills/seated-hamstring.webp') },
  'seated-leg-straighten': {
    source: require('../../../assets/stills/seated-leg-straighten.webp'),
  },
  'seated-inner-thigh': {
    source: require('../../../assets/stills/seated-inner-thigh.webp'),
  },
  'ankle-circles': {
    source: require('../../../assets/stills/ankle-circles.webp'),
    cutEdge: 'top right',
  },
  'point-and-flex': {
    source: require('../../../assets/stills/point-and-flex.webp'),
    cutEdge: 'top left',
  },
  'toe-lifts': {
    source: require('../../../assets/stills/toe-lifts.webp'),
    cutEdge: 'top left',
  },
  'top-of-foot-stretch': {
    source: require('../../../assets/stills/top-of-foot-stretch.webp'),
    cutEdge: 'top left',
  },
  'seated-sole-stretch': {
    source: require('../../../assets/stills/seated-sole-stretch.webp'),
    cutEdge: 'bottom',
  },
};
