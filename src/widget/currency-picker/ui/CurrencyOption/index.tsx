import { memo } from 'react';
import { View } from 'react-native';
import { CURRENCIES, currencyName, type CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { AppText, Flag, Icon, Touchable } from '~/shared/ui';

interface CurrencyOptionProps {
  code: CurrencyCode;
  /** Already on the list that it would be added to. */
  isTaken: boolean;
  isCurrent: boolean;
  onPick: (code: CurrencyCode) => void;
}

export const CurrencyOption = memo(function CurrencyOption({
  code,
  isTaken,
  isCurrent,
  onPick,
}: CurrencyOptionProps) {
  const { t, language } = useWords();
  const name = currencyName(code, language);
  const notes = [isTaken && t('heading.taken'), isCurrent && t('picker.current')];
  return (
    <Touchable
      testID={`option-${code}`}
      aria-label={[name, code, ...notes].filter(Boolean).join(t('app.comma'))}
      disabled={isTaken}
      className="ms-4 min-h-14 flex-row items-center gap-2.5 border-b border-line py-1.5 pe-4 active:opacity-60"
      onPress={() => onPick(code)}>
      <Flag emoji={CURRENCIES[code].flag} />
      <View className="flex-1">
        <AppText tone={isTaken ? 'muted' : 'ink'} isStrong>
          {name}
        </AppText>
        <AppText size="note" tone="muted">
          {isTaken ? `${code} · ${t('heading.taken')}` : code}
        </AppText>
      </View>
      {(isTaken || isCurrent) && <Icon name="checkmark" tone="accent-ink" />}
    </Touchable>
  );
});
