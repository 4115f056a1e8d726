/** Goes back a step, from a Screen's bar. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from './Button';

export function StepBackButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      icon="chevron-left"
      label={t('common.back')}
      onPress={onPress}
      style={styles.flush}
    />
  );
}

const styles = StyleSheet.create({ flush: { paddingLeft: 0 } });
