/** One angle: its name, its direction in words, and its size. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeDirection, formatAngle } from '../../services/posture/words';
import type { Measure } from '../../types/posture';
import { Text, Row, RowText } from '../ui';

interface Props {
  measure: Measure;
  degrees: number;
}

export function MeasureRow({ measure, degrees }: Props): ReactElement {
  const { t } = useTranslation();
  const name = t(`posture.measures.${measure}.name`);
  const angle = formatAngle(degrees);
  const direction = describeDirection(measure, degrees);
  return (
    <Row accessible role="group" aria-label={`${name}, ${angle}, ${direction}`}>
      <RowText title={name} detail={direction} />
      <Text preset="title" maxScale={1}>
        {angle}
      </Text>
    </Row>
  );
}
