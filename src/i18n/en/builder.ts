/** The routine builder and its picker. */
export const builder = {};
