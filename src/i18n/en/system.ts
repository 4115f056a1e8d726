/** Words that adapters hand to the system. */
export const system = {};
