/** Asks before a session ends early, and says whether it will be kept. */
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayer, usePlayerValue } from './usePlayer';
import { isLongEnoughToSave } from '../../services/player/session';
import { endingText } from '../../services/player/wording';
import { planFor } from '../../store/thunks/plans';
import { startSession } from '../../store/thunks/startSession';
import type { PlanRef } from '../../types/plan';
import { useAppDispatch } from '../store/useStore';
import { type Question, useConfirm } from '../ui/useConfirm';

/** `instead` is a routine that she tapped Start on while this session was unfinished. */
export function useEndQuestions(instead?: PlanRef): void {
  const { t } = useTranslation();
  const player = usePlayer();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const confirming = usePlayerValue((state) => state.confirming);

  function ask(question: Omit<Question, 'message'>): Promise<boolean> {
    const { progress } = player.state.get();
    return confirm({
      ...question,
      destructive: !isLongEnoughToSave(progress),
      message: endingText(progress),
    });
  }

  const askToEnd = useEffectEvent(async () => {
    const ended = await ask({
      title: t('player.ending.title'),
      confirmLabel: t('player.ending.confirm'),
      cancelLabel: t('player.ending.cancel'),
    });
    player.send(ended ? 'end' : 'keepGoing');
  });

  const askToReplace = useEffectEvent(async (ref: PlanRef) => {
    const replaced = await ask({
      title: t('player.unfinished.question', { title: player.plan().title }),
      confirmLabel: t('player.unfinished.startNew'),
      cancelLabel: t('player.unfinished.keep'),
    });
    const plan = dispatch(planFor(ref));
    if (replaced && !plan.refused) {
      dispatch(startSession(plan));
    }
  });

  useEffect(() => {
    if (confirming) {
      void askToEnd();
    }
  }, [confirming]);

  useEffect(() => {
    if (instead) {
      void askToReplace(instead);
    }
  }, [instead]);
}
