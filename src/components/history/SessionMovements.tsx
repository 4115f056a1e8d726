/** The movements of a past session, and what became of each. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { knownItems, itemMovement } from '../../catalog';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { dottedLine } from '../../i18n/format/lists';
import { targetLabel } from '../../services/routine/labels';
import { spacing } from '../../theme';
import type { Place } from '../../types/movement';
import type { SessionItem } from '../../types/records';
import { Still } from '../figure/Still';
import { Button, PictureRow, Text } from '../ui';

/** A longer list starts folded, so that her answers below it are within reach. */
const SHOWN_AT_FIRST = 3;

interface Props {
  items: SessionItem[];
  place?: Place;
}

export function SessionMovements({ items, place }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const known = knownItems(items);
  const unknownCount = items.length - known.length;
  const [folded, setFolded] = useState(known.length > SHOWN_AT_FIRST + 1);
  return (
    <View role="group" aria-label={t('history.detail.items')} style={styles.movements}>
      {(folded ? known.slice(0, SHOWN_AT_FIRST) : known).map((item, index) => {
        const { movementId, side, target, targetType, outcome } = item;
        const { name, sided } = itemMovement(item);
        return (
          <PictureRow
            key={index}
            picture={<Still movementId={movementId} place={place} />}
            pictureSize={60}
            title={name}
            detail={
              outcome === 'done'
                ? dottedLine([
                    targetLabel(targetType, target),
                    sided && t(`routine.side.${side}`),
                  ])
                : t(`history.detail.outcome.${outcome}`)
            }
            onPress={() => navigation.navigate('MovementDetail', { movementId, place })}
          />
        );
      })}
      {folded && (
        <Button
          variant="text"
          label={t('history.detail.showAll', { count: known.length })}
          onPress={() => setFolded(false)}
        />
      )}
      {unknownCount > 0 && (
        <Text preset="caption" tone="textSecondary">
          {t('history.detail.unknownItems', { count: unknownCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  movements: { gap: spacing.sm },
});
