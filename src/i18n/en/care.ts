/** What to go easy on: the question, the concerns and their advice. docs/care.md has the sources. */
export const care = {
  title: 'What to go easy on',
  question: 'Anything to go easy on?',
  explanation: 'Lissom leaves out or softens the movements that may not suit you.',
  privacy:
    'Optional. Your answer stays on this phone and is never backed up, so a new phone asks again.',
  nothing: 'Nothing',
  unanswered: 'Not answered yet',
  chosen_zero: 'Nothing',
  chosen_one: '1 choice',
  chosen_other: '{{count}} choices',
  notNow: 'Not now',
  dismiss: 'Dismiss the question',
  understood: 'Got it',
  generalOnly: 'This is general guidance, not medical advice.',
  noFloorOn:
    'This turns “No floor” on. You can turn it off again with your focus and length.',
  review: { question: 'Do your choices still apply?', confirm: 'They still apply' },
  concern: {
    pregnant: {
      name: 'Pregnancy',
      reason: 'pregnancy',
      advice: 'At any week, ask your midwife or doctor first.',
      stop: 'Stop and call them if you have bleeding, leaking fluid, painful tightenings, dizziness, chest pain, a bad headache or a sore, swollen calf, or if your baby moves less.',
    },
    recent_birth: {
      name: 'Recent birth',
      reason: 'the months after birth',
      advice:
        'For the first six months, once your midwife or doctor is happy for you to exercise. Build up slowly.',
      stop: 'Ease off and get advice if you notice leaking, heaviness low down, a ridge along your belly or a sore scar.',
    },
    pelvic_pain: {
      name: 'Pelvic girdle pain',
      reason: 'pelvic girdle pain',
      advice:
        'It is common in and after pregnancy, and a physiotherapist can help. Other kinds of pelvic pain need other advice.',
      stop: 'Leave out any movement that hurts, at the time or the next day.',
    },
    bones: {
      name: 'Osteoporosis',
      reason: 'your bones',
      advice:
        'For osteopenia too. Keeping active is good for your bones. If you have had a spinal fracture, ask a physiotherapist first.',
      stop: 'Stop and see a doctor if you get sudden pain in your back or ribs.',
    },
    knees: {
      name: 'Knees',
      reason: 'your knees',
      advice:
        'For a sore or replaced knee. If a surgical team has given you a plan, that comes first.',
      stop: 'Stop and get advice if your knee locks, gives way or swells.',
    },
    hip_replacement: {
      name: 'Hip replacement',
      reason: 'your hip',
      advice:
        'For when your early recovery is behind you. Ask your surgeon which limits still apply.',
      stop: 'Stop and get advice straight away if you have groin pain or a slipping feeling.',
    },
    wrists: {
      name: 'Wrists',
      reason: 'your wrists',
      advice: 'Gentle movement is usually fine for a sore wrist.',
      stop: 'Stop if it gets worse, or your hand tingles or goes numb. See a doctor if that lasts.',
    },
    shoulders: {
      name: 'Sore shoulder',
      reason: 'your shoulder',
      advice: 'For pain when you reach. Keep it moving gently, and never force it.',
      stop: 'Stop whatever makes it worse. See a doctor if the pain is sudden or severe, or no better in two weeks.',
    },
    balance: {
      name: 'Balance',
      reason: 'your balance',
      advice:
        'Clear the floor around you, and stay within reach of a worktop. Tell your doctor if you have had a fall.',
      stop: 'Stop and sit down if you feel unsteady.',
    },
    dizziness: {
      name: 'Dizziness',
      reason: 'dizziness',
      advice: 'Have dizziness checked if it is new or keeps coming back. Get up slowly.',
      stop: 'Stop and sit down if the room seems to move.',
    },
  },
};
