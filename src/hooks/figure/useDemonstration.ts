/** Loops a movement while she can see it, and wants it to move. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { createDemonstration } from '../../services/movement/demonstration';
import type { Signal } from '../../types/device';
import type { Movement } from '../../types/movement';
import { useDevice, useSignal } from '../device/useDevice';

/** `seconds` stays a Signal, so that a frame redraws the figure and not the screen. */
export function useDemonstration(
  movement: Movement,
  wanted: boolean
): { seconds: Signal<number>; step: number } {
  const { appActive, clock } = useDevice();
  const active = useSignal(appActive);
  const playing = useIsFocused() && active && wanted;
  const demonstration = useMemo(
    () => createDemonstration(movement, clock),
    [movement, clock]
  );

  useEffect(() => (playing ? demonstration.play() : undefined), [demonstration, playing]);

  return { seconds: demonstration.seconds, step: useSignal(demonstration.step) };
}
