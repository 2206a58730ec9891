import { currencyLabel, currencyName, speakAmount, type CurrencyCode } from '~/entity/currency';
import { getWords } from '~/shared/i18n';
import { showAmount, showUnitRate } from './shownNumbers';
import type { Conversion } from './useConversion';

export function rowLabel(code: CurrencyCode, conversion: Conversion) {
  const { t, language } = getWords();
  const [name, amount] = [currencyName(code, language), showAmount(code, conversion)];
  if (amount === null) return name + t('app.comma') + t('row.unavailable');
  return t('row.spoken', {
    name,
    amount: speakAmount(amount, code, language),
    base: currencyName(conversion.baseCode, language),
    rate: showUnitRate(code, conversion) ?? '',
  });
}

export function cardLabel(conversion: Conversion) {
  const { t, language } = getWords();
  const { baseCode, homeCode } = conversion;
  const from = t('card.spoken', {
    name: currencyName(baseCode, language),
    amount: speakAmount(showAmount(baseCode, conversion) ?? '', baseCode, language),
  });
  if (homeCode === baseCode) return from;
  const amount = showAmount(homeCode, conversion);
  const currency = currencyLabel(homeCode, language);
  return amount === null
    ? from + t('app.comma') + t('card.noRate', { currency })
    : t('card.spokenHome', { from, amount, currency });
}
