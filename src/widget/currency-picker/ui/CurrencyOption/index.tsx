import { View } from 'react-native';
import { CURRENCIES, currencyName, type CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { AppText, Flag, Icon, Touchable } from '~/shared/ui';

interface CurrencyOptionProps {
  code: CurrencyCode;
  /** Why it cannot be picked, if it cannot. */
  takenAs: string | null;
  onPick: (code: CurrencyCode) => void;
}

export function CurrencyOption({ code, takenAs, onPick }: CurrencyOptionProps) {
  const { t, language } = useWords();
  const name = currencyName(code, language);
  return (
    <Touchable
      testID={`option-${code}`}
      aria-label={[name, code, takenAs].filter(Boolean).join(t('app.comma'))}
      disabled={takenAs !== null}
      className="ps-4 active:bg-surface"
      onPress={() => onPick(code)}>
      <View className="min-h-14 flex-row items-center gap-2.5 border-b border-line py-1.5 pe-4">
        <Flag emoji={CURRENCIES[code].flag} />
        <View className="flex-1">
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
