/** Shoulder, back and breathing movements, done standing or on a chair. */
import type { MovementWords } from '../../../types/movement';

export const upperBody: Record<string, MovementWords> = {
  'shoulder-rolls': {
    name: 'Shoulder rolls',
    steps: [
      'Let your arms dangle, ready to circle both shoulders.',
      'Shoulders forwards and up.',
      'Roll them back.',
      'Let them slide down.',
    ],
    feel: 'Feel warmth spread around your shoulders.',
    breath: 'Breathe in as they rise, and out as they fall.',
    slip: 'Your elbows take over the circling. Let your arms hang like empty sleeves.',
    easier: 'Draw smaller circles, or roll one shoulder at a time.',
    description:
      'With her arms hanging loose, a woman circles both shoulders forwards, up, back and down.',
  },
  'shrug-and-release': {
    name: 'Shrug and release',
    steps: [
      'Face forwards with your arms by your sides, fingers loose.',
      'Lift both shoulders straight towards your ears.',
      'Sigh, and let them drop.',
    ],
    feel: 'Feel the tops of your shoulders let go.',
    breath: 'Breathe in to lift, and sigh out through your mouth.',
    slip: 'Your chin pokes forwards as you lift. Keep your head where it is, and bring your shoulders to it.',
    easier: 'Lift halfway, and lower slowly instead of dropping.',
    description:
      'A woman faces forwards, lifts both shoulders straight up towards her ears and lets them fall.',
  },
  'cross-body-arm': {
    name: 'Arm across the chest',
    steps: [
      'Reach your {{side}} arm out at shoulder height.',
      'Sweep it across your chest, keeping it long.',
      'Draw it closer with your {{other}} hand, above the elbow.',
      'Stay here, with your {{side}} shoulder low.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it behind your {{side}} shoulder.',
    breath: 'Let each breath out bring your arm a touch closer.',
    slip: 'Your body turns along with your arm. Keep your chest facing the front.',
    easier: 'Take your arm across lower down, at the level of your ribs.',
    description:
      'A woman holds her straight {{side}} arm across her chest, with her {{other}} hand on its upper part.',
  },
  'overhead-elbow-stretch': {
    name: 'Overhead elbow stretch',
    steps: [
      'Raise your {{side}} arm straight up beside your ear.',
      'Bend the elbow, dropping your hand behind your neck.',
      'Take hold of that elbow with your {{other}} hand.',
      'Hold here, elbow pointing at the ceiling.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it behind your {{side}} upper arm.',
    breath: 'As you breathe out, let your fingers slide lower.',
    slip: 'Your arm pushes your head forwards. Look straight ahead, even if the elbow comes down a little.',
    easier:
      'Put your {{side}} hand on your {{side}} shoulder, and lift the elbow from the front.',
    description:
      'A woman points her bent {{side}} elbow upwards with that hand behind her neck. Her {{other}} hand reaches over her head to hold the elbow.',
  },
  'chest-opener': {
    name: 'Clasped-hands chest opener',
    steps: [
      'Link your fingers behind your lower back. If seated, sit sideways.',
      'Roll your shoulders back and straighten your arms.',
      'Lift your hands a little away from your back.',
      'Stay here, broad across your collarbones.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it across your chest and shoulders.',
    breath: 'Fill the very top of your chest with each breath.',
    slip: 'Your lower back arches to lift your hands higher. Keep your ribs over your hips and your hands low.',
    easier: 'If your hands do not meet, hold a scarf between them.',
    description:
      'Seen from the side, a woman clasps her hands behind her back and lifts her straight arms away from it, her chest open.',
  },
  'blade-squeeze': {
    name: 'Shoulder blade squeeze',
    steps: [
      'Bend your elbows at your waist, as if carrying a tray.',
      'Draw your elbows back, squeezing your shoulder blades.',
      'Let them glide apart again.',
    ],
    feel: 'Feel the work between your shoulder blades.',
    breath: 'Breathe out for the squeeze, and in for the release.',
    slip: 'Your shoulders ride up. Aim your shoulder blades towards your back pockets.',
    easier: 'Let your arms hang, and squeeze half as hard.',
    description:
      'With her elbows bent low at her sides, a woman draws them back so that her shoulder blades move towards each other.',
  },
  'forward-reach': {
    name: 'Round-back forward reach',
    steps: [
      'Link your fingers in front of your chest.',
      'Push your hands forwards until your arms straighten.',
      'Round your upper back and lower your head.',
      'Hold here, as if curled around a big ball.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel your shoulder blades spread apart.',
    breath: 'Send each breath into your upper back.',
    slip: 'You tip forwards from the hips. Keep your shoulders above them, and sink your chest backwards.',
    easier: 'Reach lower, with your elbows a little bent.',
    caution: {
      written:
        'If you have osteoporosis, leave out the rounding. Keep your back tall and reach with your arms alone.',
      spoken: 'With osteoporosis, keep your back tall.',
    },
    description:
      'Seen from the side, a woman pushes her linked hands forwards at shoulder height, with her upper back rounded and her head bowed.',
  },
  'self-hug': {
    name: 'Self hug',
    steps: [
      'Open your arms wide at chest height.',
      'Wrap them around you and hold your opposite shoulders.',
      'Dip your chin towards your elbows.',
      'Stay in the hug, and let your face soften.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it across your shoulders and upper back.',
    breath: 'Breathe in until your back swells beneath your fingers.',
    slip: 'Your shoulders hunch into the hug. Let your hands coax them down.',
    easier: 'Hold your upper arms or your ribs instead.',
    description:
      'A woman crosses both arms over her chest, a hand on each opposite shoulder, and dips her chin.',
  },
  'overhead-reach': {
    name: 'Overhead reach',
    steps: [
      'Lace your fingers together in front of your waist.',
      'Lift your arms overhead, palms turning to the ceiling.',
      'Keep reaching, long through both sides.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it from your waist to your wrists.',
    breath: 'Grow a little taller with every breath in.',
    slip: 'Your ribs jut forwards. Let them settle, and keep your hands where you can just see them.',
    easier: 'Unlace your fingers and reach up in a wide V.',
    description:
      'A woman stretches both arms straight above her head, with her fingers laced and her palms facing up.',
  },
  'goalpost-arms': {
    name: 'Goalpost arms',
    steps: [
      'Lift your elbows out to shoulder height, hands up like goalposts.',
      'Bring your forearms together in front.',
      'Open them wide, like double doors.',
    ],
    feel: 'Feel your chest open and shoulder blades slide.',
    breath: 'Breathe out to close your arms, and in to open.',
    slip: 'Your elbows sink as you tire. Imagine sliding them along a shelf.',
    easier: 'Keep your elbows lower, and stop before your forearms meet.',
    description:
      'A woman holds her arms out like goalposts, elbows bent square, then brings her upright forearms together in front of her face.',
  },
  'side-reach': {
    name: 'Side reach',
    steps: [
      'Put your {{other}} hand on your hip.',
      'Float your {{side}} arm up overhead.',
      'Lean over to the {{other}} in one long curve.',
      'Stay here, reaching out through your fingertips.',
      'Ease slowly back to where you began.',
    ],
    feel: 'Feel it along your {{side}} ribs.',
    breath: 'Breathe into your {{side}} ribs, opening them like a fan.',
    slip: 'Your top shoulder rolls forwards. Lean less, and keep your chest facing the front.',
    easier: 'Rest your {{side}} hand on your {{side}} shoulder, and lead with the elbow.',
    description:
      'With her {{other}} hand on her hip, a woman arcs her {{side}} arm over her head and leans to the {{other}}.',
  },
  'wrist-stretch': {
    name: 'Wrist stretch',
    steps: [
      'Reach your {{side}} arm out in front, palm down.',
      'Fingers up. Ease them back with your {{other}} hand.',
      'Stay, with your elbow long and your shoulder low.',
      'Now fingers down. Lightly press the back of that hand.',
      'Stay again, and let your fingers hang loose.',
      'Let go, and level your hand.',
    ],
    feel: 'Feel it along your {{side}} wrist and forearm.',
    breath: 'Take two slow breaths in each direction.',
    slip: 'You bend only your fingertips back. Hold across the whole hand, and keep the pressure light.',
    easier: 'Bend your elbow, and tip the hand up and down without pressing on it.',
    description:
      'A woman holds her {{side}} arm straight out in front. Her {{other}} hand eases its fingers up and back, and then down.',
  },
  'belly-breathing': {
    name: 'Belly breathing',
    steps: [
      'Rest one hand on your chest and the other on your belly.',
      'Breathe in, and let your belly swell.',
      'Breathe out slowly, and feel it sink back.',
    ],
    feel: 'Feel your lower hand rise and fall.',
    breath: 'Breathe in for a count of four, out for six.',
    slip: 'Your chest does all the moving. Take in less air, and let your top hand stay quiet.',
    easier: 'If the count feels long, follow your own pace.',
    description:
      'A woman rests one hand on her chest and one on her belly. The lower hand moves out and in as she breathes.',
  },
  'rib-breathing': {
    name: 'Rib breathing',
    steps: [
      'Cup the sides of your lower ribs, with your elbows out.',
      'Breathe in, widening your ribs into your hands.',
      'Breathe out, and feel them draw gently together.',
    ],
    feel: 'Feel your ribs widen at the sides.',
    breath: 'In through your nose, then out as if cooling soup.',
    slip: 'Your shoulders rise with the breath. Send the air sideways instead of up.',
    easier: 'Cross your arms and hold the opposite ribs, which asks less of your wrists.',
    description:
      'A woman holds the sides of her ribs with her elbows wide. Her hands move apart as she breathes in, and together as she breathes out.',
  },
  'sweeping-breath': {
    name: 'Sweeping breath',
    steps: [
      'Start with your arms down and your palms turned forwards.',
      'Breathe in, sweeping your arms out and up.',
      'Breathe out, and float them all the way down.',
    ],
    feel: 'Feel your whole chest lift and settle.',
    breath: 'Let your arms arrive just as each breath ends.',
    slip: 'Your arms hurry down ahead of your breath. Lower them as if through water.',
    easier: 'Sweep up only to shoulder height.',
    description:
      'A woman sweeps both arms out to the sides and overhead in a wide circle, then slowly lowers them.',
  },
};
