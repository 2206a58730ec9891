import { publishedAt, useRates, type RateSnapshot } from '~/entity/rates';
import { useWords, type Translate } from '~/shared/i18n';

/** The rates' date as published, in UTC: west of Greenwich the local date would be a day early. */
export function ratesDate(snapshot: RateSnapshot, t: Translate) {
  const date = new Date(publishedAt(snapshot));
  const month = t('age.months').split(' ')[date.getUTCMonth()];
  return `${date.getUTCDate()} ${month} ${date.getUTCFullYear()}`;
}

export function useRatesDate() {
  const { t } = useWords();
  return useRates(({ snapshot }) => ratesDate(snapshot, t));
}
