/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const wall: Record<string, StillImage> = {
  'wall-push-up': { source: require('../../../assets/stills/wall-push-up.webp') },
  'wall-push-up-gentler': {
    source: require('../../../assets/stills/wall-push-up-gentler.webp'),
  },
  'wall-angel': { source: require('../../../assets/stills/wall-angel.webp') },
  'wall-angel-gentler': {
    source: require('../../../assets/stills/wall-angel-gentler.webp'),
  },
  'wall-chest-stretch': {
    source: require('../../../assets/stills/wall-chest-stretch.webp'),
    cutEdge: 'bottom',
  },
  'wall-chest-stretch-gentler': {
    source: require('../../../assets/stills/wall-chest-stretch-gentler.webp'),
    cutEdge: 'bottom',
  },
  'long-back-stretch': {
    source: require('../../../assets/stills/long-back-stretch.webp'),
  },
  'long-back-stretch-gentler': {
    source: require('../../../assets/stills/long-back-stretch-gentler.webp'),
  },
  'wall-pelvic-tilt': { source: require('../../../assets/stills/wall-pelvic-tilt.webp') },
  'wall-pelvic-tilt-gentler': {
    source: require('../../../assets/stills/wall-pelvic-tilt-gentler.webp'),
  },
  'standing-hip-flexor': {
    source: require('../../../assets/stills/standing-hip-flexor.webp'),
  },
  'standing-hip-flexor-gentler': {
    source: require('../../../assets/stills/standing-hip-flexor-gentler.webp'),
  },
  'standing-hamstring': {
    source: require('../../../assets/stills/standing-hamstring.webp'),
  },
  'standing-hamstring-gentler': {
    source: require('../../../assets/stills/standing-hamstring-gentler.webp'),
  },
  'outer-hip-stretch': {
    source: require('../../../assets/stills/outer-hip-stretch.webp'),
  },
  'outer-hip-stretch-gentler': {
    source: require('../../../assets/stills/outer-hip-stretch-gentler.webp'),
  },
  'wall-calf-stretch': {
    source: require('../../../assets/stills/wall-calf-stretch.webp'),
  },
  'wall-calf-stretch-gentler': {
    source: require('../../../assets/stills/wall-calf-stretch-gentler.webp'),
  },
  'bent-knee-calf': { source: require('../../../assets/stills/bent-knee-calf.webp') },
  'bent-knee-calf-gentler': {
    source: require('../../../assets/stills/bent-knee-calf-gentler.webp'),
  },
  'wall-sole-stretch': {
    source: require('../../../assets/stills/wall-sole-stretch.webp'),
    cutEdge: 'top',
  },
  'wall-sole-stretch-gentler': {
    source: require('../../../assets/stills/wall-sole-stretch-gentler.webp'),
    cutEdge: 'top',
  },
};
