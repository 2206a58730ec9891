import { useCallback, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { useQuoteForm } from '~/entity/quote';
import { clamp } from '~/shared/lib/numbers/clamp';
import { noteScroll } from '~/shared/lib/touch/coasting';

const ROWS = { amount: 0, theirAmount: 1, rate: 2, fee: 2 };

/** Scrolls just far enough to show the field being typed, and with it all it can of the answer. */
export function useKeepInView(rowPitch: number) {
  const ref = useRef<ScrollView>(null);
  const place = useRef({ offset: 0, windowHeight: Infinity, answerEnd: 0 });

  const reveal = useCallback(() => {
    const { offset, windowHeight, answerEnd } = place.current;
    const form = useQuoteForm.getState();
    if (!form?.active) return;
    const fieldTop = ROWS[form.active] * rowPitch;
    const y = clamp(offset, answerEnd - windowHeight, fieldTop);
    if (y !== offset) ref.current?.scrollTo({ y, animated: false });
  }, [rowPitch]);

  useEffect(() => useQuoteForm.subscribe(reveal), [reveal]);

  function measure(part: 'windowHeight' | 'answerEnd', { nativeEvent }: LayoutChangeEvent) {
    place.current[part] = nativeEvent.layout.height;
    reveal();
  }

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent: { contentOffset } }) {
      place.current.offset = contentOffset.y;
      noteScroll(contentOffset.y);
    },
    onLayout: (event) => measure('windowHeight', event),
  };
  return {
    scrollProps: { ...scrollProps, ref },
    onAnswerLayout: (event: LayoutChangeEvent) => measure('answerEnd', event),
  };
}
