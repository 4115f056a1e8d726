/** A line of advice under its bold label. */
import type { ReactElement } from 'react';

import type { ColorName } from '../../theme';
import { AppText } from '../ui';

interface Props {
  label: string;
  text: string;
  color?: ColorName;
}

export function Tip({ label, text, color }: Props): ReactElement {
  return (
    <AppText variant="caption">
      <AppText variant="label" color={color}>
        {label}
      </AppText>{' '}
      {text}
    </AppText>
  );
}
