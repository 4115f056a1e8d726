/** The Paywall and the subscription. */
export const paywall = {};
