/** Neck movements, done standing or on a chair. */
import type { MovementWords } from '../../../types/movement';

export const neck: Record<string, MovementWords> = {
  'ear-to-shoulder': {
    name: 'Ear to shoulder',
    steps: [
      'Grow tall and let both arms hang.',
      'Tip your {{other}} ear towards your {{other}} shoulder.',
      'Reach your {{side}} fingertips down and a little out.',
      'Hold here, and let your jaw go soft.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it down the {{side}} side of your neck.',
    breath: 'With each breath out, let your {{side}} shoulder sink.',
    slip: 'Your {{other}} shoulder creeps up to meet your ear. Leave it low, and move only your head.',
    easier: 'Tip halfway, and let your {{side}} arm simply hang.',
    caution: {
      written:
        'If tipping your head makes you dizzy, or your arm tingles, come slowly upright and stop.',
      spoken: 'Come upright if you feel dizzy.',
    },
    description:
      'A woman faces forwards with her head tipped towards her {{other}} shoulder, while her {{side}} arm reaches down and slightly out.',
  },
  'neck-turn': {
    name: 'Slow neck turn',
    steps: [
      'Look straight ahead, chin level and arms resting.',
      'Slowly turn to look over your {{side}} shoulder.',
      'Bring your face smoothly back to the front.',
    ],
    feel: 'Feel an easy turn through your neck.',
    breath: 'Breathe out to look round, and in to come back.',
    slip: 'Your chest tries to follow your head. Keep both shoulders facing the front.',
    easier: 'Turn only as far as the corner of the room.',
    caution: {
      written:
        'Turning your head can bring on dizziness. Keep your eyes open, go slowly, and stop if the room seems to move.',
      spoken: 'Stop if turning makes you dizzy.',
    },
    description:
      'With her shoulders still and her chin level, a woman turns her head to look over her {{side}} shoulder, then faces the front again.',
  },
  'chin-tuck': {
    name: 'Chin tuck',
    steps: [
      'Look ahead and rest two fingertips on your chin.',
      'Glide your head back, away from your fingers.',
      'Ease forwards to meet them.',
    ],
    feel: 'Feel the back of your neck grow long.',
    breath: 'Breathe out as your head glides back.',
    slip: 'It is easy to nod instead. Keep your eyes level, and slide your head like a drawer closing.',
    easier: 'Glide back just a finger’s width.',
    caution: {
      written:
        'Keep the glide light. If you feel dizzy or light-headed, let it go and rest.',
      spoken: 'Rest if you feel dizzy.',
    },
    description:
      'Seen from the side, a woman holds her fingertips at her chin and slides her head straight back from them, her eyes level.',
  },
  'chin-to-chest': {
    name: 'Chin to chest',
    steps: [
      'Lift your chest a little, with your arms at ease.',
      'Nod, and lower your chin towards your chest.',
      'Stay here, letting your head hang softly.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it down the back of your neck.',
    breath: 'Breathe slowly into the space between your shoulder blades.',
    slip: 'Your upper back slumps along with your head. Keep your chest lifted, so that only your neck curves.',
    easier: 'Make it a small nod, and look at the floor a few steps ahead.',
    caution: {
      written:
        'If looking down makes you dizzy, lift your head slowly and leave this one for today.',
      spoken: 'If you feel dizzy, lift your head slowly.',
    },
    description:
      'Seen from the side, a woman keeps her back upright and her arms down, and bows her head until her chin nears her chest.',
  },
  'diagonal-neck-stretch': {
    name: 'Diagonal neck stretch',
    steps: [
      'Tuck your {{side}} hand behind your back.',
      'Turn and look down towards your {{other}} armpit.',
      'Lay your {{other}} hand on top of your head.',
      'Rest here, without pulling at all.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it behind your neck, on the {{side}}.',
    breath: 'Breathe out long, letting your shoulder blade slide down.',
    slip: 'Your top hand starts to tug. It only needs to lie there.',
    easier: 'Leave both arms down, and just turn and nod.',
    caution: {
      written:
        'Turning and nodding together can make some people dizzy. If it does, take your hand away and come up slowly.',
      spoken: 'Come up slowly if you feel dizzy.',
    },
    description:
      'A woman looks down towards her {{other}} armpit, with her {{other}} hand resting on her head and her {{side}} hand behind her back.',
  },
  'neck-half-circles': {
    name: 'Neck half circles',
    steps: [
      'Relax your shoulders and let your chin sink towards your chest.',
      'Roll towards your left shoulder.',
      'Sweep down through the middle.',
      'Roll towards your right shoulder.',
      'Bring your chin back down.',
    ],
    feel: 'Feel the stretch travel around your neck.',
    breath: 'Breathe in at each shoulder, and out through the middle.',
    slip: 'Your head carries on round to the back. Stay in front, as if tracing a necklace with your chin.',
    easier: 'Trace a shorter curve, from one collarbone to the other.',
    caution: {
      written:
        'Rolling your head can leave you dizzy. Keep your eyes open, and stop with your head upright if it does.',
      spoken: 'Stop rolling if you feel dizzy.',
    },
    description:
      'A woman rolls her lowered head in a half circle across her chest, from one shoulder to the other.',
  },
  'front-neck-stretch': {
    name: 'Front of neck stretch',
    steps: [
      'Stack both hands just below your {{side}} collarbone.',
      'Lift your chin up and away to the {{other}}.',
      'Hold here, with your lips lightly closed.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it from your {{side}} jaw to your collarbone.',
    breath: 'Breathe through your nose, lifting your chest into your hands.',
    slip: 'Your head drops backwards. Think of reaching your chin up, with the back of your neck still long.',
    easier: 'Raise your gaze only to where the wall meets the ceiling.',
    caution: {
      written:
        'Looking up can bring on dizziness. Keep the lift small, and bring your head level at once if you feel unsteady.',
      spoken: 'Lower your chin if you feel dizzy.',
    },
    description:
      'A woman rests both hands below her {{side}} collarbone and lifts her chin up and towards the {{other}}.',
  },
  'side-neck-press': {
    name: 'Side neck press',
    steps: [
      'Place your {{side}} palm just above your {{side}} ear.',
      'Press head and hand gently together, staying upright.',
      'Let the pressure go.',
    ],
    feel: 'Feel the {{side}} side of your neck working.',
    breath: 'Breathe out all through the press, never holding your breath.',
    slip: 'Your head wins and tips sideways. Match it with your hand, so that neither moves.',
    easier: 'Press with two fingertips instead of your palm.',
    caution: {
      written:
        'A light press is plenty. Stop if it makes you dizzy or gives you a headache.',
      spoken: 'Press lightly, and stop if dizzy.',
    },
    description:
      'A woman holds her {{side}} palm against the side of her head, elbow out wide, and presses into it with her head upright.',
  },
};
