/** Filters in words. */
import type { Filtered, FilterName, Filters } from './filters';
import { type Findable, nameOf } from './search';
import { i18n } from '../../i18n';
import { areasLabel } from '../../i18n/format/areas';
import { sentenceList } from '../../i18n/format/lists';

/** What she chose, as its control says it. Empty for a filter that is off. */
export function filterLabel(
  name: FilterName,
  { areas, place, minutes, group }: Filters
): string {
  switch (name) {
    case 'areas':
      return areasLabel(areas);
    case 'minutes':
      return minutes ? i18n.t('common.minutes', { count: minutes }) : '';
    case 'group':
      return group ? i18n.t(`browse.group.${group}`) : '';
    case 'place':
      if (place === 'anywhere') {
        return '';
      }
      return i18n.t(place === 'no_floor' ? 'browse.noFloor' : `common.place.${place}`);
  }
}

/** "Sunday morning is hidden by the “No floor needed” filter." Empty when nothing is. */
export const hiddenText = (
  { hidden, hiddenBy }: Filtered<Findable>,
  filters: Filters
): string =>
  hidden.length === 0
    ? ''
    : i18n.t('browse.hidden', {
        count: hidden.length,
        name: nameOf(hidden[0]),
        others: hidden.length - 1,
        filters: i18n.t('browse.filters', {
          count: hiddenBy.length,
          names: sentenceList(hiddenBy.map((name) => `“${filterLabel(name, filters)}”`)),
        }),
      });
