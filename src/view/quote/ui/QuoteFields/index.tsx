import { View } from 'react-native';
import { isAboveZero } from '~/entity/currency';
import { codeIn, codeOf, PURPOSES, type Field, type Price, type QuoteForm } from '~/entity/quote';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { measureQuote } from '../../lib/measureQuote';
import { fieldLabel, fieldText, speakField } from '../../model/fieldWords';
import { CurrencyLabel } from '../CurrencyLabel';
import { NumberField } from '../NumberField';

export function QuoteFields({ form, price }: { form: QuoteForm; price: Price }) {
  const { quote, active, isSelected } = form;
  const { ownSide, theirSide, hasFee } = PURPOSES[quote.purpose];
  const { width, wide, narrow, gap, rowHeight } = measureQuote(useWindowLayout());

  const numberField = (field: Field, id: string, fieldWidth: number) => (
    <NumberField
      field={field}
      testID={`quote-${id}`}
      width={fieldWidth}
      height={rowHeight}
      digits={price[field]}
      code={field === 'rate' ? null : codeIn(field, quote)}
      label={fieldLabel(field, quote)}
      text={fieldText(field, quote, price)}
      spoken={speakField(field, quote, price)}
      isActive={active === field}
      isSelected={active === field && isSelected}
      isWorkedOut={price.workedOut === field}
      isDisabled={field !== 'amount' && !isAboveZero(quote.amount)}
    />
  );

  const own = numberField('amount', ownSide, wide);
  const theirs = numberField('theirAmount', theirSide, wide);
  const rate = numberField('rate', 'rate', hasFee ? wide : width);
  const fee = hasFee && numberField('fee', 'fee', narrow);
  return (
    <View className="flex-row flex-wrap justify-between" style={{ rowGap: gap }}>
      {own}
      <CurrencyLabel code={codeOf(ownSide, quote)} />
      {theirs}
      <CurrencyLabel code={codeOf(theirSide, quote)} />
      {rate}
      {fee}
    </View>
  );
}
