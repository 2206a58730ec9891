import { clsx } from 'clsx';
import { useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import type { FigureRoom } from '../../lib/fitFigure';
import { Figure } from '../Figure';

const PADDING = 8 + 8;

export function BaseAmount({ code, room }: { code: CurrencyCode; room: FigureRoom }) {
  const fill = useConverter(({ isSelected }) => (isSelected ? 'bg-accent-selected' : 'bg-accent'));
  return (
    <Figure
      testID="base-amount"
      tone="on-accent"
      textClassName={clsx('rounded px-2', fill)}
      code={code}
      room={{ ...room, padding: PADDING }}
    />
  );
}
