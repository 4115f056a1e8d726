/** The system's time picker: in place on iOS, and behind a button on Android. */
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import { screenReader } from './system';
import { formatTime } from '../i18n/format/dates';
import { singleTap } from '../services/taps/singleTap';
import { MAX_TEXT_SCALE, corners, spacing, targetSize, typography } from '../theme';
import { useColors } from '../theme/useTheme';
import type { TimePickerProps } from '../types/device';

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const colors = useColors();
  // Only the clock face matters. In UTC it reads the same to Hermes and to the system.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-15T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(date.toISOString().slice(11, 16)),
  } as const;
  const open = singleTap(() => DateTimePickerAndroid.open(picker), screenReader);

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accentColor={colors.primary}
        accessibilityLabel={label}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={formatTime(value)}
      android_ripple={{ color: colors.outline }}
      onPress={open}
      style={[styles.button, { backgroundColor: colors.muted }]}
    >
      <Text
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[typography.action, { color: colors.text }]}
      >
        {formatTime(value)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: targetSize.min,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: corners.md,
    overflow: 'hidden',
  },
});
