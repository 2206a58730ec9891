import { useEffect } from 'react';
import { numberTyped, typeKey, useConverter, type SumKey } from '~/entity/converter';
import type { AmountKey } from '~/entity/currency';
import { announce } from '~/shared/lib/access/screenReader';
import { withdrawToast } from '~/shared/lib/feedback/toasts';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { Keypad } from '~/widget/keypad';
import { stripPlace } from '../../lib/stripPlace';
import { speakEntry } from '../../model/sumWords';
import { SumStrip } from '../SumStrip';

function typeAndSpeak(key: AmountKey | SumKey) {
  const result = typeKey(key);
  // The next key has to be able to cut this short.
  if ('takeBack' in result) announce(speakEntry(useConverter.getState()), 'default');
  return result;
}

/** A key's message speaks of the base that it was typed in. */
const endMessageWithBase = () =>
  useConverter.subscribe((now, before) => now.baseCode !== before.baseCode && withdrawToast('key'));

export function ConverterKeypad() {
  useEffect(() => endMessageWithBase(), []);
  const hasDecimals = useConverter(({ sum, baseCode }) => numberTyped(sum, baseCode).decimals > 0);
  const hasStrip = stripPlace(useWindowLayout()) === 'keypad';
  return (
    <Keypad
      onKey={typeAndSpeak}
      onSumKey={typeAndSpeak}
      hasDecimals={hasDecimals}
      strip={hasStrip && <SumStrip />}
    />
  );
}
