/** Changes the suggestion, and tells a screen reader what it now is. */
import { useTranslation } from 'react-i18next';

import type { AppThunk } from '../../store/types';
import { useDevice } from '../device/useDevice';
import { useAppStore } from '../store/useStore';

export function useChangeSuggestion(): (change: AppThunk) => void {
  const { t } = useTranslation();
  const { screenReader } = useDevice();
  const store = useAppStore();
  return (change) => {
    store.dispatch(change);
    const title = store.getState().suggestion?.routine.title;
    screenReader.announce(t('today.nowSuggested', { title }));
  };
}
