import { router } from 'expo-router';
import { memo } from 'react';
import { CURRENCIES, currencyName, type CurrencyCode } from '~/entity/currency';
import type { Purpose, Side } from '~/entity/quote';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { Flag, Icon, PinnedText, Touchable } from '~/shared/ui';
import { measureQuote } from '../../lib/measureQuote';
import { currencyQuestion } from '../../model/fieldWords';

interface CurrencyButtonProps {
  purpose: Purpose;
  side: Side;
  code: CurrencyCode;
  canChange: boolean;
}

export const CurrencyButton = memo(function CurrencyButton(props: CurrencyButtonProps) {
  const { purpose, side, code, canChange } = props;
  const { t, language } = useWords();
  const layout = useWindowLayout();
  const { narrow, rowHeight } = measureQuote(layout);
  const currency = currencyName(code, language) + t('app.comma') + code;
  return (
    <Touchable
      testID={`quote-${side}-code`}
      aria-label={[currencyQuestion(purpose, side), currency].join(' ')}
      disabled={!canChange}
      className="flex-row items-center justify-center gap-1 rounded bg-surface active:bg-pressed"
      style={{ width: narrow, height: rowHeight }}
      onPress={() => router.navigate({ pathname: '/quote/currency', params: { side } })}>
      {!layout.isCrowded && <Flag emoji={CURRENCIES[code].flag} size="small" />}
      <PinnedText isStrong>{code}</PinnedText>
      {canChange && <Icon name="chevron-down" size="small" tone="muted" />}
    </Touchable>
  );
});
