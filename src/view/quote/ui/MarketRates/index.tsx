import { View } from 'react-native';
import { significantRate, type CurrencyCode } from '~/entity/currency';
import { useRates } from '~/entity/rates';
import { useWords } from '~/shared/i18n';
import { AppText } from '~/shared/ui';
import { RatesCredit } from '~/widget/refresh';
import { useForm } from '../../model/quoteForm';
import { QuoteNumber } from '../QuoteNumber';

/** Enough to tell a margin of a hundredth of a percent. */
const RATE_DIGITS = 6;

export function MarketRates({ width }: { width: number }) {
  const { t } = useWords();
  const [base, target] = [useForm((form) => form.base), useForm((form) => form.target)];
  const rates = useRates(({ snapshot }) => snapshot.rates);

  function rateLine(from: CurrencyCode, to: CurrencyCode) {
    const digits = significantRate(from, to, rates, RATE_DIGITS);
    return (
      digits && (
        <QuoteNumber
          digits={digits}
          prefix={`1 ${from} = `}
          suffix={` ${to}`}
          room={width}
          size="body"
          isStrong={false}
          className="self-start"
        />
      )
    );
  }

  return (
    <View className="gap-1">
      <AppText role="heading" aria-level={2} size="note" tone="muted">
        {t('quote.marketRates')}
      </AppText>
      {rateLine(base, target) ?? <AppText>{t('row.unavailable')}</AppText>}
      {rateLine(target, base)}
      <RatesCredit />
    </View>
  );
}
