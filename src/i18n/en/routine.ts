/** Routine Detail and swaps. */
export const routine = {};
