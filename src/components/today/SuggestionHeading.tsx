/** The suggested routine's picture and title. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/store/useStore';
import { coverOf } from '../../services/routine/facts';
import type { Plan } from '../../types/plan';
import { Still } from '../figure/Still';
import { Text, Row, Stage } from '../ui';

interface Props {
  plan: Plan;
  done: boolean;
  /** The picture fills the height that is left. Otherwise it is a thumbnail. */
  large: boolean;
}

export function SuggestionHeading({ plan, done, large }: Props): ReactElement {
  const { t } = useTranslation();
  const cover = coverOf(
    { id: plan.routineId, items: plan.items },
    {
      chosen: useAppSelector((state) => state.suggestion?.cover),
      areas: useAppSelector((state) => state.profile?.areas),
    }
  );
  const picture = <Still movementId={cover} style={StyleSheet.absoluteFill} />;
  const title = (
    <Text role="heading" preset="heading" maxScale={1.3}>
      {plan.title}
    </Text>
  );
  return large ? (
    <>
      <Stage style={styles.stage}>{picture}</Stage>
      {title}
    </>
  ) : (
    <Row gap="md">
      <Stage size={72}>{picture}</Stage>
      <View style={styles.words}>
        {done && (
          <Text preset="caption" tone="textSecondary">
            {t('today.more')}
          </Text>
        )}
        {title}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 120 },
  words: { flex: 1 },
});
