/** A Stage that shows a picture whole, and tells its children where the picture lies. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { type Placement, placeWithin } from '../../services/posture/geometry';
import type { Size } from '../../types/posture';
import { Stage } from '../ui';

interface Props extends Omit<ViewProps, 'children'> {
  picture: Size;
  children: (placement: Placement, stage: Size) => ReactNode;
}

/** Without a `style`, it takes the height that the screen has left. */
export function PhotoStage({
  picture,
  children,
  style = styles.rest,
  ...rest
}: Props): ReactElement {
  const [stage, setStage] = useState<Size | null>(null);
  return (
    <Stage
      onLayout={({ nativeEvent: { layout } }) =>
        setStage({ width: layout.width, height: layout.height })
      }
      style={style}
      {...rest}
    >
      {stage && children(placeWithin(picture, stage), stage)}
    </Stage>
  );
}

const styles = StyleSheet.create({ rest: { flexGrow: 1, minHeight: 220 } });
