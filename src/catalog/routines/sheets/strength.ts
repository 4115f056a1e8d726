/** Routines for strength and balance. */
import type { RoutineSheet } from '../sheet';

export const strength: RoutineSheet[] = [
  {
    id: '155cd0ea-91b5-46bd-ad9c-9dbd39c75000',
    name: 'gentleStrength',
    focus: 'posture',
    minutes: 10,
    situations: ['strength', 'later_life'],
    cover: 'wall-push-up',
    sequence: `seated-march sit-to-stand slow-march hip-abduction heel-raises
      wall-push-up blade-squeeze wall-chest-stretch long-back-stretch`,
  },
  {
    id: 'f79d96ef-1f4e-45a0-ac61-520aca229800',
    name: 'strongBones',
    focus: 'posture',
    minutes: 10,
    situations: ['bones', 'strength', 'menopause'],
    place: 'standing',
    forConcern: 'bones',
    cover: 'hip-extension',
    sequence: `slow-march heel-raises mini-squat hip-extension one-leg-balance hip-hinge
      wall-push-up blade-squeeze chest-opener`,
  },
  {
    id: 'bc4b152d-91f4-447c-839b-442846c34c00',
    name: 'steadyOnYourFeet',
    focus: 'posture',
    minutes: 10,
    situations: ['balance', 'later_life'],
    forConcern: 'balance',
    cover: 'tandem-stand',
    sequence: `seated-march ankle-circles toe-lifts sit-to-stand heel-raises
      hip-abduction:6 tandem-stand one-leg-balance wall-calf-stretch:20`,
  },
  {
    id: 'd79e3d90-2182-494f-8fd5-95b7686f0400',
    name: 'easyOnKnees',
    focus: 'posture',
    minutes: 10,
    situations: ['knees', 'strength'],
    forConcern: 'knees',
    cover: 'sit-to-stand',
    sequence: `seated-march seated-leg-straighten seated-hamstring sit-to-stand
      heel-raises hip-abduction wall-calf-stretch`,
  },
  {
    id: '4e66837e-1a2a-4b7f-b26f-4380f68b7900',
    name: 'easyOnHips',
    focus: 'posture',
    minutes: 10,
    situations: ['hip_replacement'],
    forConcern: 'hip_replacement',
    cover: 'slow-march',
    sequence: `ankle-circles seated-leg-straighten sit-to-stand slow-march heel-raises
      hip-abduction:6 hip-extension:6 wall-calf-stretch:25`,
  },
  {
    id: '5c7906a5-dfb9-4403-96d9-ebed0b437f00',
    name: 'steadyBase',
    focus: 'posture',
    minutes: 5,
    situations: ['strength', 'balance'],
    place: 'standing',
    cover: 'mini-squat',
    sequence: `heel-toe-rock hip-hinge:6 tandem-stand mini-squat standing-quad:20`,
  },
  {
    id: '76219e8f-cb6f-4233-9377-d48c82228100',
    name: 'findYourCentre',
    focus: 'posture',
    minutes: 10,
    situations: ['strength', 'balance'],
    place: 'standing',
    cover: 'one-leg-balance',
    sequence: `hip-circles heel-toe-rock hip-extension one-leg-balance wall-pelvic-tilt
      standing-hip-flexor wall-calf-stretch long-back-stretch`,
  },
  {
    id: 'd2632423-e5e6-4347-820d-bf7c0229aa00',
    name: 'supportedBack',
    focus: 'posture',
    minutes: 10,
    situations: ['strength'],
    cover: 'bird-dog',
    sequence: `cat-cow bird-dog childs-pose w-lift sphinx pelvic-tilt bridge
      full-body-reach resting-breath:80`,
  },
  {
    id: '2e10feeb-6cb6-4d5f-8461-3fe9d23d4700',
    name: 'steadyAndStrong',
    focus: 'posture',
    minutes: 15,
    situations: ['strength', 'balance'],
    premium: true,
    cover: 'hip-abduction',
    sequence: `slow-march mini-squat hip-abduction hip-extension heel-raises
      one-leg-balance sit-to-stand seated-leg-straighten seated-hamstring
      seated-figure-four seated-fold`,
  },
  {
    id: '2ccd4930-0009-4cc9-8cbb-ee5bfcca6000',
    name: 'quietStrength',
    focus: 'posture',
    minutes: 15,
    situations: ['strength'],
    premium: true,
    cover: 'bridge',
    sequence: `shoulder-rolls cat-cow bird-dog low-lunge w-lift sphinx clamshell
      open-book pelvic-tilt bridge both-knees-hug resting-breath:70`,
  },
  {
    id: '51ba18f1-02f6-49cd-b26d-67c2a71bec00',
    name: 'strengthFromAChair',
    focus: 'posture',
    minutes: 10,
    situations: ['strength', 'later_life'],
    premium: true,
    cover: 'seated-leg-straighten',
    sequence: `shoulder-rolls seated-march blade-squeeze seated-leg-straighten toe-lifts
      sit-to-stand seated-hamstring chest-opener rib-breathing`,
  },
  {
    id: '2a88cf97-4b78-45c6-94fc-9c27a76efe00',
    name: 'strongHips',
    focus: 'posture',
    minutes: 10,
    situations: ['strength'],
    premium: true,
    cover: 'clamshell',
    sequence: `hip-circles cat-cow bird-dog clamshell:9 pelvic-tilt bridge
      lying-figure-four both-knees-hug`,
  },
];
