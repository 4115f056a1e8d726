/** Browse. */
export const browse = {};
