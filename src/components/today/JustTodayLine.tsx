/** What she has changed just for today, with one tap to undo it. Late at night it offers bed. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/device/useClock';
import { useAppSelector } from '../../hooks/store/useStore';
import { useChangeSuggestion } from '../../hooks/today/useChangeSuggestion';
import { isPlaceOffered } from '../../services/plan/limits';
import { isBedtime } from '../../services/suggestion/justToday';
import { justTodayText } from '../../services/suggestion/wording';
import { selectSuggestionPlace } from '../../store/selectors/suggestion';
import { changeJustToday } from '../../store/thunks/suggestion';
import { corners, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import { Button, Row, Text } from '../ui';

export function JustTodayLine(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const change = useChangeSuggestion();
  const suggestion = useAppSelector((state) => state.suggestion);
  const place = useAppSelector(selectSuggestionPlace);
  const isBedOffered = useAppSelector(({ care }) => isPlaceOffered('bed', care.concerns));
  const isLate = useClockValue((clock) => isBedtime(clock.localTime().time));
  if (!suggestion) {
    return null;
  }
  const { justToday } = suggestion;
  const changes = justTodayText(justToday);
  return (
    <>
      {changes !== '' && (
        <Row gap="xs" style={styles.line}>
          <Text preset="caption" style={styles.words}>
            {changes}
          </Text>
          <Button
            variant="text"
            label={t('today.justToday.undo')}
            onPress={() => change(changeJustToday({}))}
          />
        </Row>
      )}
      {isLate && isBedOffered && place !== 'bed' && !justToday.place && (
        <Row gap="xs" style={styles.line}>
          <Text preset="caption" style={styles.words}>
            {t('today.justToday.bedtime')}
          </Text>
          <Button
            variant="text"
            icon="bed-outline"
            label={t('common.place.bed')}
            onPress={() => change(changeJustToday({ ...justToday, place: 'bed' }))}
          />
        </Row>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: corners.md,
    backgroundColor: colors.primarySoft,
  },
  words: { flex: 1, paddingVertical: spacing.xs },
}));
