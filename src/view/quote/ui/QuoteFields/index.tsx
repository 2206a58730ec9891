import { View } from 'react-native';
import type { Field, QuoteForm, QuotePrice } from '~/entity/quote';
import { fieldText, speakField } from '../../model/quoteWords';
import { CurrencyButton } from '../CurrencyButton';
import { NumberField } from '../NumberField';

const FIELDS: Field[] = ['pay', 'get', 'rate', 'fee'];

interface QuoteFieldsProps {
  form: QuoteForm;
  price: QuotePrice;
  gap: number;
}

export function QuoteFields({ form, price, gap }: QuoteFieldsProps) {
  const [pay, get, rate, fee] = FIELDS.map((field) => (
    <NumberField
      key={field}
      field={field}
      digits={price[field]}
      code={field === 'get' ? form.getCode : form.payCode}
      text={fieldText(field, form, price)}
      spoken={speakField(field, form, price)}
      isActive={form.active === field}
      isSelected={form.active === field && form.isSelected}
      isWorkedOut={price.workedOut === field}
    />
  ));
  return (
    <View className="flex-row flex-wrap justify-between" style={{ rowGap: gap }}>
      {pay}
      <CurrencyButton side="pay" code={form.payCode} />
      {get}
      <CurrencyButton side="get" code={form.getCode} />
      {rate}
      {fee}
    </View>
  );
}
