import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { swapBase, useConverter } from '~/entity/converter';
import { CURRENCIES, type CurrencyCode } from '~/entity/currency';
import { hapticTick } from '~/entity/preferences';
import { getRates } from '~/entity/rates';
import { announce } from '~/shared/lib/announce';
import { showToast } from '~/shared/lib/showToast';
import { useMotion } from '~/shared/ui';
import { SWAP_DURATION, useBoardMotion } from './boardMotion';

/** The swap happens at once; the two rows then travel from where they were, so no tap waits. */
export function useSwap(listRef: RefObject<FlashListRef<CurrencyCode> | null>) {
  const baseMotion = useMotion();
  const baseHeight = useRef(0);

  const swap = useCallback(
    (code: CurrencyCode) => {
      const { baseCode, list } = useConverter.getState();
      const rowTop = listRef.current?.getLayout(list.indexOf(code))?.y ?? 0;
      const scrolled = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
      const distance = baseHeight.current + rowTop - scrolled;
      if (!getRates()[code])
        showToast({ icon: 'alert-circle-outline', title: `There is no rate for ${code}` });
      if (!swapBase(code, getRates())) return;

      useBoardMotion.setState({ descent: { code: baseCode, distance } });
      baseMotion.current?.moveTo({}, { from: { y: distance }, duration: SWAP_DURATION });
      hapticTick();
      announce(`Converting from ${CURRENCIES[code].name}`);
    },
    [baseMotion, listRef]
  );

  const onBaseLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    baseHeight.current = nativeEvent.layout.height;
  };

  return { swap, baseMotion, onBaseLayout };
}
