/** The movement's name, its target, and the count. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountRing } from './CountRing';
import { usePlayerValue } from '../../hooks/player/usePlayer';
import { dottedLine } from '../../i18n/format/lists';
import { phaseOf, segmentOf } from '../../services/player/progress';
import { corners } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import { Row, Text } from '../ui';

const RIM = 6;
/** A longer name would take two lines of the larger type. */
const SHORT_NAME = 16;

interface Props {
  narrow: boolean;
  nameOnly: boolean;
  /** The ring then sits in the stage's corner, which leaves the figure more height. */
  underStage: boolean;
}

export function MovementHeading({ narrow, nameOnly, underStage }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { item, side, movement } = usePlayerValue(segmentOf);
  const waiting = usePlayerValue((state) => phaseOf(state) === 'waiting');
  const target = t(`player.target.${item.targetType}`, { count: item.target });
  const line = waiting
    ? t('player.tapDone')
    : dottedLine([
        side && item.side === 'both' ? t('player.eachSide', { target }) : target,
        item.gentler && !narrow && t('player.gentler'),
      ]);
  const size = movement.name.length <= SHORT_NAME ? 'title' : 'heading';
  return (
    <Row>
      <View style={styles.words}>
        <Text role="heading" preset={narrow ? 'action' : size} maxScale={1}>
          {movement.name}
        </Text>
        {!nameOnly && (
          <Text preset="caption" tone="textSecondary" maxScale={1.1}>
            {line}
          </Text>
        )}
      </View>
      <View style={underStage && styles.raised}>
        <CountRing small={narrow || !underStage} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  words: { flex: 1 },
  raised: {
    alignSelf: 'flex-start',
    marginTop: -44,
    marginRight: -RIM,
    marginBottom: -RIM,
    padding: RIM,
    borderRadius: corners.pill,
    backgroundColor: colors.ground,
  },
}));
