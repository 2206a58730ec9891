import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { FONT_FAMILIES } from '../consts/typography';
import { regularFont, semiboldFont } from './fontFiles';

/** Never rejects: a font that fails to load must not keep the numbers away. */
export const loadFonts = () =>
  loadAsync({
    [FONT_FAMILIES.regular]: regularFont,
    [FONT_FAMILIES.semibold]: semiboldFont,
    ...Ionicons.font,
  }).catch(() => undefined);
