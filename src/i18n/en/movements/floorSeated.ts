/** Movements sitting on the floor. */
import type { MovementWords } from '../../../types/movement';

export const floorSeated: Record<string, MovementWords> = {
  butterfly: {
    name: 'Butterfly',
    steps: [
      'Sit on the floor, knees bent, feet together, and hold your ankles.',
      'Let your knees fall open, soles touching.',
      'Lengthen your back and lean in slightly.',
      'Rest here, and give your thighs time.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it high in your inner thighs.',
    breath: 'Breathe low, and let your knees drift down by themselves.',
    slip: 'You bounce or press your knees. Leave them still, wherever they land.',
    easier: 'Sit on a cushion, and move your feet further away.',
    caution: {
      written:
        'Opening your knees wide can stir up pelvic pain. If you have it, prop them high on cushions or leave this one out.',
      spoken: 'With pelvic pain, keep your knees high.',
    },
    description:
      'A woman sits on the floor holding her ankles, with the soles of her feet together and her knees open like wings.',
  },
  'one-leg-reach': {
    name: 'One-leg forward reach',
    steps: [
      'Sit on the floor with both legs out straight.',
      'Bring your {{other}} sole to your {{side}} inner thigh.',
      'Lean forwards, sliding both hands down the straight leg.',
      'Hold wherever your hands comfortably land.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it behind your {{side}} thigh and knee.',
    breath: 'Breathe in to lift your chest, and out to fold.',
    slip: 'You hunch to grab your foot. Your shin is far enough, with your back long.',
    easier: 'Sit on a cushion, with a rolled towel under your {{side}} knee.',
    caution: {
      written:
        'With osteoporosis, sit tall instead of folding. If you have pelvic pain, keep your bent knee pointing up.',
      spoken: 'With osteoporosis or pelvic pain, keep it small.',
    },
    description:
      'A woman sits on the floor with her {{side}} leg straight and the other folded in, and reaches both hands along her shin.',
  },
  'cross-legged-side-bend': {
    name: 'Cross-legged side bend',
    steps: [
      'Sit cross-legged on the floor, hands on your knees.',
      'Set your {{other}} hand down beside you.',
      'Sweep your {{side}} arm overhead and bend to the {{other}}.',
      'Hold here, with both hips on the floor.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel the {{side}} side of your waist lengthen.',
    breath: 'Breathe up into your top ribs.',
    slip: 'Your {{side}} hip lifts. Come up a little, until it can stay down.',
    easier: 'Sit on a cushion, with your top hand behind your head.',
    caution: {
      written:
        'If sitting cross-legged brings on pelvic pain, stretch your legs out in front or sit on a chair.',
      spoken: 'With pelvic pain, uncross your legs.',
    },
    description:
      'A woman sits cross-legged with her {{other}} hand on the floor and her {{side}} arm curving over her head.',
  },
  'floor-twist': {
    name: 'Knee-over twist',
    steps: [
      'Sit on the floor, legs long, hands just behind you.',
      'Step your {{side}} foot over your {{other}} knee.',
      'Hug the raised knee and turn to the {{side}}.',
      'Stay here, sitting as tall as you can.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it in your {{side}} hip and waist.',
    breath: 'Breathe in to sit taller, and out to turn.',
    slip: 'You collapse onto your back hand. Bring it close, and use it only as a prop.',
    easier: 'Plant your foot beside the straight leg instead of over it.',
    caution: {
      written:
        'With osteoporosis, keep the turn slight and do not pull. If you have pelvic pain, leave your legs uncrossed.',
      spoken: 'Go gently with osteoporosis or pelvic pain.',
    },
    description:
      'A woman sits on the floor with her {{side}} foot crossed over her straight leg, hugs the raised knee and turns to the {{side}}.',
  },
  'knee-sways': {
    name: 'Seated knee sways',
    steps: [
      'Sit on the floor, leaning on your hands, knees bent, feet wide.',
      'Let both knees tip to the left.',
      'Bring them back up.',
      'Now tip them over to the right.',
      'Return to the middle.',
    ],
    feel: 'Feel your hips roll in and out.',
    breath: 'Breathe out each time your knees fall.',
    slip: 'You force your knees to the floor. Let them stop where they like, and let your hip lift.',
    easier: 'Bring your feet closer together, and sway only a little.',
    caution: {
      written:
        'With pelvic pain, keep your knees together and the sway small. If your wrists are sore, lean on your forearms.',
      spoken: 'Go gently with pelvic pain or sore wrists.',
    },
    description:
      'A woman sits on the floor leaning back on her hands, and tips both bent knees from side to side like windscreen wipers.',
  },
};
