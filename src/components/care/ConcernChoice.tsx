/** The ten concerns and "Nothing". Choosing a concern shows its advice. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConcernAdvice } from './ConcernAdvice';
import { withConcernToggled } from '../../services/care/question';
import { isUnsteady } from '../../services/plan/positions';
import { type Concern, CONCERNS } from '../../types/care';
import { PregnantGuideOffer } from '../guide/PregnantGuideOffer';
import { Button, Chip, Notice, Row, Sheet, Text } from '../ui';

interface Props {
  /** Null until she has answered. */
  value: readonly Concern[] | null;
  onChange: (concerns: Concern[]) => void;
}

export function ConcernChoice({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [advised, setAdvised] = useState<Concern | null>(null);
  const chosen = value ?? [];
  const toggle = (concern: Concern): void => {
    setAdvised(chosen.includes(concern) ? null : concern);
    onChange(withConcernToggled(chosen, concern));
  };
  const closeAdvice = (): void => setAdvised(null);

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
      {advised && (
        <Sheet title={t(`care.concern.${advised}.name`)} onClose={closeAdvice}>
          <ConcernAdvice concern={advised} />
          {advised === 'pregnant' && <PregnantGuideOffer />}
          {isUnsteady([advised]) && <Notice message={t('care.noFloorOn')} />}
          <Text preset="caption" tone="textSecondary">
            {t('care.generalOnly')}
          </Text>
          <Button label={t('care.understood')} onPress={closeAdvice} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, justifyContent: 'center' } });
