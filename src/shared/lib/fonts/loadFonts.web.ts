import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import arabicRegular from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-arabic-400-normal.woff2';
import arabicSemibold from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-arabic-600-normal.woff2';
import regular from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-latin-400-normal.woff2';
import semibold from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-latin-600-normal.woff2';
import { FONT_FAMILIES } from '../../consts/typography';

function declareFont(family: string, url: string, descriptors?: FontFaceDescriptors) {
  const font = new FontFace(family, `url("${url}")`, descriptors);
  document.fonts.add(font);
  return font;
}

const ARABIC_LETTERS = { unicodeRange: 'U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC' };

// A browser has to download its fonts, so it gets them in cuts. It fetches the Arabic one by itself
// once an Arabic letter is drawn.
const latinCut = [
  declareFont(FONT_FAMILIES.regular, regular),
  declareFont(FONT_FAMILIES.semibold, semibold),
  declareFont(FONT_FAMILIES.icons, icons),
];
const arabicCut = [
  declareFont(FONT_FAMILIES.regular, arabicRegular, ARABIC_LETTERS),
  declareFont(FONT_FAMILIES.semibold, arabicSemibold, ARABIC_LETTERS),
];

const load = (fonts: FontFace[]): Promise<unknown> => Promise.all(fonts.map((font) => font.load()));

export const loadFonts = () => load(latinCut);

export const loadArabicFonts = () => load(arabicCut);
