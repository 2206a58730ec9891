import { z } from 'zod/v3';
import { create } from 'zustand';
import { ACCENT_IDS, DEFAULT_ACCENT } from '~/shared/consts/palette';
import { defineRecord } from '~/shared/lib/storage';

export const THEMES = ['system', 'light', 'dark'] as const;

// Each field falls back by itself, so one bad value costs no other.
const preferencesSchema = z.object({
  theme: z.enum(THEMES).catch('system'),
  accent: z.enum(ACCENT_IDS).catch(DEFAULT_ACCENT),
  haptics: z.boolean().catch(true),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const preferencesRecord = defineRecord('preferences', preferencesSchema);

export const usePreferences = create<Preferences>(() => preferencesSchema.parse({}));

export async function loadPreferences() {
  const stored = await preferencesRecord.read();
  if (stored) usePreferences.setState(stored);
}

export function changePreferences(change: Partial<Preferences>) {
  usePreferences.setState(change);
  void preferencesRecord.write(usePreferences.getState());
}
