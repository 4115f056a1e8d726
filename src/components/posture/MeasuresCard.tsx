/** A row for each measure, with the disclaimer, so that no screen shows one without it. */
import union from 'lodash-es/union';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MEASURES, MEASURES_OF } from '../../services/posture/measures';
import type { Measure, PostureView } from '../../types/posture';
import { Text, Card, Notice } from '../ui';

interface Props {
  title?: string;
  /** The photo whose measures come first. */
  leadingView?: PostureView;
  children: (measure: Measure) => ReactNode;
}

export function MeasuresCard({
  title,
  leadingView = 'front',
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {title ? (
        <Text role="heading" preset="label" tone="textSecondary">
          {title}
        </Text>
      ) : null}
      {union(MEASURES_OF[leadingView], MEASURES).map((measure) => (
        <Fragment key={measure}>{children(measure)}</Fragment>
      ))}
      <Notice message={t('posture.disclaimer')} />
    </Card>
  );
}
