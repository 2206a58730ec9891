import { clsx } from 'clsx';
import { View } from 'react-native';
import { changePreferences, usePreferences } from '~/entity/preferences';
import { ACCENT_IDS, ACCENTS } from '~/shared/consts/palette';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { AppText, Choice, Icon } from '~/shared/ui';

export function AccentPicker() {
  const { t } = useWords();
  const chosen = usePreferences((state) => state.accent);
  const { isCrowded } = useWindowLayout();
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.accent')}
      className="flex-row flex-wrap gap-y-2">
      {ACCENT_IDS.map((accent) => (
        <Choice
          key={accent}
          testID={`accent-${accent}`}
          role="radio"
          aria-label={t(`accent.${accent}`)}
          isChosen={accent === chosen}
          isRepeatable
          className={clsx(
            'items-center gap-1 rounded active:opacity-70',
            isCrowded ? 'w-[33%]' : 'w-1/5'
          )}
          onPress={() => changePreferences({ accent })}>
          <View
            className="size-11 items-center justify-center rounded-full"
            style={{ backgroundColor: ACCENTS[accent].fill }}>
            {accent === chosen && <Icon name="checkmark" tone="on-accent" />}
          </View>
          <AppText size="caption" tone={accent === chosen ? 'ink' : 'muted'}>
            {t(`accent.${accent}`)}
          </AppText>
        </Choice>
      ))}
    </View>
  );
}
