/** The app's colours, for the system's own controls. */
import { useColorScheme } from 'react-native';

import { type Colors, palettes } from '../theme';

export const usePalette = (): Colors =>
  useColorScheme() === 'dark' ? palettes.dark : palettes.light;
