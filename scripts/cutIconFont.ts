import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';
import { ICON_NAMES } from '../src/shared/consts/icons';

/** Of Ionicons' 1,300 icons, keeps those that the types let the app draw. */
export const cutIconFont = (font: Buffer) =>
  subsetFont(font, String.fromCodePoint(...ICON_NAMES.map((name) => glyphs[name])));
