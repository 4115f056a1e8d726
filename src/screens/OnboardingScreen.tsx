/** The three questions: at first launch, and again, filled in, from "Change focus". */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { lazyComponent } from '../components/app/lazyComponent';
import { FocusStep } from '../components/onboarding/FocusStep';
import { AppText, BackButton, Button, Notice, Screen } from '../components/ui';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useSystemBack } from '../hooks/useSystemBack';
import { type DraftAnswers, UNANSWERED } from '../services/profile/answers';
import { saveAnswers } from '../store/thunks/profile';
import { spacing } from '../theme';
import type { ScreenProps } from '../types/routes';

const AreasStep = lazyComponent(
  async () => (await import('../components/onboarding/AreasStep')).AreasStep
);
const LengthStep = lazyComponent(
  async () => (await import('../components/onboarding/LengthStep')).LengthStep
);

const STEPS = [
  {
    name: 'focus',
    Step: FocusStep,
    isAnswered: (draft: DraftAnswers) => draft.focus !== null,
  },
  {
    name: 'areas',
    Step: AreasStep,
    isAnswered: (draft: DraftAnswers) => draft.areas.length > 0,
  },
  { name: 'length', Step: LengthStep, isAnswered: () => true },
] as const;

export function OnboardingScreen({
  navigation,
  route,
}: ScreenProps<'Onboarding' | 'ChangeFocus'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector((state) => state.profile);
  const [draft, setDraft] = useState<DraftAnswers>(profile ?? UNANSWERED);
  const [index, setIndex] = useState(0);
  const [nudgedAt, setNudgedAt] = useState<number | null>(null);

  const { name, Step, isAnswered } = STEPS[index];
  const changing = route.name === 'ChangeFocus';
  const last = index === STEPS.length - 1;
  const title = t(`onboarding.${name}.title`);
  useAnnouncement(title);

  useSystemBack(index > 0, () => setIndex(index - 1));

  const finish = (): void => {
    dispatch(saveAnswers(draft));
    if (changing) {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  };
  const next = (): void => (isAnswered(draft) ? setIndex(index + 1) : setNudgedAt(index));

  return (
    <Screen
      key={name}
      title={title}
      subtitle={t(`onboarding.${name}.subtitle`)}
      bar={
        <>
          {index > 0 && <BackButton onPress={() => setIndex(index - 1)} />}
          <AppText
            variant="caption"
            color="textSecondary"
            maxScale={1}
            style={styles.count}
          >
            {t('onboarding.step', { step: index + 1, total: STEPS.length })}
          </AppText>
          <Button
            variant="text"
            label={t(changing ? 'common.cancel' : 'onboarding.skip')}
            onPress={changing ? navigation.goBack : finish}
          />
        </>
      }
      footer={
        <>
          {nudgedAt === index && !isAnswered(draft) && (
            <Notice error message={t('onboarding.missing')} />
          )}
          <Button
            label={t(last ? 'onboarding.finish' : 'common.next')}
            onPress={last ? finish : next}
          />
        </>
      }
    >
      <Step draft={draft} onChange={(changes) => setDraft({ ...draft, ...changes })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
