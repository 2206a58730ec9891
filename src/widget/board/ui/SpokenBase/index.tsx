import { Pressable, type PressableProps } from 'react-native';
import { useConverter } from '~/entity/converter';
import { CURRENCIES, speakAmount } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';

/** The base's target and its one label, apart from its children for the same reason as a row's. */
export function SpokenBase(props: PressableProps) {
  const style = useNumberStyle();
  const label = useConverter(({ baseCode, amountText, isSelected }) => {
    const amount = speakAmount(amountText, baseCode, style);
    return `From ${CURRENCIES[baseCode].name}, ${amount}${isSelected ? ', selected' : ''}`;
  });
  return <Pressable testID="base" role="button" aria-label={label} {...props} />;
}
