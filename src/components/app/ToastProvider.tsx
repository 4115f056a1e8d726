/** Shows the messages of `useToast` over the screens. Taps pass through them. */
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { ToastContext } from '../../hooks/ui/useToast';
import { corners, spacing, targetSize } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../ui';

const SHOWN_FOR_MS = 5000;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [message, setMessage] = useState('');
  useAnnouncement(message);
  useEffect(() => {
    if (message) {
      const timer = setTimeout(() => setMessage(''), SHOWN_FOR_MS);
      return () => clearTimeout(timer);
    }
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message ? (
        <View style={[styles.aboveFooter, { marginBottom: bottom }]}>
          <View role="status" style={styles.toast}>
            <Text preset="label" tone="ground" align="center" maxScale={1.25}>
              {message}
            </Text>
          </View>
        </View>
      ) : null}
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  aboveFooter: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: targetSize.main + 3 * spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: corners.md,
    backgroundColor: colors.text,
  },
}));
