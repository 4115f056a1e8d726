/** Numbered steps, with the current one lit. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';
import { corners, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';

interface Props {
  steps: readonly string[];
  /** An index into `steps`. */
  current?: number;
  /** The number of the first, when these are only some of the steps. */
  firstNumber?: number;
  compact?: boolean;
}

export function StepList({
  steps,
  current,
  firstNumber = 1,
  compact,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map((step, index) => {
        const lit = index === current;
        // The weight stays the same, so that lines do not wrap anew as the light moves.
        return (
          <Row
            key={firstNumber + index}
            role="listitem"
            aria-current={lit && 'step'}
            style={[styles.step, lit && styles.litStep]}
          >
            <View style={[styles.number, lit && styles.litNumber]}>
              <Text preset="label" tone={lit ? 'onFill' : 'primary'} maxScale={1.2}>
                {firstNumber + index}
              </Text>
            </View>
            <Text
              preset={compact ? 'caption' : 'body'}
              tone={lit || current === undefined ? 'text' : 'textSecondary'}
              style={styles.text}
            >
              {step}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  step: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: corners.md,
  },
  litStep: { backgroundColor: colors.primarySoft },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: colors.primarySoft,
  },
  litNumber: { backgroundColor: colors.primary },
  text: { flex: 1 },
}));
