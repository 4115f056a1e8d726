/** What comes after this segment. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentFigure } from './SegmentFigure';
import { usePlayerValue } from '../../hooks/player/usePlayer';
import { nextItemSegment } from '../../services/player/display';
import { Text, Stage } from '../ui';

export function NextUp({ narrow }: { narrow: boolean }): ReactElement {
  const { t } = useTranslation();
  const next = usePlayerValue(nextItemSegment);
  const first = usePlayerValue(({ timeline, progress }) =>
    timeline[progress.segmentIndex + 1]?.gap === 'switch' ? 'side' : 'item'
  );
  return (
    <>
      {next && !narrow && (
        <Stage aria-hidden size={48}>
          <SegmentFigure segment={next} />
        </Stage>
      )}
      <Text
        preset="caption"
        tone="textSecondary"
        maxScale={1.1}
        numberOfLines={2}
        style={styles.text}
      >
        {t(`player.next.${first}.${next ? 'more' : 'last'}`, {
          name: next?.movement.name,
        })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
