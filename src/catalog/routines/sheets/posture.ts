/** Routines for posture: open the front of the body and wake the muscles that hold it up. */
import type { RoutineSheet } from '../sheet';

export const posture: RoutineSheet[] = [
  {
    id: '443a7d31-d389-498a-8426-43eb3d43cd00',
    name: 'postureReset',
    focus: 'posture',
    minutes: 5,
    situations: ['slouching'],
    place: 'standing',
    cover: 'chest-opener',
    sequence: `shoulder-rolls chin-tuck:6 blade-squeeze:8 hip-hinge heel-raises:8
      chest-opener`,
  },
  {
    id: '55a54e9d-331f-44f2-bd41-0ad3e3dc8200',
    name: 'fromTheGroundUp',
    focus: 'posture',
    minutes: 10,
    situations: ['slouching'],
    place: 'standing',
    cover: 'hip-hinge',
    sequence: `heel-toe-rock heel-raises hip-hinge wall-pelvic-tilt standing-hip-flexor
      wall-angel chin-tuck ear-to-shoulder chest-opener`,
  },
  {
    id: '956c76e0-9cf8-4ac7-9739-31a5937cb000',
    name: 'tallAndEasy',
    focus: 'posture',
    minutes: 15,
    situations: ['slouching'],
    place: 'standing',
    cover: 'side-reach',
    sequence: `shoulder-rolls heel-toe-rock chin-tuck wall-pelvic-tilt wall-angel
      hip-hinge one-leg-balance standing-hip-flexor wall-calf-stretch wall-chest-stretch
      side-reach overhead-reach rib-breathing:60`,
  },
  {
    id: '1c4c8c0c-e0f5-4a0d-bd7d-7bab136cc100',
    name: 'standTaller',
    focus: 'posture',
    minutes: 10,
    situations: ['slouching'],
    place: 'standing',
    cover: 'wall-chest-stretch',
    sequence: `shoulder-rolls chin-tuck wall-angel wall-push-up blade-squeeze
      wall-chest-stretch side-reach ear-to-shoulder sweeping-breath`,
  },
  {
    id: '08bbb8b5-9c09-4c0b-94a9-6ce375405d00',
    name: 'openYourWings',
    focus: 'posture',
    minutes: 10,
    situations: ['slouching'],
    cover: 'goalpost-arms',
    sequence: `shoulder-rolls:45 neck-half-circles chin-tuck goalpost-arms blade-squeeze
      side-neck-press diagonal-neck-stretch:25 chest-opener overhead-reach
      rib-breathing`,
  },
  {
    id: '2489a953-7de7-4ca7-adc7-90a212976200',
    name: 'openAndUpright',
    focus: 'posture',
    minutes: 15,
    situations: ['slouching'],
    cover: 'blade-squeeze',
    sequence: `shoulder-rolls:40 seated-cat-cow:50 neck-turn chin-tuck seated-back-arch
      side-neck-press blade-squeeze wall-angel wall-push-up wall-chest-stretch
      diagonal-neck-stretch front-neck-stretch chest-opener rib-breathing:60`,
  },
  {
    id: '24673d38-d80d-4088-9ce6-188c28fc2500',
    name: 'rooted',
    focus: 'posture',
    minutes: 15,
    situations: ['slouching', 'strength'],
    cover: 'heel-raises',
    sequence: `seated-pelvic-rock toe-lifts sit-to-stand heel-toe-rock heel-raises
      hip-extension one-leg-balance hip-hinge standing-hip-flexor standing-hamstring
      wall-calf-stretch long-back-stretch`,
  },
  {
    id: '8182b7aa-b93b-4c23-a23e-df7a89c7c000',
    name: 'sitTall',
    focus: 'posture',
    minutes: 5,
    situations: ['slouching'],
    place: 'seated',
    cover: 'seated-inner-thigh',
    sequence: `shoulder-rolls seated-pelvic-rock toe-lifts chin-tuck:6
      seated-inner-thigh side-reach`,
  },
  {
    id: 'e0251f69-fe8f-4941-90c4-7cbf18694200',
    name: 'riseAndBalance',
    focus: 'posture',
    minutes: 10,
    situations: ['slouching'],
    cover: 'sit-to-stand',
    sequence: `shoulder-rolls seated-cat-cow chin-tuck blade-squeeze toe-lifts
      sit-to-stand hip-hinge one-leg-balance side-reach chest-opener`,
  },
  {
    id: 'fe21f0ba-e900-40b0-a3be-1353bbf55b00',
    name: 'sitWellStandWell',
    focus: 'posture',
    minutes: 15,
    situations: ['slouching'],
    cover: 'standing-hip-flexor',
    sequence: `shoulder-rolls seated-cat-cow chin-tuck seated-back-arch toe-lifts
      sit-to-stand heel-raises:8 one-leg-balance hip-hinge wall-angel
      standing-hip-flexor bent-knee-calf side-reach long-back-stretch`,
  },
  {
    id: '99f549d9-3264-48a4-8618-5d805eed2300',
    name: 'longSpine',
    focus: 'posture',
    minutes: 5,
    situations: ['slouching'],
    cover: 'bridge',
    sequence: `cat-cow low-lunge:20 w-lift bridge full-body-reach`,
  },
  {
    id: '5e465765-ca2d-4239-9c5b-e81a17aa1d00',
    name: 'frontAndBack',
    focus: 'posture',
    minutes: 10,
    situations: ['slouching'],
    cover: 'cat-cow',
    sequence: `shoulder-rolls chin-tuck wall-angel cat-cow bird-dog low-lunge w-lift
      bridge legs-up-the-wall`,
  },
  {
    id: '893ffab8-d826-46df-bfe4-4717d0cb1400',
    name: 'heelsToCrown',
    focus: 'posture',
    minutes: 15,
    situations: ['slouching', 'strength'],
    cover: 'thread-the-needle',
    sequence: `shoulder-rolls:35 heel-toe-rock chin-tuck one-leg-balance cat-cow
      bird-dog low-lunge thread-the-needle w-lift sphinx open-book bridge
      resting-breath`,
  },
  {
    id: 'cddab352-50d2-4b1a-9acd-0e3f32a6ef00',
    name: 'atTheWall',
    focus: 'posture',
    minutes: 5,
    situations: ['slouching'],
    place: 'standing',
    premium: true,
    cover: 'wall-angel',
    sequence: `shoulder-rolls wall-angel wall-push-up wall-chest-stretch:20
      long-back-stretch`,
  },
];
