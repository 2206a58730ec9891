import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { isBelowZero, useConverter } from '~/entity/converter';
import { FONT_SIZES } from '~/shared/consts/typography';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { NumberText, PinnedText } from '~/shared/ui';
import { SumText } from '../SumText';

const HEIGHTS = { regular: 44, compact: 36, tight: 36 };

const CUT_MARK = '…';

// Turned over twice, the strip rests on its newest end, and scrolls back to its start.
const TURNED_OVER = { transform: [{ scaleX: -1 }] };

function Strip() {
  const { t } = useWords();
  const isBelow = useConverter(({ sum, baseCode }) => sum !== null && isBelowZero(sum, baseCode));
  const { density, pinnedScale } = useWindowLayout();
  const fontSize = FONT_SIZES.title * pinnedScale;
  const scrollRef = useRef<ScrollView>(null);
  const measures = useRef({ room: Infinity, length: 0, scrolled: 0 });
  const [isCut, setIsCut] = useState(false);

  function measure(change: Partial<typeof measures.current>) {
    const { room, length } = Object.assign(measures.current, change);
    setIsCut(length > room + 1);
  }

  useEffect(
    () =>
      useConverter.subscribe(() => {
        if (measures.current.scrolled > 0) scrollRef.current?.scrollTo({ x: 0, animated: false });
      }),
    []
  );

  return (
    <View
      className="flex-row items-center gap-1.5 px-3"
      style={{ height: Math.max(HEIGHTS[density], fontSize * 1.6), direction: 'ltr' }}>
      {isBelow && (
        <PinnedText testID="below-zero" size="note" tone="warning" isStrong>
          {t('sum.belowZero')}
        </PinnedText>
      )}
      {/* Without it, a sum whose start is out of view would seem to add up wrongly. */}
      {isCut && (
        <NumberText testID="sum-cut" fontSize={fontSize} tone="muted" isStrong={false}>
          {CUT_MARK}
        </NumberText>
      )}
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        style={[{ flex: 1, alignSelf: 'stretch' }, TURNED_OVER]}
        onLayout={({ nativeEvent }) => measure({ room: nativeEvent.layout.width })}
        onContentSizeChange={(length) => measure({ length })}
        onScroll={({ nativeEvent }) => measure({ scrolled: nativeEvent.contentOffset.x })}>
        <View className="justify-center" style={TURNED_OVER}>
          <SumText fontSize={fontSize} />
        </View>
      </ScrollView>
    </View>
  );
}

/** The sum under way, left to right in both languages. */
export function SumStrip() {
  return useConverter(({ sum }) => sum !== null) && <Strip />;
}
