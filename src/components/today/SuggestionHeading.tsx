/** The suggested routine's picture and title. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { itemMovement } from '../../catalog';
import { useGuide } from '../../hooks/figure/useGuide';
import { useAppSelector } from '../../hooks/store/useStore';
import { coverFor } from '../../services/suggestion/heading';
import type { Area } from '../../types/movement';
import type { Plan } from '../../types/plan';
import { Figure } from '../figure/Figure';
import { Still } from '../figure/Still';
import { Row, Stage, Text } from '../ui';

interface Props {
  plan: Plan;
  areas: Area[];
  done: boolean;
  /** The picture fills the height that is left. Otherwise it is a thumbnail. */
  large: boolean;
}

export function SuggestionHeading({ plan, areas, done, large }: Props): ReactElement {
  const { t } = useTranslation();
  const guide = useGuide(plan.items.map(itemMovement), plan.place);
  const chosen = useAppSelector((state) => state.suggestion?.cover);
  const cover = coverFor(plan.items, areas, { chosen });
  const item = plan.items.find(({ movementId }) => movementId === cover) ?? plan.items[0];
  const variant = { gentler: item.gentler, place: item.place };
  const title = (
    <Text role="heading" preset="heading" maxScale={1.3}>
      {plan.title}
    </Text>
  );
  return large ? (
    <>
      <Stage aria-hidden style={styles.stage}>
        <Figure
          movement={itemMovement(item)}
          base={item.bodyPosition === 'chair' ? 'chair' : 'standing'}
          guide={guide}
          {...variant}
        />
      </Stage>
      {title}
    </>
  ) : (
    <Row gap="md">
      <Stage size={72}>
        <Still movementId={item.movementId} {...variant} />
      </Stage>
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
  stage: { flexGrow: 1, minHeight: 120, marginBottom: 4 },
  words: { flex: 1 },
});
