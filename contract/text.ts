/** How typed text is measured, the same in the app and on the server. */
// Hermes has no Intl.Segmenter.
import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Characters as she sees them, after trimming: an emoji is one. */
export const visibleLength = (text: string): number => countGraphemes(text.trim());
