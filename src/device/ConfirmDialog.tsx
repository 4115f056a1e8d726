/** A question with two answers, with react-native-dialog. */
import type { ReactElement } from 'react';
import {
  type ModalProps,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Dialog from 'react-native-dialog';

import { screenReader } from './system';
import { singleTap } from '../services/taps/singleTap';
import { MAX_TEXT_SCALE, corners, targetSize, typography } from '../theme';
import { useColors } from '../theme/useTheme';
import type { ConfirmDialogProps } from '../types/device';

/** The library passes these on to its Modal, which would otherwise turn an iPhone upright. */
const MODAL: Pick<ModalProps, 'supportedOrientations'> = {
  supportedOrientations: ['portrait', 'landscape'],
};

/** On iOS the dialog's buttons do not grow. */
const TEXT = { maxFontSizeMultiplier: MAX_TEXT_SCALE };

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const panel = { backgroundColor: colors.surface };
  const ink = { color: colors.text };
  const confirm = singleTap(onConfirm, screenReader);
  const cancel = singleTap(onCancel, screenReader);
  // The library's fade-out would also close a question that is asked while it runs.
  if (!visible) {
    return null;
  }
  return (
    <Dialog.Container
      {...MODAL}
      useNativeDriver
      verticalButtons
      visible
      onBackdropPress={cancel}
      onRequestClose={onCancel}
      contentStyle={{ ...styles.content, ...panel, maxHeight: height * 0.9 }}
      blurStyle={panel}
      headerStyle={styles.header}
      footerStyle={styles.footer}
    >
      <Dialog.Title {...TEXT} role="heading" style={ink}>
        {title}
      </Dialog.Title>
      <ScrollView style={styles.scroller}>
        <Dialog.Description {...TEXT} style={[styles.message, ink]}>
          {message}
        </Dialog.Description>
      </ScrollView>
      <Dialog.Button
        {...TEXT}
        role="button"
        label={confirmLabel}
        color={destructive ? colors.danger : colors.primary}
        onPress={confirm}
        style={styles.button}
      />
      <Dialog.Button
        {...TEXT}
        bold
        role="button"
        label={cancelLabel}
        color={colors.primary}
        onPress={cancel}
        style={styles.button}
      />
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  content: { borderRadius: corners.lg },
  header: { marginBottom: 0 },
  // In line with the library's own header.
  scroller: {
    flexGrow: 0,
    margin: Platform.select({ ios: 18, default: 12 }),
    marginTop: 0,
  },
  message: { fontSize: typography.caption.fontSize },
  footer: { alignItems: 'stretch' },
  button: Platform.select({
    android: {
      minHeight: targetSize.min,
      textAlignVertical: 'center',
      textTransform: 'none',
      fontSize: typography.body.fontSize,
    },
    default: {},
  }),
});
