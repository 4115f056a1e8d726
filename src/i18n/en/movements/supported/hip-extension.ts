import type { MovementText } from '../../../../types/movement';

export const hipExtension: MovementText = {
  name: 'Supported back leg lift',
  steps: [
    'Stand facing {{support}}, holding with both hands.',
    'Lift your straight {{side}} leg back a little.',
    'Bring that foot back down.',
  ],
  feel: 'Feel the {{side}} side of your bottom working.',
  breath: 'Breathe out as your leg goes back.',
  slip: 'Your lower back arches. Firm your belly, and lift no more than a hand’s length.',
  easier: 'Slide your toes a short way back along the floor, and squeeze there.',
  description:
    'Seen from the side, a woman holds a {{prop}} with both hands and lifts her straight {{side}} leg a little way behind her.',
  gentler: {
    steps: {
      1: 'Stand holding {{support}} with both hands, feet hip-width.',
      2: 'Slide your {{side}} toes back slightly, and squeeze.',
      3: 'Slide that foot in again.',
    },
    breath: 'Breathe out as you slide and squeeze.',
    slip: 'Your hip turns out as the foot goes back. Keep both hips facing the {{prop}}.',
    description:
      'Seen from the side, a woman holds a {{prop}} with both hands and slides her {{side}} toes a short way back along the floor.',
  },
  cautions: {
    pregnant: 'Stay tall, without arching your lower back.',
    pelvic_pain: 'Slide rather than lift, keeping your hips level.',
    hip_replacement: 'Slide back a short way, knee facing forwards.',
    balance: 'Both hands hold, and both feet stay down.',
    dizziness: 'Look ahead, and keep hold throughout.',
  },
  desk: {
    steps: { 1: 'Push your chair clear, then stand and hold your desk with both hands.' },
    gentler: { steps: { 1: 'Stand clear of your chair, and hold your desk.' } },
  },
};
