import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useId, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { keepReadingOrder } from './keepReadingOrder';

// With it on, FlashList would scroll to follow a row that is swapped or moved.
const SCROLL_STAYS_PUT = { disabled: true };

// A screenful at once: FlashList's two rows a pass would lay the screen out five times over.
const FIRST_DRAW = { initialDrawBatchSize: 20 };

const IS_BROWSER = process.env.EXPO_OS === 'web';

// Every drawn row is redrawn by a key. One spare row is enough for Tab to reach the next.
const BROWSER_DRAW_DISTANCE = 40;

/** Lower rows draw over upper ones, whichever recycled cells they are in. */
function Cell({ index, style, ...props }: ViewProps & { index: number }) {
  return <View className="list-cell" style={[style, { zIndex: index }]} {...props} />;
}

interface ListProps<Item> extends FlashListProps<Item> {
  ref: Ref<FlashListRef<Item>>;
}

/** A FlashList of unique strings that is read in the order shown. */
export function List<Item extends string>(props: ListProps<Item>) {
  const id = useId();
  return (
    <FlashList
      id={id}
      keyExtractor={String}
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={SCROLL_STAYS_PUT}
      showsVerticalScrollIndicator={!IS_BROWSER}
      drawDistance={IS_BROWSER ? BROWSER_DRAW_DISTANCE : undefined}
      overrideProps={FIRST_DRAW}
      onCommitLayoutEffect={() => keepReadingOrder(id)}
      {...props}
    />
  );
}
