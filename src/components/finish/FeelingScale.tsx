/** How she feels, from 1 to 5, in faces and words. A second tap takes the answer back. */
import type { ReactElement } from 'react';

import { corners, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import type { Feeling } from '../../types/records';
import { FEELING_ICONS, feelingText, feelingWord } from '../history/sessionLook';
import { Text, Icon, Row, Touchable } from '../ui';

const FEELINGS = [1, 2, 3, 4, 5] as const;

interface Props {
  /** Names the group for screen readers. */
  label: string;
  value: Feeling | null;
  onChange: (feeling: Feeling | null) => void;
}

export function FeelingScale({ label, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs">
      {FEELINGS.map((feeling) => {
        const chosen = feeling === value;
        return (
          <Touchable
            key={feeling}
            role="radio"
            aria-label={feelingText(feeling)}
            aria-checked={chosen}
            onPress={() => onChange(chosen ? null : feeling)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <Icon
              name={FEELING_ICONS[feeling]}
              size={38}
              color={chosen ? 'onFill' : 'primary'}
            />
            <Text preset="small" tone={chosen ? 'onFill' : 'text'} maxScale={1.15}>
              {feelingWord(feeling)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: corners.md,
    borderWidth: 1,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
