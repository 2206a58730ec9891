import { clsx } from 'clsx';
import { View } from 'react-native';
import { useConverter } from '~/entity/converter';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { NumberText, PinnedText } from '~/shared/ui';
import { cardFaceOf } from '../../model/cardFace';
import { useConversion } from '../../model/useConversion';

export function CardAmounts() {
  const { t, language } = useWords();
  const conversion = useConversion();
  const { baseCode, homeCode } = conversion;
  const face = cardFaceOf(conversion, useWindowLayout(), language);
  const { amount, amountSize, homeAmount, homeSize } = face;
  const isSelected = useConverter((state) => state.isSelected);
  return (
    <>
      <View
        testID="selection"
        className={clsx(
          'self-end rounded-sm px-2',
          isSelected ? 'bg-accent-selected' : 'bg-accent'
        )}>
        <NumberText testID="base-amount" tone="on-accent" fontSize={amountSize}>
          {amount}
        </NumberText>
      </View>
      {homeCode !== baseCode && (
        <View className="self-end pe-2">
          {homeAmount === null ? (
            <PinnedText size="caption" tone="on-accent-muted">
              {t('card.noRate', { code: homeCode })}
            </PinnedText>
          ) : (
            <NumberText
              testID="home-amount"
              tone="on-accent"
              fontSize={homeSize}
              prefix="= "
              suffix={` ${homeCode}`}>
              {homeAmount}
            </NumberText>
          )}
        </View>
      )}
    </>
  );
}
