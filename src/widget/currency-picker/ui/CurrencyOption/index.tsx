import { memo } from 'react';
import { View } from 'react-native';
import { CURRENCIES, currencyName, type CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { AppText, Flag, Icon, Touchable } from '~/shared/ui';

interface CurrencyOptionProps {
  code: CurrencyCode;
  /** Why it cannot be picked, if it cannot. */
  takenNote: string | null;
  isCurrent: boolean;
  isInFront: boolean;
  onPick: (code: CurrencyCode) => void;
}

export const CurrencyOption = memo(function CurrencyOption({
  code,
  takenNote,
  isCurrent,
  isInFront,
  onPick,
}: CurrencyOptionProps) {
  const { t, language } = useWords();
  const name = currencyName(code, language);
  const isTaken = takenNote !== null;
  const notes = [takenNote, isCurrent && t('picker.current')];
  return (
    <Touchable
      testID={isInFront ? `option-${code}` : undefined}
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
          {isTaken ? `${code} · ${takenNote}` : code}
        </AppText>
      </View>
      {(isTaken || isCurrent) && <Icon name="checkmark" tone="accent-ink" />}
    </Touchable>
  );
});
