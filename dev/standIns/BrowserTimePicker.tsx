/** The time picker, on the browser's own time field. */
import type { ReactElement } from 'react';

import { corners, spacing } from '../../src/theme';
import { useColors, useTypeStyle } from '../../src/theme/useTheme';
import type { TimePickerProps } from '../../src/types/device';

export function BrowserTimePicker({
  label,
  value,
  onChange,
}: TimePickerProps): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize } = useTypeStyle('action');
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        ...FIELD,
        fontFamily,
        fontSize,
        color: colors.text,
        background: colors.muted,
      }}
    />
  );
}

const FIELD = { border: 0, borderRadius: corners.md, padding: spacing.md };
