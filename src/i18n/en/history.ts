/** History, the streak and a session. */
export const history = {};
