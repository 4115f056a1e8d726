/** The view for across the room. All of the screen but its corners pauses and resumes. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CareButton } from './CareButton';
import { DoneButton } from './DoneButton';
import { FarPanel } from './FarPanel';
import { Pill } from './Pill';
import { PlayerFigure } from './PlayerFigure';
import { useEasierSwitch } from '../../hooks/player/useEasierSwitch';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { usePreference } from '../../hooks/store/usePreference';
import { isBeforeMovement } from '../../services/player/display';
import { spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import { IconButton, Row, Touchable } from '../ui';

export function FarView({ onAskCare }: { onAskCare?: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { send } = usePlayer();
  const { width, height } = useWindowDimensions();
  const [, setFarView] = usePreference('farView');
  const command = usePlayerValue((state) => (state.paused ? 'resume' : 'pause'));
  const resting = usePlayerValue(isBeforeMovement);
  const easier = useEasierSwitch();
  const landscape = width > height;
  return (
    <View style={[styles.screen, landscape && styles.sideBySide]}>
      <Touchable
        aria-label={t(`player.${command}`)}
        onPress={() => send(command)}
        style={StyleSheet.absoluteFill}
      />
      <SafeAreaView
        edges={['top', 'left', landscape ? 'bottom' : 'right']}
        style={styles.stage}
      >
        <View style={[styles.stage, styles.corners]}>
          <View style={[StyleSheet.absoluteFill, styles.figure]}>
            <PlayerFigure />
          </View>
          <Row spread style={styles.buttons}>
            <Pill icon="close" label={t('player.end')} onPress={() => send('askToEnd')} />
            <IconButton
              filled
              icon="arrow-collapse"
              label={t('player.nearView')}
              onPress={() => setFarView(false)}
            />
          </Row>
          <Row spread style={styles.buttons}>
            <View>{!easier.disabled && <Pill {...easier} />}</View>
            {resting && onAskCare ? <CareButton onPress={onAskCare} /> : <DoneButton />}
          </Row>
        </View>
      </SafeAreaView>
      <FarPanel landscape={landscape} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.stage },
  sideBySide: { flexDirection: 'row' },
  stage: { flex: 1, pointerEvents: 'box-none' },
  corners: { justifyContent: 'space-between', padding: spacing.sm },
  figure: { overflow: 'hidden', pointerEvents: 'none' },
  buttons: { pointerEvents: 'box-none' },
}));
