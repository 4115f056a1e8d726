/** Loading, saving and deleting her data. */
export const storage = {
  trouble: {
    slow: {
      title: 'This is taking a while',
      message:
        'Lissom is still waiting for this phone’s storage. You can wait, or try again.',
    },
    unreadable: {
      title: 'We could not load your data',
      message:
        'Nothing has been changed or deleted. Check that your phone has some free space and try again. If that does not help, restart it.',
    },
    newer: {
      title: 'Lissom needs an update',
      message:
        'Your data was saved by a newer version. Nothing has been changed: update the app to carry on where you were.',
    },
    notErased: {
      title: 'Some of your data is still here',
      message:
        'Try again, or restart your phone and Lissom will carry on. If your records show after that, choose “Delete all data” once more.',
    },
  },
  afresh: {
    action: 'Start afresh',
    title: 'Start afresh?',
    message:
      'Lissom will open empty, as on your first day. Your old records are set aside on this phone, and you can bring them back in Settings or by signing in.',
  },
  setAside: {
    action: 'Bring back set-aside records',
    title: 'Bring them back?',
    message:
      'Their history, routines, answers and check-ins join what is here. Do this only if they are yours.',
    signedIn: 'The history and routines go to your account too.',
    confirm: 'Bring back',
    done: 'Your records are back.',
    failed: 'They couldn’t be brought back just now. They are still safe on this phone.',
  },
  notices: {
    read: 'Got it',
    later: 'Not now',
    signIn: 'Sign in again',
    backupStopped:
      'You’ve been signed out, so backup has stopped. Everything is still on this phone.',
    accountDeleted: 'Your account has been deleted. What is on this phone is still here.',
    restored:
      'Welcome back. Posture check-ins and what you go easy on never leave a phone, so they didn’t come with your backup.',
    othersSetAside:
      'Records from another account are now set aside. They come back when that account signs in.',
    routineKept: {
      changed:
        'A routine was changed on two phones, so we kept both versions. The extra one is “{{title}}”.',
      deleted:
        '“{{title}}” was deleted on another phone. It had newer changes, so we kept it.',
    },
    damaged:
      'Some saved data was damaged, and we couldn’t read {{things}}. Everything else is here.',
    comesBack: 'Whatever your account holds comes back by itself.',
    lost: {
      sessions_one: 'one session',
      sessions_other: '{{count}} sessions',
      history: 'part of your history',
      routines: 'some of your own routines',
      checkins: 'some of your check-ins',
      profile: 'your focus and left-out movements',
      care: 'what you go easy on',
      checkpoint: 'your unfinished session',
      adjustments: 'your changes to routines',
      reminder: 'your reminder',
      account: 'your sign-in',
      other: 'some settings',
    },
  },
  notSaved: 'Not saved yet, but we keep trying. Check your phone’s free space.',
  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      'Your history, routines, answers, posture photos and reminders will be deleted from this phone. This cannot be undone.',
    setAside: 'Records that are set aside go too, whoever they belong to.',
    unsent: 'Some changes have not reached your account yet, and will be lost.',
    signedIn: 'You will be signed out.',
    accountStays:
      'Anything backed up to an account stays there until you delete the account.',
    confirm: 'Delete everything',
  },
};
