import { useState } from 'react';
import { addCurrency, useConverter } from '~/entity/converter';
import { CURRENCIES, type CurrencyCode } from '~/entity/currency';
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
  if (await saving) announce(`${CURRENCIES[code].name} added`);
}

export function AddCurrencyPage() {
  // As they were on opening, so that the pick does not jump to the end while the screen closes.
  const [taken] = useState(listedCodes);
  return (
    <CurrencyPicker
      title="Add currency"
      taken={taken}
      takenAs="Already on your list"
      onPick={add}
      onClose={backToConverter}
    />
  );
}
