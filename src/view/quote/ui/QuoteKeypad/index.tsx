import { useCallback } from 'react';
import { Keypad, type AmountField } from '~/widget/keypad';
import { decimalsOf, useForm, useFormStore, type FormStore } from '../../model/quoteForm';
import { speakChange } from '../../model/quoteWords';

function activeField(form: FormStore): AmountField {
  const { active, base } = form.getState();
  return {
    code: active === 'rate' ? null : base,
    decimals: decimalsOf(form.getState()),
    read: () => ({ amountText: form.getState()[active], isSelected: form.getState().isSelected }),
    write: ({ amountText, isSelected }) => form.setState({ [active]: amountText, isSelected }),
    speak: (text) => speakChange(text, form.getState()),
  };
}

export function QuoteKeypad() {
  const form = useFormStore();
  const getField = useCallback(() => activeField(form), [form]);
  return <Keypad getField={getField} hasDecimals={useForm((state) => decimalsOf(state) > 0)} />;
}
