import { Fragment, memo, useEffect, useRef, useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { isBelowZero, useConverter, type Step, type Sum } from '~/entity/converter';
import { formatAmount, type NumberStyle } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { FONT_SIZES } from '~/shared/consts/typography';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { NumberText, PinnedText } from '~/shared/ui';
import { SIGNS } from '~/widget/keypad';

const HEIGHTS = { regular: 44, compact: 36, tight: 36 };

const CUT_MARK = '…';

// Turned over twice, the strip rests on its newest end, and scrolls back to its start.
const TURNED_OVER = { transform: [{ scaleX: -1 }] };

const Steps = memo(function Steps(props: { steps: readonly Step[]; style: NumberStyle }) {
  return props.steps.map(({ text, sign }, index) => (
    <Fragment key={index}>
      {formatAmount(text, props.style)}
      <Text className="text-accent-ink">{` ${SIGNS[sign]} `}</Text>
    </Fragment>
  ));
});

function Strip({ sum }: { sum: Sum }) {
  const { t } = useWords();
  const style = useNumberStyle();
  const baseCode = useConverter((state) => state.baseCode);
  const { density, pinnedScale } = useWindowLayout();
  const scrollRef = useRef<ScrollView>(null);
  const isScrolledBack = useRef(false);

  const widths = useRef({ room: Infinity, length: 0 });
  const [isCut, setIsCut] = useState(false);
  const fontSize = FONT_SIZES.title * pinnedScale;

  function measure(change: Partial<typeof widths.current>) {
    const { room, length } = Object.assign(widths.current, change);
    setIsCut(length > room + 1);
  }

  useEffect(() => {
    if (isScrolledBack.current) scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [sum]);

  return (
    <View
      className="flex-row items-center gap-1.5 px-3"
      style={{ height: HEIGHTS[density] * Math.max(pinnedScale * 0.8, 1), direction: 'ltr' }}>
      {isBelowZero(sum, baseCode) && (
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
        style={[{ flex: 1 }, TURNED_OVER]}
        onLayout={({ nativeEvent }) => measure({ room: nativeEvent.layout.width })}
        onContentSizeChange={(length) => measure({ length })}
        onScroll={({ nativeEvent }) => (isScrolledBack.current = nativeEvent.contentOffset.x > 0)}>
        <View className="justify-center" style={TURNED_OVER}>
          <NumberText testID="sum" fontSize={fontSize} isStrong={false}>
            <Steps steps={sum.steps} style={style} />
            {sum.last && formatAmount(sum.last, style)}
          </NumberText>
        </View>
      </ScrollView>
    </View>
  );
}

/** The sum under way, left to right in both languages. */
export function SumStrip() {
  const sum = useConverter((state) => state.sum);
  return sum && <Strip sum={sum} />;
}
