/** Asks before unsaved work is left behind, by button, gesture or reminder tap. */
import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppNavigation } from './useAppNavigation';
import { type Question, useConfirm } from '../ui/useConfirm';

/** Returns a function to call once the work is saved, just before navigating away. */
export function useLeaveGuard(unsaved: boolean, question: Question): () => void {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirm(question))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    released.current = true;
  };
}
