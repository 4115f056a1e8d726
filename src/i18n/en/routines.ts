/** Titles and lines of the built-in routines. */
export const routines = {};
