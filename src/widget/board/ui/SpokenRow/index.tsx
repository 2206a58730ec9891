import { Pressable, type PressableProps } from 'react-native';
import { CURRENCIES, speakAmount, type CurrencyCode } from '~/entity/currency';
import { useSpokenFigures, type Figures } from '../../model/useFigures';

function labelFor(code: CurrencyCode, { baseCode, amountOf, unitRateOf }: Figures) {
  const { name } = CURRENCIES[code];
  const amount = amountOf(code);
  if (amount === null) return `${name}, Rate unavailable`;
  const spoken = `${name}, ${speakAmount(amount, code)}`;
  if (code === baseCode) return `From ${spoken}`;
  return `${spoken}, 1 ${CURRENCIES[baseCode].name} equals ${unitRateOf(code)}`;
}

/** A row's target and its one label. It stands apart so that a key redraws none of its children. */
export function SpokenRow({ code, ...props }: PressableProps & { code: CurrencyCode }) {
  const label = useSpokenFigures((figures) => labelFor(code, figures));
  return <Pressable role="button" aria-label={label} {...props} />;
}
