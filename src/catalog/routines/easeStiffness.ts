/** Routines for easing stiffness: a little movement to warm up, then held stretches. */
import type { RoutineSheet } from './sheet';

export const easeStiffness: RoutineSheet[] = [
  {
    id: 'b3aa621c-fb72-45bf-a326-30f40ca15900',
    name: 'quickLoosener',
    minutes: 5,
    cover: 'hip-circles',
    sequence: `shoulder-rolls standing-twist hip-circles ear-to-shoulder
      wall-calf-stretch long-back-stretch`,
  },
  {
    id: 'c95597f0-f846-47c2-8fe5-7f75ada25700',
    name: 'standingStretches',
    minutes: 10,
    cover: 'side-reach',
    sequence: `shoulder-rolls standing-twist:40 hip-circles:40 ear-to-shoulder
      side-reach chest-opener standing-hip-flexor wall-calf-stretch
      wall-sole-stretch long-back-stretch sweeping-breath`,
  },
  {
    id: 'bd9a1bb8-bddb-476f-a470-dd1dac3a3f00',
    name: 'headToToe',
    minutes: 15,
    cover: 'seated-figure-four',
    sequence: `shoulder-rolls neck-half-circles standing-twist hip-circles
      heel-toe-rock ear-to-shoulder cross-body-arm side-reach
      wall-calf-stretch standing-quad seated-hamstring seated-figure-four
      seated-sole-stretch seated-twist belly-breathing`,
  },
  {
    id: '18ac7079-9709-4662-bc5c-9efaec54de00',
    name: 'neckAndShoulders',
    minutes: 5,
    cover: 'ear-to-shoulder',
    sequence: `shoulder-rolls neck-half-circles ear-to-shoulder cross-body-arm
      diagonal-neck-stretch self-hug`,
  },
  {
    id: '2ece4147-4bfe-4105-bb4c-066a94be0000',
    name: 'untieTheKnots',
    minutes: 10,
    cover: 'seated-twist',
    sequence: `shoulder-rolls:40 neck-turn shrug-and-release seated-cat-cow
      diagonal-neck-stretch overhead-elbow-stretch seated-twist forward-reach
      chest-opener chin-to-chest rib-breathing`,
  },
  {
    id: 'b13b3536-410c-43eb-a07c-f45852b9bf00',
    name: 'afterTheScreen',
    minutes: 15,
    cover: 'cross-body-arm',
    sequence: `shoulder-rolls:40 neck-half-circles:40 neck-turn chin-tuck
      wall-chest-stretch long-back-stretch side-reach cross-body-arm
      seated-cat-cow seated-back-arch seated-twist ear-to-shoulder:30
      front-neck-stretch:25 self-hug rib-breathing:60`,
  },
  {
    id: '9adc4f70-cbf6-4336-84fc-0d58346a1600',
    name: 'hipsToHeels',
    minutes: 5,
    cover: 'standing-hamstring',
    sequence: `hip-circles standing-back-arch:5 standing-hip-flexor:20
      standing-hamstring:20 wall-calf-stretch:20 long-back-stretch`,
  },
  {
    id: '2470c9ee-fb2a-4a10-935f-1ba2d2977c00',
    name: 'dayOnYourFeet',
    minutes: 10,
    cover: 'wall-calf-stretch',
    sequence: `hip-circles heel-toe-rock wall-calf-stretch bent-knee-calf
      ankle-circles:25 seated-sole-stretch top-of-foot-stretch
      seated-hamstring seated-figure-four seated-fold`,
  },
  {
    id: 'a888dae1-5221-4bca-8887-aa4e8598de00',
    name: 'longJourney',
    minutes: 15,
    cover: 'standing-quad',
    sequence: `slow-march heel-toe-rock hip-circles standing-back-arch
      standing-hip-flexor outer-hip-stretch wall-calf-stretch
      wall-sole-stretch standing-quad ankle-circles:25 toe-lifts
      seated-hamstring seated-figure-four seated-sole-stretch seated-fold`,
  },
  {
    id: '1809fa79-b6e5-4d3d-bf38-34942fb4e300',
    name: 'justTheNeck',
    minutes: 5,
    cover: 'neck-turn',
    sequence: `neck-half-circles neck-turn:3 chin-tuck ear-to-shoulder
      front-neck-stretch chin-to-chest`,
  },
  {
    id: 'd3723693-248e-49d0-b7a9-b1fca24c9b00',
    name: 'justTheFeet',
    minutes: 5,
    cover: 'seated-sole-stretch',
    sequence: `heel-toe-rock ankle-circles:25 toe-lifts top-of-foot-stretch:25
      seated-sole-stretch:30`,
  },
  {
    id: 'c4c4894b-9bd1-4bac-96f0-9505c2444f00',
    name: 'backAndHips',
    minutes: 10,
    cover: 'outer-hip-stretch',
    sequence: `hip-circles standing-twist standing-back-arch wall-pelvic-tilt
      standing-hip-flexor outer-hip-stretch long-back-stretch seated-cat-cow
      seated-knee-hug seated-twist seated-fold`,
  },
  {
    id: 'd60a0dfd-3ef8-40c4-964d-be3fa33c8a00',
    name: 'afterHeels',
    minutes: 10,
    premium: true,
    cover: 'bent-knee-calf',
    sequence: `ankle-circles point-and-flex toe-lifts seated-sole-stretch
      top-of-foot-stretch heel-toe-rock wall-calf-stretch bent-knee-calf
      wall-sole-stretch long-back-stretch`,
  },
  {
    id: '83494820-c54b-4bb3-aa81-961223e42100',
    name: 'afterCarrying',
    minutes: 10,
    premium: true,
    cover: 'long-back-stretch',
    sequence: `shoulder-rolls hip-circles standing-back-arch wall-pelvic-tilt
      wall-chest-stretch standing-hip-flexor long-back-stretch side-reach
      ear-to-shoulder forward-reach rib-breathing`,
  },
  {
    id: '0ad0ba5f-ae04-40de-9b90-16d74eef4300',
    name: 'kindToYourBack',
    minutes: 10,
    cover: 'knee-to-chest',
    sequence: `cat-cow childs-pose knee-sways:50 pelvic-tilt knee-to-chest
      lying-figure-four lying-twist both-knees-hug resting-breath`,
  },
  {
    id: 'd1dc92e5-b08c-4cc8-80a3-87c32702f700',
    name: 'inYourSeat',
    minutes: 5,
    cover: 'seated-inner-thigh',
    sequence: `shoulder-rolls seated-cat-cow diagonal-neck-stretch
      top-of-foot-stretch:25 seated-inner-thigh seated-fold`,
  },
  {
    id: '96230a5f-22ba-4551-bf4c-eef5f634db00',
    name: 'afterALongSit',
    minutes: 10,
    cover: 'standing-hip-flexor',
    sequence: `shoulder-rolls seated-cat-cow diagonal-neck-stretch
      seated-figure-four top-of-foot-stretch hip-circles standing-hip-flexor
      bent-knee-calf side-reach ear-to-shoulder long-back-stretch`,
  },
  {
    id: '598bc6c2-1d89-4c70-9e81-c9848fa46100',
    name: 'bitByBit',
    minutes: 15,
    cover: 'seated-knee-hug',
    sequence: `shoulder-rolls shrug-and-release hip-circles side-reach
      outer-hip-stretch standing-hip-flexor wall-calf-stretch bent-knee-calf
      long-back-stretch seated-cat-cow diagonal-neck-stretch seated-twist
      top-of-foot-stretch seated-knee-hug ear-to-shoulder seated-fold`,
  },
  {
    id: 'fe8bc489-5010-46be-b978-12dd0589fe00',
    name: 'oldFavourites',
    minutes: 5,
    cover: 'low-lunge',
    sequence: `cat-cow thread-the-needle low-lunge:20 childs-pose heel-slide:3
      full-body-reach`,
  },
  {
    id: '8e2a3887-4218-4ed4-8106-394ad232f600',
    name: 'everyCorner',
    minutes: 10,
    cover: 'floor-twist',
    sequence: `shoulder-rolls wall-calf-stretch cat-cow thread-the-needle low-lunge
      butterfly floor-twist heel-slide:3 full-body-reach legs-up-the-wall:70`,
  },
  {
    id: '41fe85d6-47ca-4575-a33e-bb4d5ffc2000',
    name: 'goodLongStretch',
    minutes: 15,
    cover: 'lying-figure-four',
    sequence: `shoulder-rolls ear-to-shoulder wall-calf-stretch bent-knee-calf
      cat-cow thread-the-needle low-lunge childs-pose one-leg-reach:25 open-book
      lying-figure-four lying-twist legs-up-the-wall`,
  },
  {
    id: '324cae3a-e603-43dd-9111-d516bfff9000',
    name: 'smallOfYourBack',
    minutes: 5,
    cover: 'seated-fold',
    sequence: `seated-pelvic-rock seated-cat-cow seated-knee-hug seated-twist:20
      seated-figure-four:25 seated-fold`,
  },
  {
    id: 'e2aa5af8-c768-4d98-ac90-c58fce14e300',
    name: 'shrugItOff',
    minutes: 10,
    cover: 'diagonal-neck-stretch',
    sequence: `shrug-and-release arm-circles neck-half-circles chin-tuck
      ear-to-shoulder:30 cross-body-arm overhead-reach diagonal-neck-stretch:25
      chest-opener forward-reach chin-to-chest self-hug`,
  },
  {
    id: 'a56feee0-4d7c-447f-9548-b7e50468e200',
    name: 'heavyBag',
    minutes: 15,
    cover: 'neck-half-circles',
    sequence: `shoulder-rolls:40 shrug-and-release arm-circles neck-half-circles
      neck-turn wall-angel wall-chest-stretch cross-body-arm overhead-elbow-stretch
      seated-cat-cow ear-to-shoulder:30 diagonal-neck-stretch:30 forward-reach
      chin-to-chest rib-breathing:55`,
  },
  {
    id: '80560e96-c830-4c57-8744-542b9bbc6100',
    name: 'roomyHips',
    minutes: 15,
    premium: true,
    cover: 'butterfly',
    sequence: `hip-circles cat-cow low-lunge childs-pose one-leg-reach knee-sways
      butterfly floor-twist clamshell:6 side-lying-quad knee-to-chest
      lying-figure-four resting-breath`,
  },
  {
    id: '6be2e234-b3ea-418a-b91c-5fd4435c4f00',
    name: 'deepShoulders',
    minutes: 10,
    premium: true,
    cover: 'thread-the-needle',
    sequence: `shoulder-rolls neck-half-circles cat-cow thread-the-needle childs-pose
      cross-legged-side-bend sphinx open-book full-body-reach lying-head-roll
      resting-breath`,
  },
  {
    id: 'bab3b32f-e8b6-47f6-a315-eb510b309d00',
    name: 'drivingBreak',
    minutes: 5,
    premium: true,
    cover: 'shoulder-rolls',
    sequence: `shoulder-rolls hip-circles standing-back-arch standing-twist
      diagonal-neck-stretch chest-opener overhead-reach`,
  },
  {
    id: 'b60246e3-43dd-48ff-b79a-15c7ce285d00',
    name: 'afterARun',
    minutes: 10,
    premium: true,
    cover: 'one-leg-reach',
    sequence: `hip-circles wall-calf-stretch bent-knee-calf low-lunge one-leg-reach
      side-lying-quad heel-slide:3 lying-figure-four resting-breath`,
  },
  {
    id: 'fc5a05f6-d780-4a27-a0d9-fbc5190c4c00',
    name: 'backsOfYourLegs',
    minutes: 15,
    premium: true,
    cover: 'lying-hamstring',
    sequence: `hip-circles hip-hinge wall-calf-stretch standing-hamstring
      long-back-stretch cat-cow low-lunge one-leg-reach butterfly:30 heel-slide
      knee-to-chest lying-hamstring legs-up-the-wall:90`,
  },
];
