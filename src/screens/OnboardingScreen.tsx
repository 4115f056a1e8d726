/** Onboarding. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';

import { AREAS } from '../../contract/values';
import { Button, Screen } from '../components/ui';
import { useDevice } from '../hooks/useDevice';
import { useAppDispatch } from '../hooks/useStore';
import { timestamp } from '../services/time/clock';
import { answersSaved } from '../store/slices/profileSlice';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useDevice();
  return (
    <Screen title={t('onboarding.focus.title')}>
      <Button
        label={t('onboarding.skip')}
        onPress={() =>
          dispatch(
            answersSaved({
              answers: {
                focus: 'move_freely',
                areas: [...AREAS],
                preferredMinutes: 10,
                noFloor: false,
              },
              newId: uuid(),
              at: timestamp(clock),
            })
          )
        }
      />
    </Screen>
  );
}
