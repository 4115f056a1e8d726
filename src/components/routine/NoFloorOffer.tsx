/** "Make it no-floor" for a floor routine, and then how much that changed. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { movementById } from '../../catalog';
import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { useAppStore } from '../../hooks/store/useStore';
import type { Replacement } from '../../services/routine/substitution';
import { selectRoutine } from '../../store/selectors/routines';
import { makeNoFloor } from '../../store/thunks/adjustments';
import { saveRoutine } from '../../store/thunks/routines';
import type { Routine } from '../../types/records';
import { Button, Notice } from '../ui';

export interface NoFloorChange {
  before: Routine;
  after?: Routine;
  replacements: Replacement[];
}

interface Props {
  routine: Routine;
  made: NoFloorChange | null;
  onMade: (change: NoFloorChange) => void;
}

export function NoFloorOffer({ routine, made, onMade }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();

  const make = (): void => {
    const replacements = dispatch(makeNoFloor(routine.id));
    onMade({
      before: routine,
      after: selectRoutine(getState(), routine.id),
      replacements,
    });
  };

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
    // Other routines have Reset. Her own can go back only until she edits it again.
    const canUndo =
      routine.kind === 'custom' && routine.updatedAt === made.after?.updatedAt;
    return (
      <Notice icon="check" message={outcome}>
        {canUndo && (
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
      onPress={make}
    />
  );
}
