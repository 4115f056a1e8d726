/** What to go easy on: the question, the concerns and their advice. */
export const care = {
  concern: {
    pregnant: { name: 'Pregnancy', reason: 'pregnancy' },
    recent_birth: { name: 'Recent birth', reason: 'the months after birth' },
    pelvic_pain: { name: 'Pelvic girdle pain', reason: 'pelvic girdle pain' },
    bones: { name: 'Osteoporosis', reason: 'your bones' },
    knees: { name: 'Knees', reason: 'your knees' },
    hip_replacement: { name: 'Hip replacement', reason: 'your hip' },
    wrists: { name: 'Wrists', reason: 'your wrists' },
    shoulders: { name: 'Sore shoulder', reason: 'your shoulder' },
    balance: { name: 'Balance', reason: 'your balance' },
    dizziness: { name: 'Dizziness', reason: 'dizziness' },
  },
};
