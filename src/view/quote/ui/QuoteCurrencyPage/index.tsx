import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ComponentProps } from 'react';
import type { CurrencyCode } from '~/entity/currency';
import { usePreferences } from '~/entity/preferences';
import {
  canChangeCurrency,
  codeOf,
  otherCode,
  PURPOSES,
  useQuoteForm,
  type Purpose,
  type Quote,
  type Side,
} from '~/entity/quote';
import { getWords } from '~/shared/i18n';
import { announce } from '~/shared/lib/access/screenReader';
import { CurrencyPicker } from '~/widget/currency-picker';
import { correctCurrency, likelyCurrencies, startWith } from '../../model/currencies';
import { currencyQuestion } from '../../model/fieldWords';

interface SidePickerProps extends Omit<ComponentProps<typeof CurrencyPicker>, 'title'> {
  purpose: Purpose;
  side: Side;
  otherSide: CurrencyCode | null;
}

const SidePicker = ({ purpose, side, otherSide, ...props }: SidePickerProps) => (
  <CurrencyPicker
    key={side}
    isStep
    title={currencyQuestion(purpose, side)}
    own={likelyCurrencies(purpose, side).filter((code) => code !== otherSide)}
    taken={otherSide ? [otherSide] : []}
    takenAs="otherSide"
    {...props}
  />
);

/** A sale asks for both of its currencies. The others pay in the home currency. */
function NewQuotePicker({ purpose }: { purpose: Purpose }) {
  const [sold, setSold] = useState<CurrencyCode | null>(null);
  const payCode = purpose === 'sell' ? sold : usePreferences.getState().home;

  function pick(code: CurrencyCode) {
    if (payCode) {
      startWith(purpose, { payCode, getCode: code });
      return router.replace('/quote/offers');
    }
    setSold(code);
    announce(getWords().t('quote.ask.get'));
  }

  return (
    <SidePicker
      purpose={purpose}
      side={payCode ? 'get' : 'pay'}
      otherSide={payCode}
      onPick={pick}
      onClose={() => (sold ? setSold(null) : router.dismissTo('/quote'))}
    />
  );
}

const backToOffers = () => router.dismissTo('/quote/offers');

function CorrectionPicker({ quote, side }: { quote: Quote; side: Side }) {
  const current = codeOf(side, quote);

  function pick(code: CurrencyCode) {
    correctCurrency(side, code);
    backToOffers();
  }

  return (
    <SidePicker
      purpose={quote.purpose}
      side={side}
      current={current}
      otherSide={otherCode(current, quote)}
      onPick={pick}
      onClose={backToOffers}
    />
  );
}

export function QuoteCurrencyPage() {
  const params = useLocalSearchParams();
  const purpose = PURPOSES.find((each) => each === params.purpose);
  const quote = useQuoteForm((form) => form && canChangeCurrency(form) && form.quote);
  if (purpose) return <NewQuotePicker purpose={purpose} />;
  if (!quote) return <Redirect href="/quote" />;
  return <CorrectionPicker quote={quote} side={params.side === 'pay' ? 'pay' : 'get'} />;
}
