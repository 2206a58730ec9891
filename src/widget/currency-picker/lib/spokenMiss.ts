import { currencyName, isCurrencyCode } from '~/entity/currency';
import { getWords } from '~/shared/i18n';
import type { SearchResult } from './pickerItems';

/** What a screen reader is told of a search, which is nothing if it has a match. */
export function spokenMiss({ items, advice }: SearchResult) {
  if (items[0] !== 'noMatch') return null;
  const { t, language } = getWords();
  const near = items.filter(isCurrencyCode).map((code) => currencyName(code, language));
  const offer = `${t('heading.near')} ${near.join(t('app.comma'))}`;
  return `${t('picker.noMatch')}. ${advice ?? offer}`;
}
