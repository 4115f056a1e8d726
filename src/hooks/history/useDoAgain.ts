/** "Do it again" for a past session, with what would be different or why she cannot. */
import { useTranslation } from 'react-i18next';

import { changesText } from '../../services/plan/wording';
import { SUGGESTED_ROUTINE_ID } from '../../services/suggestion/suggest';
import { selectSession } from '../../store/selectors/sessions';
import type { PlanRef } from '../../types/plan';
import { usePlan } from '../routine/usePlan';
import { useStartRoutine } from '../routine/useStartRoutine';
import { useAppSelector } from '../store/useStore';

interface DoAgain {
  /** Undefined when there is nothing to start. A locked one opens the Paywall. */
  start?: () => void;
  locked: boolean;
  /** Empty when she would get just what she did. */
  note: string;
}

export function useDoAgain(sessionId: string): DoAgain {
  const { t } = useTranslation();
  const startRoutine = useStartRoutine();
  const session = useAppSelector((state) => selectSession(state, sessionId));
  // The first release kept no movements, so the routine stands in for them. A suggestion cannot:
  // its id now names today's.
  const lacksItems = session !== undefined && !session.items;
  const ref: PlanRef =
    lacksItems && session.routineId !== SUGGESTED_ROUTINE_ID
      ? { routineId: session.routineId }
      : { sessionId };
  const plan = usePlan(ref);
  const locked = plan.refused === 'locked';
  const changes = plan.refused ? '' : changesText(plan);
  const notes = [
    lacksItems && t('history.again.itemsNotKept'),
    session && plan.refused && t(`history.again.${plan.refused}`),
    lacksItems && !plan.refused && t('history.again.presentRoutine'),
    changes && t('history.again.changes', { changes }),
  ];
  return {
    start: plan.refused && !locked ? undefined : () => startRoutine(ref),
    locked,
    note: notes.filter(Boolean).join(' '),
  };
}
