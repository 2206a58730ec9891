import { useState } from 'react';
import { addCurrency, useConverter } from '~/entity/converter';
import { currencyName, type CurrencyCode } from '~/entity/currency';
import { getWords, useWords } from '~/shared/i18n';
import { backToConverter } from '~/shared/lib/backToConverter';
import { announce } from '~/shared/lib/screenReader';
import { CurrencyPicker } from '~/widget/currency-picker';

function listedCodes() {
  const { baseCode, list } = useConverter.getState();
  return [baseCode, ...list];
}

async function add(code: CurrencyCode) {
  const saving = addCurrency(code);
  backToConverter();
  const { t, language } = getWords();
  if (await saving) announce(t('add.done', { name: currencyName(code, language) }));
}

export function AddCurrencyPage() {
  const { t } = useWords();
  // As they were on opening, so that the pick does not jump to the end while the screen closes.
  const [taken] = useState(listedCodes);
  return (
    <CurrencyPicker
      title={t('add.title')}
      taken={taken}
      takenAs={t('add.listed')}
      onPick={add}
      onClose={backToConverter}
    />
  );
}
