/** Routines for moving freely: mostly circles, swings and turns, with fewer holds. */
import type { RoutineSheet } from './sheet';

export const moveFreely: RoutineSheet[] = [
  {
    id: 'f74ce04e-fe7c-4f98-853d-5c4862bf8a00',
    name: 'morning',
    minutes: 5,
    cover: 'sweeping-breath',
    sequence: `shoulder-rolls standing-twist hip-circles heel-toe-rock slow-march
      side-reach sweeping-breath:40`,
  },
  {
    id: 'ad5d93b3-c64e-4806-a7e3-31281d871800',
    name: 'reachBendTurn',
    minutes: 10,
    cover: 'side-lunge-stretch',
    sequence: `shoulder-rolls neck-half-circles arm-circles standing-twist hip-circles
      heel-toe-rock leg-swings side-reach side-lunge-stretch ankle-circles
      seated-knee-hug sweeping-breath`,
  },
  {
    id: '0c5d8c1a-732c-43e9-bb43-cac708f77b00',
    name: 'everyWhichWay',
    minutes: 15,
    cover: 'side-reach',
    sequence: `slow-march heel-toe-rock shoulder-rolls neck-turn goalpost-arms
      standing-twist hip-circles leg-swings side-lunge-stretch side-reach
      seated-cat-cow point-and-flex seated-figure-four seated-twist
      sweeping-breath:60`,
  },
  {
    id: 'cfc89549-5143-4bf5-94fe-5037df094100',
    name: 'freeShoulders',
    minutes: 5,
    cover: 'arm-circles',
    sequence: `shoulder-rolls:40 arm-circles neck-turn:3 goalpost-arms:8
      ear-to-shoulder side-reach`,
  },
  {
    id: '36569e02-d58c-493d-913f-adceabd03600',
    name: 'turnWithEase',
    minutes: 10,
    cover: 'standing-twist',
    sequence: `shoulder-rolls arm-circles standing-twist neck-turn goalpost-arms
      side-reach seated-cat-cow neck-half-circles seated-twist ear-to-shoulder
      sweeping-breath`,
  },
  {
    id: '20efaca3-7271-4133-baf6-5e1a09731a00',
    name: 'topShelf',
    minutes: 15,
    cover: 'overhead-reach',
    sequence: `shoulder-rolls neck-half-circles:40 neck-turn:5 arm-circles
      standing-twist goalpost-arms wall-angel wall-chest-stretch
      overhead-elbow-stretch side-reach seated-cat-cow seated-back-arch
      seated-twist front-neck-stretch:25 overhead-reach sweeping-breath`,
  },
  {
    id: '45bdc540-c5ea-4c3e-9e61-3db853194200',
    name: 'beforeAWalk',
    minutes: 5,
    cover: 'standing-quad',
    sequence: `slow-march heel-toe-rock hip-circles leg-swings bent-knee-calf:20
      standing-quad:20`,
  },
  {
    id: '4d9b2f34-17ec-4fad-9196-1b919d153000',
    name: 'springInYourStep',
    minutes: 10,
    cover: 'wall-calf-stretch',
    sequence: `seated-pelvic-rock ankle-circles toe-lifts sit-to-stand slow-march
      heel-toe-rock hip-circles leg-swings side-lunge-stretch standing-quad
      wall-calf-stretch`,
  },
  {
    id: 'eba5d0d3-2bfa-419f-a4a7-44f29e226c00',
    name: 'longerStride',
    minutes: 15,
    cover: 'leg-swings',
    sequence: `slow-march heel-toe-rock hip-circles leg-swings mini-squat heel-raises
      side-lunge-stretch standing-hip-flexor bent-knee-calf seated-pelvic-rock
      ankle-circles point-and-flex seated-hamstring seated-figure-four
      seated-fold`,
  },
  {
    id: '675f2bca-5a30-4c3e-bd05-6f22e7084b00',
    name: 'swayAndTurn',
    minutes: 5,
    cover: 'standing-back-arch',
    sequence: `standing-twist:40 hip-circles:40 standing-back-arch wall-pelvic-tilt:8
      side-reach long-back-stretch`,
  },
  {
    id: '29082a72-4b1f-426b-b3a5-fdb8508cc700',
    name: 'allOnAChair',
    minutes: 10,
    cover: 'seated-knee-hug',
    sequence: `shoulder-rolls seated-pelvic-rock seated-cat-cow ankle-circles toe-lifts
      side-reach seated-twist seated-knee-hug seated-hamstring ear-to-shoulder
      sweeping-breath`,
  },
  {
    id: '69fcdffc-d776-4ec7-aea7-ff78eedb0600',
    name: 'nimbleFeet',
    minutes: 10,
    cover: 'one-leg-balance',
    sequence: `ankle-circles point-and-flex toe-lifts top-of-foot-stretch heel-toe-rock
      heel-raises one-leg-balance bent-knee-calf:30 wall-sole-stretch:30`,
  },
  {
    id: 'c2fd29ca-2187-4719-9daf-4cc2052bb100',
    name: 'easyFlow',
    minutes: 10,
    cover: 'cat-cow',
    sequence: `cat-cow thread-the-needle low-lunge butterfly knee-sways open-book
      pelvic-tilt:8 full-body-reach resting-breath`,
  },
  {
    id: 'fb51832b-e317-4adb-9e8c-cba8463b7800',
    name: 'upYouGet',
    minutes: 5,
    cover: 'slow-march',
    sequence: `shoulder-rolls seated-cat-cow toe-lifts:10 slow-march hip-circles:40
      side-reach`,
  },
  {
    id: '51223c89-4263-4157-8cf8-f2badfbda800',
    name: 'findYourRhythm',
    minutes: 10,
    cover: 'hip-circles',
    sequence: `slow-march:40 shoulder-rolls shrug-and-release heel-toe-rock
      standing-twist:25 hip-circles leg-swings wall-angel:6 bent-knee-calf
      ear-to-shoulder side-reach long-back-stretch`,
  },
  {
    id: '8a9cc449-4882-4a7f-af52-71bbf6dd2f00',
    name: 'oilTheHinges',
    minutes: 15,
    cover: 'seated-back-arch',
    sequence: `shoulder-rolls shrug-and-release seated-pelvic-rock:20
      seated-cat-cow seated-back-arch:4 point-and-flex:12 seated-knee-hug
      slow-march heel-toe-rock standing-twist hip-circles leg-swings:25
      side-lunge-stretch bent-knee-calf:30 ear-to-shoulder side-reach
      long-back-stretch`,
  },
  {
    id: 'ac0fad5e-bd22-4a43-9e4b-65a39613cf00',
    name: 'rockAndRoll',
    minutes: 5,
    cover: 'open-book',
    sequence: `cat-cow:55 knee-sways open-book:3 heel-slide:3 both-knees-hug`,
  },
  {
    id: 'bb86f49f-d1b8-456f-a659-696669e60600',
    name: 'swingAndUnfold',
    minutes: 10,
    cover: 'knee-sways',
    sequence: `shoulder-rolls heel-toe-rock:25 leg-swings cat-cow thread-the-needle
      knee-sways butterfly:30 open-book heel-slide:3 full-body-reach
      resting-breath`,
  },
  {
    id: '1f0718de-091a-4cdd-b0d1-28d507817c00',
    name: 'scenicRoute',
    minutes: 15,
    cover: 'cross-legged-side-bend',
    sequence: `shoulder-rolls neck-half-circles hip-circles wall-calf-stretch
      bent-knee-calf cat-cow thread-the-needle low-lunge butterfly knee-sways
      cross-legged-side-bend open-book full-body-reach legs-up-the-wall:75`,
  },
  {
    id: '96601c34-a07e-47e5-b9af-3d29cfcd3000',
    name: 'longFlow',
    minutes: 15,
    premium: true,
    cover: 'low-lunge',
    sequence: `shoulder-rolls standing-twist hip-circles cat-cow low-lunge butterfly
      one-leg-reach knee-sways cross-legged-side-bend open-book lying-hamstring:20
      heel-slide:3 bridge lying-twist resting-breath`,
  },
  {
    id: 'adcc77d3-8c38-4add-a3d5-87c112d45100',
    name: 'suppleSpine',
    minutes: 5,
    premium: true,
    cover: 'sphinx',
    sequence: `cat-cow cross-legged-side-bend sphinx open-book full-body-reach:30`,
  },
  {
    id: 'e8966fb3-9100-4c84-8d33-bfbbf63d1300',
    name: 'bendWithEase',
    minutes: 15,
    premium: true,
    cover: 'one-leg-reach',
    sequence: `hip-circles standing-back-arch hip-hinge cat-cow low-lunge butterfly
      knee-sways one-leg-reach heel-slide pelvic-tilt lying-hamstring
      knee-to-chest resting-breath`,
  },
  {
    id: '103b5ad7-de2d-4949-8824-2d8915516a00',
    name: 'beforeASwim',
    minutes: 5,
    premium: true,
    cover: 'goalpost-arms',
    sequence: `shoulder-rolls arm-circles neck-half-circles goalpost-arms
      standing-twist overhead-elbow-stretch`,
  },
  {
    id: '0de4eeee-ebaf-4254-98a4-fd14df54e500',
    name: 'beforeYouDance',
    minutes: 10,
    premium: true,
    cover: 'heel-raises',
    sequence: `slow-march heel-toe-rock arm-circles standing-twist hip-circles
      leg-swings mini-squat heel-raises side-lunge-stretch standing-quad side-reach`,
  },
  {
    id: 'bd72dadd-6bce-45b8-824b-19f636ede600',
    name: 'beforeYouPlay',
    minutes: 10,
    premium: true,
    cover: 'cross-body-arm',
    sequence: `slow-march heel-toe-rock arm-circles standing-twist:40 hip-circles
      leg-swings goalpost-arms hip-hinge side-lunge-stretch cross-body-arm:20
      side-reach chest-opener:20`,
  },
];
