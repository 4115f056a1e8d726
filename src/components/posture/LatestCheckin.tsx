/** The head of the Posture tab: her latest measures, then the title of the list. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLocked } from '../../hooks/billing/usePremium';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { formatDay } from '../../i18n/format/dates';
import { spacing } from '../../theme';
import type { PostureCheckin } from '../../types/posture';
import { Text, Button, Row } from '../ui';
import { MeasureRow } from './MeasureRow';
import { MeasuresCard } from './MeasuresCard';

interface Props {
  checkin: PostureCheckin;
  /** Left out while there is nothing to compare it with. */
  onCompare?: () => void;
}

export function LatestCheckin({ checkin, onCompare }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const locked = useIsLocked()('comparison');
  return (
    <View style={styles.head}>
      <MeasuresCard
        title={t('posture.latest', { day: formatDay(checkin.localTime.day, 'dated') })}
      >
        {(measure) => <MeasureRow measure={measure} degrees={checkin[measure]} />}
      </MeasuresCard>
      <Row spread wrap>
        <Text role="heading" preset="heading">
          {t('posture.list')}
        </Text>
        {onCompare && (
          <Button
            variant="text"
            icon={locked ? 'lock-outline' : 'compare'}
            label={t('posture.compare.title')}
            aria-label={t(
              locked ? 'posture.compare.lockedLabel' : 'posture.compare.title'
            )}
            onPress={locked ? () => navigation.navigate('Paywall') : onCompare}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ head: { gap: spacing.lg } });
