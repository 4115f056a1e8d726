/** An `onPress` on which a double tap acts once. Touchable has it built in. */
import { singleTap } from '../../services/taps/singleTap';
import { useDevice } from '../device/useDevice';

export const useSingleTap = (
  onPress: (() => void) | undefined,
  repeatable?: boolean
): ReturnType<typeof singleTap> =>
  singleTap(onPress, useDevice().screenReader, repeatable);
