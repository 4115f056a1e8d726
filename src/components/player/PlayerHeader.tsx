/** The Player's top bar: End, her place and time left, and the sound. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { roughSecondsLeft } from '../../services/player/display';
import { segmentOf } from '../../services/player/progress';
import { placeText } from '../../services/player/wording';
import { spacing } from '../../theme';
import { Text, Button, Row } from '../ui';
import { SoundButton } from './SoundButton';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';

export function PlayerHeader(): ReactElement {
  const { t } = useTranslation();
  const { send } = usePlayer();
  const timeline = usePlayerValue((state) => state.timeline);
  const segment = usePlayerValue(segmentOf);
  const left = usePlayerValue(roughSecondsLeft);
  return (
    <Row gap="xs" style={styles.bar}>
      <Button
        variant="text"
        icon="close"
        label={t('player.end')}
        onPress={() => send('askToEnd')}
      />
      <Text preset="caption" tone="textSecondary" maxScale={1.1} style={styles.place}>
        {placeText(timeline, segment, left)}
      </Text>
      <SoundButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.md },
  place: { flex: 1, textAlign: 'right' },
});
