/** The wellness, privacy and terms texts. */
export const about = {};
