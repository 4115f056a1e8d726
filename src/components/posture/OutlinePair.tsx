/** A picture of what a check-in is: a front view and a side view, with their dots. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VIEWS } from '../../services/posture/measures';
import { spacing } from '../../theme';
import { Stage } from '../ui';
import { BodyOutline } from './BodyOutline';

export function OutlinePair(): ReactElement {
  return (
    <Stage style={styles.pair}>
      {VIEWS.map((view) => (
        <View key={view} style={styles.figure}>
          <BodyOutline view={view} />
        </View>
      ))}
    </Stage>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', justifyContent: 'center', paddingVertical: spacing.sm },
  figure: { flexShrink: 1, width: 144, height: 192 },
});
