import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useId, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { keepReadingOrder } from './keepReadingOrder';

// With it on, FlashList would scroll to follow a row that is swapped or moved.
const SCROLL_STAYS_PUT = { disabled: true };

// A screenful at once: FlashList's two rows a pass would lay the screen out five times over.
const FIRST_DRAW = { initialDrawBatchSize: 20 };

// Every drawn row is redrawn by a key, so only a few are kept ready beyond the edges.
const DRAW_DISTANCE = 60;

/** A cell must not have a zIndex: iOS cancels a touch inside a view whose zIndex changes. */
export type CellProps = ViewProps & { index: number };

const PlainCell = ({ index: _, ...props }: CellProps) => <View testID="cell" {...props} />;

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'keyExtractor'> {
  ref: Ref<FlashListRef<Item>>;
}

/**
 * A FlashList that is read in the order shown. Its cells are known by position: given keys that
 * move, FlashList can leave a spare cell lying on a row as its double.
 */
export function List<Item>(props: ListProps<Item>) {
  const id = useId();
  return (
    <FlashList
      id={id}
      CellRendererComponent={PlainCell}
      maintainVisibleContentPosition={SCROLL_STAYS_PUT}
      showsVerticalScrollIndicator={process.env.EXPO_OS !== 'web'}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      onCommitLayoutEffect={() => keepReadingOrder(id)}
      {...props}
    />
  );
}
