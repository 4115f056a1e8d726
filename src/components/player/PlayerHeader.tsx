/** The Player's top bar: End, her place and time left, the sound and the far view. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePreference } from '../../hooks/store/usePreference';
import { roughSecondsLeft } from '../../services/player/display';
import { segmentOf } from '../../services/player/progress';
import { placeText } from '../../services/player/wording';
import { spacing } from '../../theme';
import { Text, Button, IconButton, Row } from '../ui';
import { SoundButton } from './SoundButton';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';

export function PlayerHeader({ narrow }: { narrow: boolean }): ReactElement {
  const { t } = useTranslation();
  const { send } = usePlayer();
  const timeline = usePlayerValue((state) => state.timeline);
  const segment = usePlayerValue(segmentOf);
  const left = usePlayerValue(roughSecondsLeft);
  const [, setFarView] = usePreference('farView');
  const end = {
    icon: 'close',
    label: t('player.end'),
    onPress: () => send('askToEnd'),
  } as const;
  return (
    <Row style={styles.bar}>
      {narrow ? <IconButton {...end} /> : <Button variant="text" {...end} />}
      <Text
        preset={narrow ? 'small' : 'caption'}
        tone="textSecondary"
        maxScale={1}
        style={styles.place}
      >
        {placeText(timeline, segment, left)}
      </Text>
      <SoundButton />
      <IconButton
        icon="arrow-expand"
        label={t('player.farView')}
        onPress={() => setFarView(true)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, marginHorizontal: -spacing.md },
  place: { flex: 1, textAlign: 'center' },
});
