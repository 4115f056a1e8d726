/** Kneeling movements. */
import type { MovementWords } from '../../../types/movement';

export const kneeling: Record<string, MovementWords> = {
  'cat-cow': {
    name: 'Cat-cow',
    steps: [
      'Come onto hands and knees, wrists under shoulders and knees under hips.',
      'Breathe in, dipping your belly and looking ahead.',
      'Breathe out, rounding your back to the ceiling.',
      'Let your back level.',
    ],
    feel: 'Feel a wave from your tailbone to your neck.',
    breath: 'Move at the speed of your breath.',
    slip: 'Your elbows bend and your chest sinks. Keep your arms long, and let your back do the moving.',
    easier: 'Make the wave smaller, with your eyes on the floor.',
    caution: {
      written:
        'Cushion sore knees, and come onto your fists or forearms if your wrists hurt. With osteoporosis, round only slightly.',
      spoken: 'Go gently with sore wrists, knees or osteoporosis.',
    },
    description:
      'Seen from the side, a woman on hands and knees lets her back dip with her head lifted, then rounds it upwards with her head down.',
  },
  'childs-pose': {
    name: 'Child’s pose',
    steps: [
      'Start on all fours, with your big toes touching.',
      'Sink your hips back onto your heels.',
      'Slide your hands forwards and lower your forehead.',
      'Rest here, and let the floor hold you.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel your lower back widen and lengthen.',
    breath: 'Breathe into your back ribs, and settle as they empty.',
    slip: 'You strain to get your head down. Bring the floor to you, with a cushion or stacked fists.',
    easier: 'Tuck a pillow between your bottom and your heels.',
    caution: {
      written:
        'If your knees are sore, keep your hips high. With osteoporosis, rest your chest on pillows so that your back does not round deeply.',
      spoken: 'Stay higher with sore knees or osteoporosis.',
    },
    description:
      'Seen from the side, a woman kneels with her hips on her heels, her forehead down and her arms stretched along the floor.',
  },
  'childs-pose-side': {
    name: 'Child’s pose side reach',
    steps: [
      'Kneel, sit on your heels and fold forwards, arms long.',
      'Walk both hands over to the {{other}}.',
      'Stay here, drawing your {{side}} hip back.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it from your {{side}} armpit to your hip.',
    breath: 'Fill your {{side}} ribs with air, then let them soften.',
    slip: 'Your hips lift and follow your hands. Leave them anchored over your heels.',
    easier: 'Stay up on your forearms, and walk only a little way round.',
    caution: {
      written:
        'Put a pillow behind sore knees. If you have osteoporosis, stay up on your forearms with a long back.',
      spoken: 'With sore knees or osteoporosis, stay higher.',
    },
    description:
      'A woman kneels folded over her thighs, with both arms reaching along the floor to the {{other}}, so that her {{side}} side curves open.',
  },
  'thread-the-needle': {
    name: 'Thread the needle',
    steps: [
      'Begin on hands and knees, with your back level.',
      'Slide your {{side}} arm under your {{other}}, palm up.',
      'Lower that shoulder and ear to the floor.',
      'Rest here, with your hips above your knees.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it around your {{side}} shoulder blade.',
    breath: 'As you breathe out, let your arm slide further through.',
    slip: 'You lean on your head. Press into your {{other}} hand, so that your neck stays light.',
    easier: 'Put a pillow under your shoulder and head.',
    caution: {
      written:
        'With osteoporosis, thread only partway and keep your shoulder off the floor. Pad sore knees, and lean on your forearm if your wrist hurts.',
      spoken: 'Take care with osteoporosis, sore wrists or knees.',
    },
    description:
      'A woman kneels with her hips high and her {{side}} shoulder on the floor, that arm threaded beneath her chest and out the other side.',
  },
  'puppy-stretch': {
    name: 'Puppy stretch',
    steps: [
      'Kneel on all fours, with your hips right above your knees.',
      'Walk your hands far out in front.',
      'Melt your chest down, leaving your hips high.',
      'Stay here, with your forehead near the floor.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it under your arms and upper back.',
    breath: 'Let your chest sink each time you breathe out.',
    slip: 'Your hips travel forwards with your hands. Keep your thighs upright, like table legs.',
    easier: 'Rest on your forearms, with a cushion under your forehead.',
    caution: {
      written:
        'If your knees are sore, kneel on a folded blanket, or do this stretch standing with your hands on a wall.',
      spoken: 'Put a blanket under sore knees.',
    },
    description:
      'Seen from the side, a woman kneels with her hips high above her knees, her chest low and both arms stretched forwards on the floor.',
  },
  'bird-dog': {
    name: 'Bird dog',
    steps: [
      'Get onto hands and knees, and look at the floor.',
      'Reach your {{side}} leg back, {{other}} arm forwards.',
      'Bring both down together.',
    ],
    feel: 'Feel your back, belly and {{side}} hip working.',
    breath: 'Breathe out as you reach, and in as you lower.',
    slip: 'One hip tips up with the leg. Reach long and low, as if balancing a cup on your back.',
    easier: 'Keep both hands down, and move only your leg.',
    caution: {
      written:
        'One wrist and one knee carry you here. If either is sore, pad it well and keep both hands on the floor.',
      spoken: 'With sore wrists or knees, add padding.',
    },
    description:
      'Seen from the side, a woman on all fours stretches her {{side}} leg behind her and her {{other}} arm ahead, both level with her back.',
  },
  'low-lunge': {
    name: 'Low lunge',
    steps: [
      'Kneel upright, with your knees a little apart.',
      'Step your {{other}} foot forwards, hands on that thigh.',
      'Tuck your tailbone and glide your hips forwards.',
      'Hold here, lifting up through your chest.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it where your {{side}} thigh meets your hip.',
    breath: 'Breathe in to lift, and out to settle your hips.',
    slip: 'You sink into your lower back. Tuck under first, and you will not need to go far.',
    easier: 'Take a shorter step, and hold on to something steady.',
    caution: {
      written:
        'Fold a blanket under your back knee if it is sore. With pelvic pain, keep the step short or leave this one out.',
      spoken: 'Pad sore knees. With pelvic pain, step short.',
    },
    description:
      'Seen from the side, a woman kneels on her {{side}} knee with her other foot planted ahead, her body upright and her hips pressing forwards.',
  },
  'kneeling-hamstring': {
    name: 'Kneeling hamstring stretch',
    steps: [
      'Kneel up, with your {{side}} foot planted in front.',
      'Draw your hips back until that leg straightens.',
      'Toes up, tip forwards with hands on your thigh.',
      'Stay here, with your back long.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it from your {{side}} knee to your bottom.',
    breath: 'Let your front leg relax with each breath out.',
    slip: 'You sit all the way back on your heel. Keep your hips above the knee that is down.',
    easier: 'Leave your front knee bent, and keep a hand on something steady.',
    caution: {
      written:
        'Cushion your lower knee if it is sore. If you have osteoporosis, stay nearly upright and do not round your back.',
      spoken: 'Pad sore knees. With osteoporosis, stay upright.',
    },
    description:
      'Seen from the side, a woman kneels on one knee with her {{side}} leg straight in front, toes up, and leans over it.',
  },
  'inner-thigh-rock': {
    name: 'Inner thigh rock back',
    steps: [
      'On all fours, stretch your {{side}} leg out sideways.',
      'Rock your hips back towards your heel.',
      'Glide forwards over your hands again.',
    ],
    feel: 'Feel it inside your {{side}} thigh.',
    breath: 'Breathe out to rock back, and in to come forwards.',
    slip: 'Your back rounds as you go further. Stop where it can still stay flat.',
    easier: 'Bring the straight leg in a little, and rock halfway.',
    caution: {
      written:
        'Leave this one out if you have pelvic pain. Pad a sore knee, and come down onto your forearms if your wrists hurt.',
      spoken: 'Skip with pelvic, wrist or knee pain.',
    },
    description:
      'A woman on hands and one knee has her {{side}} leg straight out to the side, and rocks her hips backwards and forwards.',
  },
  'kneeling-toe-stretch': {
    name: 'Kneeling toe stretch',
    steps: [
      'Kneel up tall and tuck all your toes under.',
      'Sit slowly back on your heels, hands on your thighs.',
      'Stay as long as it feels kind.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it through your toes and both soles.',
    breath: 'This one is strong, so breathe out long and slow.',
    slip: 'Your little toes get left out. Reach back and tuck them under too.',
    easier: 'Lean forwards and put your hands on the floor.',
    caution: {
      written:
        'This bends your knees deeply. If they are sore, stay up high, or stretch your soles on a chair instead.',
      spoken: 'Stay up high if your knees are sore.',
    },
    description:
      'Seen from the side, a woman sits upright on her heels with her toes tucked under and her hands on her thighs.',
  },
};
