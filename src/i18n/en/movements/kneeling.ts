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
};
