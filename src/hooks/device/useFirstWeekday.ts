/** The day on which her week starts: 1 for Monday to 7 for Sunday. */
import { useDevice, useSignal } from './useDevice';

export const useFirstWeekday = (): number => useSignal(useDevice().region).firstWeekday;
