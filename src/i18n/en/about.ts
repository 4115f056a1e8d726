/** The wellness text. The privacy policy and the terms are shared with the server. */
import { POLICIES } from '../../../contract/policies';

export const about = {
  wellness: {
    title: 'Moving safely',
    parts: [
      {
        heading: 'For general wellness only',
        text: 'Lissom offers gentle movement for everyday stiffness. It does not diagnose or treat anything, and no clinician has reviewed its content.',
      },
      {
        heading: 'When to stop',
        text: 'Stop if you feel sharp pain, chest pain, dizziness or breathlessness. Get medical help for chest pain, or if the feeling does not pass.',
      },
      {
        heading: 'How far to go',
        text: 'Go as far as a mild pull, never pain, and keep breathing. When a movement uses a chair, choose a steady chair without wheels.',
      },
      {
        heading: 'When to ask first',
        text: 'Talk to your doctor or midwife before you begin if you are pregnant, have recently given birth or had surgery, or live with osteoporosis, pelvic pain, a heart condition or an injury.',
      },
    ],
  },
  privacy: { title: POLICIES.privacy.title },
  terms: { title: POLICIES.terms.title },
};
