/** The way back, for a Screen's bar. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from './Button';

/** Leaves the screen, unless `onPress` says otherwise. */
export function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="text"
      icon="chevron-left"
      label={t('common.back')}
      onPress={onPress ?? navigation.goBack}
      style={styles.flush}
    />
  );
}

const styles = StyleSheet.create({ flush: { paddingLeft: 0 } });
