/** A line of advice under its bold label. */
import type { ReactElement } from 'react';

import type { ColorName } from '../../theme';
import { Text } from '../ui';

interface Props {
  label: string;
  text: string;
  color?: ColorName;
  maxScale?: number;
}

export function Tip({ label, text, color, maxScale }: Props): ReactElement {
  return (
    <Text preset="caption" maxScale={maxScale}>
      <Text preset="label" tone={color} maxScale={maxScale}>
        {label}
      </Text>{' '}
      {text}
    </Text>
  );
}
