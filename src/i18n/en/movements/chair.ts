/** Movements on a chair. */
import type { MovementWords } from '../../../types/movement';

export const chair: Record<string, MovementWords> = {
  'sit-to-stand': {
    name: 'Sit-to-stand',
    steps: [
      'Sit near the chair’s front edge, feet drawn back, arms reaching forwards.',
      'Lean well forwards.',
      'Push up to standing.',
      'Sit back down slowly.',
    ],
    feel: 'Feel your thighs and bottom lift you.',
    breath: 'Breathe out as you rise, and in as you sit.',
    slip: 'You drop the last little way. Reach your hips back, and land as if on a box of eggs.',
    easier: 'Push off with your hands, or raise the seat with a firm cushion.',
    caution: {
      written:
        'If your knees are sore, use a higher seat and help with your hands. Set the chair where it cannot slide.',
      spoken: 'With sore knees, help with your hands.',
    },
    description:
      'Seen from the side, a woman leans forwards from a chair with her arms out in front, stands up fully, and sits down again.',
  },
  'seated-march': {
    name: 'Seated march',
    steps: [
      'Sit tall, away from the backrest, holding the sides of the seat.',
      'Raise your left knee.',
      'Lower it again.',
      'Raise your right knee.',
      'Place it down softly.',
    ],
    feel: 'Feel the fronts of your hips warming.',
    breath: 'Keep an even breath, as on an easy walk.',
    slip: 'You sink backwards as each knee rises. Keep your shoulders above your hips, and lift less.',
    easier: 'Lift only your heels, one after the other.',
    description:
      'A woman sits tall on a chair, holding its sides, and lifts one bent knee and then the other.',
  },
  'seated-cat-cow': {
    name: 'Seated cat-cow',
    steps: [
      'Sit forwards on the chair, with your hands on your knees.',
      'Breathe in, arching your back and lifting your chest.',
      'Breathe out, rounding your back and looking down.',
      'Come back to upright.',
    ],
    feel: 'Feel your whole back curl and uncurl.',
    breath: 'Let each breath last as long as its curve.',
    slip: 'Only your head moves. Start each curve at your hips, and let your head arrive last.',
    easier: 'Keep looking ahead, and make both curves small.',
    caution: {
      written:
        'If you have osteoporosis, move between upright and a gentle arch, and leave out the rounding.',
      spoken: 'With osteoporosis, leave out the rounding.',
    },
    description:
      'Seen from the side, a woman on a chair with her hands on her knees arches her back and looks up, then rounds it and looks down.',
  },
  'seated-twist': {
    name: 'Seated twist',
    steps: [
      'Sit tall on the chair, with both feet flat.',
      'Bring your {{other}} hand to your {{side}} knee.',
      'Turn to the {{side}}, holding the seat behind you.',
      'Stay here, gazing softly past your shoulder.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it wind through your waist and ribs.',
    breath: 'Breathe in to grow taller, and out to ease round.',
    slip: 'Your arms haul you round. Turn only as far as you could without them.',
    easier: 'Cross your arms on your chest, and turn halfway.',
    caution: {
      written:
        'If you have osteoporosis, stop well short of your full turn, and do not pull with your hands.',
      spoken: 'With osteoporosis, turn only halfway.',
    },
    description:
      'A woman on a chair turns her chest and head to the {{side}}, with one hand on her opposite knee and the other on the seat behind her.',
  },
  'seated-back-arch': {
    name: 'Seated upper back arch',
    steps: [
      'Sit right back in the chair, hands cradling your head, elbows wide.',
      'Lift your chest and arch over the backrest.',
      'Bring yourself gently upright.',
    ],
    feel: 'Feel your upper back bend and chest open.',
    breath: 'Take a full breath in as you arch.',
    slip: 'You pull on your head, or let it fall back. Let it lie in your hands, in line with your back.',
    easier: 'Cross your arms on your chest, and lift it just a little.',
    description:
      'A seated woman with her hands behind her head and her elbows wide leans her upper back over the top of the chair.',
  },
  'seated-fold': {
    name: 'Seated forward fold',
    steps: [
      'Sit with your feet planted apart and your hands on your thighs.',
      'Lean forwards, sliding your hands down your shins.',
      'Let your back round and your head hang.',
      'Rest here, draped over your legs.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it spread across your lower back.',
    breath: 'Breathe into your back, and come up slowly afterwards.',
    slip: 'You hold your head up to look ahead. Let it go, and look under the chair.',
    easier: 'Stop with your forearms resting on your thighs.',
    caution: {
      written:
        'If you have osteoporosis, avoid folding this deeply. Rest your forearms on your thighs and keep your back long instead.',
      spoken: 'With osteoporosis, stay up on your forearms.',
    },
    description:
      'Seen from the side, a woman on a chair folds over her thighs, with her head hanging and her hands near her ankles.',
  },
  'seated-pelvic-rock': {
    name: 'Seated pelvic rock',
    steps: [
      'Perch on the front of the chair, with your hands on your hips.',
      'Roll your hips forwards, hollowing your back.',
      'Roll them back, tucking your tailbone under.',
      'Find the middle.',
    ],
    feel: 'Feel a small rocking low in your back.',
    breath: 'Breathe in to roll forwards, and out to roll back.',
    slip: 'Your whole body sways. Keep your shoulders still, as if tipping a bowl of water held in your hips.',
    easier: 'Sit on a folded towel, and make the rocking tiny.',
    description:
      'Seen from the side, a seated woman with her hands on her hips tips them forwards and backwards, while her head stays level.',
  },
  'pelvic-floor-lift': {
    name: 'Pelvic floor lift',
    steps: [
      'Sit tall, feet hip-width apart, with one hand low on your belly.',
      'Lift, as if stopping wind and wee.',
      'Let go completely, and feel everything soften.',
    ],
    feel: 'Feel a lift inside, then a full release.',
    breath: 'Breathe out to lift, and in to let go.',
    slip: 'Your bottom and thighs clench, or your breath stops. Keep them soft, as nothing moves on the outside.',
    easier: 'Lean on the backrest, and lift half as strongly.',
    description:
      'A woman sits tall and still on a chair, with one hand low on her belly. An arrow shows a lift inside her hips, then a release.',
  },
  'seated-figure-four': {
    name: 'Seated figure four',
    steps: [
      'Sit towards the chair’s front, feet below your knees.',
      'Lay your {{side}} ankle across your {{other}} thigh.',
      'Hands on your shin, tip forwards from your hips.',
      'Hold here, letting your {{side}} knee fall open.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it deep in your {{side}} hip.',
    breath: 'Breathe low and slow, and let the hip unclench.',
    slip: 'You push the top knee down. Let it find its own level, with your toes drawn back.',
    easier: 'Straighten your lower leg, and cross at the shin instead.',
    caution: {
      written:
        'Crossing one leg over can stir up pelvic pain. If you have it, cross only at the ankles or leave this one out.',
      spoken: 'With pelvic pain, cross only your ankles.',
    },
    description:
      'A woman on a chair rests her {{side}} ankle on her other thigh, knee out to the side, and leans forwards with a straight back.',
  },
  'seated-knee-hug': {
    name: 'Seated knee hug',
    steps: [
      'Sit well back in the chair, with both feet down.',
      'Lift your {{side}} knee into both hands.',
      'Draw it in towards your chest.',
      'Keep hugging, and sit up tall.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it in your {{side}} hip and lower back.',
    breath: 'Gather your knee a little closer as you breathe out.',
    slip: 'You curl down to meet your knee. Stay against the backrest, and bring the knee to you.',
    easier: 'Hold underneath your thigh, and lift it less.',
    description:
      'Seen from the side, a woman sits upright on a chair and hugs her {{side}} knee to her chest with both hands.',
  },
  'seated-hamstring': {
    name: 'Seated hamstring stretch',
    steps: [
      'Perch on the chair, hands on your {{other}} thigh.',
      'Straighten your {{side}} leg, heel down and toes up.',
      'Tip your chest forwards, keeping your back long.',
      'Stay where you first feel the stretch.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it along the back of your {{side}} leg.',
    breath: 'Take slow breaths, and wait for the tightness to ease.',
    slip: 'Your head dives towards your knee. Look at the floor beyond your toes.',
    easier: 'Keep a bend in your {{side}} knee, and let the foot relax.',
    caution: {
      written:
        'If you have osteoporosis, keep the lean small and your back straight, and do not reach for your foot.',
      spoken: 'With osteoporosis, keep the lean small.',
    },
    description:
      'Seen from the side, a woman on the edge of a chair leans towards her straight {{side}} leg, its heel on the floor and toes up.',
  },
  'seated-leg-straighten': {
    name: 'Seated leg straighten',
    steps: [
      'Sit back in the chair and hold the sides of the seat.',
      'Straighten your {{side}} leg out in front.',
      'Bend it slowly back down.',
    ],
    feel: 'Feel the top of your {{side}} thigh working.',
    breath: 'Breathe out to straighten, and in to bend.',
    slip: 'You slump backwards to raise the foot. Sit tall, and leave your thigh on the seat.',
    easier: 'Straighten partway, or slide your heel out along the floor.',
    description:
      'Seen from the side, a woman sits upright on a chair and raises her {{side}} foot until the leg points straight ahead.',
  },
  'seated-inner-thigh': {
    name: 'Seated inner thigh stretch',
    steps: [
      'Sit on the chair’s front edge, with a hand on each knee.',
      'Walk your feet wide, toes turned out.',
      'Lean in a little and ease your knees apart.',
      'Hold here, with your chest lifted.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it along both inner thighs.',
    breath: 'Breathe down into your belly, and let your thighs widen.',
    slip: 'Your knees roll in while your feet stay wide. Keep each knee above its ankle.',
    easier: 'Take your feet less wide, and stay upright.',
    caution: {
      written:
        'Wide knees can make pelvic pain worse. If you have it, open only a little and do not press.',
      spoken: 'With pelvic pain, open only a little.',
    },
    description:
      'A woman sits on a chair with her feet and knees wide apart, her hands easing her knees outwards.',
  },
  'ankle-circles': {
    name: 'Ankle circles',
    steps: [
      'Sit and lift your {{side}} foot off the floor.',
      'Draw a slow circle outwards with your big toe.',
      'Now circle inwards, as round as you can.',
    ],
    feel: 'Feel it all around your {{side}} ankle.',
    breath: 'Take about one easy breath to each circle.',
    slip: 'Your whole leg stirs. Keep your shin still, so that only the foot moves.',
    easier: 'Rest your heel on the floor and circle from there.',
    description:
      'A seated woman holds her {{side}} foot just off the floor and circles it at the ankle, one way and then the other.',
  },
  'point-and-flex': {
    name: 'Point and flex',
    steps: [
      'Sit and hold your {{side}} leg out, toes up.',
      'Point your toes away.',
      'Pull them back up.',
    ],
    feel: 'Feel your {{side}} shin, then your calf.',
    breath: 'Breathe at your own pace, slower than your foot.',
    slip: 'Your toes curl tight and cramp. Point from the ankle, and leave them long.',
    easier: 'Let your heel rest on the floor.',
    description:
      'A seated woman holds her {{side}} leg out in front and tips the foot away from her, then back towards her shin.',
  },
  'toe-lifts': {
    name: 'Seated toe lifts',
    steps: [
      'Sit with both feet flat on the floor, side by side.',
      'Heels down, toes up.',
      'Lay them down again.',
    ],
    feel: 'Feel the fronts of both shins working.',
    breath: 'Keep your breath flowing, about one to each lift.',
    slip: 'You rock backwards to help. Sit still, and lift from your ankles.',
    easier: 'Move your feet further forwards, or lift one at a time.',
    description:
      'A seated woman keeps both heels on the floor and lifts the fronts of both feet together.',
  },
  'top-of-foot-stretch': {
    name: 'Top of foot stretch',
    steps: [
      'Sit near the front of the chair, holding the seat.',
      'Slide your {{side}} foot back beneath the chair.',
      'Roll the tops of your toes onto the floor.',
      'Hold here, easing your ankle forwards.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it over the top of your {{side}} foot.',
    breath: 'Breathe gently, easing off for a moment if you cramp.',
    slip: 'Your heel flops out to one side. Keep it in line with your shin.',
    easier: 'Rest your toes on a cushion, without pressing.',
    description:
      'A seated woman has her {{side}} foot tucked under the chair, with her toes pointing backwards and their tops on the floor.',
  },
  'seated-sole-stretch': {
    name: 'Seated sole stretch',
    steps: [
      'Sit with your {{side}} ankle on your {{other}} thigh.',
      'Wrap your {{other}} hand around those toes.',
      'Bend them gently back towards your shin.',
      'Keep them there while your arch lengthens.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it through the arch of your {{side}} foot.',
    breath: 'Breathe slowly, with your shoulders and your grip soft.',
    slip: 'You catch only the tips. Hold all five toes at their base, the big one too.',
    easier: 'Leave the foot on the floor, and lift its heel so that your toes bend.',
    caution: {
      written:
        'If you have pelvic pain, do not cross your leg. Keep your toes on the floor and lift the heel instead.',
      spoken: 'With pelvic pain, keep your foot down.',
    },
    description:
      'A woman sits upright with her {{side}} ankle on her other thigh, and bends the toes back with her {{other}} hand.',
  },
};
