/** A row for each measure, with the disclaimer, so that no screen shows one without it. */
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MEASURES } from '../../services/posture/measures';
import type { Measure } from '../../types/posture';
import { Text, Card, Notice } from '../ui';

interface Props {
  title?: string;
  children: (measure: Measure) => ReactNode;
}

export function MeasuresCard({ title, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {title ? (
        <Text role="heading" preset="label" tone="textSecondary">
          {title}
        </Text>
      ) : null}
      {MEASURES.map((measure) => (
        <Fragment key={measure}>{children(measure)}</Fragment>
      ))}
      <Notice message={t('posture.disclaimer')} />
    </Card>
  );
}
