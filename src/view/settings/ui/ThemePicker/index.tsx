import { clsx } from 'clsx';
import { View } from 'react-native';
import { changePreferences, THEMES, usePreferences } from '~/entity/preferences';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { AppText } from '~/shared/ui';
import { Choice } from '../Choice';

const LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function ThemePicker() {
  const chosen = usePreferences((state) => state.theme);
  const { isCrowded } = useWindowLayout();
  return (
    <View
      role="radiogroup"
      aria-label="Theme"
      className={clsx('gap-1 rounded bg-surface p-1', !isCrowded && 'flex-row')}>
      {THEMES.map((theme) => (
        <Choice
          key={theme}
          testID={`theme-${theme}`}
          role="radio"
          isChosen={theme === chosen}
          className={clsx(
            'min-h-11 min-w-[30%] grow items-center justify-center rounded-sm px-3 active:opacity-70',
            theme === chosen ? 'bg-accent' : 'bg-surface'
          )}
          onPress={() => changePreferences({ theme })}>
          <AppText tone={theme === chosen ? 'on-accent' : 'ink'} isStrong={theme === chosen}>
            {LABELS[theme]}
          </AppText>
        </Choice>
      ))}
    </View>
  );
}
