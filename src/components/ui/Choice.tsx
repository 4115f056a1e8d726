/** Picks one of a few short options. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { Row } from './Row';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Less room around each label, so that more fit on a line. */
  tight?: boolean;
}

export function Choice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tight,
}: Props<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.option, tight && styles.tight]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, justifyContent: 'center' },
  tight: { paddingHorizontal: 2 },
});
