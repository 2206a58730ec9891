import type { RefObject } from 'react';
import type { CurrencyCode } from '~/entity/currency';
import type { Motion } from '~/shared/ui';
import { shownAmount, useFigures } from './useFigures';

const SOLID = { opacity: 1 };
const FADE = { from: { opacity: 0.55 }, duration: 120 };

export interface DigitsProps {
  code: CurrencyCode;
  motion: RefObject<Motion | null>;
}

/** Reports each change of an amount and fades it in. The text is right before the fade starts. */
export const followAmount = ({ code, motion }: DigitsProps, onChange: (text: string) => void) =>
  useFigures.subscribe((now, before) => {
    const text = shownAmount(now, code);
    if (text === shownAmount(before, code)) return;
    onChange(text);
    motion.current?.moveTo(SOLID, FADE);
  });
