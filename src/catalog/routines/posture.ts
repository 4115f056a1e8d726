/** Routines for posture: open the front of the body and wake the muscles that hold it up. */
import type { RoutineSheet } from './sheet';

export const posture: RoutineSheet[] = [
  {
    id: '443a7d31-d389-498a-8426-43eb3d43cd00',
    name: 'postureReset',
    minutes: 5,
    cover: 'chest-opener',
    sequence: `shoulder-rolls chin-tuck:6 blade-squeeze:8 hip-hinge heel-raises:8
      chest-opener`,
  },
  {
    id: '55a54e9d-331f-44f2-bd41-0ad3e3dc8200',
    name: 'fromTheGroundUp',
    minutes: 10,
    cover: 'sweeping-breath',
    sequence: `heel-toe-rock heel-raises hip-hinge wall-pelvic-tilt standing-hip-flexor
      wall-angel chin-tuck ear-to-shoulder chest-opener sweeping-breath`,
  },
  {
    id: '956c76e0-9cf8-4ac7-9739-31a5937cb000',
    name: 'tallAndEasy',
    minutes: 15,
    cover: 'side-reach',
    sequence: `shoulder-rolls heel-toe-rock chin-tuck wall-pelvic-tilt wall-angel
      wall-push-up hip-hinge one-leg-balance standing-hip-flexor
      wall-calf-stretch wall-chest-stretch side-reach front-neck-stretch
      overhead-reach:30 rib-breathing:60`,
  },
  {
    id: '7bbb9f2a-5dbf-4896-8808-4bb9c57d6b00',
    name: 'deskBreak',
    minutes: 5,
    cover: 'seated-back-arch',
    sequence: `shoulder-rolls seated-cat-cow chin-tuck seated-back-arch seated-twist
      chest-opener`,
  },
  {
    id: '1c4c8c0c-e0f5-4a0d-bd7d-7bab136cc100',
    name: 'standTaller',
    minutes: 10,
    cover: 'wall-chest-stretch',
    sequence: `shoulder-rolls chin-tuck wall-angel wall-push-up blade-squeeze
      wall-chest-stretch side-reach ear-to-shoulder:25 front-neck-stretch
      sweeping-breath`,
  },
  {
    id: '08bbb8b5-9c09-4c0b-94a9-6ce375405d00',
    name: 'openYourWings',
    minutes: 10,
    cover: 'goalpost-arms',
    sequence: `shoulder-rolls:45 neck-half-circles chin-tuck goalpost-arms
      blade-squeeze side-neck-press diagonal-neck-stretch:25 overhead-elbow-stretch
      chest-opener overhead-reach rib-breathing`,
  },
  {
    id: '2489a953-7de7-4ca7-adc7-90a212976200',
    name: 'openAndUpright',
    minutes: 15,
    cover: 'blade-squeeze',
    sequence: `shoulder-rolls:40 seated-cat-cow:50 neck-turn chin-tuck seated-back-arch
      side-neck-press blade-squeeze wall-angel wall-push-up wall-chest-stretch
      overhead-elbow-stretch diagonal-neck-stretch front-neck-stretch
      chest-opener rib-breathing:60`,
  },
  {
    id: '5c7906a5-dfb9-4403-96d9-ebed0b437f00',
    name: 'steadyBase',
    minutes: 5,
    cover: 'mini-squat',
    sequence: `heel-toe-rock hip-circles hip-hinge:6 one-leg-balance mini-squat
      standing-quad:20`,
  },
  {
    id: '76219e8f-cb6f-4233-9377-d48c82228100',
    name: 'findYourCentre',
    minutes: 10,
    cover: 'one-leg-balance',
    sequence: `hip-circles heel-toe-rock hip-extension heel-raises one-leg-balance
      wall-pelvic-tilt standing-hip-flexor wall-calf-stretch long-back-stretch`,
  },
  {
    id: '24673d38-d80d-4088-9ce6-188c28fc2500',
    name: 'rooted',
    minutes: 15,
    cover: 'heel-raises',
    sequence: `seated-pelvic-rock toe-lifts ankle-circles sit-to-stand heel-toe-rock
      heel-raises hip-extension one-leg-balance hip-hinge standing-hip-flexor
      standing-hamstring wall-calf-stretch bent-knee-calf long-back-stretch`,
  },
  {
    id: '5eab8ba7-870e-42d4-adea-d466a2922500',
    name: 'eyesUp',
    minutes: 5,
    cover: 'chin-tuck',
    sequence: `neck-half-circles chin-tuck side-neck-press blade-squeeze:8
      front-neck-stretch chest-opener`,
  },
  {
    id: 'd2632423-e5e6-4347-820d-bf7c0229aa00',
    name: 'supportedBack',
    minutes: 10,
    cover: 'bird-dog',
    sequence: `cat-cow bird-dog childs-pose w-lift sphinx pelvic-tilt bridge
      knee-to-chest full-body-reach resting-breath`,
  },
  {
    id: '155cd0ea-91b5-46bd-ad9c-9dbd39c75000',
    name: 'gentleStrength',
    minutes: 10,
    cover: 'wall-push-up',
    sequence: `seated-cat-cow sit-to-stand slow-march hip-abduction heel-raises
      wall-push-up blade-squeeze wall-chest-stretch long-back-stretch`,
  },
  {
    id: '8182b7aa-b93b-4c23-a23e-df7a89c7c000',
    name: 'sitTall',
    minutes: 5,
    cover: 'seated-inner-thigh',
    sequence: `shoulder-rolls seated-pelvic-rock toe-lifts chin-tuck:6
      seated-inner-thigh side-reach`,
  },
  {
    id: 'e0251f69-fe8f-4941-90c4-7cbf18694200',
    name: 'riseAndBalance',
    minutes: 10,
    cover: 'sit-to-stand',
    sequence: `shoulder-rolls seated-cat-cow chin-tuck blade-squeeze toe-lifts
      sit-to-stand hip-hinge one-leg-balance diagonal-neck-stretch side-reach
      chest-opener`,
  },
  {
    id: 'fe21f0ba-e900-40b0-a3be-1353bbf55b00',
    name: 'sitWellStandWell',
    minutes: 15,
    cover: 'standing-hip-flexor',
    sequence: `shoulder-rolls seated-pelvic-rock seated-cat-cow chin-tuck
      seated-back-arch toe-lifts sit-to-stand heel-raises:8 one-leg-balance
      hip-hinge wall-angel standing-hip-flexor bent-knee-calf diagonal-neck-stretch
      side-reach long-back-stretch`,
  },
  {
    id: '99f549d9-3264-48a4-8618-5d805eed2300',
    name: 'longSpine',
    minutes: 5,
    cover: 'heel-slide',
    sequence: `cat-cow:50 low-lunge:25 w-lift heel-slide:3 bridge full-body-reach`,
  },
  {
    id: '5e465765-ca2d-4239-9c5b-e81a17aa1d00',
    name: 'frontAndBack',
    minutes: 10,
    cover: 'cat-cow',
    sequence: `shoulder-rolls chin-tuck wall-angel wall-calf-stretch cat-cow
      bird-dog low-lunge bridge legs-up-the-wall`,
  },
  {
    id: '893ffab8-d826-46df-bfe4-4717d0cb1400',
    name: 'heelsToCrown',
    minutes: 15,
    cover: 'thread-the-needle',
    sequence: `shoulder-rolls:35 heel-toe-rock chin-tuck heel-raises:6
      one-leg-balance cat-cow bird-dog low-lunge thread-the-needle w-lift sphinx
      open-book:5 bridge resting-breath`,
  },
  {
    id: '2e10feeb-6cb6-4d5f-8461-3fe9d23d4700',
    name: 'steadyAndStrong',
    minutes: 15,
    premium: true,
    cover: 'hip-abduction',
    sequence: `slow-march:40 leg-swings:25 mini-squat hip-abduction hip-extension
      heel-raises one-leg-balance sit-to-stand seated-leg-straighten
      seated-hamstring seated-figure-four seated-fold`,
  },
  {
    id: 'cddab352-50d2-4b1a-9acd-0e3f32a6ef00',
    name: 'atTheWall',
    minutes: 5,
    premium: true,
    cover: 'wall-angel',
    sequence: `shoulder-rolls wall-pelvic-tilt:6 wall-angel wall-push-up
      wall-chest-stretch:20 long-back-stretch`,
  },
  {
    id: '2ccd4930-0009-4cc9-8cbb-ee5bfcca6000',
    name: 'quietStrength',
    minutes: 15,
    premium: true,
    cover: 'bridge',
    sequence: `shoulder-rolls chin-tuck cat-cow bird-dog low-lunge w-lift sphinx
      clamshell open-book pelvic-tilt bridge both-knees-hug resting-breath`,
  },
  {
    id: '51ba18f1-02f6-49cd-b26d-67c2a71bec00',
    name: 'strengthFromAChair',
    minutes: 10,
    premium: true,
    cover: 'seated-leg-straighten',
    sequence: `shoulder-rolls seated-pelvic-rock side-neck-press blade-squeeze
      seated-leg-straighten toe-lifts sit-to-stand seated-hamstring chest-opener
      rib-breathing`,
  },
  {
    id: '2a88cf97-4b78-45c6-94fc-9c27a76efe00',
    name: 'strongHips',
    minutes: 10,
    premium: true,
    cover: 'clamshell',
    sequence: `hip-circles cat-cow bird-dog clamshell pelvic-tilt bridge
      lying-figure-four both-knees-hug`,
  },
  {
    id: 'b7508fe2-0ca6-42ec-91a8-38a0b30a6900',
    name: 'afterARide',
    minutes: 10,
    premium: true,
    cover: 'side-lying-quad',
    sequence: `shoulder-rolls standing-back-arch chin-tuck chest-opener cat-cow
      low-lunge sphinx side-lying-quad open-book bridge full-body-reach`,
  },
];
