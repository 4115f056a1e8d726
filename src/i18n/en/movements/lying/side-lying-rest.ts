import type { MovementText } from '../../../../types/movement';

export const sideLyingRest: MovementText = {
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
  gentler: {
    steps: {
      1: 'Lie on your side, hugging a pillow, others under head and top knee.',
      2: 'Take an easy breath, without filling right up.',
      3: 'Let it go, and let the pillows carry you.',
    },
    breath: 'Let your breath keep its own everyday pace.',
    description:
      'A woman rests on her side with her knees slightly bent, hugging a pillow, with others under her head and between her knees.',
  },
  cautions: {
    hip_replacement: 'Knees only slightly bent, with the pillow between.',
    shoulders: 'Your more comfortable shoulder goes underneath.',
    dizziness: 'Breathe lightly, with your head quite still.',
  },
};
