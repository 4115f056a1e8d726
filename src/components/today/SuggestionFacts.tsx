/** The suggestion's length, its place and what it needs, in one quiet line. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { minutesOf } from '../../services/routine/facts';
import { needsLabel } from '../../services/routine/labels';
import type { Plan } from '../../types/plan';
import { PlaceTag } from '../routine/PlaceTag';
import { Row, Tag, Text } from '../ui';

interface Props {
  plan: Plan;
  restSeconds: number;
}

export function SuggestionFacts({ plan, restSeconds }: Props): ReactElement {
  const { t } = useTranslation();
  const needs = needsLabel(plan.items);
  return (
    <Row wrap>
      <Tag
        icon="clock-outline"
        label={t('common.minutes', { count: minutesOf(plan.items, restSeconds) })}
      />
      <PlaceTag plan={plan} />
      {needs !== '' && (
        <Text preset="small" tone="textSecondary" style={styles.needs}>
          {needs}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ needs: { flexShrink: 1 } });
