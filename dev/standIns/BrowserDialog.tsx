/** The confirmation dialog, since react-native-dialog cannot run in a browser. */
import type { ReactElement } from 'react';
import { Modal, ScrollView } from 'react-native';

import { Text, Button, Card, Row } from '../../src/components/ui';
import { spacing } from '../../src/theme';
import { themedStyles } from '../../src/theme/useTheme';
import type { ConfirmDialogProps } from '../../src/types/device';

export function BrowserDialog(props: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      visible={props.visible}
      aria-label={props.title}
      onRequestClose={props.onCancel}
    >
      <ScrollView contentContainerStyle={styles.scrim}>
        <Card style={styles.dialog}>
          <Text role="heading" preset="heading">
            {props.title}
          </Text>
          <Text tone="textSecondary">{props.message}</Text>
          <Row wrap style={styles.answers}>
            <Button variant="text" label={props.cancelLabel} onPress={props.onCancel} />
            <Button
              variant={props.destructive ? 'danger' : 'text'}
              label={props.confirmLabel}
              onPress={props.onConfirm}
            />
          </Row>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 380, padding: spacing.xl },
  answers: { justifyContent: 'flex-end' },
}));
