/** The rest lengths that she can choose. Apart from the timeline, which loads the catalog. */
export const REST_SECONDS = { default: 10, min: 5, max: 30, step: 5 } as const;
