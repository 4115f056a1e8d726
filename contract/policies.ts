/** The privacy policy and the terms, as both the app and the server's pages show them. */
import { CODE_MINUTES, TOKEN_IDLE_DAYS } from './api';
import type { Operator } from './auth';

export interface Article {
  title: string;
  parts: { heading: string; text: string }[];
}

const privacy: Article = {
  title: 'Privacy policy',
  parts: [
    {
      heading: 'In short',
      text: 'You can use all of Lissom without an account. There are no adverts and no tracking, and we never sell your data.',
    },
    {
      heading: 'What never leaves your phone',
      text: 'What you ask Lissom to go easy on, your choice of guide, and your posture photos with their dots and measures stay on your phone. They are in no sync, backup, crash report or notification, so a new phone asks you again. The photos hold no location.',
    },
    {
      heading: 'Your phone’s own backup',
      text: 'Everything else, such as your focus, routines, history and settings, is kept on your phone too. It is part of your phone’s own backup with Apple or Google, if you use one, and of a transfer to a new phone. We can’t see that backup, and it doesn’t sign anyone in.',
    },
    {
      heading: 'If you sign in',
      text: 'Our server keeps your email address, your focus and stiff areas, how long and where you like to stretch, the movements you leave out, your own routines and your sessions. We keep them so that you can have them on another phone, and use them for nothing else.',
    },
    {
      heading: 'What a session holds',
      text: 'The routine’s name, the time and your time zone, the kind of place you chose, the movements you did or skipped, how hard it felt, how you felt afterwards and your note. Like a note, the name of a routine you choose can say something about your health.',
    },
    {
      heading: 'Sign-in emails',
      text: 'A mail relay, the service that delivers our email, gets your address and your sign-in code. We send you no other email.',
    },
    {
      heading: 'Crash reports',
      text: 'If the app fails, it may tell Sentry, a crash reporting service, the kind of error, where in the code it happened and the names of the last screens. A report never holds a photo, an answer or anything you typed.',
    },
    {
      heading: 'Payments',
      text: 'Your app store takes the payment. Lissom learns only which plan you have and when it ends.',
    },
    {
      heading: 'How long data is kept',
      text: `Your account and all that is in it are kept until you delete them. A sign-in code lasts ${CODE_MINUTES} minutes from its latest email, and a phone that hasn’t synced for ${TOKEN_IDLE_DAYS} days is signed out. To stop guessing, we count sign-in attempts for about a day, under a scrambled form of your email and network addresses. Sentry keeps a crash report for up to 90 days.`,
    },
    {
      heading: 'Deleting',
      text: 'In the app’s Settings, “Delete account” removes everything on our server at once, and “Delete all data” empties your phone. You can also delete your account on our website, without the app. A copy in a backup of our server goes when that backup is replaced.',
    },
    {
      heading: 'Your rights',
      text: 'You can ask us for a copy of what we hold about you, or to correct or delete it. You can also complain to the data protection authority where you live.',
    },
  ],
};

const terms: Article = {
  title: 'Terms',
  parts: [
    {
      heading: 'Using Lissom',
      text: 'Lissom is for your own, personal use. It gives general wellness guidance, not medical advice, and is not a medical device. You decide which movements suit you, and when to stop.',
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
};

export const POLICIES = { privacy, terms };
export type PolicyName = keyof typeof POLICIES;

/** With its last part: who runs Lissom or, if that is not known, where to find out. */
export function policyOf(name: PolicyName, operator?: Operator): Article {
  const { title, parts } = POLICIES[name];
  const text = operator
    ? `This service is run by ${operator.name}, and you can reach us at ${operator.contact}.`
    : 'Lissom’s page in your app store says who runs it and how to reach us.';
  return { title, parts: [...parts, { heading: 'Who we are', text }] };
}
