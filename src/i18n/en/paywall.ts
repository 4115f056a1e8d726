/** The Paywall and the subscription. */
export const paywall = {
  title: 'Lissom Premium',
  benefits: {
    routines_one: '{{count}} more routine that suits you',
    routines_other: '{{count}} more routines that suit you',
    builder: 'Unlimited routines of your own',
    posture: 'Posture check-ins side by side',
  },
  plans: 'Plan',
  plan: { weekly: 'Weekly', yearly: 'Yearly' },
  price: { weekly: '{{price}} a week', yearly: '{{price}} a year' },
  saving: '{{percent}}% less than weekly',
  subscribeFor: 'Subscribe for {{price}}',
  renewal:
    'Your store account is billed {{price}}. It renews automatically until you cancel, which you can do in the store up to a day before it renews.',
  restore: 'Restore purchases',
  restoreShort: 'Restore',
  thanks: 'Thank you. Premium is unlocked.',
  onHold:
    'The store hasn’t confirmed your subscription for over a week. Go online to unlock it. There’s no need to buy it again.',
  status: {
    unlocked: 'Premium is unlocked.',
    cancelled: 'The purchase was cancelled. You haven’t been charged.',
    refused:
      'The store refused the purchase. Check your payment details there, then try again.',
    pending:
      'Your purchase is waiting for approval. Premium unlocks once the store confirms it.',
    restoreCancelled: 'Sign-in was cancelled, so nothing was restored.',
    nothingToRestore: 'This store account has no Lissom subscription to restore.',
    slow: 'Still waiting for the store. You can carry on meanwhile.',
    unreachable: 'We couldn’t reach the store. Check your connection, then try again.',
  },
  subscription: {
    title: 'Subscription',
    free: 'Free plan',
    freeDetail: 'See what Premium adds',
    active: 'Premium · {{plan}}',
    paid: 'Paid until {{day}}',
    overdue: 'Your renewal hasn’t gone through. Check your payment details in the store.',
    unconfirmed: 'Premium is on hold',
    unconfirmedDetail: 'Go online so that the store can confirm it.',
    manage: 'Manage subscription',
  },
};
