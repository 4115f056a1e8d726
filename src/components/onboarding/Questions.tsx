/** The three questions, filled in from her profile if she has one. They need no navigator. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AreasStep } from './AreasStep';
import { FocusStep } from './FocusStep';
import { LengthStep } from './LengthStep';
import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { useSystemBack } from '../../hooks/navigation/useSystemBack';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { turnsNoFloorOn } from '../../services/care/question';
import { type DraftAnswers, UNANSWERED } from '../../services/profile/answers';
import { selectCareAnswer } from '../../store/selectors/care';
import { answerCare } from '../../store/thunks/care';
import { saveAnswers } from '../../store/thunks/profile';
import { spacing } from '../../theme';
import type { Concern } from '../../types/care';
import { Text, StepBackButton, Button, Notice, Screen } from '../ui';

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

interface Props {
  onSaved?: () => void;
  /** Without it she can skip the rest of the questions instead. */
  onCancel?: () => void;
  /** Shown under the first question. */
  children?: ReactNode;
}

export function Questions({ onSaved, onCancel, children }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector((state) => state.profile);
  const [draft, setDraft] = useState<DraftAnswers>(profile ?? UNANSWERED);
  const [concerns, setConcerns] = useState(useAppSelector(selectCareAnswer));
  const [index, setIndex] = useState(0);
  const [nudgedAt, setNudgedAt] = useState<number | null>(null);

  const { name, Step, isAnswered } = STEPS[index];
  const last = index === STEPS.length - 1;
  const title = t(`onboarding.${name}.title`);
  useAnnouncement(title);
  useSystemBack(index > 0, () => setIndex(index - 1));

  const change = (changes: Partial<DraftAnswers>): void =>
    setDraft({ ...draft, ...changes });
  const changeConcerns = (chosen: Concern[]): void => {
    setConcerns(chosen);
    if (turnsNoFloorOn(concerns ?? [], chosen)) {
      change({ noFloor: true });
    }
  };
  const finish = (): void => {
    // A concern can turn "No floor" on, so her own answer to that is saved after it.
    if (concerns) {
      dispatch(answerCare(concerns));
    }
    dispatch(saveAnswers(draft));
    onSaved?.();
  };
  const next = (): void => (isAnswered(draft) ? setIndex(index + 1) : setNudgedAt(index));

  return (
    <Screen
      key={name}
      title={title}
      subtitle={t(`onboarding.${name}.subtitle`)}
      bar={
        <>
          {index > 0 && <StepBackButton onPress={() => setIndex(index - 1)} />}
          <Text preset="caption" tone="textSecondary" maxScale={1} style={styles.count}>
            {t('onboarding.step', { step: index + 1, total: STEPS.length })}
          </Text>
          <Button
            variant="text"
            label={t(onCancel ? 'common.cancel' : 'onboarding.skip')}
            onPress={onCancel ?? finish}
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
      <Step
        draft={draft}
        onChange={change}
        concerns={concerns}
        onConcerns={changeConcerns}
      />
      {index === 0 && children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
