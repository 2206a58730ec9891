import { clsx } from 'clsx';
import { useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import type { FigureRoom } from '../../lib/fitFigure';
import { Figure } from '../Figure';

export function BaseAmount(props: { code: CurrencyCode; room: FigureRoom }) {
  const fill = useConverter(({ isSelected }) => (isSelected ? 'bg-accent-selected' : 'bg-accent'));
  return (
    <Figure
      testID="base-amount"
      tone="on-accent"
      textClassName={clsx('rounded px-2', fill)}
      {...props}
    />
  );
}
