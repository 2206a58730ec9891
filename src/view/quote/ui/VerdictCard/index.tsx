import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import type { CurrencyCode } from '~/entity/currency';
import { keepOffer, swapSides, type Pair, type Verdict } from '~/entity/quote';
import { getRates } from '~/entity/rates';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { PinnedText, Touchable } from '~/shared/ui';
import { measureQuote } from '../../lib/measureQuote';
import { Copyable } from '../Copyable';
import { gapLine, show } from '../../model/quoteWords';
import { CheapestMark } from '../CheapestMark';
import { CostLines } from '../CostLines';
import { QuoteNumber } from '../QuoteNumber';

const LOOKS = {
  answer: { fill: 'bg-accent', button: 'bg-accent-selected', tone: 'on-accent' },
  warning: { fill: 'bg-warning-soft', button: 'bg-ground', tone: 'warning' },
} as const;

type Look = (typeof LOOKS)[keyof typeof LOOKS];

const PADDING = 10;
const KEEP_WIDTH = 56;

const KeepButton = memo(function KeepButton({ look, width }: { look: Look; width: number }) {
  const { t } = useWords();
  return (
    <Touchable
      testID="quote-keep"
      accessibilityHint={t('quote.keepHint')}
      className={clsx('min-h-11 justify-center rounded active:opacity-70', look.button)}
      style={{ width }}
      onPress={() => keepOffer(getRates())}>
      <PinnedText tone={look.tone} align="center" isStrong>
        {t('quote.keep')}
      </PinnedText>
    </Touchable>
  );
});

/** A rate in the user's favour may be a sale that was entered as a purchase. */
const SwapHint = memo(function SwapHint({ look, code }: { look: Look; code: CurrencyCode }) {
  const { t } = useWords();
  return (
    <Touchable
      testID="quote-swap-hint"
      className="-mb-1.5 -mt-2 min-h-11 justify-center active:opacity-70"
      onPress={swapSides}>
      <PinnedText size="note" tone={look.tone} className="underline">
        {t('quote.swapHint', { code })}
      </PinnedText>
    </Touchable>
  );
});

interface VerdictCardProps extends Pair {
  headline: string;
  verdict: Verdict;
  canKeep: boolean;
  isCheapest: boolean;
}

/** The cost, or the warning that takes its place. */
export function VerdictCard(props: VerdictCardProps) {
  const { headline, verdict, payCode, getCode, canKeep, isCheapest } = props;
  const { kind, total, isInFavour } = verdict;
  const { t } = useWords();
  const layout = useWindowLayout();
  const look = LOOKS[kind === 'unlikely' ? 'warning' : 'answer'];
  const hasCost = kind === 'cost' || kind === 'better';
  const keepWidth = Math.ceil(KEEP_WIDTH * layout.pinnedScale);
  const room = measureQuote(layout).width - 2 * PADDING - (canKeep ? keepWidth + PADDING : 0);
  return (
    <View
      className={clsx('min-h-14 flex-row items-center justify-between rounded py-1.5', look.fill)}
      style={{ paddingHorizontal: PADDING }}>
      <View testID="quote-result" style={{ width: room }}>
        <View accessible>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <PinnedText
              size={kind === 'same' ? 'heading' : 'note'}
              tone={look.tone}
              isStrong={!hasCost}
              className="shrink">
              {headline}
            </PinnedText>
            {isCheapest && <CheapestMark />}
          </View>
          {hasCost && <CostLines verdict={verdict} payCode={payCode} room={room} />}
          {kind === 'unlikely' && (
            <PinnedText size="note" tone="warning">
              {gapLine(verdict)}
            </PinnedText>
          )}
          {total !== null && (
            <Copyable
              className="select-none flex-row flex-wrap items-center gap-x-1.5"
              digits={total}
              code={payCode}>
              {(isHeld) => (
                <>
                  <PinnedText size="note" tone={look.tone}>
                    {t('quote.total')}
                  </PinnedText>
                  <QuoteNumber
                    testID="quote-total"
                    isHeld={isHeld}
                    suffix={` ${payCode}`}
                    room={room}
                    size="note"
                    tone={look.tone}>
                    {show(total)}
                  </QuoteNumber>
                </>
              )}
            </Copyable>
          )}
        </View>
        {isInFavour && <SwapHint look={look} code={getCode} />}
      </View>
      {canKeep && <KeepButton look={look} width={keepWidth} />}
    </View>
  );
}
