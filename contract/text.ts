/** How typed text is measured, the same in the app and on the server. */
// Hermes has no Intl.Segmenter.
import { countGraphemes } from 'unicode-segmenter/grapheme';

/** The longest emoji takes 15. Without a bound, one letter could carry endless accents. */
const MOST_CODE_UNITS_A_CHARACTER = 16;

/** Characters as she sees them, after trimming: an emoji is one. */
export function visibleLength(text: string): number {
  const trimmed = text.trim();
  return Math.max(
    countGraphemes(trimmed),
    Math.ceil(trimmed.length / MOST_CODE_UNITS_A_CHARACTER)
  );
}
