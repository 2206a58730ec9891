import { z } from 'zod/v3';
import { create } from 'zustand';
import { GCC_CODES, isCurrencyCode, type CurrencyCode } from '~/entity/currency';
import { ACCENT_IDS, DEFAULT_ACCENT } from '~/shared/consts/palette';
import { LANGUAGES, setLanguage } from '~/shared/i18n';
import { defineRecord } from '~/shared/lib/storage/records';
import { noteTrouble, saveChange } from '~/shared/lib/storage/storageTrouble';
import { phoneLanguage } from '../lib/phoneLanguage';

export const THEMES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

// Each field falls back by itself, so one bad value costs no other.
const preferencesSchema = z.object({
  theme: z.enum(THEMES).catch('system'),
  accent: z.enum(ACCENT_IDS).catch(DEFAULT_ACCENT),
  language: z.enum(LANGUAGE_CHOICES).catch('system'),
  haptics: z.boolean().catch(true),
  home: z.custom<CurrencyCode>((code) => GCC_CODES.includes(code)).catch('QAR'),
  /** The currencies paid and got in the last quote. */
  quoteSource: z.custom<CurrencyCode>(isCurrencyCode).nullable().catch(null),
  quoteTarget: z.custom<CurrencyCode>(isCurrencyCode).nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const preferencesRecord = defineRecord('preferences', { 1: preferencesSchema });

export const usePreferences = create<Preferences>(() => preferencesSchema.parse({}));

function applyLanguage() {
  const { language } = usePreferences.getState();
  setLanguage(language === 'system' ? phoneLanguage() : language);
}

/** At launch and on each return, by when the phone's own languages may have changed too. */
export async function loadPreferences() {
  const hasNews = await preferencesRecord.load();
  noteTrouble(preferencesRecord.lock());
  if (hasNews) usePreferences.setState(preferencesRecord.data() ?? {});
  applyLanguage();
}

export function changePreferences(change: Partial<Preferences>) {
  usePreferences.setState(change);
  applyLanguage();
  void saveChange([preferencesRecord.write(usePreferences.getState())]);
}
