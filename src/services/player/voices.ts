/** Which of the installed voices should speak. */
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';

export interface InstalledVoice {
  identifier: string;
  /** Such as `en-GB`. */
  language: string;
  quality?: 'Default' | 'Enhanced';
}

/** Android's online voices would send her cautions off the phone. The others are iOS's joke and robot voices. */
const UNUSABLE = /network|\.speech\.synthesis\.|\.eloquence\./i;

/** The speech library calls an iOS premium voice "Default", so its identifier decides. */
const qualityRank = ({ identifier, quality }: InstalledVoice): number =>
  [
    identifier.includes('premium'),
    quality === 'Enhanced',
    !identifier.includes('super-compact'),
    true,
  ].indexOf(true);

/** The best voice of each English: her country's first, then British, then American. */
export function rankedVoices<Voice extends InstalledVoice>(
  voices: readonly Voice[],
  country: string | undefined
): Voice[] {
  const accentRank = ({ language }: Voice): number =>
    [`en-${country}`, 'en-GB', 'en-US', 'en'].findIndex((tag) =>
      language.startsWith(tag)
    );
  const usable = voices.filter(
    (voice) => accentRank(voice) >= 0 && !UNUSABLE.test(voice.identifier)
  );
  return uniqBy(sortBy(usable, [accentRank, qualityRank]), 'language');
}
