/** A spinner in the middle of the room that it is given. A brief wait shows none. */
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { i18n } from '../../i18n';
import { spacing } from '../../theme';
import { useColors } from '../../theme/useTheme';

const UNNOTICED_MS = 400;

export function Loading(): ReactElement | null {
  const { primary } = useColors();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), UNNOTICED_MS);
    return () => clearTimeout(timer);
  }, []);
  return shown ? (
    <ActivityIndicator
      aria-label={i18n.t('common.loading')}
      size="large"
      color={primary}
      style={styles.spinner}
    />
  ) : null;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xxl } });
