/** An Svg that fills its parent. Android redraws a whole Svg when any part of it changes. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';

interface Props {
  viewBox: string;
  children: ReactNode;
}

export function Canvas({ viewBox, children }: Props): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
      <G strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}
