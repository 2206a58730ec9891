import { clsx } from 'clsx';
import { View } from 'react-native';
import { changePreferences, usePreferences, type Preferences } from '~/entity/preferences';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { AppText, Choice } from '~/shared/ui';

interface SegmentsProps<Name extends keyof Preferences> {
  preference: Name;
  title: string;
  values: readonly (Preferences[Name] & string)[];
  labelOf: (value: Preferences[Name] & string) => string;
}

/** One choice of a few, three to a line. Under large text they take the width that they need. */
export function Segments<Name extends keyof Preferences>({
  preference,
  title,
  values,
  labelOf,
}: SegmentsProps<Name>) {
  const chosen = usePreferences((state) => state[preference]);
  const { isCrowded } = useWindowLayout();
  return (
    <View
      role="radiogroup"
      aria-label={title}
      className="flex-row flex-wrap gap-1 rounded bg-surface p-1">
      {values.map((value) => (
        <Choice
          key={value}
          testID={`${preference}-${value}`}
          role="radio"
          isChosen={value === chosen}
          // A language can mirror the screen, which puts another choice under the finger.
          isRepeatable={preference !== 'language'}
          className={clsx(
            'min-h-11 grow items-center justify-center rounded-sm px-3 active:opacity-70',
            isCrowded ? 'min-w-[45%]' : 'min-w-[30%]',
            value === chosen ? 'bg-accent' : 'bg-surface'
          )}
          onPress={() => changePreferences({ [preference]: value })}>
          <AppText
            tone={value === chosen ? 'on-accent' : 'ink'}
            isStrong={value === chosen}
            className="leading-arabic">
            {labelOf(value)}
          </AppText>
        </Choice>
      ))}
    </View>
  );
}
