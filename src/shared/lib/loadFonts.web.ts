import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import regular from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-latin-400-normal.woff2';
import semibold from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-latin-600-normal.woff2';
import { FONT_FAMILIES } from '../consts/typography';

function declareFont(family: string, url: string) {
  const font = new FontFace(family, `url("${url}")`);
  document.fonts.add(font);
  return font;
}

/** A browser has to download its fonts, so it gets the Latin cut: a twelfth the size. */
export const loadFonts = (): Promise<unknown> =>
  Promise.all([
    declareFont(FONT_FAMILIES.regular, regular).load(),
    declareFont(FONT_FAMILIES.semibold, semibold).load(),
    declareFont(FONT_FAMILIES.icons, icons).load(),
  ]);
