import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { FONT_FAMILIES } from '../../consts/typography';

/** A build has these built in (see app.json), which expo-font sees. Only Expo Go loads them. */
export const loadFonts = (): Promise<unknown> =>
  loadAsync({
    [FONT_FAMILIES.regular]: IBMPlexSansArabic_400Regular,
    [FONT_FAMILIES.semibold]: IBMPlexSansArabic_600SemiBold,
    [FONT_FAMILIES.icons]: Ionicons.font.ionicons,
  });

/** A phone's fonts hold both scripts. */
export const loadArabicFonts = (): Promise<unknown> => Promise.resolve();
