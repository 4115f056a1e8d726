/** Standing movements at a wall. */
import type { MovementWords } from '../../../types/movement';

export const wall: Record<string, MovementWords> = {
  'wall-push-up': {
    name: 'Wall push-up',
    steps: [
      'Face the wall at arm’s length, palms on it at shoulder height.',
      'Bend your elbows, bringing your chest close.',
      'Push the wall away again.',
    ],
    feel: 'Feel your chest and arms working.',
    breath: 'Breathe in towards the wall, and out as you push.',
    slip: 'Your hips sag towards the wall. Move in one straight line from head to heels.',
    easier: 'Stand half a step closer, and bend your elbows less.',
    caution: {
      written:
        'If your wrists are sore, stand closer so that they carry less, or push from loose fists with your wrists straight.',
      spoken: 'Stand closer if your wrists are sore.',
    },
    description:
      'Seen from the side, a woman leans towards a wall on both palms, bending her elbows with her body straight, then pushes back.',
  },
  'wall-angel': {
    name: 'Wall angel',
    steps: [
      'Stand with your back and arms against the wall, elbows bent, hands up.',
      'Slide your arms up into a V.',
      'Draw your elbows back down.',
    ],
    feel: 'Feel it in your shoulders and shoulder blades.',
    breath: 'Breathe in to slide up, and out to come down.',
    slip: 'Your back peels away as your arms rise. Keep your ribs on the wall, and stop lower.',
    easier: 'Let your hands hover in front of the wall instead of touching it.',
    description:
      'A woman stands with her back to a wall and slides her arms along it, from a W shape up into a V.',
  },
  'wall-chest-stretch': {
    name: 'Wall chest stretch',
    steps: [
      'Stand side-on, with the wall in reach on your {{side}}.',
      'Place your {{side}} palm on the wall behind you.',
      'Turn your chest slowly away to the {{other}}.',
      'Stay here, keeping that elbow slightly soft.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it across your chest, on the {{side}}.',
    breath: 'Breathe into the space beneath your {{side}} collarbone.',
    slip: 'Your {{side}} shoulder rolls forwards. Draw it back and down before you turn.',
    easier: 'Slide your hand down to waist height, and turn less.',
    description:
      'A woman stands beside a wall with her {{side}} palm on it, a little behind her at shoulder height, and turns her chest away.',
  },
  'long-back-stretch': {
    name: 'Long back stretch',
    steps: [
      'Face the wall and put both palms on it at rib height.',
      'Walk both feet a big step back.',
      'Send your hips back, lowering your chest between your arms.',
      'Hold here, long from your hands to your hips.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it under your arms and behind your legs.',
    breath: 'Reach your hips further back with every breath out.',
    slip: 'Your head hangs and your back humps. Bend your knees, and keep your ears between your arms.',
    easier: 'Keep your hands at head height, and lower only partway.',
    caution: {
      written:
        'If you have osteoporosis, keep your hands high and your back flat, and bend only from the hips.',
      spoken: 'With osteoporosis, keep your back flat.',
    },
    description:
      'Seen from the side, a woman bends at the hips with both hands on a wall, her arms and back in one nearly level line.',
  },
  'wall-pelvic-tilt': {
    name: 'Wall pelvic tilt',
    steps: [
      'Lean your back on the wall, knees soft, hands on your hips.',
      'Tuck your tailbone, flattening your lower back.',
      'Let the small hollow return.',
    ],
    feel: 'Feel your lower back meet the wall.',
    breath: 'Breathe out as you tuck, drawing your belly in.',
    slip: 'Your legs do the pushing. Keep your knees still, and roll your hips with your lower belly.',
    easier: 'Step your heels further from the wall, and bend your knees a little more.',
    description:
      'Seen from the side, a woman leans back on a wall with her knees slightly bent and tucks her hips under until her lower back touches it.',
  },
  'standing-hip-flexor': {
    name: 'Standing front of hip stretch',
    steps: [
      'Stand side-on to the wall, with your {{other}} hand on it.',
      'Step your {{side}} foot back, keeping its heel lifted.',
      'Bend both knees and tuck your tailbone under.',
      'Stay tall here, shoulders above your hips.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel the front of your {{side}} hip open.',
    breath: 'Gently squeeze your bottom each time you breathe out.',
    slip: 'Your lower back arches and the stretch vanishes. Shorten your step, and tuck under again.',
    easier: 'Take half a step back, and keep your knees almost straight.',
    description:
      'With one hand on a wall beside her, a woman stands upright in a short lunge, her {{side}} foot behind with its heel raised.',
  },
  'standing-hamstring': {
    name: 'Standing hamstring stretch',
    steps: [
      'Stand beside the wall, steadying yourself with your {{other}} hand.',
      'Set your {{side}} heel forwards, toes up.',
      'Bend your {{other}} knee and tip forwards from your hips.',
      'Hold here, with your tailbone reaching back.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it behind your {{side}} thigh.',
    breath: 'Breathe in to lengthen, and out to sit back.',
    slip: 'You reach for your toes and your back curls. Rest your free hand on your thigh, and lead with your chest.',
    easier: 'Put your front foot flat, and let that knee bend slightly.',
    caution: {
      written:
        'If you have osteoporosis, tip only a little, and do not let your back round.',
      spoken: 'With osteoporosis, tip only a little.',
    },
    description:
      'With one hand on a wall beside her, a woman rests her {{side}} heel in front with the leg straight, bends her other knee and leans forwards.',
  },
  'outer-hip-stretch': {
    name: 'Crossed-leg outer hip stretch',
    steps: [
      'Stand side-on, with your {{side}} hand on the wall.',
      'Cross your {{side}} foot behind your {{other}}.',
      'Let your {{side}} hip sink towards the wall.',
      'Stay in this curve, both feet grounded.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it down your outer {{side}} hip.',
    breath: 'Breathe into your waist, and let the hip drift.',
    slip: 'Your bottom slides backwards. Move straight sideways, as if between two panes of glass.',
    easier: 'Leave your feet side by side, and just ease your hip across.',
    caution: {
      written:
        'Crossing your legs can stir up pelvic pain. If you have it, keep your feet side by side and the lean small.',
      spoken: 'With pelvic pain, leave your legs uncrossed.',
    },
    description:
      'A woman stands with her {{side}} hand on a wall and her {{side}} leg crossed behind the other, pushing her hip sideways towards the wall.',
  },
  'wall-calf-stretch': {
    name: 'Wall calf stretch',
    steps: [
      'Stand facing the wall and rest both hands on it.',
      'Take a long step back with your {{side}} foot.',
      'Bend your front knee, keeping the back leg straight.',
      'Hold here, pressing your back heel down.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it high in your {{side}} calf.',
    breath: 'Imagine each breath out travelling down into your heel.',
    slip: 'Your back foot turns outwards. Point all ten toes at the wall.',
    easier: 'Shorten the step until your heel rests down with ease.',
    description:
      'Seen from the side, a woman leans on a wall with both hands, her front knee bent and her {{side}} leg straight out behind, heel down.',
  },
  'bent-knee-calf': {
    name: 'Bent-knee calf stretch',
    steps: [
      'Stand close to the wall, facing it, with both palms on it.',
      'Slide your {{side}} foot half a step back.',
      'Bend both knees, as if starting to sit.',
      'Stay low, with both heels on the floor.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it just above your {{side}} heel.',
    breath: 'Breathe steadily, sinking a fraction as the air leaves.',
    slip: 'Your back heel peels up. Bring that foot closer, and sink straight down.',
    easier: 'Bend less, and lean more on your hands.',
    description:
      'Seen from the side, a woman stands upright with her hands on a wall, her {{side}} foot a short step back and both knees bent.',
  },
  'wall-sole-stretch': {
    name: 'Toes up the wall',
    steps: [
      'Face the wall, half a step away, and hold it for balance.',
      'Prop your {{side}} toes up the wall, heel down.',
      'Ease that knee towards the wall.',
      'Wait here while your sole lengthens.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it under your {{side}} foot.',
    breath: 'Unclench your toes each time you breathe out.',
    slip: 'Your heel slides away from the wall. Plant it close, and move only your knee.',
    easier: 'Prop your toes lower, and leave your knee where it is.',
    description:
      'A woman’s {{side}} heel is on the floor with her toes bent up against a wall, and her knee eases towards it.',
  },
};
