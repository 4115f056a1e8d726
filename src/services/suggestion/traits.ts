/** What a teacher knows of particular movements, beyond their areas and kinds. */

const idsIn = (ids: string): string[] => ids.split(/\s+/);

/** Each is much the same exercise in several positions, so a routine needs only one of them. */
export const FAMILIES = [
  'cat-cow seated-cat-cow',
  'pelvic-tilt wall-pelvic-tilt seated-pelvic-rock',
  'standing-hamstring seated-hamstring one-leg-reach lying-hamstring',
  'seated-figure-four lying-figure-four',
  'seated-twist floor-twist lying-twist',
  'seated-knee-hug knee-to-chest both-knees-hug',
  'seated-fold childs-pose',
  'standing-quad side-lying-quad',
  'standing-hip-flexor low-lunge',
  'side-lunge-stretch seated-inner-thigh butterfly',
  'slow-march seated-march',
  'mini-squat sit-to-stand',
  'tandem-stand one-leg-balance',
  'wall-sole-stretch seated-sole-stretch',
  'goalpost-arms wall-angel',
  'overhead-reach full-body-reach',
  'side-reach cross-legged-side-bend',
  'neck-turn lying-head-roll',
].map(idsIn);

/** Easy movements that go too near the end of a range to be done cold. */
export const NEEDS_WARMTH = idsIn(`leg-swings standing-back-arch seated-back-arch
  neck-half-circles wall-angel goalpost-arms`);

/** Easy movements that wake her up rather than wind her down. */
export const LIVELY = idsIn(
  'leg-swings slow-march seated-march arm-circles standing-back-arch'
);

/** Stretches that ask for no balance or effort, and so make a calm end. */
export const RESTFUL =
  idsIn(`ear-to-shoulder chin-to-chest self-hug forward-reach side-reach
  overhead-reach long-back-stretch seated-fold seated-twist seated-figure-four seated-hamstring
  seated-sole-stretch childs-pose butterfly lying-twist both-knees-hug knee-to-chest
  lying-figure-four lying-hamstring full-body-reach`);

/** Those that arch the back or draw it tall. Thinning bones gain most from these and from strength. */
export const EXTENSIONS = idsIn(`standing-back-arch seated-back-arch sphinx chest-opener
  wall-angel goalpost-arms blade-squeeze w-lift bridge hip-extension bird-dog chin-tuck`);

/** Balance practice. With thinning bones it is a fall that does the harm. */
export const BALANCES = idsIn('tandem-stand one-leg-balance');

/** Every woman is advised to train it, in pregnancy and after a birth. */
export const PELVIC_FLOOR = 'pelvic-floor-lift';

/** Listed under the nearest areas, though no one stiff there would call them a stretch for it. */
export const INCIDENTAL = idsIn('wrist-stretch pelvic-floor-lift');
