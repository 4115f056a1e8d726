/** Two check-ins side by side, one view at a time, with the changes in words. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDay, formatTime } from '../../i18n/format/dates';
import { SAME_BELOW } from '../../services/posture/compare';
import { VIEWS } from '../../services/posture/measures';
import type { PostureCheckin, PostureView } from '../../types/posture';
import { Text, Choice, Row, RowText } from '../ui';
import { ChangeRow } from './ChangeRow';
import { KeptImage } from './KeptImage';
import { MeasuredPhoto } from './MeasuredPhoto';
import { MeasuresCard } from './MeasuresCard';

interface Props {
  earlier: PostureCheckin;
  later: PostureCheckin;
}

export function Comparison({ earlier, later }: Props): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<PostureView>('front');
  const both = [earlier, later];
  return (
    <>
      <Choice
        label={t('posture.compare.view')}
        options={VIEWS.map((value) => ({ value, label: t(`posture.${value}.name`) }))}
        value={view}
        onChange={setView}
      />
      <Row>
        {both.map((checkin) => (
          <MeasuredPhoto
            key={checkin.id}
            view={view}
            reading={checkin}
            label={`${t(`posture.${view}.photo`)}, ${formatDay(checkin.localTime.day, 'dated')}`}
          >
            <KeptImage checkin={checkin} view={view} key={view} />
          </MeasuredPhoto>
        ))}
      </Row>
      <Row>
        {both.map(({ id, localTime: { day, time } }) => (
          <RowText key={id} title={formatDay(day, 'dated')} detail={formatTime(time)} />
        ))}
      </Row>
      <MeasuresCard leadingView={view}>
        {(measure) => (
          <ChangeRow
            measure={measure}
            earlier={earlier[measure]}
            later={later[measure]}
          />
        )}
      </MeasuresCard>
      <Text preset="caption" tone="textSecondary">
        {t('posture.compare.bands', { ...SAME_BELOW })}
      </Text>
    </>
  );
}
