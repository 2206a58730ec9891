import { clsx } from 'clsx';
import { View } from 'react-native';
import { formatAmount, type CurrencyCode } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { LINE_HEIGHT } from '~/shared/consts/typography';
import { fitFigure, type FigureRoom } from '../../lib/fitFigure';
import { useConvertedAmount } from '../../model/useFigures';
import { Figure } from '../Figure';

interface RowAmountProps {
  code: CurrencyCode;
  room: FigureRoom;
  testID?: string;
}

export function RowAmount({ code, room, testID }: RowAmountProps) {
  const amount = useConvertedAmount(code);
  const style = useNumberStyle();
  const text = amount === null ? '—' : formatAmount(amount, style);
  const { fontSize, hasOwnLine } = fitFigure(text, room);
  // Beside its code a shrinking number keeps its line's height, so typing moves no row.
  const lineHeight = Math.round((hasOwnLine ? fontSize : room.fullSize) * LINE_HEIGHT);
  return (
    <View className={clsx('grow items-end', hasOwnLine && 'w-full')}>
      <Figure
        testID={testID}
        text={text}
        subject={code}
        fontSize={fontSize}
        lineHeight={lineHeight}
      />
    </View>
  );
}
