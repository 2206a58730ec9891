import type { RefObject } from 'react';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useConverter } from '~/entity/converter';
import type { CurrencyCode } from '~/entity/currency';
import { hapticTick } from '~/entity/preferences';
import { easeOut } from '~/shared/lib/access/motion';
import { isCoasting } from '~/shared/lib/touch/coasting';
import { fingertipAt, HOLD_TO_COPY } from '~/shared/lib/touch/finger';
import { makeKeysWait } from '~/shared/lib/touch/keyTurns';
import { admitTouch, guardArea } from '~/shared/lib/touch/strayTouch';
import { copyAmount, removeRow } from './rowActions';
import type { FingerEvents, Landing, RowFinger } from './rowFinger';
import { placeOf, positionNear, type RowList } from './rowList';
import { startReorder } from './startReorder';
import { useTouchedRow, type Lift } from './useTouchedRow';

const HOLD_TO_LIFT = 250;
const RETURN_DURATION = 160;
const REMOVE_DISTANCE = 96;
/** A flick counts as far as it would coast in this many milliseconds, up to doubling its length. */
const COAST = 80;

interface Touched extends Landing {
  code: CurrencyCode;
  position: number;
  top: number;
  height: number;
}

interface Board {
  listRef: RefObject<RowList | null>;
  finger: SharedValue<RowFinger | null>;
  travel: SharedValue<number>;
  onSwap: (code: CurrencyCode) => void;
}

function rowUnder(landing: Landing, list: RowList): Touched | null {
  const position = positionNear(landing.y, list, list.getAbsoluteLastScrollOffset());
  const [code, place] = [useConverter.getState().list[position], placeOf(position, list)];
  const isOnRow = code && place && landing.y >= place.top && landing.y <= place.top + place.height;
  return isOnRow ? { ...landing, ...place, code, position } : null;
}

const mayBeTap = (row: Touched | null): row is Touched & { isOnHandle: false } =>
  row?.isOnHandle === false;

/** What the list does, to the row on which its finger landed. */
export function rowResponses({ listRef, finger, travel, onSwap }: Board): FingerEvents {
  let touched: Touched | null = null;
  let holding: ReturnType<typeof setTimeout> | undefined;
  let letKeysThrough: (() => void) | undefined;
  let endReorder: ReturnType<typeof startReorder> | null = null;

  function putDown(droppedAfter?: number) {
    endReorder?.(droppedAfter);
    endReorder = null;
    useTouchedRow.setState({ lift: null });
  }

  /** A touch does one thing, so whatever comes first takes its row. */
  function takeRow() {
    const row = touched;
    touched = null;
    clearTimeout(holding);
    letKeysThrough?.();
    useTouchedRow.setState({ pressedPosition: null, heldCode: null });
    return row;
  }

  function lift(kind: Lift['kind']) {
    const [row, list] = [takeRow(), listRef.current];
    if (!row || !list) return;
    const { code, position, top, height } = row;
    const windowHeight = list.getWindowSize().height;
    const lifted = { kind, code, from: position, to: position, top, height, windowHeight, travel };
    useTouchedRow.setState({ lift: lifted });
    if (kind === 'swipe') return;
    endReorder = startReorder(lifted, list);
    hapticTick();
  }

  function hold() {
    const resting = finger.get();
    // The UI thread may have seen a move or a release that is still on its way here.
    if (resting?.stroke !== 'resting') return;
    if (resting.isOnHandle) {
      finger.set({ ...resting, hasLifted: true });
      return lift('drag');
    }
    const row = takeRow();
    if (!row) return;
    useTouchedRow.setState({ heldCode: row.code });
    hapticTick();
  }

  function tap({ spot, y, top, height, code }: Touched) {
    // Only this row changes under the finger, so the rows and keys beside it count at once.
    const heightInView = Math.min(height, (listRef.current?.getWindowSize().height ?? 0) - top);
    guardArea({ ...fingertipAt(spot), y: spot.y - (y - top), height: heightInView });
    onSwap(code);
  }

  function endSwipe(code: CurrencyCode, distance: number, duration: number) {
    if (distance + Math.min(COAST / duration, 1) * distance > REMOVE_DISTANCE) {
      void removeRow(code);
      return putDown();
    }
    travel.set(
      withTiming(0, easeOut(RETURN_DURATION), (isHome) => {
        if (isHome) scheduleOnRN(putDown);
      })
    );
  }

  function cancel() {
    takeRow();
    putDown();
  }

  return {
    cancel,

    land(landing) {
      // Whatever the last touch left lifted, should the system have taken it without a word.
      cancel();
      const row = listRef.current && rowUnder(landing, listRef.current);
      touched = row && admitTouch(landing.spot) && !isCoasting() ? row : null;
      if (touched) holding = setTimeout(hold, touched.isOnHandle ? HOLD_TO_LIFT : HOLD_TO_COPY);
      letKeysThrough = makeKeysWait();
      if (mayBeTap(touched)) useTouchedRow.setState({ pressedPosition: touched.position });
      else letKeysThrough();
    },

    move(stroke) {
      if (stroke === 'swipe' || stroke === 'drag') lift(stroke);
      else takeRow();
    },

    release(travelled, duration) {
      const { lift: lifted, heldCode } = useTouchedRow.getState();
      if (lifted?.kind === 'swipe') endSwipe(lifted.code, Math.abs(travelled), duration);
      else if (lifted) putDown(travelled);
      // A browser opens its clipboard to a finger that lifts, and not to a timer.
      else if (heldCode) void copyAmount(heldCode);
      else if (mayBeTap(touched)) tap(touched);
      takeRow();
    },
  };
}
