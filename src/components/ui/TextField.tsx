/** A labelled field, with its hint or its error beneath. */
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { corners, spacing } from '../../theme';
import { themedStyles, useColors, useTypeStyle } from '../../theme/useTheme';

interface Props extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...input }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { fontFamily, fontSize } = useTypeStyle('body');
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text aria-hidden preset="label">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.input,
          { fontFamily, fontSize },
          input.multiline && styles.multiline,
          !!error && styles.wrong,
        ]}
        {...input}
      />
      {error ? (
        <Text role="alert" preset="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text preset="caption" tone="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: corners.md,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  wrong: { borderColor: colors.danger },
}));
