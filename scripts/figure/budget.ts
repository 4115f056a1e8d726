/** What a movement may cost. */
export const BUDGET = { frameMs: 1.5, paths: 40, meanStillBytes: 13_000 };
