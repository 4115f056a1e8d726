/** The items of a routine being built, under their count and length. */
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { type Drag, DraftItem } from './DraftItem';
import { MAX_ROUTINE_ITEMS } from '../../../contract/values';
import type { DragScroll } from '../../hooks/builder/useListScroll';
import { useDevice } from '../../hooks/device/useDevice';
import { useAppSelector } from '../../hooks/store/useStore';
import { useToast } from '../../hooks/ui/useToast';
import { dottedLine } from '../../i18n/format/lists';
import { repeated } from '../../services/builder/draft';
import { dropIndex, moved } from '../../services/builder/order';
import { planItems } from '../../services/plan/makePlan';
import { routineMinutes } from '../../services/routine/facts';
import { changedItem } from '../../services/routine/targets';
import { selectLimits } from '../../store/selectors/plans';
import type { RoutineItem } from '../../types/records';
import { Text } from '../ui';

interface Props {
  items: RoutineItem[];
  scroll: DragScroll;
  onChange: (items: RoutineItem[]) => void;
}

export function DraftItems({ items, scroll, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { screenReader } = useDevice();
  const restSeconds = useAppSelector((state) => state.preferences.restSeconds);
  const limits = useAppSelector(selectLimits);
  const drag = useSharedValue<Drag | null>(null);
  const heights = useRef<Record<string, number>>({}).current;

  const landing = (from: number, offset: number): number =>
    dropIndex(
      items.map(({ id }) => heights[id]),
      from,
      offset
    );
  const move = (from: number, to: number): void => {
    onChange(moved(items, from, to));
    drag.set(null);
    screenReader.announce(t('builder.moved', { number: to + 1 }));
  };

  return (
    <View>
      <Text preset="label" tone="textSecondary">
        {dottedLine([
          t('builder.count', { count: items.length }),
          t('common.minutes', { count: routineMinutes(items, restSeconds) }),
        ])}
      </Text>
      <View role="list">
        {planItems(items, { ...limits, place: 'anywhere' }).map((item, index) => (
          <DraftItem
            key={item.id}
            item={item}
            index={index}
            last={index === items.length - 1}
            full={items.length >= MAX_ROUTINE_ITEMS}
            drag={drag}
            scroll={scroll}
            onMeasure={(height) => (heights[item.id] = height)}
            onDrag={(offset) =>
              drag.set({
                from: index,
                to: landing(index, offset),
                offset,
                height: heights[item.id],
              })
            }
            onDrop={(offset) => move(index, landing(index, offset))}
            onMove={(to) => move(index, to)}
            onChange={(change) =>
              onChange(
                items.map((each) =>
                  each.id === item.id ? changedItem(each, change) : each
                )
              )
            }
            onRepeat={() => {
              onChange(repeated(items, item.id));
              toast(t('builder.repeated', { number: index + 2 }));
            }}
            onRemove={() => onChange(items.filter(({ id }) => id !== item.id))}
          />
        ))}
      </View>
    </View>
  );
}
