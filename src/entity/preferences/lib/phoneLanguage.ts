import { getLocales } from 'expo-localization';
import { LANGUAGES, type Language } from '~/shared/i18n';

/** The first of the phone's languages that the app has, else English. */
export const phoneLanguage = (): Language =>
  getLocales()
    .map(({ languageTag }) => languageTag.toLowerCase().split(/[-_]/)[0])
    .flatMap((spoken) => LANGUAGES.filter((language) => language === spoken))[0] ?? 'en';
