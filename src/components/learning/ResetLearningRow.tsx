/** A row of Settings, once her sessions have changed the daily routine: how, and the way to reset it. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/device/useClock';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { useConfirm } from '../../hooks/ui/useConfirm';
import { dottedLine } from '../../i18n/format/lists';
import { LEVELS } from '../../services/learning/level';
import { selectLearnt } from '../../store/selectors/suggestion';
import { resetLearning } from '../../store/thunks/suggestion';
import { ActionRow } from '../ui';

export function ResetLearningRow(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const today = useToday();
  const { level, rested } = useAppSelector((state) => selectLearnt(state, today));
  const direction = level > LEVELS.usual ? 'longer' : 'easier';
  const learnt = dottedLine([
    level !== LEVELS.usual && t(`today.reset.${direction}`),
    rested.length > 0 && t('today.reset.rested', { count: rested.length }),
  ]);

  async function reset(): Promise<void> {
    const isSure = await confirm({
      title: t('today.reset.question'),
      message: t('today.reset.message'),
      confirmLabel: t('today.reset.confirm'),
    });
    if (isSure) {
      dispatch(resetLearning());
    }
  }

  return learnt === '' ? null : (
    <ActionRow
      icon="restore"
      title={t('today.reset.title')}
      detail={learnt}
      trailing={null}
      onPress={() => void reset()}
    />
  );
}
