import { typeKey, useConverter } from '~/entity/converter';
import { CURRENCIES, formatAmount, speakAmount, type AmountKey } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { getWords } from '~/shared/i18n';
import { announce } from '~/shared/lib/screenReader';
import { Keypad } from '~/widget/keypad';

function typeAndSpeak(key: AmountKey) {
  const result = typeKey(key);
  if ('refusal' in result) return result;
  const { amountText, baseCode } = useConverter.getState();
  const amount = formatAmount(amountText, useNumberStyle.getState());
  // The next key has to be able to cut this short.
  announce(speakAmount(amount, baseCode, getWords().language), 'default');
  return result;
}

export function ConverterKeypad() {
  const hasDecimals = useConverter(({ baseCode }) => CURRENCIES[baseCode].decimals > 0);
  return <Keypad onKey={typeAndSpeak} hasDecimals={hasDecimals} />;
}
