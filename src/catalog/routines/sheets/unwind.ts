/** Routines for unwinding: no strength work, and each ends with breathing. */
import type { RoutineSheet } from '../sheet';

export const unwind: RoutineSheet[] = [
  {
    id: '3ba4125d-2cb4-490f-9894-6563afe40500',
    name: 'pause',
    focus: 'unwind',
    minutes: 5,
    situations: ['stress'],
    place: 'seated',
    cover: 'belly-breathing',
    sequence: `shoulder-rolls seated-pelvic-rock ankle-circles seated-inner-thigh
      belly-breathing:90`,
  },
  {
    id: '5d7fbb95-0af9-4692-bc3d-602f33f6c100',
    name: 'slowDown',
    focus: 'unwind',
    minutes: 10,
    situations: ['stress'],
    place: 'seated',
    cover: 'seated-figure-four',
    sequence: `shoulder-rolls seated-cat-cow ankle-circles ear-to-shoulder
      seated-hamstring seated-figure-four self-hug seated-fold belly-breathing`,
  },
  {
    id: '192ff45b-ca34-45be-9d81-7b3883f93600',
    name: 'dropYourShoulders',
    focus: 'unwind',
    minutes: 5,
    situations: ['stress'],
    cover: 'self-hug',
    sequence: `shrug-and-release neck-half-circles ear-to-shoulder self-hug
      rib-breathing`,
  },
  {
    id: '1ed5dd25-5021-40f6-bacb-17e168e25b00',
    name: 'roomToBreathe',
    focus: 'unwind',
    minutes: 10,
    situations: ['stress'],
    cover: 'rib-breathing',
    sequence: `sweeping-breath shoulder-rolls neck-turn seated-cat-cow side-reach
      chest-opener diagonal-neck-stretch self-hug chin-to-chest rib-breathing:70`,
  },
  {
    id: 'fe54766b-820c-482d-b734-f1aa6113b400',
    name: 'quietMind',
    focus: 'unwind',
    minutes: 15,
    situations: ['stress', 'headache'],
    cover: 'forward-reach',
    sequence: `sweeping-breath shoulder-rolls neck-half-circles:40 neck-turn:5
      seated-cat-cow side-reach:30 chest-opener seated-twist ear-to-shoulder:30
      forward-reach self-hug rib-breathing belly-breathing:90`,
  },
  {
    id: '4b5b217a-9c03-4c2e-b674-16b817de8800',
    name: 'shoesOff',
    focus: 'unwind',
    minutes: 15,
    situations: ['stress', 'on_feet'],
    cover: 'seated-sole-stretch',
    sequence: `hip-circles wall-calf-stretch standing-hip-flexor long-back-stretch
      seated-pelvic-rock ankle-circles seated-hamstring seated-figure-four
      seated-sole-stretch seated-knee-hug seated-fold belly-breathing:70`,
  },
  {
    id: 'e5b55f29-e3b7-4d65-b0e7-c556f1049f00',
    name: 'breathOfAir',
    focus: 'unwind',
    minutes: 5,
    situations: ['stress'],
    place: 'standing',
    cover: 'sweeping-breath',
    sequence: `shrug-and-release hip-circles bent-knee-calf:30 long-back-stretch
      sweeping-breath`,
  },
  {
    id: '3c1593c7-5dd2-4f5b-91bf-b9f839e2b600',
    name: 'comeToRest',
    focus: 'unwind',
    minutes: 10,
    situations: ['stress'],
    cover: 'seated-knee-hug',
    sequence: `shoulder-rolls hip-circles wall-calf-stretch long-back-stretch
      seated-cat-cow top-of-foot-stretch:25 seated-inner-thigh seated-knee-hug
      seated-fold rib-breathing:40`,
  },
  {
    id: '965f79af-8021-42ec-b079-5ef055723b00',
    name: 'timeToYourself',
    focus: 'unwind',
    minutes: 15,
    situations: ['stress'],
    place: 'seated',
    cover: 'ear-to-shoulder',
    sequence: `sweeping-breath shoulder-rolls seated-pelvic-rock seated-cat-cow
      point-and-flex side-reach seated-hamstring:20 top-of-foot-stretch
      seated-inner-thigh seated-figure-four:20 ear-to-shoulder self-hug seated-fold
      belly-breathing`,
  },
  {
    id: 'e349f759-6b0b-4c0f-95e2-f147bb130300',
    name: 'softLanding',
    focus: 'unwind',
    minutes: 5,
    situations: ['stress'],
    cover: 'legs-up-the-wall',
    sequence: `cat-cow childs-pose butterfly legs-up-the-wall:70`,
  },
  {
    id: '11963cb8-34bf-4680-bd6f-45652fff2500',
    name: 'stillWaters',
    focus: 'unwind',
    minutes: 10,
    situations: ['stress'],
    cover: 'butterfly',
    sequence: `shoulder-rolls ear-to-shoulder cat-cow childs-pose butterfly open-book
      lying-twist legs-up-the-wall:70`,
  },
  {
    id: '9610c914-1639-4c41-bb65-d9f0fe799c00',
    name: 'slowerAndSlower',
    focus: 'unwind',
    minutes: 15,
    situations: ['stress'],
    cover: 'one-leg-reach',
    sequence: `shoulder-rolls ear-to-shoulder wall-calf-stretch cat-cow
      thread-the-needle childs-pose one-leg-reach butterfly open-book both-knees-hug
      legs-up-the-wall:110`,
  },
  {
    id: '533dfa5c-ede0-4f51-9873-dd46a0583300',
    name: 'unclench',
    focus: 'unwind',
    minutes: 10,
    situations: ['headache', 'stress'],
    cover: 'neck-half-circles',
    sequence: `shrug-and-release shoulder-rolls neck-half-circles:40 seated-cat-cow
      ear-to-shoulder:30 forward-reach diagonal-neck-stretch self-hug chin-to-chest
      belly-breathing:70`,
  },
  {
    id: '3a527301-9280-41bf-b5e7-0c52197f4900',
    name: 'threeBreaths',
    focus: 'unwind',
    minutes: 5,
    situations: ['stress'],
    premium: true,
    cover: 'shrug-and-release',
    sequence: `sweeping-breath shrug-and-release:6 side-reach rib-breathing
      belly-breathing`,
  },
  {
    id: '6ac14f90-dd8c-4df2-84f5-0638e2df6500',
    name: 'nowhereToBe',
    focus: 'unwind',
    minutes: 15,
    situations: ['stress'],
    premium: true,
    cover: 'cross-legged-side-bend',
    sequence: `cat-cow thread-the-needle childs-pose knee-sways cross-legged-side-bend
      one-leg-reach butterfly lying-figure-four lying-twist lying-head-roll
      resting-breath:90`,
  },
  {
    id: 'da03c1dd-a7b4-4996-b9da-cdc530e05600',
    name: 'meltAway',
    focus: 'unwind',
    minutes: 15,
    situations: ['stress'],
    premium: true,
    cover: 'childs-pose',
    sequence: `shoulder-rolls neck-half-circles ear-to-shoulder:30 cat-cow
      thread-the-needle childs-pose cross-legged-side-bend open-book full-body-reach
      lying-twist lying-head-roll:45 resting-breath:90`,
  },
];
