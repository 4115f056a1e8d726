/** Colours for marks on a photo, which is the same in both themes: light on a dark edge. */
import { palettes } from '../../theme';

export const ink = {
  mark: palettes.light.surface,
  edge: palettes.dark.scrim,
  highlight: palettes.dark.primary,
  dark: palettes.light.text,
};
