/** Stays above every screen for as long as her changes cannot be written. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useSignal } from '../../hooks/device/useDevice';
import { useColors } from '../../theme/useTheme';
import type { Signal } from '../../types/device';
import { Notice } from '../ui';

export function SaveWarning({
  failing,
}: {
  failing: Signal<boolean>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { dangerSoft } = useColors();
  return useSignal(failing) ? (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={{ backgroundColor: dangerSoft }}
    >
      <Notice error message={t('storage.notSaved')} />
    </SafeAreaView>
  ) : null;
}
