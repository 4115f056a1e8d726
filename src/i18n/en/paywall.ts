/** The Paywall and the subscription. */
export const paywall = {
  title: 'Lissom Premium',
  benefits: {
    routines: 'Every premium routine',
    builder: 'Unlimited routines of your own',
    posture: 'Posture check-ins side by side',
  },
  plans: 'Plan',
  plan: { weekly: 'Weekly', yearly: 'Yearly' },
  price: { weekly: '{{price}} a week', yearly: '{{price}} a year' },
  subscribeFor: 'Subscribe for {{price}}',
  renewal:
    'Your store account is billed {{price}}. It renews automatically until you cancel, which you can do in the store up to a day before it renews.',
  restore: 'Restore purchases',
  restoreShort: 'Restore',
  status: {
    unlocked: 'Premium is unlocked.',
    cancelled: 'The purchase was cancelled. You haven’t been charged.',
    refused:
      'The store refused the purchase. Check your payment details there, then try again.',
    pending:
      'Your purchase is waiting for approval. Premium unlocks once the store confirms it.',
    nothingToRestore: 'This store account has no Lissom subscription to restore.',
    slow: 'The store is slow to answer. You can wait, or try again.',
    unreachable: 'We couldn’t reach the store. Check your connection, then try again.',
  },
  subscription: {
    title: 'Subscription',
    free: 'Free plan',
    freeDetail: 'See what Premium adds',
    active: 'Premium · {{plan}}',
    paidUntil: 'Paid until {{day}}',
    unconfirmed: 'Premium is on hold',
    unconfirmedDetail: 'Go online so that the store can confirm it.',
    manage: 'Manage subscription',
  },
};
