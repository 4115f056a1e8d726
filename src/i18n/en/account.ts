/** Signing in, sync and the account. */
export const account = {
  title: 'Account',
  signIn: 'Sign in',
  signInDetail: 'Back up your history, routines and focus',
  lapsed:
    'You were signed out. Everything is still on this phone. Sign in again to carry on backing it up.',
  phoneOnly:
    'Check-ins, settings and changes to ready-made routines live on this phone only. Signing in backs up the rest.',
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
    unauthorised: 'We couldn’t confirm that. Sign in again to check.',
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
    parked_one: 'One of your routines needs a newer Lissom. Update the app to see it.',
    parked_other:
      '{{count}} of your routines need a newer Lissom. Update the app to see them.',
  },
  adopt: {
    row: 'Add to this account',
    detail: 'Some of what is on this phone belongs to another account',
    title: 'Add to this account?',
    message:
      'This phone holds history, routines or a focus from another account. Copy them to {{email}}? They stay on this phone either way.',
    confirm: 'Copy',
    cancel: 'Keep separate',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Everything stays on this phone, but it is no longer backed up.',
    unsent:
      'Some changes haven’t been backed up yet. They stay on this phone, and are sent when you sign in again.',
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
    done: 'Your account has been deleted. What is on this phone is still here.',
  },
};
