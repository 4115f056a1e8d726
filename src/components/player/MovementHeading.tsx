/** The movement's name, one line for the moment, and the count. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountRing } from './CountRing';
import { usePlayerValue, useSegmentWords } from '../../hooks/player/usePlayer';
import { phaseOf } from '../../services/player/progress';
import { segmentOf } from '../../services/player/progress';
import { radii } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import { Text, Row } from '../ui';

const RIM = 6;

interface Props {
  narrow: boolean;
  /** The ring then sits in the stage's corner, which leaves the figure more height. */
  underStage: boolean;
}

export function MovementHeading({ narrow, underStage }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { item, side } = usePlayerValue(segmentOf);
  const phase = usePlayerValue(phaseOf);
  const { name, feel } = useSegmentWords();
  const target = t(`player.target.${item.targetType}`, { count: item.target });
  const lines = {
    gap: side && item.side === 'both' ? t('player.eachSide', { target }) : target,
    easeIn: null,
    wayOut: null,
    counting: narrow ? null : feel,
    waiting: t('player.tapDone'),
  };
  return (
    <Row>
      <View style={styles.words}>
        <Text role="heading" preset={narrow ? 'heading' : 'title'} maxScale={1.2}>
          {name}
        </Text>
        {lines[phase] && (
          <Text preset="caption" tone="textSecondary" maxScale={1.2}>
            {lines[phase]}
          </Text>
        )}
      </View>
      <View style={underStage && styles.raised}>
        <CountRing />
      </View>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  words: { flex: 1 },
  raised: {
    alignSelf: 'flex-start',
    marginTop: -48,
    marginRight: -RIM,
    marginBottom: -RIM,
    padding: RIM,
    borderRadius: radii.pill,
    backgroundColor: colors.ground,
  },
}));
