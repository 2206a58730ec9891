import { clsx } from 'clsx';
import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { noteScroll } from '~/shared/lib/touch/coasting';
import { List, ToastHost } from '~/shared/ui';
import { measureCard } from '../../lib/fitCard';
import { useCardRise, useNumberFade } from '../../model/boardMotion';
import { usePendingScroll } from '../../model/pendingScroll';
import { swapRow } from '../../model/rowActions';
import { placeOf, type RowList } from '../../model/rowList';
import { useFollowConversion } from '../../model/useConversion';
import { BaseCard } from '../BaseCard';
import { CurrencyRow } from '../CurrencyRow';
import { EmptyList } from '../EmptyList';
import { LiftedRow } from '../LiftedRow';
import { RowCell } from '../RowCell';
import { TouchWindow } from '../TouchWindow';
import { UndoBar } from '../UndoBar';

// The edge that rows scroll under, and what covers it while the list is at its top.
const EDGE = <View className="absolute inset-x-0 top-0 h-[1px] bg-pressed" />;
const EDGE_COVER = <View className="absolute inset-x-0 top-0 h-[1px] bg-ground" />;

interface BoardProps extends Pick<FlashListProps<number>, 'refreshControl'> {
  foot: ReactElement;
}

export function Board({ refreshControl, foot }: BoardProps) {
  const length = useConverter((state) => state.list.length);
  const positions = useMemo(() => Array.from({ length }, (_, position) => position), [length]);
  const listRef = useRef<RowList>(null);
  const layout = useWindowLayout();
  const cardHeight = measureCard(layout).height;
  const fade = useNumberFade();
  const { rise, riseFrom } = useCardRise();
  useFollowConversion(listRef);
  usePendingScroll(listRef);

  const swap = useCallback(
    (code: CurrencyCode) => {
      const position = useConverter.getState().list.indexOf(code);
      const place = listRef.current && placeOf(position, listRef.current);
      if (swapRow(code) && place) riseFrom(cardHeight + place.top);
    },
    [cardHeight, riseFrom]
  );

  const rowsEnd = useSharedValue(Infinity);
  function noteRowsEnd() {
    const last = listRef.current && placeOf(length - 1, listRef.current);
    rowsEnd.set(last ? last.top + last.height : 0);
  }

  const renderRow = useCallback(
    ({ item }: { item: number }) => <CurrencyRow position={item} fade={fade} onSwap={swap} />,
    [fade, swap]
  );

  return (
    <>
      <BaseCard fade={fade} rise={rise} />
      <View className="flex-1 overflow-hidden">
        {EDGE}
        <TouchWindow listRef={listRef} rowsEnd={rowsEnd} onSwap={swap}>
          <List
            ref={listRef}
            testID="list"
            data={positions}
            renderItem={renderRow}
            CellRendererComponent={RowCell}
            ListHeaderComponent={EDGE_COVER}
            ListEmptyComponent={EmptyList}
            ListFooterComponent={foot}
            refreshControl={refreshControl}
            scrollEventThrottle={1}
            onScroll={({ nativeEvent }) => {
              noteScroll(nativeEvent.contentOffset.y);
              noteRowsEnd();
            }}
            onCommitLayoutEffect={noteRowsEnd}
          />
        </TouchWindow>
        <LiftedRow />
      </View>
      <View
        pointerEvents="box-none"
        className={clsx('absolute inset-0 z-20', layout.density === 'tight' && 'flex-col-reverse')}>
        <View pointerEvents="box-none" className="flex-1">
          <ToastHost />
        </View>
        <UndoBar />
      </View>
    </>
  );
}
