/** The last step of signing in, where the records on the phone may not be meant for this account. */
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { useAppSelector } from '../../hooks/store/useStore';
import { formatDay } from '../../i18n/format/dates';
import { failureMessage } from '../../services/sync/failureMessage';
import type { SignInQuestion } from '../../services/sync/ownership';
import { selectSessions } from '../../store/selectors/sessions';
import {
  Button,
  Card,
  Icon,
  type IconName,
  Notice,
  Row,
  RowText,
  Screen,
  StepBackButton,
  Text,
} from '../ui';

interface Props {
  question: SignInQuestion;
  email: string;
  onAnswer(keepRecords: boolean): Promise<void>;
  onBack(): void;
}

const Line = ({
  icon,
  text,
  detail,
}: {
  icon: IconName;
  text: string;
  detail?: string;
}): ReactElement => (
  <Row gap="md">
    <Icon name={icon} color="primary" />
    <RowText title={text} detail={detail} />
  </Row>
);

export function RecordsQuestion({
  question,
  email,
  onAnswer,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const sessions = useAppSelector(selectSessions);
  const routines = useAppSelector((state) => Object.keys(state.routines).length);
  const checkins = useAppSelector((state) => state.checkins.length);
  const [chosen, setChosen] = useState<'keep' | 'setAside'>();
  const [failure, setFailure] = useState<string>();
  const title = t(`account.question.${question}.title`);
  useAnnouncement(title);

  function answer(choice: 'keep' | 'setAside'): void {
    setChosen(choice);
    onAnswer(choice === 'keep').catch((error) => {
      setChosen(undefined);
      setFailure(failureMessage(error));
    });
  }

  return (
    <Screen
      title={title}
      subtitle={t(`account.question.${question}.subtitle`, { email })}
      bar={<StepBackButton onPress={onBack} />}
    >
      <Card>
        <Text preset="caption" tone="textSecondary">
          {t('account.records.title')}
        </Text>
        {sessions.length > 0 && (
          <Line
            icon="calendar-heart"
            text={t('account.records.sessions', {
              count: sessions.length,
            })}
            detail={t('account.records.latest', {
              day: formatDay(sessions[0].localDay, 'dated'),
            })}
          />
        )}
        {routines > 0 && (
          <Line
            icon="playlist-check"
            text={t('account.records.routines', { count: routines })}
          />
        )}
        {checkins > 0 && (
          <Line icon="human" text={t('account.records.checkins', { count: checkins })} />
        )}
        <Line icon="target" text={t('account.records.answers')} />
      </Card>
      <Text tone="textSecondary">{t(`account.question.${question}.detail`)}</Text>
      {failure && <Notice error message={failure} />}
      {/* Neither answer is the expected one, so they look alike. */}
      {(['keep', 'setAside'] as const).map((choice) => (
        <Button
          key={choice}
          variant="secondary"
          label={t(`account.question.${question}.${choice}`)}
          busy={chosen === choice}
          disabled={chosen !== undefined && chosen !== choice}
          onPress={() => answer(choice)}
        />
      ))}
    </Screen>
  );
}
