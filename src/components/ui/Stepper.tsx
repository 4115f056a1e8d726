/** Steps a number down or up within its limits. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useDevice } from '../../hooks/device/useDevice';

interface Props {
  /** What is being set. The buttons are named "Less: label" and "More: label". */
  label: string;
  value: number;
  limits: { min: number; max: number; step: number };
  format: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  limits: { min, max, step },
  format,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useDevice();
  const change = (next: number): void => {
    onChange(next);
    screenReader.announce(format(next));
  };
  return (
    <Row role="group" aria-label={label} gap="xs">
      <IconButton
        filled
        repeatable
        icon="minus"
        label={t('common.less', { label })}
        disabled={value <= min}
        onPress={() => change(Math.max(min, value - step))}
      />
      <Text preset="label" align="center" style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        filled
        repeatable
        icon="plus"
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => change(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 48 } });
