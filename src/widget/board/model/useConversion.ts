import { useLayoutEffect, type RefObject } from 'react';
import { create } from 'zustand';
import { shallow, useShallow } from 'zustand/shallow';
import { useConverter } from '~/entity/converter';
import { useNumberStyle, usePreferences } from '~/entity/preferences';
import { getRates, useRates } from '~/entity/rates';
import { afterPaint } from '~/shared/lib/lifecycle/afterPaint';
import type { RowList } from './rowList';

const SOURCES = [useConverter, usePreferences, useRates, useNumberStyle];

function readConversion() {
  const { amountText, baseCode } = useConverter.getState();
  const homeCode = usePreferences.getState().home;
  return { amountText, baseCode, homeCode, rates: getRates(), style: useNumberStyle.getState() };
}

/** All that the board's numbers are worked out from. */
export type Conversion = ReturnType<typeof readConversion>;

interface Conversions {
  latest: Conversion;
  /** It trails the latest by a frame. What cannot be seen follows it, so no digit waits for that. */
  painted: Conversion | null;
  /** The rows that were in view when the latest came. */
  inView: { startIndex: number; endIndex: number } | null;
}

const useConversions = create<Conversions>(() => ({
  latest: readConversion(),
  painted: null,
  inView: null,
}));

export function useFollowConversion(listRef: RefObject<RowList | null>) {
  useLayoutEffect(() => {
    let cancel: (() => void) | undefined;

    function update() {
      const { latest, painted } = useConversions.getState();
      const next = readConversion();
      if (!shallow(next, latest)) {
        const list = listRef.current?.getLayout(0) && listRef.current;
        useConversions.setState({ latest: next, inView: list?.computeVisibleIndices() ?? null });
      } else if (painted === latest) return;
      cancel?.();
      cancel = afterPaint(() => useConversions.setState((state) => ({ painted: state.latest })));
    }

    update();
    const stops = SOURCES.map((source) => source.subscribe(update));
    return () => [...stops, cancel].forEach((stop) => stop?.());
  }, [listRef]);
}

function conversionAt({ latest, painted, inView }: Conversions, position?: number) {
  if (position === undefined || !inView || !painted) return latest;
  return position >= inView.startIndex && position <= inView.endIndex ? latest : painted;
}

/** For the row at a position, or without one for a part that is always in view. */
export const useConversion = (position?: number) =>
  useConversions((state) => conversionAt(state, position));

/** Some facts from it, for a part that most keys leave as it is. */
export const useFromConversion = <Facts>(
  select: (conversion: Conversion) => Facts,
  position?: number
) => useConversions(useShallow((state) => select(conversionAt(state, position))));

export const usePaintedConversion = () => useConversions(({ painted }) => painted);
