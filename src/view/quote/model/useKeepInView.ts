import { useCallback, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { useQuote } from '~/entity/quote';
import { clamp } from '~/shared/lib/numbers/clamp';

const ROW_OF = { pay: 0, get: 1, rate: 2, fee: 2 };

/** Scrolls just far enough to show the field being typed, and with it all it can of the answer. */
export function useKeepInView(rowPitch: number) {
  const ref = useRef<ScrollView>(null);
  const place = useRef({ offset: 0, windowHeight: Infinity, answerEnd: 0 });

  const reveal = useCallback(() => {
    const { offset, windowHeight, answerEnd } = place.current;
    const fieldTop = ROW_OF[useQuote.getState().active] * rowPitch;
    const y = clamp(offset, answerEnd - windowHeight, fieldTop);
    if (y !== offset) ref.current?.scrollTo({ y, animated: false });
  }, [rowPitch]);

  useEffect(() => useQuote.subscribe(reveal), [reveal]);

  function measure(part: 'windowHeight' | 'answerEnd', { nativeEvent }: LayoutChangeEvent) {
    place.current[part] = nativeEvent.layout.height;
    reveal();
  }

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (place.current.offset = nativeEvent.contentOffset.y),
    onLayout: (event) => measure('windowHeight', event),
  };
  return {
    scrollProps: { ...scrollProps, ref },
    onAnswerLayout: (event: LayoutChangeEvent) => measure('answerEnd', event),
  };
}
