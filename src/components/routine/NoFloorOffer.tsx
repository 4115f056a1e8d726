/** "Make it no-floor" for a floor routine, and then how much that changed. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { movementById } from '../../catalog';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useStore';
import type { Replacement } from '../../services/routine/substitution';
import { makeNoFloor } from '../../store/thunks/adjustments';
import { saveRoutine } from '../../store/thunks/routines';
import type { Routine } from '../../types/records';
import { Button, Notice } from '../ui';

export interface NoFloorChange {
  before: Routine;
  replacements: Replacement[];
}

interface Props {
  routine: Routine;
  made: NoFloorChange | null;
  onMade: (change: NoFloorChange) => void;
}

export function NoFloorOffer({ routine, made, onMade }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  const describe = (replacements: Replacement[]): string =>
    [
      t('routine.noFloor.done', { count: replacements.filter(({ to }) => to).length }),
      ...replacements
        .filter(({ to }) => !to)
        .map(({ from }) =>
          t('routine.noFloor.dropped', { name: movementById(from).name })
        ),
    ].join(' ');
  const outcome = made && !routine.needsFloor ? describe(made.replacements) : undefined;
  useAnnouncement(outcome);

  if (made && outcome) {
    // Other routines have Reset. Her own has no original to go back to.
    return (
      <Notice icon="check" message={outcome}>
        {routine.kind === 'custom' && (
          <Button
            variant="text"
            label={t('routine.noFloor.undo')}
            onPress={() => dispatch(saveRoutine(made.before))}
          />
        )}
      </Notice>
    );
  }
  if (!routine.needsFloor) {
    return null;
  }
  return made?.before === routine && made.replacements.length === 0 ? (
    <Notice error message={t('routine.noFloor.impossible')} />
  ) : (
    <Button
      variant="secondary"
      icon="human-handsup"
      label={t('routine.noFloor.make')}
      onPress={() =>
        onMade({ before: routine, replacements: dispatch(makeNoFloor(routine.id)) })
      }
    />
  );
}
