/** One angle in two check-ins, each under its photo, and the change in words. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  describeChange,
  describeDirection,
  formatAngle,
} from '../../services/posture/words';
import { spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import type { Measure } from '../../types/posture';
import { Text, Row, RowText } from '../ui';

interface Props {
  measure: Measure;
  earlier: number;
  later: number;
}

export function ChangeRow({ measure, earlier, later }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`posture.measures.${measure}.name`);
  return (
    <View role="group" aria-label={name} style={styles.change}>
      <Text preset="label" tone="textSecondary">
        {name}
      </Text>
      <Text preset="heading">{describeChange(measure, earlier, later)}</Text>
      <Row gap="lg" style={styles.readings}>
        {Object.entries({ earlier, later }).map(([when, degrees]) => (
          <RowText
            key={when}
            title={t(when === 'earlier' ? 'posture.compare.from' : 'posture.compare.to', {
              angle: formatAngle(degrees),
            })}
            detail={describeDirection(measure, degrees)}
          />
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  change: {
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  readings: { alignItems: 'flex-start', marginTop: spacing.xs },
}));
