import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { List, ToastHost, useMotion } from '~/shared/ui';
import { preventFling } from '../../model/preventFling';
import { startReorder } from '../../model/startReorder';
import { usePendingScroll } from '../../model/usePendingScroll';
import { useSwap } from '../../model/useSwap';
import { BaseRow } from '../BaseRow';
import { CurrencyRow } from '../CurrencyRow';
import { DragGhost } from '../DragGhost';
import { EmptyList } from '../EmptyList';
import { UndoBar } from '../UndoBar';

interface BoardProps extends Pick<FlashListProps<CurrencyCode>, 'refreshControl'> {
  footer: ReactElement;
}

export function Board({ refreshControl, footer }: BoardProps) {
  const list = useConverter((state) => state.list);
  const listRef = useRef<FlashListRef<CurrencyCode>>(null);
  const ghost = useMotion();
  const { swap, baseMotion, onBaseLayout } = useSwap(listRef);
  usePendingScroll(listRef);
  useEffect(() => preventFling(), []);

  const renderRow = useCallback(
    ({ item }: { item: CurrencyCode }) => (
      <CurrencyRow
        code={item}
        onSwap={swap}
        onLift={(code) =>
          listRef.current && ghost.current && startReorder(code, listRef.current, ghost.current)
        }
      />
    ),
    [swap, ghost]
  );

  return (
    <>
      <BaseRow motionRef={baseMotion} onLayout={onBaseLayout} />
      <View className="flex-1 overflow-hidden">
        <List
          ref={listRef}
          testID="list"
          data={list}
          renderItem={renderRow}
          refreshControl={refreshControl}
          ListEmptyComponent={EmptyList}
          ListFooterComponent={footer}
        />
        <DragGhost motionRef={ghost} />
        <View pointerEvents="box-none" className="absolute inset-0">
          <View pointerEvents="none" className="flex-1">
            <ToastHost />
          </View>
          <UndoBar />
        </View>
      </View>
    </>
  );
}
