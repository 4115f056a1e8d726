/** Routines for moving freely: mostly circles, swings and turns, with fewer holds. */
import type { RoutineSheet } from '../sheet';

export const moveFreely: RoutineSheet[] = [
  {
    id: '016eb8e6-d65a-4cec-88d2-a33b27ee4300',
    name: 'newToStretching',
    focus: 'move_freely',
    minutes: 5,
    situations: ['beginner', 'later_life'],
    place: 'seated',
    gentler: true,
    cover: 'seated-march',
    sequence: `shoulder-rolls seated-march seated-cat-cow ear-to-shoulder
      seated-hamstring:20`,
  },
  {
    id: 'ad5d93b3-c64e-4806-a7e3-31281d871800',
    name: 'reachBendTurn',
    focus: 'move_freely',
    minutes: 10,
    situations: ['flexibility'],
    cover: 'side-lunge-stretch',
    sequence: `shoulder-rolls neck-half-circles standing-twist hip-circles heel-toe-rock
      leg-swings side-reach side-lunge-stretch ankle-circles seated-knee-hug
      sweeping-breath:40`,
  },
  {
    id: '0c5d8c1a-732c-43e9-bb43-cac708f77b00',
    name: 'everyWhichWay',
    focus: 'move_freely',
    minutes: 15,
    situations: ['flexibility'],
    cover: 'side-reach',
    sequence: `slow-march heel-toe-rock shoulder-rolls neck-turn standing-twist
      hip-circles leg-swings side-lunge-stretch side-reach seated-cat-cow point-and-flex
      seated-figure-four seated-twist sweeping-breath:60`,
  },
  {
    id: 'cfc89549-5143-4bf5-94fe-5037df094100',
    name: 'freeShoulders',
    focus: 'move_freely',
    minutes: 5,
    situations: ['flexibility'],
    place: 'standing',
    cover: 'arm-circles',
    sequence: `shoulder-rolls:40 arm-circles neck-turn:3 goalpost-arms side-reach`,
  },
  {
    id: '36569e02-d58c-493d-913f-adceabd03600',
    name: 'turnWithEase',
    focus: 'move_freely',
    minutes: 10,
    situations: ['flexibility'],
    cover: 'standing-twist',
    sequence: `shoulder-rolls arm-circles standing-twist neck-turn side-reach
      seated-cat-cow neck-half-circles seated-twist ear-to-shoulder sweeping-breath`,
  },
  {
    id: '20efaca3-7271-4133-baf6-5e1a09731a00',
    name: 'topShelf',
    focus: 'move_freely',
    minutes: 15,
    situations: ['flexibility'],
    cover: 'overhead-reach',
    sequence: `shoulder-rolls neck-turn:5 arm-circles standing-twist goalpost-arms
      wall-angel wall-chest-stretch overhead-elbow-stretch side-reach seated-cat-cow
      seated-back-arch seated-twist overhead-reach sweeping-breath`,
  },
  {
    id: '4d9b2f34-17ec-4fad-9196-1b919d153000',
    name: 'springInYourStep',
    focus: 'move_freely',
    minutes: 10,
    situations: ['flexibility', 'walking'],
    cover: 'wall-calf-stretch',
    sequence: `seated-pelvic-rock ankle-circles toe-lifts sit-to-stand slow-march
      heel-toe-rock hip-circles leg-swings standing-quad wall-calf-stretch`,
  },
  {
    id: 'eba5d0d3-2bfa-419f-a4a7-44f29e226c00',
    name: 'longerStride',
    focus: 'move_freely',
    minutes: 15,
    situations: ['flexibility', 'walking'],
    cover: 'leg-swings',
    sequence: `slow-march heel-toe-rock hip-circles leg-swings mini-squat heel-raises
      side-lunge-stretch standing-hip-flexor bent-knee-calf ankle-circles
      seated-hamstring seated-figure-four seated-fold`,
  },
  {
    id: '675f2bca-5a30-4c3e-bd05-6f22e7084b00',
    name: 'swayAndTurn',
    focus: 'move_freely',
    minutes: 5,
    situations: ['flexibility', 'long_sit'],
    place: 'standing',
    cover: 'standing-back-arch',
    sequence: `standing-twist:40 hip-circles:40 standing-back-arch side-reach:25
      long-back-stretch`,
  },
  {
    id: '29082a72-4b1f-426b-b3a5-fdb8508cc700',
    name: 'allOnAChair',
    focus: 'move_freely',
    minutes: 10,
    situations: ['flexibility', 'later_life'],
    place: 'seated',
    cover: 'seated-knee-hug',
    sequence: `shoulder-rolls seated-march seated-pelvic-rock seated-cat-cow
      ankle-circles toe-lifts seated-twist seated-knee-hug seated-hamstring
      sweeping-breath`,
  },
  {
    id: '69fcdffc-d776-4ec7-aea7-ff78eedb0600',
    name: 'nimbleFeet',
    focus: 'move_freely',
    minutes: 10,
    situations: ['flexibility'],
    cover: 'one-leg-balance',
    sequence: `ankle-circles point-and-flex toe-lifts heel-toe-rock heel-raises
      one-leg-balance bent-knee-calf:30 wall-sole-stretch:30`,
  },
  {
    id: 'c2fd29ca-2187-4719-9daf-4cc2052bb100',
    name: 'easyFlow',
    focus: 'move_freely',
    minutes: 10,
    situations: ['flexibility'],
    cover: 'cat-cow',
    sequence: `cat-cow thread-the-needle low-lunge butterfly knee-sways open-book
      full-body-reach resting-breath`,
  },
  {
    id: '51223c89-4263-4157-8cf8-f2badfbda800',
    name: 'findYourRhythm',
    focus: 'move_freely',
    minutes: 10,
    situations: ['flexibility'],
    place: 'standing',
    cover: 'hip-circles',
    sequence: `slow-march:40 shoulder-rolls heel-toe-rock standing-twist:25 hip-circles
      leg-swings wall-angel:6 bent-knee-calf ear-to-shoulder side-reach
      long-back-stretch`,
  },
  {
    id: '8a9cc449-4882-4a7f-af52-71bbf6dd2f00',
    name: 'oilTheHinges',
    focus: 'move_freely',
    minutes: 15,
    situations: ['flexibility', 'later_life'],
    cover: 'seated-back-arch',
    sequence: `shoulder-rolls seated-pelvic-rock seated-cat-cow seated-back-arch:4
      point-and-flex:12 slow-march heel-toe-rock standing-twist hip-circles
      leg-swings:25 side-lunge-stretch bent-knee-calf:30 ear-to-shoulder side-reach
      long-back-stretch`,
  },
  {
    id: 'ac0fad5e-bd22-4a43-9e4b-65a39613cf00',
    name: 'rockAndRoll',
    focus: 'move_freely',
    minutes: 5,
    situations: ['flexibility'],
    cover: 'open-book',
    sequence: `cat-cow knee-sways open-book:3 heel-slide:3 both-knees-hug`,
  },
  {
    id: 'bb86f49f-d1b8-456f-a659-696669e60600',
    name: 'swingAndUnfold',
    focus: 'move_freely',
    minutes: 10,
    situations: ['flexibility'],
    cover: 'knee-sways',
    sequence: `shoulder-rolls heel-toe-rock:25 leg-swings cat-cow thread-the-needle
      knee-sways butterfly:30 open-book heel-slide:3 full-body-reach`,
  },
  {
    id: '1f0718de-091a-4cdd-b0d1-28d507817c00',
    name: 'scenicRoute',
    focus: 'move_freely',
    minutes: 15,
    situations: ['flexibility'],
    cover: 'cross-legged-side-bend',
    sequence: `shoulder-rolls hip-circles wall-calf-stretch cat-cow thread-the-needle
      low-lunge butterfly knee-sways cross-legged-side-bend open-book full-body-reach
      legs-up-the-wall:75`,
  },
  {
    id: '8276bc5a-2e8a-42c8-beb2-5073e8757600',
    name: 'easyOnShoulders',
    focus: 'move_freely',
    minutes: 5,
    situations: ['sore_shoulder'],
    forConcern: 'shoulders',
    cover: 'shoulder-rolls',
    sequence: `shoulder-rolls shrug-and-release blade-squeeze cross-body-arm:20
      rib-breathing`,
  },
  {
    id: '96601c34-a07e-47e5-b9af-3d29cfcd3000',
    name: 'longFlow',
    focus: 'move_freely',
    minutes: 15,
    situations: ['flexibility'],
    premium: true,
    cover: 'low-lunge',
    sequence: `shoulder-rolls standing-twist hip-circles cat-cow low-lunge butterfly
      one-leg-reach knee-sways cross-legged-side-bend open-book bridge lying-twist
      resting-breath`,
  },
  {
    id: 'adcc77d3-8c38-4add-a3d5-87c112d45100',
    name: 'suppleSpine',
    focus: 'move_freely',
    minutes: 5,
    situations: ['flexibility'],
    premium: true,
    cover: 'sphinx',
    sequence: `cat-cow cross-legged-side-bend sphinx lying-twist`,
  },
  {
    id: 'e8966fb3-9100-4c84-8d33-bfbbf63d1300',
    name: 'bendWithEase',
    focus: 'move_freely',
    minutes: 15,
    situations: ['flexibility', 'chores'],
    premium: true,
    cover: 'one-leg-reach',
    sequence: `hip-circles standing-back-arch hip-hinge cat-cow low-lunge knee-sways
      one-leg-reach heel-slide pelvic-tilt lying-hamstring knee-to-chest
      resting-breath`,
  },
];
