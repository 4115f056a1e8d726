/** The groups by situation, as pictures to tap. */
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SituationGroup } from '../../catalog/routines/situations';
import type { Filters } from '../../services/search/filters';
import { cardShadow, corners, spacing } from '../../theme';
import { themedStyles, useTextScale } from '../../theme/useTheme';
import { Still } from '../figure/Still';
import { Stage, Text, Touchable } from '../ui';

/** Movement ids. */
const PICTURES: Record<SituationGroup, string> = {
  work: 'seated-twist',
  morningAndNight: 'childs-pose',
  longDay: 'legs-up-the-wall',
  womensHealth: 'butterfly',
  strength: 'one-leg-balance',
  exercise: 'low-lunge',
};

/** At her text size, this holds the longest word of a label. */
const LEAST_WIDTH = 88;

export const GroupTiles = memo(
  ({ onChange }: { onChange: (changes: Partial<Filters>) => void }): ReactElement => {
    const { t } = useTranslation();
    const styles = useStyles();
    const minWidth = LEAST_WIDTH * Math.min(useTextScale(), 1.5);
    return (
      <View role="group" aria-label={t('browse.groups')} style={styles.tiles}>
        {(Object.keys(PICTURES) as SituationGroup[]).map((group) => (
          <Touchable
            key={group}
            onPress={() => onChange({ group })}
            style={[styles.tile, { minWidth }]}
          >
            <Stage aria-hidden style={styles.picture}>
              <Still movementId={PICTURES[group]} />
            </Stage>
            <Text preset="label" align="center" maxScale={1.5}>
              {t(`browse.group.${group}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }
);

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    gap: spacing.xs,
    padding: 6,
    paddingBottom: spacing.sm,
    borderRadius: corners.lg,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  picture: { height: 72, borderRadius: corners.md },
}));
