import { clsx } from 'clsx';
import { View } from 'react-native';
import { useConverter } from '~/entity/converter';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { NumberText } from '~/shared/ui';
import { cardFaceOf } from '../../model/cardFace';
import { useConversion } from '../../model/useConversion';

export function CardAmount({ isHeld }: { isHeld: boolean }) {
  const { language } = useWords();
  const { amount, amountSize } = cardFaceOf(useConversion(), useWindowLayout(), language);
  const isSelected = useConverter((state) => state.isSelected);
  return (
    <View
      testID="selection"
      className={clsx('self-end rounded-sm px-2', isSelected ? 'bg-accent-selected' : 'bg-accent')}>
      <NumberText testID="base-amount" tone="on-accent" fontSize={amountSize} isHeld={isHeld}>
        {amount}
      </NumberText>
    </View>
  );
}
