/** A line of advice under its bold label. */
import type { ReactElement } from 'react';

import type { ColorName } from '../../theme';
import { AppText } from '../ui';

interface Props {
  label: string;
  text: string;
  color?: ColorName;
  maxScale?: number;
}

export function Tip({ label, text, color, maxScale }: Props): ReactElement {
  return (
    <AppText variant="caption" maxScale={maxScale}>
      <AppText variant="label" color={color} maxScale={maxScale}>
        {label}
      </AppText>{' '}
      {text}
    </AppText>
  );
}
