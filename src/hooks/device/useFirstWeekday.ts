/** When her week starts. */
import { useDevice, useSignal } from './useDevice';

/** 1 for Monday to 7 for Sunday. */
export const useFirstWeekday = (): number => useSignal(useDevice().region).firstWeekday;
