import { clsx } from 'clsx';
import { View } from 'react-native';
import { changePreferences, hapticTick, usePreferences } from '~/entity/preferences';
import { useWords } from '~/shared/i18n';
import { AppText, Choice } from '~/shared/ui';

/** The whole row is the switch, as the system's own control is under 44 points tall. */
export function HapticsSwitch() {
  const { t } = useWords();
  const isOn = usePreferences((state) => state.haptics);

  function toggle() {
    changePreferences({ haptics: !isOn });
    hapticTick();
  }

  return (
    <Choice
      testID="haptics"
      role="switch"
      isChosen={isOn}
      className="min-h-13 flex-row items-center gap-4 active:opacity-70"
      onPress={toggle}>
      <AppText isStrong className="flex-1">
        {t('settings.haptics')}
      </AppText>
      <View
        className={clsx(
          'w-13 rounded-full p-1',
          isOn ? 'items-end bg-accent' : 'items-start bg-outline'
        )}>
        <View className={clsx('size-6 rounded-full', isOn ? 'bg-on-accent' : 'bg-ground')} />
      </View>
    </Choice>
  );
}
