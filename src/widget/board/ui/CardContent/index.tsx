import { clsx } from 'clsx';
import { memo, use } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useConverter } from '~/entity/converter';
import { CURRENCIES, type CurrencyCode } from '~/entity/currency';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { Flag, NumberText, PinnedText } from '~/shared/ui';
import { fitCard } from '../../lib/fitAmounts';
import { NumberFadeContext } from '../../model/boardMotion';
import { showAmount, useConversion } from '../../model/shownNumbers';

function useCardFit() {
  const conversion = useConversion();
  const layout = useWindowLayout();
  const code = conversion.baseCode;
  const amount = showAmount(code, conversion) ?? '';
  return {
    code,
    amount,
    scale: layout.pinnedScale,
    ...fitCard(CURRENCIES[code].name, amount, layout),
  };
}

interface LabelProps {
  code: CurrencyCode;
  hasFlag: boolean;
  hasName: boolean;
}

const Label = memo(function Label({ code, hasFlag, hasName }: LabelProps) {
  const { name, flag } = CURRENCIES[code];
  return (
    <>
      {hasFlag && <Flag emoji={flag} className="me-2.5 ms-1" />}
      <View className="flex-1 items-start">
        <PinnedText testID="base-code" size="heading" tone="on-accent" isStrong>
          {code}
        </PinnedText>
        {hasName && (
          <PinnedText size="note" tone="on-accent-muted">
            {name}
          </PinnedText>
        )}
      </View>
    </>
  );
});

function FittedLabel() {
  const { code, hasFlag, hasName } = useCardFit();
  return <Label code={code} hasFlag={hasFlag} hasName={hasName} />;
}

function CardAmounts() {
  const { amount, amountSize, scale } = useCardFit();
  const isSelected = useConverter((state) => state.isSelected);
  return (
    <NumberText
      testID="base-amount"
      tone="on-accent"
      fontSize={amountSize * scale}
      className={clsx('rounded px-2', isSelected ? 'bg-accent-selected' : 'bg-accent')}>
      {amount}
    </NumberText>
  );
}

export function CardContent() {
  return (
    <>
      <FittedLabel />
      <Animated.View style={use(NumberFadeContext)}>
        <CardAmounts />
      </Animated.View>
    </>
  );
}
