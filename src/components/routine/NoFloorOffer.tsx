/** "Make it no-floor" for a floor routine, and then what that changed. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { movementById } from '../../catalog';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../hooks/useStore';
import type { Replacement } from '../../services/routine/substitution';
import { makeNoFloor } from '../../store/thunks/adjustments';
import { saveRoutine } from '../../store/thunks/routines';
import type { Routine } from '../../types/records';
import { Button, Notice } from '../ui';

export function NoFloorOffer({ routine }: { routine: Routine }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [made, setMade] = useState<{
    before: Routine;
    replacements: Replacement[];
  } | null>(null);

  const lineOf = ({ from, to }: Replacement): string =>
    t(to ? 'routine.noFloor.replaced' : 'routine.noFloor.dropped', {
      from: movementById(from).name,
      to: to ? movementById(to).name : '',
    });
  const changes =
    made && !routine.needsFloor
      ? [t('routine.noFloor.done'), ...made.replacements.map(lineOf)].join('\n• ')
      : undefined;
  useAnnouncement(changes);

  if (made && changes) {
    // Other routines have Reset. Her own has no original to go back to.
    return (
      <Notice icon="check" message={changes}>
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
  if (made?.replacements.length === 0) {
    return <Notice error message={t('routine.noFloor.impossible')} />;
  }
  return routine.needsFloor ? (
    <Button
      variant="secondary"
      icon="human-handsup"
      label={t('routine.noFloor.make')}
      onPress={() =>
        setMade({ before: routine, replacements: dispatch(makeNoFloor(routine.id)) })
      }
    />
  ) : null;
}
