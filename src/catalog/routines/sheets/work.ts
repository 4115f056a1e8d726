/** Routines for a desk, a screen and a long sit. */
import type { RoutineSheet } from '../sheet';

export const work: RoutineSheet[] = [
  {
    id: '7bbb9f2a-5dbf-4896-8808-4bb9c57d6b00',
    name: 'deskBreak',
    focus: 'posture',
    minutes: 5,
    situations: ['desk', 'long_sit'],
    place: 'desk',
    cover: 'seated-twist',
    sequence: `shoulder-rolls seated-cat-cow chin-tuck seated-twist chest-opener`,
  },
  {
    id: '6ea48201-72d4-472b-ad2b-d3485f6dce00',
    name: 'wristsAtADesk',
    focus: 'ease_stiffness',
    minutes: 5,
    situations: ['hands', 'desk'],
    place: 'desk',
    forConcern: 'wrists',
    cover: 'wrist-stretch',
    sequence: `shoulder-rolls:40 wrist-stretch forward-reach overhead-reach
      ear-to-shoulder`,
  },
  {
    id: '5eab8ba7-870e-42d4-adea-d466a2922500',
    name: 'eyesUp',
    focus: 'posture',
    minutes: 5,
    situations: ['phone', 'slouching'],
    cover: 'chin-tuck',
    sequence: `neck-half-circles chin-tuck blade-squeeze front-neck-stretch
      chest-opener`,
  },
  {
    id: 'b13b3536-410c-43eb-a07c-f45852b9bf00',
    name: 'afterTheScreen',
    focus: 'ease_stiffness',
    minutes: 15,
    situations: ['desk', 'phone'],
    cover: 'seated-back-arch',
    sequence: `shoulder-rolls:40 neck-half-circles:40 neck-turn chin-tuck
      wall-chest-stretch long-back-stretch wrist-stretch seated-cat-cow seated-back-arch
      seated-twist ear-to-shoulder:30 self-hug rib-breathing:70`,
  },
  {
    id: '96230a5f-22ba-4551-bf4c-eef5f634db00',
    name: 'afterALongSit',
    focus: 'ease_stiffness',
    minutes: 10,
    situations: ['long_sit', 'desk'],
    cover: 'standing-hip-flexor',
    sequence: `shoulder-rolls seated-cat-cow ankle-circles seated-figure-four
      hip-circles standing-hip-flexor bent-knee-calf side-reach long-back-stretch`,
  },
  {
    id: 'fb51832b-e317-4adb-9e8c-cba8463b7800',
    name: 'upYouGet',
    focus: 'move_freely',
    minutes: 5,
    situations: ['long_sit'],
    cover: 'slow-march',
    sequence: `shoulder-rolls seated-cat-cow toe-lifts:10 slow-march hip-circles:40
      side-reach`,
  },
];
