import { setAmount, useConverter } from '~/entity/converter';
import { CURRENCIES, speakAmount } from '~/entity/currency';
import { getWords } from '~/shared/i18n';
import { Keypad, type AmountField } from '~/widget/keypad';

function getBaseField(): AmountField {
  const { baseCode } = useConverter.getState();
  return {
    code: baseCode,
    decimals: CURRENCIES[baseCode].decimals,
    read: useConverter.getState,
    write: setAmount,
    speak: (text) => speakAmount(text, baseCode, getWords().language),
  };
}

export function ConverterKeypad() {
  const hasDecimals = useConverter(({ baseCode }) => CURRENCIES[baseCode].decimals > 0);
  return <Keypad getField={getBaseField} hasDecimals={hasDecimals} />;
}
