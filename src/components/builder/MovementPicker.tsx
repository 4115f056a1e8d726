/** Adds movements to the end of a draft. Each tick counts at once, so leaving loses none. */
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ROUTINE_ITEMS } from '../../../contract/values';
import { movements } from '../../catalog';
import { useFilters } from '../../hooks/browse/useFilters';
import { useSystemBack } from '../../hooks/navigation/useSystemBack';
import { newItem } from '../../services/builder/draft';
import type { Movement } from '../../types/movement';
import type { RoutineItem } from '../../types/records';
import { FilteredList } from '../browse/FilteredList';
import { Button, Notice, Screen } from '../ui';
import { PickerRow } from './PickerRow';

interface Props {
  routineId: string;
  items: RoutineItem[];
  onChange: (items: RoutineItem[]) => void;
  onClose: () => void;
}

export function MovementPicker({
  routineId,
  items,
  onChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const filtering = useFilters(movements);
  useSystemBack(useIsFocused(), onClose);

  // Only this visit's picks are ticked, so that a routine can hold a movement twice.
  const [countBefore] = useState(items.length);
  const added = items.slice(countBefore);
  const full = items.length >= MAX_ROUTINE_ITEMS;

  const renderMovement = (movement: Movement): ReactElement => {
    const picked = added.find(({ movementId }) => movementId === movement.id);
    const toggle = (): void => {
      if (picked) {
        onChange(items.filter((item) => item.id !== picked.id));
      } else if (!full) {
        onChange([...items, newItem({ id: routineId, items }, movement)]);
      }
    };
    return <PickerRow movement={movement} checked={!!picked} onPress={toggle} />;
  };

  return (
    <Screen
      scroll={false}
      title={t('builder.add')}
      footer={
        <>
          {full && (
            <Notice error message={t('builder.full', { max: MAX_ROUTINE_ITEMS })} />
          )}
          <Button
            label={t('builder.picker.done', { count: added.length })}
            onPress={onClose}
          />
        </>
      }
    >
      <FilteredList
        searchLabel={t('builder.picker.search')}
        filtering={filtering}
        rows={filtering.found}
        renderRow={renderMovement}
        countText={t('builder.count', { count: filtering.found.length })}
        emptyText={t('builder.picker.empty')}
      />
    </Screen>
  );
}
