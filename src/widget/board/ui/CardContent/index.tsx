import { clsx } from 'clsx';
import { memo, use } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useConverter } from '~/entity/converter';
import { CURRENCIES, currencyName, type CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { Flag, NumberText, PinnedText } from '~/shared/ui';
import { fitCard, measureCard } from '../../lib/fitCard';
import { NumberFadeContext } from '../../model/boardMotion';
import { showAmount, showHomeAmount, useConversion } from '../../model/shownNumbers';

function useCardFit() {
  const conversion = useConversion();
  const { baseCode, homeCode } = conversion;
  const [amount, homeAmount] = [showAmount(baseCode, conversion) ?? '', showHomeAmount(conversion)];
  const text = {
    name: currencyName(baseCode, useWords().language),
    amount,
    homeLine: homeAmount && `= ${homeAmount} ${homeCode}`,
  };
  return { baseCode, homeCode, amount, homeAmount, ...fitCard(text, useWindowLayout()) };
}

interface LabelProps {
  code: CurrencyCode;
  hasFlag: boolean;
  hasName: boolean;
}

const Label = memo(function Label({ code, hasFlag, hasName }: LabelProps) {
  const { language } = useWords();
  const { nameSize } = measureCard(useWindowLayout());
  return (
    <>
      {/* On a plate, as a flag may be of the card's own colour. */}
      {hasFlag && (
        <View className="me-2 size-11 items-center justify-center rounded bg-flag-plate">
          <Flag emoji={CURRENCIES[code].flag} />
        </View>
      )}
      <View className="flex-1 items-start">
        <PinnedText testID="base-code" size="heading" tone="on-accent" isStrong>
          {code}
        </PinnedText>
        {hasName && (
          <PinnedText testID="base-name" size={nameSize} tone="on-accent-muted">
            {currencyName(code, language)}
          </PinnedText>
        )}
      </View>
    </>
  );
});

function FittedLabel() {
  const { baseCode, hasFlag, hasName } = useCardFit();
  return <Label code={baseCode} hasFlag={hasFlag} hasName={hasName} />;
}

function CardAmounts() {
  const { amount, amountSize, homeAmount, homeCode, homeSize } = useCardFit();
  const { isRtl } = useWords();
  const isSelected = useConverter((state) => state.isSelected);
  return (
    <>
      <NumberText
        testID="base-amount"
        tone="on-accent"
        fontSize={amountSize}
        className={clsx('self-end rounded px-2', isSelected ? 'bg-accent-selected' : 'bg-accent')}>
        {amount}
      </NumberText>
      {homeAmount !== null && (
        <NumberText
          testID="home-amount"
          tone="on-accent"
          fontSize={homeSize}
          prefix="= "
          suffix={` ${homeCode}`}
          className={clsx('self-end', isRtl ? 'ml-2' : 'mr-2')}>
          {homeAmount}
        </NumberText>
      )}
    </>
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
