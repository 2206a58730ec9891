import { addCurrency, useConverter } from '~/entity/converter';
import { currencyName, type CurrencyCode } from '~/entity/currency';
import { getWords, useWords } from '~/shared/i18n';
import { backToConverter } from '~/shared/lib/navigation/backToConverter';
import { announce } from '~/shared/lib/access/screenReader';
import { showListAt } from '~/widget/board';
import { CurrencyPicker } from '~/widget/currency-picker';

async function add(code: CurrencyCode) {
  const saving = addCurrency(code);
  showListAt('end');
  backToConverter();
  const { t, language } = getWords();
  if (await saving) announce(t('add.done', { name: currencyName(code, language) }));
}

export function AddCurrencyPage() {
  const { t } = useWords();
  const { baseCode, list } = useConverter.getState();
  return (
    <CurrencyPicker
      title={t('add.title')}
      taken={[baseCode, ...list]}
      onPick={add}
      onClose={backToConverter}
    />
  );
}
