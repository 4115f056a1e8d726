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
    cover: 'standing-quad',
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
    cover: 'standing-hip-flexor',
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
    cover: 'wall-sole-stretch',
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
    id: '80560e96-c830-4c57-8744-542b9bbc6100',
    name: 'roomyHips',
    minutes: 15,
    premium: true,
    cover: 'butterfly',
    sequence: `hip-circles cat-cow inner-thigh-rock low-lunge kneeling-hamstring
      childs-pose knee-sways butterfly floor-twist side-lying-quad
      knee-to-chest lying-figure-four resting-breath`,
  },
  {
    id: '6be2e234-b3ea-418a-b91c-5fd4435c4f00',
    name: 'deepShoulders',
    minutes: 10,
    premium: true,
    cover: 'thread-the-needle',
    sequence: `shoulder-rolls neck-half-circles cat-cow thread-the-needle puppy-stretch
      childs-pose-side sphinx open-book full-body-reach lying-head-roll
      resting-breath`,
  },
];
