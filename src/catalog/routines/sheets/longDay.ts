/** Routines for after standing, carrying and travelling. */
import type { RoutineSheet } from '../sheet';

export const longDay: RoutineSheet[] = [
  {
    id: '2470c9ee-fb2a-4a10-935f-1ba2d2977c00',
    name: 'dayOnYourFeet',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['on_feet'],
    cover: 'wall-calf-stretch',
    sequence: `hip-circles heel-toe-rock wall-calf-stretch ankle-circles:25
      seated-sole-stretch seated-hamstring seated-figure-four seated-fold`,
  },
  {
    id: '16cb24f1-7bcd-49cb-abcf-e90da774eb00',
    name: 'tiredLegs',
    focus: 'unwind',
    minutes: 10,
    situations: ['on_feet', 'tired'],
    place: 'seated',
    cover: 'seated-hamstring',
    sequence: `seated-pelvic-rock ankle-circles:25 point-and-flex:8 seated-hamstring
      seated-figure-four seated-sole-stretch seated-fold belly-breathing`,
  },
  {
    id: 'c05e1dba-f5bc-4435-afd0-7de3ff4a1f00',
    name: 'enoughForNow',
    focus: 'unwind',
    minutes: 5,
    situations: ['tired', 'chores'],
    place: 'seated',
    cover: 'seated-fold',
    sequence: `seated-pelvic-rock seated-cat-cow seated-figure-four seated-fold
      belly-breathing:50`,
  },
  {
    id: 'a888dae1-5221-4bca-8887-aa4e8598de00',
    name: 'longJourney',
    focus: 'ease_stiffness',
    minutes: 15,
    situations: ['travel', 'driving', 'long_sit'],
    cover: 'standing-quad',
    sequence: `slow-march heel-toe-rock hip-circles standing-back-arch
      standing-hip-flexor wall-calf-stretch standing-quad ankle-circles:25
      seated-hamstring seated-figure-four seated-sole-stretch seated-fold`,
  },
  {
    id: 'a56feee0-4d7c-447f-9548-b7e50468e200',
    name: 'heavyBag',
    focus: 'ease_stiffness',
    minutes: 15,
    situations: ['carrying'],
    cover: 'cross-body-arm',
    sequence: `shoulder-rolls:40 shrug-and-release neck-half-circles neck-turn
      wall-angel wall-chest-stretch cross-body-arm seated-cat-cow ear-to-shoulder:30
      diagonal-neck-stretch:30 forward-reach chin-to-chest rib-breathing:55`,
  },
  {
    id: '819d2a58-62f7-401a-a156-34494947e300',
    name: 'welcomeSitDown',
    focus: 'unwind',
    minutes: 5,
    situations: ['on_feet', 'tired'],
    place: 'seated',
    cover: 'seated-inner-thigh',
    sequence: `seated-pelvic-rock ankle-circles seated-hamstring:20 seated-inner-thigh
      belly-breathing`,
  },
  {
    id: 'd60a0dfd-3ef8-40c4-964d-be3fa33c8a00',
    name: 'afterHeels',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['high_heels', 'on_feet'],
    premium: true,
    cover: 'bent-knee-calf',
    sequence: `ankle-circles toe-lifts seated-sole-stretch top-of-foot-stretch
      heel-toe-rock wall-calf-stretch bent-knee-calf wall-sole-stretch`,
  },
  {
    id: '83494820-c54b-4bb3-aa81-961223e42100',
    name: 'afterCarrying',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['carrying'],
    premium: true,
    cover: 'long-back-stretch',
    sequence: `shoulder-rolls hip-circles standing-back-arch wall-pelvic-tilt
      wall-chest-stretch long-back-stretch ear-to-shoulder wrist-stretch forward-reach
      rib-breathing:40`,
  },
  {
    id: 'bab3b32f-e8b6-47f6-a315-eb510b309d00',
    name: 'drivingBreak',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: ['driving', 'travel'],
    place: 'standing',
    premium: true,
    cover: 'shoulder-rolls',
    sequence: `shoulder-rolls hip-circles standing-back-arch standing-twist
      diagonal-neck-stretch chest-opener`,
  },
  {
    id: 'd9aaa9fd-139b-4db0-b17f-09ef70032200',
    name: 'noEffort',
    focus: 'unwind',
    minutes: 5,
    situations: ['tired'],
    place: 'bed',
    premium: true,
    cover: 'resting-breath',
    sequence: `lying-head-roll full-body-reach both-knees-hug lying-twist
      resting-breath`,
  },
  {
    id: '2d46029f-6183-420d-842a-52b1483d9000',
    name: 'feetUp',
    focus: 'unwind',
    minutes: 10,
    situations: ['on_feet', 'tired'],
    premium: true,
    cover: 'legs-up-the-wall',
    sequence: `hip-circles wall-calf-stretch butterfly heel-slide:3 lying-hamstring
      lying-figure-four legs-up-the-wall:90`,
  },
  {
    id: 'c2767212-ff95-4c20-9c17-0fd683f30300',
    name: 'afterChores',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: ['chores'],
    place: 'standing',
    premium: true,
    cover: 'standing-back-arch',
    sequence: `hip-circles standing-back-arch standing-hip-flexor:20 wrist-stretch
      chest-opener`,
  },
  {
    id: '77ad2114-8ef4-4c8d-98b1-eb867f44c600',
    name: 'onAPlane',
    focus: 'move_freely',
    minutes: 5,
    situations: ['travel', 'long_sit'],
    place: 'seated',
    premium: true,
    cover: 'seated-march',
    sequence: `ankle-circles toe-lifts:10 seated-march seated-pelvic-rock shoulder-rolls
      ear-to-shoulder`,
  },
];
