/** Her phone's date order, clock and first day of the week. */
import { uses24HourClock } from 'react-native-localize';
import { shallowEqual } from 'react-redux';

import NativeSystem from './specs/NativeSystem';
import { appActive } from './system';
import { createSignal } from '../services/signal';
import type { Region } from '../types/device';

/** In a Unicode date pattern, `M` or `L` is the month and `d` is the day. */
const MONTH_BEFORE_DAY = /^[^d]*[ML]/;

const readRegion = (): Region => ({
  monthFirst: MONTH_BEFORE_DAY.test(NativeSystem.dayAndMonthPattern()),
  uses24HourClock: uses24HourClock(),
  firstWeekday: NativeSystem.firstWeekday(),
});

export const region = createSignal(readRegion());

// She has to leave the app to change any of them.
appActive.subscribe(() => {
  const latest = readRegion();
  if (!shallowEqual(latest, region.get())) {
    region.set(latest);
  }
});
