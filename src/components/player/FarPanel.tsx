/** The far view's count, side and step. A rest is a solid block of colour, and work is not. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useCount } from '../../hooks/player/useCount';
import { usePlayerValue } from '../../hooks/player/usePlayer';
import { useRestAdvice } from '../../hooks/player/useRestAdvice';
import { isBeforeMovement, litStep, statusOf } from '../../services/player/display';
import { phaseOf, segmentOf } from '../../services/player/progress';
import { wordsOf } from '../../services/player/timeline';
import { spacing, type TextPreset, typeStyle, typography } from '../../theme';
import { useColors, useScheme } from '../../theme/useTheme';
import { Row, Text } from '../ui';

/** Type follows the size of the screen here, and not her text size: it is as large as fits. */
const STANDARD_PHONE = { short: 390, long: 760 };
const LEAST_FONT_SIZE = 16;
const WORDS_HEIGHT = 120;
/** Longer texts are set smaller, so that the panel, and with it the stage, holds its size. */
const LETTERS_A_LINE = 22;

export function FarPanel({ landscape }: { landscape: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const segment = usePlayerValue(segmentOf);
  const status = usePlayerValue(statusOf);
  const step = usePlayerValue(litStep);
  const resting = usePlayerValue((state) => phaseOf(state) === 'gap' && !state.paused);
  const isNewMovement = usePlayerValue(isBeforeMovement);
  const advice = useRestAdvice();
  const { count, total, unit, label } = useCount();
  const filled = useScheme() !== 'night' && resting;
  const quietGround = resting || status === 'paused' ? colors.muted : colors.ground;
  const zoom = Math.min(
    Math.min(width, height) / STANDARD_PHONE.short,
    Math.max(width, height) / STANDARD_PHONE.long
  );
  const line = (text: string | number, preset: TextPreset, scale = 1): ReactElement => (
    <Text
      tone={filled ? 'onFill' : 'text'}
      style={typeStyle(
        preset,
        Math.max(zoom * scale, LEAST_FONT_SIZE / typography[preset].fontSize)
      )}
    >
      {text}
    </Text>
  );
  const fitted = (text: string, lines: number): ReactElement =>
    line(text, 'title', Math.min(1, (lines * LETTERS_A_LINE) / text.length));
  const { name, steps } = wordsOf(segment);
  const side = segment.side && t(`player.farSide.${segment.side}`);
  const doing = status
    ? t(`player.status.${status}`)
    : unit === 'reps' && t('player.ring.reps', { total });
  const instruction = step === undefined ? t('player.tapDone') : steps[step];
  return (
    <SafeAreaView
      edges={['bottom', 'right', landscape ? 'top' : 'left']}
      style={[
        styles.panel,
        landscape && styles.beside,
        { backgroundColor: filled ? colors.accent : quietGround },
      ]}
    >
      <Row spread style={{ height: typeStyle('farCount', zoom).lineHeight }}>
        <View accessible role="timer" aria-label={label}>
          {line(count, 'farCount', count > 99 ? 0.7 : 1)}
        </View>
        <View style={styles.status}>
          {doing && line(doing, 'display')}
          {side && line(side, 'count', 1.25)}
        </View>
      </Row>
      <View style={{ minHeight: WORDS_HEIGHT * zoom }}>
        {isNewMovement ? fitted(name, 1) : fitted(instruction, 3)}
        {isNewMovement && line(advice || instruction, advice ? 'emphasis' : 'action')}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
  beside: { width: '50%', justifyContent: 'center' },
  status: { alignItems: 'flex-end' },
});
