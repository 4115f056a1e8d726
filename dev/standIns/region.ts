/** The region of the browser's locale. */
import { createSignal } from '../../src/services/signal';
import type { Region } from '../../src/types/device';

/** TypeScript does not know `getWeekInfo` yet, and Firefox lacks it. */
type Locale = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

function regionOf(language: string): Region {
  const locale: Locale = new Intl.Locale(language);
  const parts = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long' })
    .formatToParts()
    .map(({ type }) => type);
  return {
    monthFirst: parts.indexOf('month') < parts.indexOf('day'),
    uses24HourClock: !new Intl.DateTimeFormat(locale, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
    firstWeekday: locale.getWeekInfo?.().firstDay ?? 1,
  };
}

export const region = createSignal(regionOf(navigator.language));
addEventListener('languagechange', () => region.set(regionOf(navigator.language)));
