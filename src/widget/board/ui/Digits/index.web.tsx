import { useCallback } from 'react';
import { followAmount, type DigitsProps } from '../../model/followAmount';
import { shownAmount, useFigures } from '../../model/useFigures';

/** The bare text of an amount. A browser's can be written in place, so most keys need no render. */
export function Digits({ code, motion }: DigitsProps) {
  const attach = useCallback(
    (span: HTMLSpanElement) => {
      const digits = document.createTextNode(shownAmount(useFigures.getState(), code));
      span.replaceChildren(digits);
      return followAmount({ code, motion }, (text) => (digits.data = text));
    },
    [code, motion]
  );
  return <span ref={attach} />;
}
