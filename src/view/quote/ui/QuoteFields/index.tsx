import { View } from 'react-native';
import {
  canChangeCurrency,
  codeOf,
  numberIn,
  ownSide,
  theirSide,
  type Field,
  type Price,
  type QuoteForm,
  type Side,
} from '~/entity/quote';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { measureQuote } from '../../lib/measureQuote';
import { fieldLabel, fieldText, speakField } from '../../model/fieldWords';
import { CurrencyButton } from '../CurrencyButton';
import { NumberField } from '../NumberField';

export function QuoteFields({ form, price }: { form: QuoteForm; price: Price }) {
  const { quote, active, isSelected } = form;
  const { purpose } = quote;
  const { width, wide, narrow, gap, rowHeight } = measureQuote(useWindowLayout());
  const hasFee = purpose !== 'card';

  const numberField = (field: Field, fieldWidth: number) => (
    <NumberField
      field={field}
      width={fieldWidth}
      height={rowHeight}
      digits={price[field]}
      code={field === 'rate' ? null : numberIn(field, quote).code}
      label={fieldLabel(field, quote, price)}
      text={fieldText(field, quote, price)}
      spoken={speakField(field, quote, price)}
      isActive={active === field}
      isSelected={active === field && isSelected}
      isWorkedOut={price.workedOut === field}
    />
  );

  const sideRow = (side: Side) => (
    <>
      {numberField(side, wide)}
      <CurrencyButton
        purpose={purpose}
        side={side}
        code={codeOf(side, quote)}
        canChange={canChangeCurrency(form)}
      />
    </>
  );

  const rate = numberField('rate', hasFee ? wide : width);
  const fee = hasFee && numberField('fee', narrow);
  return (
    <View className="flex-row flex-wrap justify-between" style={{ rowGap: gap }}>
      {sideRow(ownSide(purpose))}
      {sideRow(theirSide(purpose))}
      {rate}
      {fee}
    </View>
  );
}
