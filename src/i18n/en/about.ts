/** The wellness, privacy and terms texts. */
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
  privacy: {
    title: 'Privacy',
    parts: [
      {
        heading: 'On this phone',
        text: 'Your answers, routines, history and settings are kept on this phone. You can use all of Lissom without an account. There are no adverts and no tracking.',
      },
      {
        heading: 'Posture photos',
        text: 'Your photos, their dots and their measures never leave this phone. They hold no location, and are left out of backups.',
      },
      {
        heading: 'If you sign in',
        text: 'Our server keeps your email address, your answers, the movements you leave out, your own routines and your sessions with their feelings and notes, so that you can have them on another phone. They are used for nothing else.',
      },
      {
        heading: 'Crash reports',
        text: 'If the app fails, it may send Sentry the kind of error, where in the code it happened and the names of the last screens. A report never holds a photo or anything you typed.',
      },
      {
        heading: 'Payments',
        text: 'Your app store takes the payment. Lissom learns only which plan you have and when it ends.',
      },
      {
        heading: 'Deleting',
        text: 'In Settings, “Delete account” removes everything on our server, and “Delete all data” empties this phone.',
      },
    ],
  },
  terms: {
    title: 'Terms',
    parts: [
      {
        heading: 'Using Lissom',
        text: 'Lissom is for your own, personal use. It gives general wellness guidance, not medical advice. You decide which movements suit you, and when to stop.',
      },
      {
        heading: 'Premium',
        text: 'Premium is a weekly or yearly subscription, billed to your store account at the price shown. It renews automatically unless you cancel in the store at least a day before it renews. The store handles refunds.',
      },
      {
        heading: 'When Premium ends',
        text: 'Nothing is deleted. Your oldest routine stays open, and the others wait for you. Deleting the app or your account does not cancel a subscription.',
      },
      {
        heading: 'What is yours',
        text: 'Your routines, notes and photos belong to you. The pictures and words in the app belong to Lissom.',
      },
    ],
  },
};
