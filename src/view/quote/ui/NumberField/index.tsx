import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import type { CurrencyCode } from '~/entity/currency';
import { selectField, useQuoteForm, type Field } from '~/entity/quote';
import { useWords } from '~/shared/i18n';
import { buttonProps } from '~/shared/lib/access/screenReader';
import { fingertipAt, type Spot } from '~/shared/lib/touch/finger';
import { guardArea } from '~/shared/lib/touch/strayTouch';
import { PinnedText } from '~/shared/ui';
import { FIELD_BORDER } from '../../lib/measureQuote';
import { Copyable, copyDigits } from '../Copyable';
import { QuoteNumber } from '../QuoteNumber';

const PADDING = 5;
/** The selection's own, on each side of the number. */
const NUMBER_PADDING = 4;

interface NumberFieldProps {
  field: Field;
  testID: string;
  width: number;
  height: number;
  digits: string;
  code: CurrencyCode | null;
  label: string;
  text: string;
  spoken: string;
  isActive: boolean;
  isSelected: boolean;
  isWorkedOut: boolean;
  isDisabled: boolean;
}

/** A field for the app's own keypad, so the system's never opens. */
export const NumberField = memo(function NumberField(props: NumberFieldProps) {
  const { field, testID, width, height, digits, code, label, text, spoken } = props;
  const { isActive, isSelected, isWorkedOut, isDisabled } = props;
  const { t } = useWords();
  const notes = [isWorkedOut && t('field.workedOut'), isActive && t('field.editing')];
  const fill = isWorkedOut ? 'bg-surface' : 'bg-ground';
  const edge = isWorkedOut ? 'border-surface' : 'border-pressed';
  const select = () => selectField(field);
  const copy = () => copyDigits(digits, code);
  const actions = [{ name: 'copy', label: t('row.copy'), run: copy }];

  function tap(spot: Spot) {
    // In a low window the keypad comes back under the finger.
    if (!useQuoteForm.getState()?.active) guardArea(fingertipAt(spot));
    select();
  }

  return (
    <Copyable
      digits={digits}
      code={code}
      testID={testID}
      aria-disabled={isDisabled}
      aria-label={[spoken, ...notes].filter(Boolean).join(t('app.comma'))}
      {...buttonProps(select, actions)}
      className={clsx(
        'justify-center rounded web:cursor-pointer',
        fill,
        isActive ? 'border-accent-ink' : edge,
        isDisabled && 'opacity-40'
      )}
      style={{ width, height, borderWidth: FIELD_BORDER, paddingHorizontal: PADDING }}
      onFocus={() => isActive || select()}
      onPress={tap}>
      {(isHeld) => (
        <>
          <PinnedText size="caption" tone="muted" className="px-1">
            {label}
          </PinnedText>
          <View
            className={clsx(
              'self-start rounded-sm px-1',
              isSelected && digits !== '' ? 'bg-accent-soft' : fill
            )}>
            <QuoteNumber
              testID={`${testID}-number`}
              room={width - 2 * (FIELD_BORDER + PADDING + NUMBER_PADDING)}
              size="title"
              isHeld={isHeld}
              tone={digits === '' ? 'muted' : 'ink'}>
              {text}
            </QuoteNumber>
          </View>
        </>
      )}
    </Copyable>
  );
});
