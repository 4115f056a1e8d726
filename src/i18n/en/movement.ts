/** Movement Detail. */
export const movement = {};
