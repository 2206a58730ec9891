import { createContext, use, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useConverter } from '~/entity/converter';
import { useRowGestures } from '../../model/useRowGestures';
import { EmptyList } from '../EmptyList';

export const ListFootContext = createContext<ReactNode>(null);

function BelowRows() {
  const isEmpty = useConverter(({ list }) => list.length === 0);
  return (
    <>
      {isEmpty && <EmptyList />}
      {use(ListFootContext)}
    </>
  );
}

const BELOW_ROWS = <BelowRows />;

/** The list's scroll view. Buttons lie outside the gestures, which would cancel their presses. */
export function RowScroller({ children, ...props }: ScrollViewProps) {
  return (
    <ScrollView scrollEventThrottle={16} {...props}>
      <GestureDetector gesture={useRowGestures()} touchAction="pan-y">
        <View testID="rows" collapsable={false}>
          {children}
        </View>
      </GestureDetector>
      {BELOW_ROWS}
    </ScrollView>
  );
}
