/** Loading, saving and deleting her data. */
export const storage = {};
