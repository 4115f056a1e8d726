/** Too easy, about right or too much. A second tap takes the answer back. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Effort } from '../../types/records';
import { Choice } from '../ui';

const EFFORTS = ['easy', 'right', 'much'] as const;

interface Props {
  value: Effort | null;
  onChange: (effort: Effort | null) => void;
}

export function EffortChoice({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Choice
      label={t('player.finish.effort.question')}
      options={EFFORTS.map((effort) => ({
        value: effort,
        label: t(`player.finish.effort.${effort}`),
      }))}
      value={value}
      onChange={(effort) => onChange(effort === value ? null : effort)}
    />
  );
}
