/** Registers the fonts that the native projects link as assets. */
import { fonts } from '../../src/theme';

const FILES: Record<string, string> = {
  [fonts.regular]: require('../../assets/fonts/Figtree-Regular.ttf'),
  [fonts.semiBold]: require('../../assets/fonts/Figtree-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/Figtree-Bold.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

export function registerFonts(): void {
  for (const [family, url] of Object.entries(FILES)) {
    const face = new FontFace(family, `url(${url})`);
    document.fonts.add(face);
    void face.load();
  }
}
