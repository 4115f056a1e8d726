/** Signing in, sync and the account. */
export const account = {
  title: 'Account',
  signIn: 'Sign in',
  signInDetail: 'Back up your history, routines and focus',
  lapsed:
    'You were signed out. Everything is still on this phone. Sign in again to carry on backing it up.',
  phoneOnly:
    'Your account keeps your history, routines and focus. Check-ins and what you go easy on never leave this phone.',
  returning: {
    action: 'I already have an account',
    fetching: 'Fetching your records…',
    fetchingDetail: 'This can take a moment on a slow connection.',
    notFetched:
      'You’re signed in. Your records will appear as soon as we can reach them.',
    nothingYet: 'You’re signed in as {{email}}. Let’s find your first routine.',
  },
  email: {
    subtitle: 'No password: we email you a code.',
    label: 'Email address',
    hint: 'New here? This makes your account too.',
    invalid: 'Enter an email address, like name@example.com.',
    action: 'Email me a code',
    haveCode: 'I already have a code',
    backup:
      'Your account backs up your history, routines and focus. Posture photos never leave this phone.',
  },
  code: {
    title: 'Check your email',
    subtitle: 'We sent a six-digit code to {{email}}.',
    label: 'Code',
    hint: 'It works for {{minutes}} minutes. If you can’t see it, look in your spam folder.',
    invalid: 'Enter the six digits from the email.',
    resend: 'Send it again',
    resent: 'Another email is on its way.',
    changeEmail: 'Use another address',
  },
  failure: {
    wrong_code: 'That code doesn’t match. Check the latest email and try again.',
    expired_code: 'That code has run out of time or tries. Tap “Send it again”.',
    undeliverable: 'We couldn’t send an email there. Check the address.',
    too_many_requests_one: 'That’s a lot of tries. Please try again in a minute.',
    too_many_requests_other:
      'That’s a lot of tries. Please try again in {{count}} minutes.',
    tooManyToday: 'That’s a lot of tries. Please try again in {{hours}} hours.',
    unauthorised: 'You had already been signed out, so nothing was changed.',
    notSaved: 'Your phone couldn’t save that. Free up some space, then try again.',
    unreachable: 'We couldn’t reach Lissom. Check your connection and try again.',
    other: 'Something went wrong on our side. Please try again in a moment.',
  },
  signedIn: 'Signed in',
  sync: {
    now: 'Sync now',
    asked: 'Syncing…',
    lastToday: 'Last synced today at {{time}}',
    lastOn: 'Last synced on {{day}}',
    never: 'Not synced yet',
    offline: '{{last}}. We’ll sync when you’re back online.',
    failed: '{{last}}. We couldn’t sync just now and will keep trying.',
    rejected_one: 'One change couldn’t be backed up. It is safe on this phone.',
    rejected_other:
      '{{count}} changes couldn’t be backed up. They are safe on this phone.',
    parked_one:
      'Something in your account needs a newer Lissom. Update the app to see it.',
    parked_other:
      '{{count}} things in your account need a newer Lissom. Update the app to see them.',
  },
  question: {
    whose: {
      title: 'Are these records yours?',
      subtitle:
        'You’re signing in as {{email}}, and this phone has been used with another account.',
      detail:
        'If they’re yours, they join your account. If not, they’re set aside untouched until their owner returns.',
      keep: 'Yes, they’re mine',
      setAside: 'No, set them aside',
    },
    again: {
      title: 'Back these up again?',
      subtitle:
        'The earlier account for {{email}} was deleted. Its records are still on this phone.',
      detail:
        'Or set them aside and start your new account empty. You can bring them back in Settings.',
      keep: 'Back them up',
      setAside: 'Set them aside',
    },
  },
  records: {
    title: 'On this phone',
    answers: 'Answers and settings',
    sessions_one: '1 session',
    sessions_other: '{{count}} sessions',
    latest: 'The latest on {{day}}',
    routines_one: '1 saved routine',
    routines_other: '{{count}} saved routines',
    checkins_one: '1 posture check-in',
    checkins_other: '{{count}} posture check-ins',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Everything stays on this phone, but no longer reaches your account.',
    unsent:
      'Some changes haven’t been backed up yet. They stay on this phone, and are sent when you sign in again.',
    hide: 'Sign out and hide my records',
    hidden: 'You’re signed out, and your records are hidden.',
    hideDetail: 'Sharing this phone? Hidden records come back when you sign in again.',
  },
  signOutOthers: {
    action: 'Sign out other phones',
    busy: 'Signing them out…',
    title: 'Sign out other phones?',
    message:
      'They can no longer read or change your account, but keep what is already on them. This phone stays signed in.',
    confirm: 'Sign them out',
    done: 'Only this phone is signed in now.',
  },
  remove: {
    action: 'Delete account',
    busy: 'Deleting…',
    title: 'Delete your account?',
    message:
      'Your account and its backup are deleted for good. What is on this phone stays. This does not cancel a subscription: you can do that in your phone’s store.',
    unconfirmed:
      'We don’t know yet whether your account was deleted. Tap “Delete account” again to be sure.',
    done: 'Your account has been deleted. What is on this phone is still here.',
  },
};
