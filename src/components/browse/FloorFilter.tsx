/** "No floor needed". Other filters do not redraw it. */
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Filters, isNoFloor } from '../../services/search/filters';
import { spacing } from '../../theme';
import { Card, SwitchRow } from '../ui';

interface Props extends Pick<Filters, 'place'> {
  onChange: (changes: Partial<Filters>) => void;
}

export const FloorFilter = memo(({ place, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Card style={styles.floor}>
      <SwitchRow
        icon="human-handsup"
        title={t('browse.noFloor')}
        value={isNoFloor(place)}
        onChange={(on) => onChange({ place: on ? 'no_floor' : 'anywhere' })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ floor: { paddingVertical: spacing.xs } });
