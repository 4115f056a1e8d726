/** Posture check-ins. */
export const posture = {};
