/** Movements lying on the side, front or back. */
import type { MovementWords } from '../../../types/movement';

export const lying: Record<string, MovementWords> = {
  'open-book': {
    name: 'Open book',
    steps: [
      'Lie on your {{other}} side, knees bent, arms together out in front.',
      'Arc your {{side}} arm up and over, watching it.',
      'Bring it back over, until your palms meet.',
    ],
    feel: 'Feel your chest open and upper back turn.',
    breath: 'Breathe in as the book opens, out as it closes.',
    slip: 'Your top knee slides back with your arm. Keep your knees stacked, even if your hand stays in the air.',
    easier: 'Put your top hand on your ribs, and a pillow under your head.',
    caution: {
      written:
        'If you have osteoporosis, stop when your arm points at the ceiling, well short of your full turn.',
      spoken: 'With osteoporosis, open only halfway.',
    },
    description:
      'A woman lies on her side with her knees bent, and opens her {{side}} arm in a wide arc up and behind her, her head following it.',
  },
  clamshell: {
    name: 'Clamshell',
    steps: [
      'Lie on your {{other}} side, knees bent, head on your arm.',
      'Lift your {{side}} knee, feet staying together.',
      'Close it slowly, like a shell.',
    ],
    feel: 'Feel the work behind your {{side}} hip.',
    breath: 'Breathe out to open, and in to close.',
    slip: 'Your top hip rolls backwards. Rest your hand on it, and open only as far as it stays still.',
    easier: 'Start with a pillow between your knees, and lift just clear of it.',
    caution: {
      written:
        'Parting your knees can stir up pelvic pain. If you have it, keep the lift very small and stop if it aches.',
      spoken: 'With pelvic pain, keep the lift small.',
    },
    description:
      'A woman lies on her side with her knees bent and her feet together, and raises her {{side}} knee like a shell opening.',
  },
  'side-lying-quad': {
    name: 'Side-lying thigh stretch',
    steps: [
      'Lie on your {{other}} side, with your lower arm as a pillow.',
      'Bend your {{side}} knee and catch the ankle.',
      'Ease that knee back behind your hip.',
      'Rest here, with your thighs level.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel the front of your {{side}} thigh lengthen.',
    breath: 'Press your hip gently forwards as you breathe out.',
    slip: 'Your back arches as the knee goes back. Tuck your tailbone, and ask for less.',
    easier: 'Loop a towel around your ankle and hold its ends.',
    description:
      'A woman lies on her side with her head on her arm, holding her {{side}} ankle behind her so that the heel nears her bottom.',
  },
  'side-lying-rest': {
    name: 'Side-lying rest',
    steps: [
      'Lie on either side, pillows under your head and between your bent knees.',
      'Breathe in, and let your waist widen.',
      'Breathe out, and sink into the pillows.',
    ],
    feel: 'Feel your back and hips grow quiet.',
    breath: 'Let each breath out last a little longer.',
    slip: 'Your top knee slides off and twists your back. Keep the pillow under it, all the way to the ankle.',
    easier: 'Bend your knees less, and hug another pillow to carry your top arm.',
    description:
      'A woman rests on her side with her knees bent, one pillow under her head and another between her knees.',
  },
  sphinx: {
    name: 'Sphinx',
    steps: [
      'Lie on your front, forearms flat on the floor beside your chest.',
      'Prop yourself up on your forearms, elbows under your shoulders.',
      'Stay here, looking just beyond your hands.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel a gentle curve along your back.',
    breath: 'Breathe until your belly presses softly on the floor.',
    slip: 'Your head sinks between your shoulders. Press your forearms down, and lengthen your neck.',
    easier: 'Slide your elbows further forwards, so that your chest is lower.',
    caution: {
      written:
        'If you are pregnant, do not lie on your front. A gentle standing arch reaches the same places.',
      spoken: 'If you are pregnant, skip this one.',
    },
    description:
      'Seen from the side, a woman lies on her front with her legs long and her chest propped up on her forearms.',
  },
  'w-lift': {
    name: 'Lying W lift',
    steps: [
      'Lie face down, elbows bent, so that your arms make a W.',
      'Float your arms and forehead off the floor.',
      'Lay them gently back down.',
    ],
    feel: 'Feel your shoulder blades draw together and down.',
    breath: 'Breathe out to float up, and in to rest.',
    slip: 'You crane your neck to look ahead. Keep your nose pointing at the floor.',
    easier: 'Leave your forehead on a folded towel, and lift only your arms.',
    caution: {
      written:
        'Lying face down is not for pregnancy. Squeeze your shoulder blades sitting or standing instead.',
      spoken: 'If pregnant, do this sitting up.',
    },
    description:
      'A woman lies face down with her arms bent in a W shape, and lifts her arms and head a little way off the floor.',
  },
  bridge: {
    name: 'Bridge',
    steps: [
      'Lie face up, arms down, knees bent and heels near your bottom.',
      'Push your feet down, lifting your hips.',
      'Roll slowly down, with your tailbone last.',
    ],
    feel: 'Feel your bottom and thighs do the lifting.',
    breath: 'Breathe out as your hips rise, in as they lower.',
    slip: 'You push so high that your back arches. Stop at a straight line from knees to shoulders.',
    easier: 'Squeeze your bottom, and only just clear the floor.',
    caution: {
      written:
        'In pregnancy, lying on your back can make you feel faint, mostly after 16 weeks. Standing up from a chair works the same muscles.',
      spoken: 'If you are pregnant, skip this one.',
    },
    description:
      'Seen from the side, a woman lies on her back with her knees bent and lifts her hips into a slope from knees to shoulders.',
  },
  'pelvic-tilt': {
    name: 'Lying pelvic tilt',
    steps: [
      'Lie on your back with bent knees and hands on your hips.',
      'Press your lower back softly into the floor.',
      'Release into a little arch.',
    ],
    feel: 'Feel your lower back flatten and belly firm.',
    breath: 'Breathe out as your back presses down.',
    slip: 'Your bottom leaves the floor. Keep it down, as this is only a small roll.',
    easier: 'Slip a folded towel under your waist, and press into that.',
    caution: {
      written:
        'If you are pregnant, and above all after 16 weeks, do this standing against a wall instead of lying flat.',
      spoken: 'If pregnant, do this against a wall.',
    },
    description:
      'Seen from the side, a woman lies with her knees bent and her hands on her hips, and rolls her hips until her lower back meets the floor.',
  },
  'heel-slide': {
    name: 'Heel slide',
    steps: [
      'Lie on your back, with both knees bent and your arms resting.',
      'Slide your {{side}} heel away.',
      'Point your toes, then pull them up.',
      'Slide the heel back in.',
    ],
    feel: 'Feel your {{side}} hip, knee and ankle loosen.',
    breath: 'Breathe out as your leg lengthens, in as it bends.',
    slip: 'Your back arches as the leg straightens. Keep your hips still, and let your heel stay down.',
    easier: 'Rest your head on a pillow, and slide only halfway.',
    description:
      'Seen from the side, a woman lies on her back, slides her {{side}} heel away until the leg is long, points and flexes the foot, and slides it back.',
  },
  'knee-to-chest': {
    name: 'Knee to chest',
    steps: [
      'Lie on your back with both legs stretched out.',
      'Bend your {{side}} knee up into your hands.',
      'Gather it in towards your ribs.',
      'Hold here, with your {{other}} leg long and loose.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it behind your {{side}} hip.',
    breath: 'Breathe in until your belly meets your thigh.',
    slip: 'Your head and shoulders lift to reach. Lay them down, and hold behind your thigh.',
    easier: 'Bend your {{other}} knee and stand that foot on the floor.',
    caution: {
      written:
        'From about 16 weeks of pregnancy, avoid lying flat. Hug your knee on a chair instead, a little out to the side.',
      spoken: 'If pregnant, do this on a chair.',
    },
    description:
      'Seen from the side, a woman lies on her back hugging her {{side}} knee, while her other leg lies straight along the floor.',
  },
  'both-knees-hug': {
    name: 'Both knees hug',
    steps: [
      'Settle on your back, with your knees up and feet down.',
      'Bring both knees up over your belly.',
      'Wrap your hands around them and hug them in.',
      'Rest here, with your head on the floor.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel your lower back spread into the floor.',
    breath: 'Let your knees drift in and out with your breath.',
    slip: 'Your chin tips up and your neck tightens. Put a thin cushion under your head.',
    easier: 'Hold behind your thighs, with your knees apart.',
    caution: {
      written:
        'If you are pregnant, avoid lying flat after about 16 weeks. With osteoporosis, hug one knee at a time and keep your hips down.',
      spoken: 'Skip if pregnant. With osteoporosis, hug one knee.',
    },
    description:
      'Seen from the side, a woman lies on her back and holds both knees close to her chest.',
  },
  'lying-twist': {
    name: 'Lying twist',
    steps: [
      'Lie on your back, knees bent together and arms spread wide.',
      'Lower both knees over to the {{other}}.',
      'Roll your head to look {{side}}.',
      'Rest here, and let your legs go.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it from your {{side}} hip to your chest.',
    breath: 'Breathe into your waist, and let it out slowly.',
    slip: 'Your {{side}} shoulder peels off the floor. Raise your knees until it can stay down.',
    easier: 'Let your knees land on a pillow.',
    caution: {
      written:
        'If you are pregnant, turn gently on a chair instead. With osteoporosis, lower your knees only a little way, onto pillows.',
      spoken: 'Skip if pregnant. With osteoporosis, twist less.',
    },
    description:
      'A woman lies on her back with her arms wide, both bent knees lowered to the {{other}} and her head turned to the {{side}}.',
  },
  'lying-figure-four': {
    name: 'Lying figure four',
    steps: [
      'Lie back with both knees bent and feet planted.',
      'Cross your {{side}} ankle over your {{other}} knee.',
      'Clasp your {{other}} thigh and draw it towards you.',
      'Stay here, with your shoulders resting down.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it deep in your {{side}} buttock.',
    breath: 'Breathe out slowly, letting your top knee ease away.',
    slip: 'Your tailbone curls off the floor. Let your legs move away until it settles.',
    easier: 'Leave your {{other}} foot on the floor, and your arms by your sides.',
    caution: {
      written:
        'If you are pregnant, do this on a chair instead of lying flat. With pelvic pain, it is kinder not to cross your legs at all.',
      spoken: 'Skip this in pregnancy or with pelvic pain.',
    },
    description:
      'A woman lies on her back with her {{side}} ankle across her other knee, and draws that thigh towards her with both hands.',
  },
  'lying-hamstring': {
    name: 'Lying hamstring stretch',
    steps: [
      'Lie face up, with both feet standing on the floor.',
      'Lift your {{side}} leg and hold behind the thigh.',
      'Unfold the knee, sending your heel to the ceiling.',
      'Hold here. A little bend is fine.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it up the back of your {{side}} thigh.',
    breath: 'Breathe in to soften the knee, and out to lengthen.',
    slip: 'You pull the leg so close that it shakes. Let it move away until it is quiet.',
    easier: 'Hold the ends of a towel looped behind your thigh.',
    caution: {
      written:
        'Lying flat can make you light-headed in pregnancy, mostly after 16 weeks. Stretch this leg from a chair instead.',
      spoken: 'If pregnant, do this on a chair.',
    },
    description:
      'Seen from the side, a woman lies on her back with her {{side}} leg raised towards the ceiling and her hands behind its thigh.',
  },
  'full-body-reach': {
    name: 'Full body reach',
    steps: [
      'Lie flat on your back, legs long and arms by your sides.',
      'Take both arms overhead, towards the floor behind you.',
      'Reach your fingers and toes far apart.',
      'Stay long, like a first morning stretch.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it from your fingertips to your toes.',
    breath: 'Take big, slow breaths, and yawn if one comes.',
    slip: 'Your lower back lifts into a high arch. Let your ribs sink, and widen your arms.',
    easier: 'Bend your knees, and rest your arms on a pillow.',
    caution: {
      written:
        'If you are pregnant, reach overhead while sitting or standing, above all after 16 weeks.',
      spoken: 'If pregnant, do this sitting up.',
    },
    description:
      'Seen from above, a woman lies on her back in one long line, with her arms stretched beyond her head and her toes pointed.',
  },
  'lying-head-roll': {
    name: 'Lying head roll',
    steps: [
      'Lie on your back, knees bent, and let your head rest fully.',
      'Let your head roll to the left.',
      'Back to face upwards.',
      'Let it roll over to the right.',
      'And slowly back again.',
    ],
    feel: 'Feel your neck turn without any effort.',
    breath: 'Breathe out each time your head rolls away.',
    slip: 'You lift your head to turn it. Let it roll like a ball on the floor.',
    easier: 'Lie on a thin pillow, and roll just a little each way.',
    caution: {
      written:
        'Stop if rolling your head makes you dizzy, and get up slowly. If you are pregnant, turn your head while sitting instead.',
      spoken: 'Stop if dizzy. If pregnant, sit up instead.',
    },
    description:
      'Seen from above, a woman lies on her back and rolls her head slowly from one side to the other.',
  },
  'legs-up-the-wall': {
    name: 'Legs up the wall',
    steps: [
      'Sit beside the wall, lie back and swing your legs up it.',
      'Breathe in, and feel your belly rise.',
      'Breathe out, and let the wall take your legs.',
    ],
    feel: 'Feel your legs and feet grow quiet.',
    breath: 'Breathe through your nose, a little longer out than in.',
    slip: 'You are so close that your hips lift. Shuffle back until they rest on the floor.',
    easier: 'Move further from the wall, and let your knees bend.',
    caution: {
      written:
        'If you are pregnant, sit propped up with your feet raised instead of lying flat. Roll onto your side before you get up.',
      spoken: 'If you are pregnant, skip this one.',
    },
    description:
      'Seen from the side, a woman lies on her back with her legs resting straight up a wall and her arms loose on the floor.',
  },
  'resting-breath': {
    name: 'Resting breath',
    steps: [
      'Lie on your back, legs long, arms a little out, palms up.',
      'Let a slow breath fill your belly.',
      'Let it all go, and sink into the floor.',
    ],
    feel: 'Feel your whole body come to rest.',
    breath: 'Wait, and let the next breath arrive by itself.',
    slip: 'Your jaw and forehead keep working. Part your teeth, and let your eyes close.',
    easier: 'Slide a pillow under your knees.',
    caution: {
      written:
        'If you are pregnant, rest on your side instead, with a pillow between your knees.',
      spoken: 'If you are pregnant, lie on your side.',
    },
    description:
      'A woman lies still on her back, with her legs long and her palms turned up. Her belly rises and falls as she breathes.',
  },
};
