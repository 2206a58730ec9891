import { clsx } from 'clsx';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useShallow } from 'zustand/shallow';
import { formatAmount } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { useWords } from '~/shared/i18n';
import { AppText, Touchable } from '~/shared/ui';
import { useForm, useFormStore, type FieldName } from '../../model/quoteForm';
import { wordsAround } from '../../model/quoteWords';
import { QuoteNumber } from '../QuoteNumber';

/** What the classes below spend on the border and the padding. */
const INSET = 2 * (2 + 6 + 4);

interface NumberFieldProps {
  name: FieldName;
  width: number;
  /** Told where it lies as it becomes the one that the keypad edits. */
  onActive?: (top: number) => void;
}

const useWordsAround = (name: FieldName) => useForm(useShallow((form) => wordsAround(name, form)));

function Typed({ name, width }: NumberFieldProps) {
  const digits = useForm((form) => form[name]);
  const isSelected = useForm(
    (form) => form.active === name && form.isSelected && form[name] !== ''
  );
  return (
    <QuoteNumber
      digits={name === 'rate' && digits === '' ? null : digits}
      {...useWordsAround(name)}
      room={width - INSET}
      size="heading"
      className={clsx('self-start rounded-sm px-1', isSelected ? 'bg-accent-soft' : 'bg-ground')}
    />
  );
}

/** It stands apart so that a key redraws none of its children. */
function SpokenField({ name, width, onActive, children }: PropsWithChildren<NumberFieldProps>) {
  const { t } = useWords();
  const form = useFormStore();
  const isActive = useForm(({ active }) => active === name);
  const text = formatAmount(
    useForm((state) => state[name]),
    useNumberStyle()
  );
  const { prefix, suffix } = useWordsAround(name);
  const activate = () => form.setState({ active: name, isSelected: true });
  const [top, setTop] = useState(0);
  useEffect(() => void (isActive && onActive?.(top)), [isActive, onActive, top]);
  return (
    <Touchable
      testID={`quote-${name}`}
      aria-label={[
        t(`quote.${name}`),
        prefix + text + suffix,
        ...(isActive ? [t('quote.editing')] : []),
      ].join(t('app.comma'))}
      className={clsx(
        'min-h-13 justify-center rounded border-2 px-1.5 py-0.5 active:opacity-70',
        isActive ? 'border-accent-ink' : 'border-pressed'
      )}
      style={{ width }}
      onLayout={onActive && (({ nativeEvent }) => setTop(nativeEvent.layout.y))}
      onFocus={activate}
      onPress={activate}>
      {children}
    </Touchable>
  );
}

/** A field for the app's own keypad, so the system's never opens. */
export function NumberField(props: NumberFieldProps) {
  const { t } = useWords();
  return (
    <SpokenField {...props}>
      <AppText size="caption" tone="muted" className="px-1">
        {t(`quote.${props.name}`)}
      </AppText>
      <Typed {...props} />
    </SpokenField>
  );
}
