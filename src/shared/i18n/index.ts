// Hermes has no PluralRules.
import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import { create } from 'zustand';
import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    keySeparator: false;
  }
}

export const LANGUAGES = ['en', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Translate = TFunction;

function loadLanguage(language: Language) {
  const i18next = createInstance();
  void i18next.init({
    lng: language,
    resources: { [language]: { translation: language === 'ar' ? ar : en } },
    fallbackLng: false,
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    // The words go into native text, never into HTML.
    interpolation: { escapeValue: false },
  });
  return { language, isRtl: language === 'ar', t: i18next.t };
}

/** The app's language, its direction and its messages. Outside a component, call getWords. */
export const useWords = create(() => loadLanguage('en'));

export const getWords = useWords.getState;

export function setLanguage(language: Language) {
  if (language !== getWords().language) useWords.setState(loadLanguage(language));
}
