/** What comes after this segment. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlayerValue } from '../../hooks/player/usePlayer';
import { nextItemSegment } from '../../services/player/display';
import { Still } from '../figure/Still';
import { Text, Stage } from '../ui';

export function NextUp({ narrow }: { narrow: boolean }): ReactElement {
  const { t } = useTranslation();
  const movement = usePlayerValue(nextItemSegment)?.movement;
  const first = usePlayerValue(({ timeline, progress }) =>
    timeline[progress.segmentIndex + 1]?.gap === 'switch' ? 'side' : 'item'
  );
  return (
    <>
      {movement && !narrow && (
        <Stage aria-hidden size={48}>
          <Still movementId={movement.id} />
        </Stage>
      )}
      <Text
        preset="caption"
        tone="textSecondary"
        maxScale={1.1}
        numberOfLines={2}
        style={styles.text}
      >
        {t(`player.next.${first}.${movement ? 'more' : 'last'}`, {
          name: movement?.name,
        })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
