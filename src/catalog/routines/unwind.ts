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
    cover: 'long-back-stretch',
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
    name: 'welcomeSitDown',
    minutes: 5,
    cover: 'seated-inner-thigh',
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
    cover: 'seated-sole-stretch',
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
    id: 'e5b55f29-e3b7-4d65-b0e7-c556f1049f00',
    name: 'breathOfAir',
    minutes: 5,
    cover: 'sweeping-breath',
    sequence: `shrug-and-release hip-circles bent-knee-calf:30 long-back-stretch
      chin-to-chest sweeping-breath`,
  },
  {
    id: '3c1593c7-5dd2-4f5b-91bf-b9f839e2b600',
    name: 'comeToRest',
    minutes: 10,
    cover: 'seated-knee-hug',
    sequence: `shoulder-rolls hip-circles wall-calf-stretch long-back-stretch
      seated-cat-cow shrug-and-release diagonal-neck-stretch top-of-foot-stretch:25
      seated-inner-thigh seated-knee-hug seated-fold rib-breathing`,
  },
  {
    id: '965f79af-8021-42ec-b079-5ef055723b00',
    name: 'timeToYourself',
    minutes: 15,
    cover: 'ear-to-shoulder',
    sequence: `sweeping-breath shoulder-rolls shrug-and-release:10
      seated-pelvic-rock seated-cat-cow point-and-flex diagonal-neck-stretch:30
      side-reach seated-hamstring:20 top-of-foot-stretch seated-inner-thigh
      seated-figure-four:20 ear-to-shoulder self-hug seated-fold belly-breathing`,
  },
  {
    id: 'e349f759-6b0b-4c0f-95e2-f147bb130300',
    name: 'softLanding',
    minutes: 5,
    cover: 'butterfly',
    sequence: `cat-cow thread-the-needle childs-pose butterfly:40 legs-up-the-wall`,
  },
  {
    id: '11963cb8-34bf-4680-bd6f-45652fff2500',
    name: 'stillWaters',
    minutes: 10,
    cover: 'butterfly',
    sequence: `shoulder-rolls ear-to-shoulder cat-cow childs-pose butterfly
      one-leg-reach:20 open-book heel-slide:3 lying-twist legs-up-the-wall:90`,
  },
  {
    id: '9610c914-1639-4c41-bb65-d9f0fe799c00',
    name: 'slowerAndSlower',
    minutes: 15,
    cover: 'one-leg-reach',
    sequence: `shoulder-rolls ear-to-shoulder wall-calf-stretch long-back-stretch
      cat-cow thread-the-needle childs-pose one-leg-reach butterfly
      side-lying-quad open-book heel-slide:3 both-knees-hug legs-up-the-wall:110`,
  },
  {
    id: '533dfa5c-ede0-4f51-9873-dd46a0583300',
    name: 'unclench',
    minutes: 10,
    cover: 'neck-half-circles',
    sequence: `shrug-and-release shoulder-rolls neck-half-circles:40 seated-cat-cow
      ear-to-shoulder:30 cross-body-arm forward-reach diagonal-neck-stretch
      self-hug chin-to-chest belly-breathing:70`,
  },
  {
    id: 'c05e1dba-f5bc-4435-afd0-7de3ff4a1f00',
    name: 'enoughForNow',
    minutes: 5,
    cover: 'seated-fold',
    sequence: `seated-pelvic-rock seated-cat-cow seated-figure-four
      seated-inner-thigh seated-fold belly-breathing:50`,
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
    sequence: `hip-circles wall-calf-stretch childs-pose one-leg-reach butterfly
      heel-slide:3 lying-hamstring lying-figure-four legs-up-the-wall:90`,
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
    cover: 'childs-pose',
    sequence: `shoulder-rolls neck-half-circles neck-turn ear-to-shoulder:30 cat-cow
      thread-the-needle childs-pose floor-twist cross-legged-side-bend open-book
      full-body-reach lying-twist lying-head-roll:45 resting-breath:80`,
  },
  {
    id: '99bea005-4c7a-4457-84fd-dfcd6982ba00',
    name: 'smallHours',
    minutes: 10,
    premium: true,
    cover: 'full-body-reach',
    sequence: `knee-sways butterfly open-book pelvic-tilt knee-to-chest
      lying-figure-four full-body-reach lying-head-roll resting-breath:100`,
  },
];
