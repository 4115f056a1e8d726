/** How typed text is measured, the same in the app and on the server. */
// Hermes has no Intl.Segmenter.
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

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

/** As much of the text's beginning as has a visible length of `max` or less, trimmed. */
export function firstCharacters(text: string, max: number): string {
  let [kept, count] = ['', 0];
  for (const character of splitGraphemes(text.trim())) {
    if (
      ++count > max ||
      kept.length + character.length > max * MOST_CODE_UNITS_A_CHARACTER
    ) {
      break;
    }
    kept += character;
  }
  return kept.trimEnd();
}
