/** A panel over the screen, for a short choice. Render it only while it is open. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useSingleTap } from '../../hooks/ui/useSingleTap';
import { COLUMN_WIDTH, corners, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';

interface Props {
  title: string;
  onClose: () => void;
  /** Pinned at the bottom: the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, onClose, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const closeFromOutside = useSingleTap(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.outside}
          onPress={closeFromOutside}
        />
        <View
          style={[styles.panel, { paddingBottom: bottom }]}
          onAccessibilityEscape={onClose}
        >
          <Row style={styles.header}>
            <Text role="heading" preset="heading" maxScale={1.25} style={styles.outside}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            key={title}
            tabIndex={0}
            contentContainerStyle={[styles.body, !footer && styles.end]}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: corners.lg,
    borderTopRightRadius: corners.lg,
    backgroundColor: colors.ground,
  },
  header: {
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  body: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  end: { paddingBottom: spacing.xl },
  footer: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
