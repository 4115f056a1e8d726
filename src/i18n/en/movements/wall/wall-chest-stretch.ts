import type { MovementText } from '../../../../types/movement';

export const wallChestStretch: MovementText = {
  name: 'Wall chest stretch',
  steps: [
    'Stand side-on, with the wall in reach on your {{side}}.',
    'Place your {{side}} palm on it, behind you, shoulder high.',
    'Turn your chest slowly away to the {{other}}.',
    'Stay here, keeping that elbow slightly soft.',
    'Turn back to the front first, then lower your arm.',
  ],
  feel: 'Feel it across your chest, on the {{side}}.',
  breath: 'Breathe into the space beneath your {{side}} collarbone.',
  slip: 'Your {{side}} shoulder rolls forwards. Draw it back and down before you turn.',
  easier: 'Rest a loose fist on the wall at waist height, and turn less.',
  description:
    'A woman stands beside a wall with her {{side}} palm on it, a little behind her at shoulder height, and turns her chest away.',
  gentler: {
    steps: {
      2: 'Rest your {{side}} fist on it, low and slightly behind.',
      3: 'Turn your chest a little to the {{other}}.',
      5: 'Face the front again, and let your hand leave the wall.',
    },
    description:
      'A woman stands beside a wall with her loose {{side}} fist on it at waist height, and turns her chest a little away.',
  },
  cautions: {
    wrists: 'Touch the wall lightly, without bending your wrist.',
    shoulders: 'Keep your hand low, and turn without forcing.',
  },
};
