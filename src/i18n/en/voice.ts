/** What the Player says aloud. */
export const voice = {};
