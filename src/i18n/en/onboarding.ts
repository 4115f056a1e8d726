/** The three onboarding steps. */
export const onboarding = {};
