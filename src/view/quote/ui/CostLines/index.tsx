import { View } from 'react-native';
import type { CurrencyCode } from '~/entity/currency';
import { usePreferences } from '~/entity/preferences';
import type { Verdict } from '~/entity/quote';
import { Copyable } from '../Copyable';
import { show } from '../../model/quoteWords';
import { QuoteNumber } from '../QuoteNumber';

interface CostLinesProps {
  verdict: Verdict;
  payCode: CurrencyCode;
  room: number;
}

/** The cost in the currency paid, in the home currency, and as a percentage. */
export function CostLines({ verdict: { cost, percent, homeCost }, payCode, room }: CostLinesProps) {
  const home = usePreferences((state) => state.home);
  const look = { room, tone: 'on-accent' } as const;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Copyable digits={cost} code={payCode}>
        {(isHeld) => (
          <QuoteNumber
            isHeld={isHeld}
            testID="quote-cost"
            suffix={` ${payCode}`}
            size="large"
            {...look}>
            {show(cost)}
          </QuoteNumber>
        )}
      </Copyable>

      {homeCost !== null && (
        <Copyable digits={homeCost} code={home}>
          {(isHeld) => (
            <QuoteNumber
              isHeld={isHeld}
              testID="quote-home"
              prefix="= "
              suffix={` ${home}`}
              size="body"
              {...look}>
              {show(homeCost)}
            </QuoteNumber>
          )}
        </Copyable>
      )}
      <QuoteNumber testID="quote-percent" suffix="%" size="heading" isStrong={false} {...look}>
        {show(percent)}
      </QuoteNumber>
    </View>
  );
}
