/** Names the routine that these answers would give her today. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePremium } from '../../hooks/billing/usePremium';
import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { useToday } from '../../hooks/device/useClock';
import { useAppSelector } from '../../hooks/store/useStore';
import { suggest } from '../../services/suggestion/suggest';
import { selectLimits } from '../../store/selectors/plans';
import type { Answers } from '../../types/records';
import { Still } from '../figure/Still';
import { Text, Card, Stage } from '../ui';

export function SuggestionPreview({
  answers,
}: {
  answers: Answers;
}): ReactElement | null {
  const { t } = useTranslation();
  const { routine, cover } = suggest({
    answers,
    limits: useAppSelector(selectLimits),
    day: useToday(),
    premium: usePremium(),
    restSeconds: useAppSelector((state) => state.preferences.restSeconds),
  });
  const count = routine.items.length;
  const line =
    count > 0
      ? t('onboarding.length.preview', { title: routine.title, count })
      : undefined;
  useAnnouncement(line);

  return cover ? (
    <Card>
      <Stage aria-hidden style={styles.picture}>
        <Still movementId={cover} />
      </Stage>
      <Text role="status">{line}</Text>
    </Card>
  ) : null;
}

const styles = StyleSheet.create({ picture: { height: 200 } });
