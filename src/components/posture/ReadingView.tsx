/** A whole check-in: both photos with their angles, and the measures in words. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VIEWS } from '../../services/posture/measures';
import type { PostureView, Reading } from '../../types/posture';
import { Row } from '../ui';
import { MeasuredPhoto } from './MeasuredPhoto';
import { MeasureRow } from './MeasureRow';
import { MeasuresCard } from './MeasuresCard';

interface Props {
  reading: Reading;
  renderPhoto: (view: PostureView) => ReactNode;
}

export function ReadingView({ reading, renderPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        {VIEWS.map((view) => (
          <MeasuredPhoto
            key={view}
            view={view}
            reading={reading}
            label={t(`posture.${view}.photo`)}
          >
            {renderPhoto(view)}
          </MeasuredPhoto>
        ))}
      </Row>
      <MeasuresCard>
        {(measure) => <MeasureRow measure={measure} degrees={reading[measure]} />}
      </MeasuresCard>
    </>
  );
}
