/** The warm panel that a picture stands on. */
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { corners } from '../../theme';
import { themedStyles } from '../../theme/useTheme';

interface Props extends ViewProps {
  /** Makes it a square thumbnail. Otherwise `style` sizes it. */
  size?: number;
}

export function Stage({ size, style, ...rest }: Props): ReactElement {
  return (
    <View style={[useStyles().stage, { width: size, height: size }, style]} {...rest} />
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { overflow: 'hidden', borderRadius: corners.md, backgroundColor: colors.stage },
}));
