/** Routines for before and after exercise. */
import type { RoutineSheet } from '../sheet';

export const exercise: RoutineSheet[] = [
  {
    id: '45bdc540-c5ea-4c3e-9e61-3db853194200',
    name: 'beforeAWalk',
    focus: 'move_freely',
    minutes: 5,
    situations: ['walking', 'warm_up'],
    place: 'standing',
    cover: 'standing-quad',
    sequence: `slow-march heel-toe-rock leg-swings bent-knee-calf:20 standing-quad:20`,
  },
  {
    id: '766f92f0-4f20-44b6-8467-f0f9ae766e00',
    name: 'afterExercise',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: [
      'cool_down',
      'walking',
      'running',
      'cycling',
      'dancing',
      'racket',
      'gym',
    ],
    place: 'standing',
    cover: 'wall-calf-stretch',
    sequence: `slow-march standing-quad:20 standing-hamstring:20 wall-calf-stretch:25`,
  },
  {
    id: '2fadf29b-5f4d-4ec3-a204-df679385bb00',
    name: 'beforeARun',
    focus: 'move_freely',
    minutes: 5,
    situations: ['running', 'warm_up'],
    place: 'standing',
    premium: true,
    cover: 'leg-swings',
    sequence: `slow-march leg-swings heel-raises mini-squat side-lunge-stretch:20`,
  },
  {
    id: 'b60246e3-43dd-48ff-b79a-15c7ce285d00',
    name: 'afterARun',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['running', 'cool_down'],
    premium: true,
    cover: 'one-leg-reach',
    sequence: `hip-circles wall-calf-stretch low-lunge one-leg-reach side-lying-quad
      lying-figure-four resting-breath:30`,
  },
  {
    id: 'b7508fe2-0ca6-42ec-91a8-38a0b30a6900',
    name: 'afterARide',
    focus: 'posture',
    minutes: 10,
    situations: ['cycling', 'cool_down'],
    premium: true,
    cover: 'side-lying-quad',
    sequence: `shoulder-rolls standing-back-arch cat-cow low-lunge sphinx
      side-lying-quad open-book bridge full-body-reach`,
  },
  {
    id: '103b5ad7-de2d-4949-8824-2d8915516a00',
    name: 'beforeASwim',
    focus: 'move_freely',
    minutes: 5,
    situations: ['swimming', 'warm_up'],
    place: 'standing',
    premium: true,
    cover: 'goalpost-arms',
    sequence: `shoulder-rolls arm-circles neck-half-circles goalpost-arms:8
      standing-twist overhead-elbow-stretch`,
  },
  {
    id: '0de4eeee-ebaf-4254-98a4-fd14df54e500',
    name: 'beforeYouDance',
    focus: 'move_freely',
    minutes: 10,
    situations: ['dancing', 'warm_up'],
    place: 'standing',
    premium: true,
    cover: 'heel-raises',
    sequence: `slow-march heel-toe-rock standing-twist hip-circles leg-swings mini-squat
      heel-raises side-lunge-stretch standing-quad side-reach`,
  },
  {
    id: 'bd72dadd-6bce-45b8-824b-19f636ede600',
    name: 'beforeYouPlay',
    focus: 'move_freely',
    minutes: 10,
    situations: ['racket', 'warm_up'],
    place: 'standing',
    premium: true,
    cover: 'standing-twist',
    sequence: `slow-march heel-toe-rock arm-circles standing-twist:40 hip-circles
      leg-swings hip-hinge side-lunge-stretch cross-body-arm:20 wrist-stretch
      chest-opener:20`,
  },
  {
    id: '77aff48c-e191-4bdd-9fe7-c6b8fe04bc00',
    name: 'afterTheGym',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['gym', 'cool_down'],
    premium: true,
    cover: 'overhead-elbow-stretch',
    sequence: `shoulder-rolls cross-body-arm overhead-elbow-stretch chest-opener
      standing-hamstring standing-quad seated-figure-four`,
  },
];
