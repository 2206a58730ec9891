import { Pressable, type PressableProps } from 'react-native';
import { CURRENCIES, speakAmount, type CurrencyCode } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { useConvertedAmount, useUnitRate } from '../../model/useFigures';

/** A row's target and its one label. It stands apart so that a key redraws none of its children. */
export function SpokenRow({ code, ...props }: PressableProps & { code: CurrencyCode }) {
  const amount = useConvertedAmount(code);
  const unit = useUnitRate(code);
  const style = useNumberStyle();
  const value =
    amount !== null && unit
      ? `${speakAmount(amount, code, style)}, 1 ${CURRENCIES[unit.baseCode].name} equals ${unit.text}`
      : 'Rate unavailable';

  return (
    <Pressable
      testID={`row-${code}`}
      role="button"
      aria-label={`${CURRENCIES[code].name}, ${value}`}
      {...props}
    />
  );
}
