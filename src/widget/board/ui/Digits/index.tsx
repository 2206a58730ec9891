import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { CurrencyCode } from '~/entity/currency';
import type { Motion } from '~/shared/ui';
import { shownAmount, useFigures } from '../../model/useFigures';

const SOLID = { opacity: 1 };
const FADE = { from: { opacity: 0.55 }, duration: 120 };

interface DigitsProps {
  code: CurrencyCode;
  motion: RefObject<Motion | null>;
}

/** The bare text of an amount, which is all that most keys redraw. It is right before it fades in. */
export function Digits({ code, motion }: DigitsProps) {
  const text = useFigures((figures) => shownAmount(figures, code));
  const shown = useRef({ code, text });

  useLayoutEffect(() => {
    // A cell recycled for another currency shows its number without a fade.
    const hasChanged = shown.current.code === code && shown.current.text !== text;
    if (hasChanged) motion.current?.moveTo(SOLID, FADE);
    shown.current = { code, text };
  }, [code, text, motion]);

  return text;
}
