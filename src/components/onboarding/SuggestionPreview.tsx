/** Names the routine that Today will show once she saves these answers. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { movementById } from '../../catalog';
import { usePremium } from '../../hooks/billing/usePremium';
import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { useToday } from '../../hooks/device/useClock';
import { useAppStore } from '../../hooks/store/useStore';
import { adaptedFor } from '../../services/plan/limits';
import { suggestionAfterSaving } from '../../store/selectors/suggestion';
import type { Concern } from '../../types/care';
import type { Answers } from '../../types/records';
import { Still } from '../figure/Still';
import { Row, Stage, Text } from '../ui';

interface Props {
  answers: Answers;
  /** Null while she has not answered. */
  concerns: Concern[] | null;
}

export function SuggestionPreview({ answers, concerns }: Props): ReactElement | null {
  const { t } = useTranslation();
  const suggestion = suggestionAfterSaving(
    useAppStore().getState(),
    { answers, concerns: concerns ?? [] },
    { day: useToday(), premium: usePremium() }
  );
  const { title, items = [] } = suggestion?.routine ?? {};
  const line =
    items.length > 0
      ? t('onboarding.length.preview', { title, count: items.length })
      : undefined;
  useAnnouncement(line);

  return suggestion?.cover ? (
    <Row gap="md">
      <Stage aria-hidden size={72}>
        <Still
          movementId={suggestion.cover}
          place={suggestion.place}
          gentler={adaptedFor(movementById(suggestion.cover), concerns ?? []).length > 0}
        />
      </Stage>
      <Text role="status" preset="caption" style={styles.line}>
        {line}
      </Text>
    </Row>
  ) : null;
}

const styles = StyleSheet.create({ line: { flex: 1 } });
