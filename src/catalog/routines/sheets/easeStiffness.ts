/** Routines for stiffness on any day: a little movement to warm up, then held stretches. */
import type { RoutineSheet } from '../sheet';

export const easeStiffness: RoutineSheet[] = [
  {
    id: 'c95597f0-f846-47c2-8fe5-7f75ada25700',
    name: 'standingStretches',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['stiffness'],
    place: 'standing',
    cover: 'side-reach',
    sequence: `shoulder-rolls standing-twist hip-circles ear-to-shoulder side-reach
      standing-hip-flexor wall-calf-stretch wall-sole-stretch long-back-stretch`,
  },
  {
    id: '18ac7079-9709-4662-bc5c-9efaec54de00',
    name: 'neckAndShoulders',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: ['stiffness', 'desk'],
    cover: 'ear-to-shoulder',
    sequence: `shoulder-rolls neck-half-circles ear-to-shoulder diagonal-neck-stretch
      chest-opener`,
  },
  {
    id: 'b3aa621c-fb72-45bf-a326-30f40ca15900',
    name: 'quickLoosener',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: ['stiffness'],
    place: 'standing',
    cover: 'hip-circles',
    sequence: `shoulder-rolls hip-circles ear-to-shoulder wall-calf-stretch
      long-back-stretch`,
  },
  {
    id: 'bd9a1bb8-bddb-476f-a470-dd1dac3a3f00',
    name: 'headToToe',
    focus: 'ease_stiffness',
    minutes: 15,
    situations: ['stiffness'],
    cover: 'seated-figure-four',
    sequence: `shoulder-rolls neck-half-circles standing-twist hip-circles heel-toe-rock
      ear-to-shoulder side-reach wall-calf-stretch standing-quad seated-figure-four
      seated-sole-stretch seated-twist belly-breathing`,
  },
  {
    id: '2ece4147-4bfe-4105-bb4c-066a94be0000',
    name: 'untieTheKnots',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['stiffness'],
    place: 'seated',
    cover: 'seated-twist',
    sequence: `shoulder-rolls:40 neck-turn shrug-and-release seated-cat-cow
      diagonal-neck-stretch seated-twist forward-reach chest-opener chin-to-chest
      rib-breathing`,
  },
  {
    id: '9adc4f70-cbf6-4336-84fc-0d58346a1600',
    name: 'hipsToHeels',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: ['stiffness', 'long_sit'],
    place: 'standing',
    cover: 'standing-hamstring',
    sequence: `hip-circles standing-hip-flexor:20 standing-hamstring:25
      wall-calf-stretch:20`,
  },
  {
    id: '1809fa79-b6e5-4d3d-bf38-34942fb4e300',
    name: 'justTheNeck',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: ['stiffness', 'headache'],
    cover: 'neck-turn',
    sequence: `neck-half-circles neck-turn chin-tuck ear-to-shoulder chin-to-chest`,
  },
  {
    id: 'd3723693-248e-49d0-b7a9-b1fca24c9b00',
    name: 'justTheFeet',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: ['stiffness', 'on_feet'],
    cover: 'seated-sole-stretch',
    sequence: `heel-toe-rock ankle-circles:25 top-of-foot-stretch:25
      seated-sole-stretch:30`,
  },
  {
    id: 'c4c4894b-9bd1-4bac-96f0-9505c2444f00',
    name: 'backAndHips',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['stiffness'],
    cover: 'outer-hip-stretch',
    sequence: `hip-circles standing-back-arch wall-pelvic-tilt standing-hip-flexor
      outer-hip-stretch long-back-stretch seated-cat-cow seated-twist seated-fold`,
  },
  {
    id: '0ad0ba5f-ae04-40de-9b90-16d74eef4300',
    name: 'kindToYourBack',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['stiffness'],
    cover: 'knee-to-chest',
    sequence: `cat-cow childs-pose knee-sways:50 pelvic-tilt knee-to-chest lying-twist
      both-knees-hug resting-breath`,
  },
  {
    id: 'd1dc92e5-b08c-4cc8-80a3-87c32702f700',
    name: 'inYourSeat',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: ['stiffness'],
    place: 'seated',
    cover: 'seated-inner-thigh',
    sequence: `shoulder-rolls diagonal-neck-stretch top-of-foot-stretch
      seated-inner-thigh seated-fold`,
  },
  {
    id: '598bc6c2-1d89-4c70-9e81-c9848fa46100',
    name: 'bitByBit',
    focus: 'ease_stiffness',
    minutes: 15,
    situations: ['stiffness'],
    cover: 'seated-knee-hug',
    sequence: `shoulder-rolls shrug-and-release hip-circles side-reach
      standing-hip-flexor wall-calf-stretch long-back-stretch seated-cat-cow
      diagonal-neck-stretch top-of-foot-stretch seated-knee-hug ear-to-shoulder
      seated-fold`,
  },
  {
    id: 'fe8bc489-5010-46be-b978-12dd0589fe00',
    name: 'oldFavourites',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: ['stiffness'],
    cover: 'low-lunge',
    sequence: `cat-cow low-lunge:20 thread-the-needle:20 childs-pose`,
  },
  {
    id: '8e2a3887-4218-4ed4-8106-394ad232f600',
    name: 'everyCorner',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['stiffness'],
    cover: 'floor-twist',
    sequence: `shoulder-rolls wall-calf-stretch cat-cow thread-the-needle low-lunge
      floor-twist legs-up-the-wall`,
  },
  {
    id: '41fe85d6-47ca-4575-a33e-bb4d5ffc2000',
    name: 'goodLongStretch',
    focus: 'ease_stiffness',
    minutes: 15,
    situations: ['stiffness'],
    cover: 'lying-figure-four',
    sequence: `shoulder-rolls ear-to-shoulder wall-calf-stretch cat-cow
      thread-the-needle low-lunge one-leg-reach open-book lying-figure-four
      legs-up-the-wall:80`,
  },
  {
    id: '324cae3a-e603-43dd-9111-d516bfff9000',
    name: 'smallOfYourBack',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: ['stiffness'],
    place: 'seated',
    cover: 'seated-fold',
    sequence: `seated-pelvic-rock seated-cat-cow seated-knee-hug seated-twist:20
      seated-fold`,
  },
  {
    id: 'e2aa5af8-c768-4d98-ac90-c58fce14e300',
    name: 'shrugItOff',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['stiffness'],
    place: 'standing',
    cover: 'diagonal-neck-stretch',
    sequence: `shrug-and-release arm-circles neck-half-circles chin-tuck ear-to-shoulder
      cross-body-arm overhead-reach diagonal-neck-stretch:25 chest-opener self-hug`,
  },
  {
    id: '80560e96-c830-4c57-8744-542b9bbc6100',
    name: 'roomyHips',
    focus: 'ease_stiffness',
    minutes: 15,
    situations: ['stiffness', 'flexibility'],
    premium: true,
    cover: 'butterfly',
    sequence: `hip-circles cat-cow low-lunge childs-pose one-leg-reach knee-sways
      butterfly floor-twist side-lying-quad lying-figure-four resting-breath:70`,
  },
  {
    id: '6be2e234-b3ea-418a-b91c-5fd4435c4f00',
    name: 'deepShoulders',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['stiffness', 'flexibility'],
    premium: true,
    cover: 'thread-the-needle',
    sequence: `shoulder-rolls neck-half-circles cat-cow thread-the-needle childs-pose
      sphinx open-book full-body-reach lying-head-roll resting-breath`,
  },
  {
    id: 'fc5a05f6-d780-4a27-a0d9-fbc5190c4c00',
    name: 'backsOfYourLegs',
    focus: 'ease_stiffness',
    minutes: 15,
    situations: ['stiffness', 'flexibility'],
    premium: true,
    cover: 'lying-hamstring',
    sequence: `hip-circles hip-hinge wall-calf-stretch standing-hamstring
      long-back-stretch cat-cow one-leg-reach butterfly heel-slide lying-hamstring
      legs-up-the-wall:90`,
  },
  {
    id: '2b6ba39b-7aa7-4708-805b-413e16cb7c00',
    name: 'outerHips',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['stiffness'],
    premium: true,
    cover: 'knee-sways',
    sequence: `hip-circles outer-hip-stretch knee-sways floor-twist bridge
      lying-figure-four knee-to-chest resting-breath:30`,
  },
];
