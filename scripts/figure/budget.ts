/** What a movement may cost. */
export const BUDGET = { frameMs: 1.5, paths: 40, dataBytes: 13_000 };
