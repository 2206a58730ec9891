import { router } from 'expo-router';
import { memo } from 'react';
import { CURRENCIES, currencyName, type CurrencyCode } from '~/entity/currency';
import type { Side } from '~/entity/quote';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { Flag, Icon, PinnedText, Touchable } from '~/shared/ui';
import { measureQuote } from '../../lib/measureQuote';

interface CurrencyButtonProps {
  side: Side;
  code: CurrencyCode;
}

export const CurrencyButton = memo(function CurrencyButton({ side, code }: CurrencyButtonProps) {
  const { t, language } = useWords();
  const layout = useWindowLayout();
  const { narrow, rowHeight } = measureQuote(layout);
  return (
    <Touchable
      testID={`quote-${side}-code`}
      aria-label={[t(`quote.${side}Code`), currencyName(code, language), code].join(t('app.comma'))}
      className="flex-row items-center justify-center gap-1 rounded bg-surface active:bg-pressed"
      style={{ width: narrow, height: rowHeight }}
      onPress={() => router.navigate({ pathname: '/quote/currency', params: { side } })}>
      {!layout.isCrowded && <Flag emoji={CURRENCIES[code].flag} />}
      <PinnedText isStrong>{code}</PinnedText>
      <Icon name="chevron-down" size="small" tone="muted" />
    </Touchable>
  );
});
