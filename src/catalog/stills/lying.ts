/** Written by `npm run stills`. */
import type { StillImage } from '../../types/figure';

export const lying: Record<string, StillImage> = {
  clamshell: { source: require('../../../assets/stills/clamshell.webp') },
  bridge: { source: require('../../../assets/stills/bridge.webp') },
  'lying-twist': { source: require('../../../assets/stills/lying-twist.webp') },
};
