import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useId, useState, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { afterPaint } from '../../lib/lifecycle/afterPaint';
import { keepReadingOrder } from './keepReadingOrder';

// With it on, FlashList would scroll to follow a row that is swapped or moved.
const SCROLL_STAYS_PUT = { disabled: true };

// A screenful at once: FlashList's two rows a pass would lay the screen out five times over.
const FIRST_DRAW = { initialDrawBatchSize: 20 };

/** FlashList's own default. With much less, a fling on a phone outruns the rows. */
const DRAW_DISTANCE = 250;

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
export function List<Item>({ onCommitLayoutEffect, ...props }: ListProps<Item>) {
  const id = useId();
  // The rows in view are painted before those that wait beyond the edges are drawn.
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => afterPaint(() => setDrawDistance(DRAW_DISTANCE)), []);
  return (
    <FlashList
      id={id}
      CellRendererComponent={PlainCell}
      maintainVisibleContentPosition={SCROLL_STAYS_PUT}
      showsVerticalScrollIndicator={process.env.EXPO_OS !== 'web'}
      drawDistance={drawDistance}
      overrideProps={FIRST_DRAW}
      onCommitLayoutEffect={() => {
        keepReadingOrder(id);
        onCommitLayoutEffect?.();
      }}
      {...props}
    />
  );
}
