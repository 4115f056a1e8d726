/** Body areas in words. */
import { i18n } from '..';
import { commaList, sentenceList } from './lists';
import { AREAS } from '../../../contract/values';
import type { Area } from '../../types/movement';

const namesOf = (areas: readonly Area[]): string[] =>
  areas.length === AREAS.length
    ? [i18n.t('common.wholeBody')]
    : areas.map((area) => i18n.t(`common.area.${area}`));

/** "Neck, shoulders" */
export const areasLabel = (areas: readonly Area[]): string => commaList(namesOf(areas));

/** "neck, shoulders and hips" */
export const areasText = (areas: readonly Area[]): string =>
  sentenceList(namesOf(areas)).toLowerCase();
