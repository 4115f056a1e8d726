/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const chair: Record<string, StillImage> = {
  'sit-to-stand': { source: require('../../../assets/stills/sit-to-stand.webp') },
  'sit-to-stand-gentler': {
    source: require('../../../assets/stills/sit-to-stand-gentler.webp'),
  },
  'seated-march': { source: require('../../../assets/stills/seated-march.webp') },
  'seated-march-gentler': {
    source: require('../../../assets/stills/seated-march-gentler.webp'),
  },
  'seated-cat-cow': {
    source: require('../../../assets/stills/seated-cat-cow.webp'),
    cutEdge: 'bottom',
  },
  'seated-cat-cow-gentler': {
    source: require('../../../assets/stills/seated-cat-cow-gentler.webp'),
    cutEdge: 'bottom',
  },
  'seated-twist': {
    source: require('../../../assets/stills/seated-twist.webp'),
    cutEdge: 'bottom',
  },
  'seated-twist-gentler': {
    source: require('../../../assets/stills/seated-twist-gentler.webp'),
    cutEdge: 'bottom',
  },
  'seated-back-arch': {
    source: require('../../../assets/stills/seated-back-arch.webp'),
    cutEdge: 'bottom',
  },
  'seated-back-arch-gentler': {
    source: require('../../../assets/stills/seated-back-arch-gentler.webp'),
    cutEdge: 'bottom',
  },
  'seated-fold': { source: require('../../../assets/stills/seated-fold.webp') },
  'seated-fold-gentler': {
    source: require('../../../assets/stills/seated-fold-gentler.webp'),
  },
  'seated-pelvic-rock': {
    source: require('../../../assets/stills/seated-pelvic-rock.webp'),
    cutEdge: 'bottom',
  },
  'seated-pelvic-rock-gentler': {
    source: require('../../../assets/stills/seated-pelvic-rock-gentler.webp'),
    cutEdge: 'bottom',
  },
  'pelvic-floor-lift': {
    source: require('../../../assets/stills/pelvic-floor-lift.webp'),
    cutEdge: 'bottom',
  },
  'pelvic-floor-lift-gentler': {
    source: require('../../../assets/stills/pelvic-floor-lift-gentler.webp'),
    cutEdge: 'bottom',
  },
  'seated-figure-four': {
    source: require('../../../assets/stills/seated-figure-four.webp'),
  },
  'seated-figure-four-gentler': {
    source: require('../../../assets/stills/seated-figure-four-gentler.webp'),
  },
  'seated-knee-hug': { source: require('../../../assets/stills/seated-knee-hug.webp') },
  'seated-knee-hug-gentler': {
    source: require('../../../assets/stills/seated-knee-hug-gentler.webp'),
  },
  'seated-hamstring': { source: require('../../../assets/stills/seated-hamstring.webp') },
  'seated-hamstring-gentler': {
    source: require('../../../assets/stills/seated-hamstring-gentler.webp'),
  },
  'seated-leg-straighten': {
    source: require('../../../assets/stills/seated-leg-straighten.webp'),
  },
  'seated-leg-straighten-gentler': {
    source: require('../../../assets/stills/seated-leg-straighten-gentler.webp'),
  },
  'seated-inner-thigh': {
    source: require('../../../assets/stills/seated-inner-thigh.webp'),
  },
  'seated-inner-thigh-gentler': {
    source: require('../../../assets/stills/seated-inner-thigh-gentler.webp'),
  },
  'ankle-circles': {
    source: require('../../../assets/stills/ankle-circles.webp'),
    cutEdge: 'top',
  },
  'ankle-circles-bed': {
    source: require('../../../assets/stills/ankle-circles-bed.webp'),
    cutEdge: 'right',
  },
  'ankle-circles-gentler': {
    source: require('../../../assets/stills/ankle-circles-gentler.webp'),
    cutEdge: 'top',
  },
  'ankle-circles-gentler-bed': {
    source: require('../../../assets/stills/ankle-circles-gentler-bed.webp'),
    cutEdge: 'right',
  },
  'point-and-flex': {
    source: require('../../../assets/stills/point-and-flex.webp'),
    cutEdge: 'top',
  },
  'point-and-flex-bed': {
    source: require('../../../assets/stills/point-and-flex-bed.webp'),
    cutEdge: 'left',
  },
  'point-and-flex-gentler': {
    source: require('../../../assets/stills/point-and-flex-gentler.webp'),
    cutEdge: 'top',
  },
  'point-and-flex-gentler-bed': {
    source: require('../../../assets/stills/point-and-flex-gentler-bed.webp'),
    cutEdge: 'left',
  },
  'toe-lifts': {
    source: require('../../../assets/stills/toe-lifts.webp'),
    cutEdge: 'top',
  },
  'toe-lifts-gentler': {
    source: require('../../../assets/stills/toe-lifts-gentler.webp'),
    cutEdge: 'top',
  },
  'top-of-foot-stretch': {
    source: require('../../../assets/stills/top-of-foot-stretch.webp'),
    cutEdge: 'top left',
  },
  'top-of-foot-stretch-gentler': {
    source: require('../../../assets/stills/top-of-foot-stretch-gentler.webp'),
    cutEdge: 'top',
  },
  'seated-sole-stretch': {
    source: require('../../../assets/stills/seated-sole-stretch.webp'),
    cutEdge: 'bottom',
  },
  'seated-sole-stretch-gentler': {
    source: require('../../../assets/stills/seated-sole-stretch-gentler.webp'),
    cutEdge: 'top',
  },
};
