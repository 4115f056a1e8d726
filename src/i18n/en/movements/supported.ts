/** Standing movements with a chair for support. */
import type { MovementWords } from '../../../types/movement';

export const supported: Record<string, MovementWords> = {
  'side-lunge-stretch': {
    name: 'Side lunge stretch',
    steps: [
      'Hold the chair back with both hands, feet wide apart.',
      'Bend your {{other}} knee and shift your hips that way.',
      'Hold here, with your {{side}} leg long and straight.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it along your {{side}} inner thigh.',
    breath: 'Let your breath settle, and your inner thigh with it.',
    slip: 'Your bent knee falls inwards. Sit back a little, and point it over your toes.',
    easier: 'Bring your feet closer together, and stay higher.',
    caution: {
      written:
        'A wide stance can stir up pelvic pain, so keep your feet closer if you have it. Bend only a little on a sore knee.',
      spoken: 'Stay narrow with pelvic or knee pain.',
    },
    description:
      'A woman holds a chair back with her feet wide apart. Her {{other}} knee is bent and her {{side}} leg stretches straight out to the side.',
  },
  'leg-swings': {
    name: 'Supported leg swings',
    steps: [
      'Stand beside the chair, with your {{other}} hand on its back.',
      'Swing your {{side}} leg forwards.',
      'Then behind you.',
      'And down.',
    ],
    feel: 'Feel your {{side}} hip swing freely.',
    breath: 'Let your breath swing as easily as your leg.',
    slip: 'Your body rocks to send the leg higher. Stay tall, and keep the swing low.',
    easier: 'Let your toes brush the floor the whole way.',
    caution: {
      written:
        'Standing on one leg can make pelvic pain worse. If you have it, keep your toes on the floor or leave this one out.',
      spoken: 'With pelvic pain, keep your toes down.',
    },
    description:
      'Seen from the side, a woman holds a chair with one hand and swings her {{side}} leg forwards and backwards.',
  },
  'hip-abduction': {
    name: 'Supported standing hip abduction',
    steps: [
      'Stand side-on, holding the chair back with your {{other}} hand.',
      'Lift your {{side}} leg out to the side.',
      'Lower it with control.',
    ],
    feel: 'Feel your outer {{side}} hip working.',
    breath: 'Breathe out to lift the leg, and in to lower.',
    slip: 'You lean towards the chair to get higher. Stay upright, with your toes facing forwards.',
    easier: 'Tap your toes out to the side instead of lifting.',
    caution: {
      written:
        'Here you stand on one leg and take the other wide. Leave it out if you have pelvic pain.',
      spoken: 'Skip this if you have pelvic pain.',
    },
    description:
      'A woman faces forwards, holding a chair with her {{other}} hand, and lifts her straight {{side}} leg out sideways.',
  },
  'hip-extension': {
    name: 'Supported back leg lift',
    steps: [
      'Stand behind the chair and hold it with both hands.',
      'Lift your straight {{side}} leg behind you.',
      'Bring that foot back down.',
    ],
    feel: 'Feel the {{side}} side of your bottom working.',
    breath: 'Breathe out to lift, and in as your foot returns.',
    slip: 'Your lower back arches. Firm your belly, and lift no more than a hand’s length.',
    easier: 'Slide your toes back along the floor, and squeeze there.',
    caution: {
      written:
        'If you have pelvic pain, standing on one leg may stir it up. Slide your foot back without lifting it.',
      spoken: 'With pelvic pain, slide your foot instead.',
    },
    description:
      'Seen from the side, a woman holds a chair back with both hands and lifts her straight {{side}} leg a little way behind her.',
  },
  'slow-march': {
    name: 'Slow march',
    steps: [
      'Stand tall next to the chair, one hand on its back.',
      'Lift your left knee.',
      'Set it down.',
      'Lift your right knee.',
      'And lower it softly.',
    ],
    feel: 'Feel your hips and thighs waking up.',
    breath: 'Breathe out as each knee rises.',
    slip: 'You lean back as your knee comes up. Stay tall, and lift it less.',
    easier: 'Peel up one heel at a time, leaving your toes on the floor.',
    caution: {
      written:
        'Each step puts you on one leg. If you have pelvic pain, lift only your heels.',
      spoken: 'With pelvic pain, lift only your heels.',
    },
    description:
      'With one hand on a chair, a woman marches slowly on the spot, lifting each bent knee in front of her in turn.',
  },
  'standing-quad': {
    name: 'Standing thigh stretch',
    steps: [
      'Stand and grip the chair back with your {{other}} hand.',
      'Bring your {{side}} heel up towards your bottom.',
      'Catch that ankle with your {{side}} hand.',
      'Hold here, with your knee pointing at the floor.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it down the front of your {{side}} thigh.',
    breath: 'Tuck your tailbone a little as you breathe out.',
    slip: 'Your bent knee drifts out to the side. Keep your knees close, even if your heel moves away.',
    easier: 'Hold your trouser leg, or a towel looped around your ankle.',
    caution: {
      written:
        'If pelvic pain makes standing on one leg uncomfortable, do this stretch lying on your side, or leave it out.',
      spoken: 'With pelvic pain, leave this one out.',
    },
    description:
      'Seen from the side, a woman holds a chair and stands on one leg, holding her {{side}} ankle behind her with the knee pointing down.',
  },
  'heel-raises': {
    name: 'Heel raises',
    steps: [
      'Stand behind the chair, hands resting on it, feet under your hips.',
      'Rise onto the balls of your feet.',
      'Lower your heels without a sound.',
    ],
    feel: 'Feel your calves and arches working.',
    breath: 'Breathe out going up, and in coming down.',
    slip: 'Your ankles roll outwards at the top. Press down through your big toes.',
    easier: 'Lift just a little, or do it sitting down.',
    description:
      'Seen from the side, a woman holds a chair back and rises straight up onto the balls of both feet.',
  },
  'mini-squat': {
    name: 'Mini squat',
    steps: [
      'Face the chair back and hold it, feet as wide as your shoulders.',
      'Bend your knees and sit back slightly.',
      'Push the floor away to stand.',
    ],
    feel: 'Feel your thighs and bottom working.',
    breath: 'Breathe in as you sink, and out as you rise.',
    slip: 'Your knees knock inwards. Keep each one in line with its middle toes.',
    easier: 'Dip only a few centimetres.',
    caution: {
      written:
        'If your knees are sore, keep the dip shallow and send your hips well back.',
      spoken: 'Keep it shallow if your knees are sore.',
    },
    description:
      'Seen from the side, a woman holds a chair back with both hands and bends her knees into a shallow squat, heels down.',
  },
  'heel-toe-rock': {
    name: 'Heel to toe rock',
    steps: [
      'Stand with both feet flat and both hands on the chair back.',
      'Rock forwards, lifting your heels.',
      'Rock back and lift your toes.',
      'Settle onto flat feet.',
    ],
    feel: 'Feel it roll through your soles and shins.',
    breath: 'Breathe in rocking forwards, and out rocking back.',
    slip: 'Your bottom pokes out as your toes lift. Stay tall, and let your ankles do the rocking.',
    easier: 'Sit down and rock your feet from there.',
    description:
      'Holding a chair back, a standing woman rocks from the balls of her feet back onto her heels, with her toes lifted.',
  },
  'tandem-stand': {
    name: 'Heel-to-toe stand',
    steps: [
      'Stand side-on to the chair, with one hand holding it.',
      'Place your {{side}} foot directly in front, heel to toe.',
      'Balance here, standing tall and looking ahead.',
      'Step back, so your feet are side by side.',
    ],
    feel: 'Feel your feet and ankles making small corrections.',
    breath: 'Let your breath stay slow while your ankles work.',
    slip: 'You look down at your feet. Pick a spot at eye level, and stand evenly on both legs.',
    easier: 'Take half a step forwards, with a gap between your feet.',
    description:
      'With one hand on a chair, a woman stands with her {{side}} foot directly in front of the other, heel touching toes.',
  },
  'one-leg-balance': {
    name: 'Supported one-leg balance',
    steps: [
      'Stand by the chair, your {{other}} hand holding its back.',
      'Stand on your {{side}} leg, lifting the other foot.',
      'Float your free arm out sideways.',
      'Balance here, with your eyes on one spot.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel your {{side}} foot and hip steadying you.',
    breath: 'Keep breathing through the wobbles. They are part of it.',
    slip: 'Your standing knee locks. Keep it soft, and spread your toes.',
    easier: 'Leave the toes of your lifted foot touching the floor.',
    caution: {
      written:
        'Keep your eyes open and your hand on the chair. If you have pelvic pain, stay on both feet, one just ahead of the other.',
      spoken: 'With pelvic pain, keep both feet down.',
    },
    description:
      'A woman balances on her {{side}} leg with her other foot lifted, one hand on a chair and her free arm out to the side.',
  },
};
