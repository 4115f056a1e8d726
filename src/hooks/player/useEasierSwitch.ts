/** The props of the "Easier" switch. Her choice is kept for the movement, and revises the plan. */
import { useTranslation } from 'react-i18next';

import { usePlayerValue } from './usePlayer';
import { segmentOf } from '../../services/player/progress';
import { formChosen } from '../../store/slices/adjustmentsSlice';
import { useAppDispatch } from '../store/useStore';

interface EasierSwitch {
  role: 'switch';
  icon: 'check' | 'feather';
  label: string;
  'aria-checked': boolean;
  /** A movement that is adapted for one of her concerns stays gentler. */
  disabled: boolean;
  onPress(): void;
}

export function useEasierSwitch(): EasierSwitch {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { movementId, gentler, cautions } = usePlayerValue(segmentOf).item;
  return {
    role: 'switch',
    icon: gentler ? 'check' : 'feather',
    label: t('player.easier'),
    'aria-checked': gentler,
    disabled: cautions.length > 0,
    onPress: () => dispatch(formChosen({ movementId, gentler: !gentler })),
  };
}
