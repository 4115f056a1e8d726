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
        'Nothing has been changed or deleted. Try again, and if that does not help, restart your phone.',
    },
    newer: {
      title: 'Lissom needs an update',
      message:
        'Your data was saved by a newer version. Nothing has been changed: update the app to carry on where you were.',
    },
    notCleared: {
      title: 'We could not finish clearing your data',
      message: 'Try again, and if that does not help, restart your phone.',
    },
  },
  afresh: {
    action: 'Start afresh',
    title: 'Start afresh?',
    message:
      'Lissom will open empty, as on your first day. Your old data and photos are set aside on this phone, but the app will no longer show them. If you have an account, signing in brings back what it holds.',
  },
  notSaved: 'Not saved yet, but we keep trying. Check your phone’s free space.',
  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      'Your history, routines, answers, posture photos and reminders will be deleted from this phone. This cannot be undone.',
    unsent: 'Some changes have not reached your account yet, and will be lost.',
    signedIn: 'You will be signed out.',
    accountStays:
      'Anything backed up to an account stays there until you delete the account.',
    confirm: 'Delete everything',
  },
};
