/** One item of a routine: its movement, its side and its target. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ItemControls } from './ItemControls';
import { movementOf } from '../../catalog';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import type { ItemChange } from '../../services/routine/targets';
import { spacing } from '../../theme';
import { useTextScale } from '../../theme/useTheme';
import type { MovementTarget } from '../../types/records';
import { Still } from '../figure/Still';
import { Card, Row, RowText, Stage, Touchable } from '../ui';

/** From this width, at her text size, the controls fit beside a large picture. */
const ROOMY_WIDTH = 385;
const LARGE_PICTURE = 84;

interface Props {
  item: MovementTarget;
  onChange: (change: ItemChange) => void;
  detail?: string;
  /** Beside the name. */
  action: ReactNode;
  children?: ReactNode;
}

export function ItemCard({
  item,
  onChange,
  detail,
  action,
  children,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const roomy = useWindowDimensions().width / useTextScale() >= ROOMY_WIDTH;
  const { id: movementId, name } = movementOf(item);
  const open = (): void => navigation.navigate('MovementDetail', { movementId });
  const picture = (
    <Stage aria-hidden size={roomy ? LARGE_PICTURE : 56}>
      <Still movementId={movementId} side={item.side === 'right' ? 'right' : 'left'} />
    </Stage>
  );

  return (
    <Card role="listitem" style={styles.card}>
      {roomy && (
        <Touchable aria-hidden tabIndex={-1} onPress={open}>
          {picture}
        </Touchable>
      )}
      <View style={styles.rest}>
        <Row gap="xs">
          <Touchable
            aria-label={detail ? `${name}, ${detail}` : name}
            onPress={open}
            style={styles.movement}
          >
            {!roomy && picture}
            <RowText title={name} detail={detail} />
          </Touchable>
          {action}
        </Row>
        <ItemControls item={item} onChange={onChange} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  rest: { flex: 1, gap: 2 },
  movement: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
