/** Routines for periods, pregnancy, the months after birth and the menopause. */
import type { RoutineSheet } from '../sheet';

export const womensHealth: RoutineSheet[] = [
  {
    id: 'eaf89569-00af-48a2-9c9a-eb6f821a1c00',
    name: 'periodDays',
    focus: 'unwind',
    minutes: 10,
    situations: ['period'],
    cover: 'belly-breathing',
    sequence: `hip-circles:40 long-back-stretch seated-pelvic-rock:40 seated-cat-cow
      side-reach seated-inner-thigh seated-figure-four seated-fold belly-breathing:90`,
  },
  {
    id: '4f743524-2e3b-4299-992c-5adb70924400',
    name: 'tenderDays',
    focus: 'unwind',
    minutes: 10,
    situations: ['period'],
    premium: true,
    cover: 'both-knees-hug',
    sequence: `cat-cow childs-pose:60 knee-sways butterfly pelvic-tilt lying-twist
      both-knees-hug side-lying-rest:90`,
  },
  {
    id: 'd3d11eda-c95f-49b0-9df0-8c8112cf1600',
    name: 'inPregnancy',
    focus: 'move_freely',
    minutes: 10,
    situations: ['pregnancy'],
    forConcern: 'pregnant',
    cover: 'side-reach',
    sequence: `shoulder-rolls hip-circles wall-pelvic-tilt wall-calf-stretch
      long-back-stretch seated-cat-cow ankle-circles pelvic-floor-lift side-reach
      rib-breathing`,
  },
  {
    id: 'de7fd2ca-f551-46d3-81e7-aa474b0cd300',
    name: 'pregnancyWindDown',
    focus: 'unwind',
    minutes: 5,
    situations: ['pregnancy', 'sleep'],
    forConcern: 'pregnant',
    cover: 'cat-cow',
    sequence: `cat-cow childs-pose open-book side-lying-rest:70`,
  },
  {
    id: 'd093fd9d-c8b4-4113-a4bd-4f4f360b6800',
    name: 'afterBirth',
    focus: 'posture',
    minutes: 10,
    situations: ['after_birth', 'pelvic_floor'],
    forConcern: 'recent_birth',
    cover: 'bridge',
    sequence: `belly-breathing shoulder-rolls pelvic-floor-lift blade-squeeze
      chest-opener pelvic-tilt heel-slide bridge side-lying-rest`,
  },
  {
    id: '8e2c3c2c-9a6e-41e2-93f3-dbb8d1f3e000',
    name: 'afterFeeding',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: ['feeding', 'after_birth'],
    place: 'seated',
    forConcern: 'recent_birth',
    cover: 'chest-opener',
    sequence: `shoulder-rolls chin-tuck ear-to-shoulder wrist-stretch chest-opener`,
  },
  {
    id: '77baab72-c453-4c35-a557-8de1e9411500',
    name: 'pelvicFloor',
    focus: 'posture',
    minutes: 5,
    situations: ['pelvic_floor', 'after_birth', 'menopause'],
    cover: 'pelvic-floor-lift',
    sequence: `belly-breathing:50 seated-pelvic-rock pelvic-floor-lift:10 sit-to-stand
      rib-breathing:60`,
  },
  {
    id: '8437197e-5cc8-4bc2-9a0b-100363112700',
    name: 'menopause',
    focus: 'posture',
    minutes: 10,
    situations: ['menopause'],
    cover: 'wall-angel',
    sequence: `slow-march shoulder-rolls hip-circles heel-raises tandem-stand
      wall-push-up wall-angel sit-to-stand pelvic-floor-lift belly-breathing:90`,
  },
];
