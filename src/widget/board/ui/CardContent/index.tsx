import { clsx } from 'clsx';
import { use, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useConverter } from '~/entity/converter';
import { CURRENCIES, type CurrencyCode } from '~/entity/currency';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { Flag, NumberText, PinnedText } from '~/shared/ui';
import { fitCard } from '../../lib/fitAmounts';
import { NumberFadeContext } from '../../model/boardMotion';
import { useShownAmount } from '../../model/shownNumbers';

function useCardFit(code: CurrencyCode) {
  const amount = useShownAmount(code) ?? '';
  const layout = useWindowLayout();
  return { amount, scale: layout.pinnedScale, ...fitCard(CURRENCIES[code].name, amount, layout) };
}

/** Drawn only while the numbers leave it room. */
function IfRoom({
  code,
  part,
  children,
}: PropsWithChildren<{ code: CurrencyCode; part: 'hasFlag' | 'hasName' }>) {
  return useCardFit(code)[part] && children;
}

function CardAmounts({ code }: { code: CurrencyCode }) {
  const { amount, amountSize, scale } = useCardFit(code);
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

export function CardContent({ code }: { code: CurrencyCode }) {
  const { name, flag } = CURRENCIES[code];
  return (
    <>
      <IfRoom code={code} part="hasFlag">
        <Flag emoji={flag} className="me-2.5 ms-1" />
      </IfRoom>
      <View className="flex-1 items-start">
        <PinnedText testID="base-code" size="heading" tone="on-accent" isStrong>
          {code}
        </PinnedText>
        <IfRoom code={code} part="hasName">
          <PinnedText size="note" tone="on-accent-muted">
            {name}
          </PinnedText>
        </IfRoom>
      </View>
      <Animated.View style={use(NumberFadeContext)}>
        <CardAmounts code={code} />
      </Animated.View>
    </>
  );
}
