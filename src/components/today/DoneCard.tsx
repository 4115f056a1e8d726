/** Says that today's stretching is done, and how much it came to. */
import sumBy from 'lodash-es/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { wholeMinutes } from '../../services/routine/facts';
import { themedStyles } from '../../theme/useTheme';
import type { Session } from '../../types/records';
import { Card, Icon, RowText } from '../ui';

export function DoneCard({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation();
  const seconds = sumBy(sessions, 'activeSeconds');
  const detail =
    seconds < 60
      ? t('today.done.moment')
      : t('today.done.detail', { count: wholeMinutes(seconds) });
  return (
    <Card style={useStyles().card}>
      <Icon name="check-circle" size={40} color="primary" />
      <RowText title={t('today.done.title')} detail={detail} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.primarySoft,
  },
}));
