/** The one row of controls: Back, Easier, Pause or Resume, more time, and Skip. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayerAction } from './Pill';
import { useEasierSwitch } from '../../hooks/player/useEasierSwitch';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { EXTRA_SECONDS, isInReps } from '../../services/player/commands';
import { corners, spacing, targetSize } from '../../theme';
import { themedStyles, useScheme } from '../../theme/useTheme';
import { Icon, Row, Text, Touchable } from '../ui';

function Control({ icon, label, ...touchable }: PlayerAction): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.control, touchable['aria-checked'] && styles.on]}
      {...touchable}
    >
      <Icon name={icon} size={28} color="primary" />
      <Text preset="small" tone="primary" maxScale={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Controls(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { send } = usePlayer();
  const main = usePlayerValue((state) => (state.paused ? 'resume' : 'pause'));
  const inReps = usePlayerValue(isInReps);
  const dim = useScheme() === 'night';
  const easier = useEasierSwitch();
  const extra = t('common.seconds', { count: EXTRA_SECONDS });
  return (
    <Row gap="xs" style={styles.row}>
      <Control
        icon="skip-previous"
        label={t('common.back')}
        onPress={() => send('back')}
      />
      <Control {...easier} />
      <Touchable
        aria-label={t(`player.${main}`)}
        onPress={() => send(main)}
        style={[styles.control, styles.main, dim && styles.on]}
      >
        <Icon
          name={main === 'pause' ? 'pause' : 'play'}
          size={36}
          color={dim ? 'primary' : 'onFill'}
        />
      </Touchable>
      <Control
        icon="plus"
        label={extra}
        aria-label={t('player.moreTime', { time: extra })}
        disabled={inReps}
        onPress={() => send('extend')}
      />
      <Control icon="skip-next" label={t('player.skip')} onPress={() => send('skip')} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { marginHorizontal: -spacing.sm },
  control: {
    flex: 1,
    minHeight: targetSize.main,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.md,
  },
  on: { backgroundColor: colors.primarySoft },
  main: {
    flex: 1.5,
    marginHorizontal: spacing.xs,
    borderRadius: corners.pill,
    backgroundColor: colors.primary,
  },
}));
