import { View } from 'react-native';
import { CURRENCIES, type CurrencyCode } from '~/entity/currency';
import { AppText, Flag, Icon, Touchable } from '~/shared/ui';

interface CurrencyOptionProps {
  code: CurrencyCode;
  /** Why it cannot be picked, if it cannot. */
  takenAs: string | null;
  onPick: (code: CurrencyCode) => void;
}

export function CurrencyOption({ code, takenAs, onPick }: CurrencyOptionProps) {
  const { name, flag } = CURRENCIES[code];
  return (
    <Touchable
      testID={`option-${code}`}
      aria-label={[name, code, takenAs].filter(Boolean).join(', ')}
      disabled={takenAs !== null}
      className="ps-4 active:bg-surface"
      onPress={() => onPick(code)}>
      <View className="min-h-14 flex-row items-center gap-2.5 border-b border-line py-1.5 pe-4">
        <Flag emoji={flag} />
        <View className="flex-1 items-start">
          <AppText tone={takenAs ? 'muted' : 'ink'} isStrong>
            {name}
          </AppText>
          <AppText size="note" tone="muted">
            {code}
          </AppText>
        </View>
        {takenAs !== null && <Icon name="checkmark" tone="accent-ink" />}
      </View>
    </Touchable>
  );
}
