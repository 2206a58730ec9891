import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useConverter } from '~/entity/converter';
import { List, ToastHost } from '~/shared/ui';
import { NumberFadeContext, useNumberFade } from '../../model/boardMotion';
import { noteScroll } from '../../model/coasting';
import { preventFling } from '../../model/preventFling';
import { SpokenLabels } from '../../model/spokenLabels';
import { usePendingScroll } from '../../model/usePendingScroll';
import type { RowList } from '../../model/useRowTouch';
import { BaseCard } from '../BaseCard';
import { CurrencyRow } from '../CurrencyRow';
import { LiftedRow } from '../LiftedRow';
import { RowCell } from '../RowCell';
import { ListFootContext, RowScroller } from '../RowScroller';
import { UndoBar } from '../UndoBar';

const renderRow = ({ item }: { item: number }) => <CurrencyRow position={item} />;

interface BoardProps extends Pick<FlashListProps<number>, 'refreshControl'> {
  foot: ReactElement;
}

export function Board({ refreshControl, foot }: BoardProps) {
  const length = useConverter((state) => state.list.length);
  const positions = useMemo(() => Array.from({ length }, (_, position) => position), [length]);
  const listRef = useRef<RowList>(null);
  usePendingScroll(listRef);
  useEffect(() => preventFling(), []);

  return (
    <NumberFadeContext value={useNumberFade()}>
      <SpokenLabels>
        <BaseCard listRef={listRef} />
        <View className="flex-1 overflow-hidden">
          {/* The edge that rows scroll under. The list's content covers it while at its top. */}
          <View className="absolute inset-x-0 top-0 h-[1px] bg-pressed" />
          <ListFootContext value={foot}>
            <List
              ref={listRef}
              testID="list"
              data={positions}
              renderItem={renderRow}
              CellRendererComponent={RowCell}
              renderScrollComponent={RowScroller}
              refreshControl={refreshControl}
              onScroll={({ nativeEvent }) => noteScroll(nativeEvent.contentOffset.y)}
            />
          </ListFootContext>
          <LiftedRow />
          <View pointerEvents="box-none" className="absolute inset-0">
            <View pointerEvents="none" className="flex-1">
              <ToastHost />
            </View>
            <UndoBar />
          </View>
        </View>
      </SpokenLabels>
    </NumberFadeContext>
  );
}
