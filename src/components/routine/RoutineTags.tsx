/** A plan at a glance: its length, its place, what it needs and its areas. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceTag } from './PlaceTag';
import { useAppSelector } from '../../hooks/store/useStore';
import { areasLabel } from '../../i18n/format/areas';
import { commaList } from '../../i18n/format/lists';
import { listedAreas, routineMinutes, propsOf } from '../../services/routine/facts';
import { aidNames, needsLabel } from '../../services/routine/labels';
import type { Area } from '../../types/movement';
import type { Plan } from '../../types/plan';
import { PROP_ICONS } from '../movement/NeedTags';
import { Row, Tag } from '../ui';

interface Props {
  plan: Plan;
  /** Those to name. By default, the ones that Browse lists it under. */
  areas?: Area[];
}

export function RoutineTags({
  plan,
  areas = listedAreas(plan.items, plan.origin.kind),
}: Props): ReactElement {
  const { t } = useTranslation();
  const restSeconds = useAppSelector((state) => state.preferences.restSeconds);
  const prop = propsOf(plan.items).at(0);
  const needs = commaList(
    [needsLabel(plan.items), ...aidNames(plan.items)].filter(Boolean)
  );
  return (
    <Row wrap>
      <Tag
        icon="clock-outline"
        label={t('common.minutes', { count: routineMinutes(plan.items, restSeconds) })}
      />
      <PlaceTag plan={plan} />
      {needs !== '' && (
        <Tag icon={prop ? PROP_ICONS[prop] : 'basket-outline'} label={needs} />
      )}
      {areas.length > 0 && <Tag icon="target" label={areasLabel(areas)} />}
    </Row>
  );
}
