import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { hapticTick } from '~/entity/preferences';
import { easeOut } from '~/shared/lib/motion';
import { admitTouch, guardSpot, type Spot } from '~/shared/lib/strayTouch';
import { isCoasting } from './coasting';
import { copyAmount, removeRow, swapRow } from './rowActions';
import { positionUnder, startReorder } from './startReorder';
import { useRowTouch, type Lift, type RowList } from './useRowTouch';

const RETURN_DURATION = 160;

export interface Landing {
  spot: Spot;
  /** How far down the list's content. */
  depth: number;
  isOnHandle: boolean;
}

/** What each of the list's gestures does, to the row on which its finger landed. */
export function createRowTouch(getList: () => RowList | null, travel: SharedValue<number>) {
  let touched: { code: CurrencyCode; spot: Spot; canPress: boolean } | null = null;
  let endReorder: ((isDropped: boolean) => void) | null = null;

  function putDown(isDropped = false) {
    endReorder?.(isDropped);
    endReorder = null;
    useRowTouch.setState({ lift: null });
  }

  function lift(kind: Lift['kind']) {
    const list = getList();
    const from = touched ? useConverter.getState().list.indexOf(touched.code) : -1;
    const row = list?.getLayout(from);
    if (!touched || !list || !row) return;
    const top = row.y - list.getAbsoluteLastScrollOffset();
    const windowHeight = list.getWindowSize().height;
    const lifted = {
      kind,
      code: touched.code,
      from,
      to: from,
      top,
      height: row.height,
      windowHeight,
      travel,
    };
    useRowTouch.setState({ lift: lifted });
    if (kind === 'swipe') return;
    endReorder = startReorder(lifted, list);
    hapticTick();
  }

  return {
    land({ spot, depth, isOnHandle }: Landing) {
      // Whatever the last touch left lifted, should the system have taken it without a word.
      putDown();
      const list = getList();
      const position = list ? positionUnder(depth, list) : -1;
      const code = useConverter.getState().list[position];
      touched = code
        ? { code, spot, canPress: admitTouch(spot) && !isOnHandle && !isCoasting() }
        : null;
      if (touched?.canPress) useRowTouch.setState({ pressedPosition: position });
    },

    ignore() {
      touched = null;
    },

    unpress: () => useRowTouch.setState({ pressedPosition: null }),

    tap() {
      if (!touched?.canPress) return;
      guardSpot(touched.spot);
      swapRow(touched.code);
    },

    hold() {
      if (touched?.canPress) void copyAmount(touched.code);
    },

    lift,
    putDown,

    endSwipe(isRemoved: boolean) {
      const swiped = useRowTouch.getState().lift;
      if (swiped?.kind !== 'swipe') return;
      if (isRemoved) {
        void removeRow(swiped.code);
        return putDown();
      }
      travel.set(
        withTiming(0, easeOut(RETURN_DURATION), (isHome) => {
          if (isHome) scheduleOnRN(putDown);
        })
      );
    },

    endDrag(isDropped: boolean) {
      if (endReorder) putDown(isDropped);
    },
  };
}
