/** The suggestion's length, its place and what it needs, in one quiet line. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { areasLabel } from '../../i18n/format/areas';
import { dottedLine } from '../../i18n/format/lists';
import { minutesOf } from '../../services/routine/facts';
import { needsLabel } from '../../services/routine/labels';
import type { Area } from '../../types/movement';
import type { Plan } from '../../types/plan';
import { PlaceTag } from '../routine/PlaceTag';
import { Row, Tag, Text } from '../ui';

interface Props {
  plan: Plan;
  restSeconds: number;
  /** For when the card's sentence does not name them. */
  areas?: Area[];
}

export function SuggestionFacts({ plan, restSeconds, areas }: Props): ReactElement {
  const { t } = useTranslation();
  const details = dottedLine([areas && areasLabel(areas), needsLabel(plan.items)]);
  return (
    <Row wrap>
      <Tag
        icon="clock-outline"
        label={t('common.minutes', { count: minutesOf(plan.items, restSeconds) })}
      />
      <PlaceTag plan={plan} />
      {details !== '' && (
        <Text preset="small" tone="textSecondary" style={styles.details}>
          {details}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ details: { flexShrink: 1 } });
