import type { MovementText } from '../../../../types/movement';

export const chestOpener: MovementText = {
  name: 'Chest opener',
  steps: [
    'Leave room behind you, and link your fingers at your lower back.',
    'Roll your shoulders back and straighten your arms.',
    'Lift your hands a little away from your back.',
    'Stay here, broad across your collarbones.',
    'Lower your hands, and let your elbows soften.',
  ],
  feel: 'Feel it across your chest and shoulders.',
  breath: 'Fill the very top of your chest with each breath.',
  slip: 'Your lower back arches to lift your hands higher. Keep your ribs over your hips and your hands low.',
  easier: 'Leave your hands unlinked, and open your arms low by your sides.',
  description:
    'Seen from the side, a woman clasps her hands behind her back and lifts her straight arms away from it, her chest open.',
  gentler: {
    steps: {
      1: 'Plant your feet apart, and let your arms hang, hands loose.',
      2: 'Roll your shoulders back, turning your palms forwards.',
      3: 'Ease both arms a little way back.',
      4: 'Stay here, chest broad and eyes ahead.',
      5: 'Let your arms drift back to your sides.',
    },
    slip: 'Your ribs push forwards as your arms go back. Keep them over your hips, and move less.',
    breath: 'Let easy breaths widen your chest.',
    description:
      'A woman holds her arms low and a little behind her, with her hands apart, her palms forwards and her chest open.',
  },
  cautions: {
    wrists: 'Leave your hands apart and your wrists straight.',
    balance: 'Look straight ahead as your chest opens.',
  },
};
