/** The ten concerns and "Nothing". */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { withConcernToggled } from '../../services/care/question';
import { type Concern, CONCERNS } from '../../types/care';
import { Chip, Row, Text } from '../ui';

interface Props {
  /** Null until she has answered. */
  value: readonly Concern[] | null;
  onChange: (concerns: Concern[]) => void;
  onAdd: (concern: Concern) => void;
}

export function ConcernChips({ value, onChange, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const chosen = value ?? [];
  const toggle = (concern: Concern): void => {
    if (!chosen.includes(concern)) {
      onAdd(concern);
    }
    onChange(withConcernToggled(chosen, concern));
  };

  return (
    <>
      <Row role="group" aria-label={t('care.question')} wrap>
        <Chip
          label={t('care.nothing')}
          checked={value?.length === 0}
          onPress={() => onChange([])}
          style={styles.chip}
        />
        {CONCERNS.map((concern) => (
          <Chip
            key={concern}
            label={t(`care.concern.${concern}.name`)}
            checked={chosen.includes(concern)}
            onPress={() => toggle(concern)}
            style={styles.chip}
          />
        ))}
      </Row>
      <Text preset="caption" tone="textSecondary">
        {t('care.privacy')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, justifyContent: 'center' } });
