/** Routines for unwinding: no strength work, and each ends with breathing. */
import type { RoutineSheet } from './sheet';

export const unwind: RoutineSheet[] = [
  {
    id: '3ba4125d-2cb4-490f-9894-6563afe40500',
    name: 'pause',
    minutes: 5,
    cover: 'belly-breathing',
    sequence: `shoulder-rolls seated-pelvic-rock ankle-circles ear-to-shoulder
      seated-inner-thigh belly-breathing`,
  },
  {
    id: '5d7fbb95-0af9-4692-bc3d-602f33f6c100',
    name: 'slowDown',
    minutes: 10,
    cover: 'seated-figure-four',
    sequence: `shoulder-rolls seated-cat-cow ankle-circles ear-to-shoulder side-reach
      seated-hamstring seated-figure-four top-of-foot-stretch self-hug
      seated-fold belly-breathing`,
  },
  {
    id: '89fcf7bf-5f8d-49c4-a80a-c0ed9eef7900',
    name: 'putTheDayDown',
    minutes: 15,
    cover: 'seated-fold',
    sequence: `standing-twist hip-circles shoulder-rolls side-reach wall-calf-stretch
      long-back-stretch seated-cat-cow ankle-circles seated-hamstring
      seated-figure-four seated-sole-stretch seated-twist ear-to-shoulder:30
      seated-fold belly-breathing:100`,
  },
  {
    id: '192ff45b-ca34-45be-9d81-7b3883f93600',
    name: 'dropYourShoulders',
    minutes: 5,
    cover: 'self-hug',
    sequence: `shrug-and-release neck-half-circles ear-to-shoulder forward-reach
      self-hug rib-breathing`,
  },
  {
    id: '1ed5dd25-5021-40f6-bacb-17e168e25b00',
    name: 'roomToBreathe',
    minutes: 10,
    cover: 'rib-breathing',
    sequence: `sweeping-breath shoulder-rolls neck-turn seated-cat-cow side-reach
      chest-opener seated-twist diagonal-neck-stretch self-hug chin-to-chest
      rib-breathing:70`,
  },
  {
    id: 'fe54766b-820c-482d-b734-f1aa6113b400',
    name: 'quietMind',
    minutes: 15,
    cover: 'forward-reach',
    sequence: `sweeping-breath shoulder-rolls neck-half-circles:40 neck-turn:5
      seated-cat-cow side-reach:30 cross-body-arm chest-opener seated-twist
      ear-to-shoulder:30 front-neck-stretch forward-reach self-hug
      rib-breathing belly-breathing:70`,
  },
  {
    id: '819d2a58-62f7-401a-a156-34494947e300',
    name: 'takeTheWeightOff',
    minutes: 5,
    cover: 'ankle-circles',
    sequence: `seated-pelvic-rock ankle-circles seated-hamstring:20 top-of-foot-stretch
      seated-inner-thigh belly-breathing:50`,
  },
  {
    id: '16cb24f1-7bcd-49cb-abcf-e90da774eb00',
    name: 'tiredLegs',
    minutes: 10,
    cover: 'seated-hamstring',
    sequence: `seated-pelvic-rock ankle-circles:25 point-and-flex:8 seated-hamstring
      seated-figure-four seated-sole-stretch top-of-foot-stretch
      seated-inner-thigh seated-fold belly-breathing`,
  },
  {
    id: '4b5b217a-9c03-4c2e-b674-16b817de8800',
    name: 'shoesOff',
    minutes: 15,
    cover: 'heel-toe-rock',
    sequence: `hip-circles heel-toe-rock wall-calf-stretch wall-sole-stretch
      standing-hip-flexor long-back-stretch seated-pelvic-rock ankle-circles
      point-and-flex seated-hamstring seated-figure-four seated-sole-stretch
      seated-knee-hug seated-fold belly-breathing`,
  },
  {
    id: '2319df08-7abb-4e05-aa10-bcbe5e4b4300',
    name: 'bedtime',
    minutes: 10,
    cover: 'childs-pose',
    sequence: `cat-cow childs-pose butterfly knee-to-chest lying-figure-four
      lying-twist both-knees-hug lying-head-roll resting-breath:100`,
  },
  {
    id: '3a527301-9280-41bf-b5e7-0c52197f4900',
    name: 'threeBreaths',
    minutes: 5,
    premium: true,
    cover: 'shrug-and-release',
    sequence: `sweeping-breath shrug-and-release side-reach rib-breathing
      belly-breathing`,
  },
  {
    id: 'd9aaa9fd-139b-4db0-b17f-09ef70032200',
    name: 'noEffort',
    minutes: 5,
    premium: true,
    cover: 'resting-breath',
    sequence: `lying-head-roll full-body-reach knee-to-chest lying-twist resting-breath`,
  },
  {
    id: '2d46029f-6183-420d-842a-52b1483d9000',
    name: 'feetUp',
    minutes: 10,
    premium: true,
    cover: 'legs-up-the-wall',
    sequence: `hip-circles wall-calf-stretch kneeling-toe-stretch childs-pose
      one-leg-reach butterfly lying-hamstring lying-figure-four
      legs-up-the-wall:90`,
  },
  {
    id: '6ac14f90-dd8c-4df2-84f5-0638e2df6500',
    name: 'nowhereToBe',
    minutes: 15,
    premium: true,
    cover: 'cross-legged-side-bend',
    sequence: `cat-cow thread-the-needle childs-pose knee-sways cross-legged-side-bend
      one-leg-reach butterfly side-lying-quad open-book lying-figure-four
      lying-twist lying-head-roll resting-breath:90`,
  },
  {
    id: '4f743524-2e3b-4299-992c-5adb70924400',
    name: 'tenderDays',
    minutes: 10,
    premium: true,
    cover: 'both-knees-hug',
    sequence: `cat-cow childs-pose:60 knee-sways butterfly pelvic-tilt knee-to-chest
      lying-twist both-knees-hug resting-breath:90`,
  },
  {
    id: 'da03c1dd-a7b4-4996-b9da-cdc530e05600',
    name: 'meltAway',
    minutes: 15,
    premium: true,
    cover: 'puppy-stretch',
    sequence: `shoulder-rolls neck-half-circles neck-turn ear-to-shoulder:30 cat-cow
      thread-the-needle puppy-stretch childs-pose-side cross-legged-side-bend
      open-book full-body-reach lying-twist lying-head-roll:45
      resting-breath:80`,
  },
];
