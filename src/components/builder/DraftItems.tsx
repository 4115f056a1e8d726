/** The items of a routine being built, under their count and length. */
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useDevice } from '../../hooks/device/useDevice';
import { useAppSelector } from '../../hooks/store/useStore';
import { dropIndex, moved } from '../../services/builder/order';
import { minutesOf } from '../../services/routine/facts';
import { changedItem } from '../../services/routine/targets';
import type { RoutineItem } from '../../types/records';
import { Text } from '../ui';
import { type Drag, DraftItem } from './DraftItem';

interface Props {
  items: RoutineItem[];
  onChange: (items: RoutineItem[]) => void;
}

export function DraftItems({ items, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useDevice();
  const restSeconds = useAppSelector((state) => state.preferences.restSeconds);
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
        {`${t('builder.count', { count: items.length })} · ${t('common.minutes', { count: minutesOf(items, restSeconds) })}`}
      </Text>
      <View role="list">
        {items.map((item, index) => (
          <DraftItem
            key={item.id}
            item={item}
            index={index}
            last={index === items.length - 1}
            drag={drag}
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
                items.map((each) => (each === item ? changedItem(item, change) : each))
              )
            }
            onRemove={() => onChange(items.filter((each) => each !== item))}
          />
        ))}
      </View>
    </View>
  );
}
