/** The Player and Finish. */
export const player = {};
