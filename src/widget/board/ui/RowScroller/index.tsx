import { createContext, use, useDeferredValue, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useConverter } from '~/entity/converter';
import { useRowGestures } from '../../model/useRowGestures';
import { EmptyList } from '../EmptyList';

export const ListFootContext = createContext<ReactNode>(null);

const CellsContext = createContext<ReactNode>(null);

const Cells = () => use(CellsContext);

/** It lies below the first rows, which do not wait for it. */
const Foot = () => useDeferredValue(use(ListFootContext), null);

/** Buttons lie outside the gestures, which would cancel their presses. */
function Content() {
  const isEmpty = useConverter(({ list }) => list.length === 0);
  return (
    <>
      <View className="absolute inset-x-0 top-0 h-[1px] bg-ground" />
      <GestureDetector gesture={useRowGestures()} touchAction="pan-y">
        <View testID="rows" collapsable={false}>
          <Cells />
        </View>
      </GestureDetector>
      {isEmpty && <EmptyList />}
      <Foot />
    </>
  );
}

const CONTENT = <Content />;

/** The list's scroll view. Its cells pass by context, so recycling one sets up no gesture again. */
export function RowScroller({ children, ...props }: ScrollViewProps) {
  return (
    <CellsContext value={children}>
      <ScrollView scrollEventThrottle={1} {...props}>
        {CONTENT}
      </ScrollView>
    </CellsContext>
  );
}
