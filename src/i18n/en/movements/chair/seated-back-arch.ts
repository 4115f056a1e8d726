import type { MovementText } from '../../../../types/movement';

export const seatedBackArch: MovementText = {
  name: 'Seated upper back arch',
  steps: [
    'Sit right back in the chair, hands cradling your head, elbows wide.',
    'Lift your chest and arch over the backrest.',
    'Bring yourself gently upright.',
  ],
  feel: 'Feel your upper back bend and chest open.',
  breath: 'Take a full breath in as you arch.',
  slip: 'You pull on your head, or let it fall back. Let it lie in your hands, in line with your back.',
  easier: 'Fold your arms low, keep looking ahead and lift your chest just a little.',
  description:
    'A seated woman with her hands behind her head and her elbows wide leans her upper back over the top of the chair.',
  gentler: {
    steps: {
      1: 'Sit right back in the chair, with your arms loosely folded.',
      2: 'Eyes ahead, lift your chest a little.',
      3: 'Let it settle, staying tall.',
    },
    breath: 'Take an easy breath in as your chest lifts.',
    slip: 'Your chin lifts instead of your chest. Keep your gaze level, and your lower back supported.',
    description:
      'A seated woman with her arms loosely folded looks ahead and lifts her chest a little against the backrest.',
  },
  cautions: {
    pregnant: 'Keep your lower back resting on the chair.',
    recent_birth: 'Arch only a little, without stretching your belly.',
    bones: 'Lift upwards, without bending over the backrest.',
    shoulders: 'Keep your arms folded low, elbows relaxed.',
    dizziness: 'Look straight ahead, without tipping your head back.',
  },
};
