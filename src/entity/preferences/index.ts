export { hapticTick } from './lib/hapticTick';
export { followNumberStyle, useNumberStyle } from './model/useNumberStyle';
export { useScheme } from './model/useScheme';
export {
  changePreferences,
  LANGUAGE_CHOICES,
  loadPreferences,
  THEMES,
  usePreferences,
  type Preferences,
} from './model/usePreferences';
