import { clsx } from 'clsx';
import { View } from 'react-native';
import { useConverter } from '~/entity/converter';
import { formatAmount } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { fitFigure, type FigureRoom } from '../../lib/fitFigure';
import { Figure } from '../Figure';

export function BaseAmount({ room }: { room: FigureRoom }) {
  const amountText = useConverter((state) => state.amountText);
  const isSelected = useConverter((state) => state.isSelected);
  const text = formatAmount(amountText, useNumberStyle());
  const { fontSize, hasOwnLine } = fitFigure(text, room);
  const lineHeight = Math.round((hasOwnLine ? fontSize : room.fullSize) * 1.3);
  return (
    <View className={clsx('items-end', hasOwnLine && 'w-full')}>
      <View className={clsx('rounded px-2', isSelected ? 'bg-accent-selected' : 'bg-accent')}>
        <Figure
          testID="base-amount"
          tone="on-accent"
          text={text}
          subject="base"
          fontSize={fontSize}
          lineHeight={lineHeight}
        />
      </View>
    </View>
  );
}
