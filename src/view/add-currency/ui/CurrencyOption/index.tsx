import { View } from 'react-native';
import { addCurrency, isListed, useConverter } from '~/entity/converter';
import { CURRENCIES, type CurrencyCode } from '~/entity/currency';
import { announce } from '~/shared/lib/screenReader';
import { backToConverter } from '~/shared/lib/backToConverter';
import { AppText, Flag, Icon, Touchable } from '~/shared/ui';

export function CurrencyOption({ code }: { code: CurrencyCode }) {
  const { name, flag } = CURRENCIES[code];
  const isAdded = useConverter((state) => isListed(state, code));

  function add() {
    addCurrency(code);
    announce(`${name} added`);
    backToConverter();
  }

  return (
    <Touchable
      testID={`option-${code}`}
      aria-label={`${name}, ${code}${isAdded ? ', already on your list' : ''}`}
      disabled={isAdded}
      className="pl-4 active:bg-surface"
      onPress={add}>
      <View className="min-h-14 flex-row items-center gap-2.5 border-b border-line py-1.5 pr-4">
        <Flag emoji={flag} />
        <View className="flex-1">
          <AppText tone={isAdded ? 'muted' : 'ink'} isStrong>
            {code}
          </AppText>
          <AppText size="note" tone="muted">
            {name}
          </AppText>
        </View>
        {isAdded && <Icon name="checkmark" tone="accent-ink" />}
      </View>
    </Touchable>
  );
}
