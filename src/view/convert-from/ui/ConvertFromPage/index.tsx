import { useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { backToConverter } from '~/shared/lib/navigation/backToConverter';
import { chooseBase, showListAt } from '~/widget/board';
import { CurrencyPicker, ownCurrencies } from '~/widget/currency-picker';

function convertFrom(code: CurrencyCode) {
  const isListed = useConverter.getState().list.includes(code);
  // The old base goes on top when the new one had no row to give it.
  if (chooseBase(code) && !isListed) showListAt('top');
  backToConverter();
}

export function ConvertFromPage() {
  const { t } = useWords();
  return (
    <CurrencyPicker
      title={t('base.title')}
      own={ownCurrencies()}
      current={useConverter.getState().baseCode}
      onPick={convertFrom}
      onClose={backToConverter}
    />
  );
}
