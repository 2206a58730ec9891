import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { CURRENCIES, currencyName, type CurrencyCode } from '~/entity/currency';
import { FONT_SIZES } from '~/shared/consts/typography';
import { useWords, type Language } from '~/shared/i18n';
import { useWindowLayout, type WindowLayout } from '~/shared/lib/layout/windowLayout';
import { AppText, Flag, Icon, NumberText } from '~/shared/ui';
import { fitRowAmount, fitUnitLine, hasOwnUnitLine, rowsHaveFlags } from '../../lib/fitRow';
import type { AnimatedViewStyle } from '../../model/boardMotion';
import { cardFaceOf } from '../../model/cardFace';
import { showAmount, showUnitRate } from '../../model/shownNumbers';
import { useConversion, useFromConversion } from '../../model/useConversion';

/** The box that RowContent is laid out for. */
export const rowClassName = (layout: WindowLayout) =>
  clsx(
    'ms-row-margin flex-row flex-wrap content-center items-center justify-between border-b border-line pe-row-handle web:cursor-pointer web:touch-pan-y web:-outline-offset-2',
    layout.density === 'regular' ? 'min-h-[60px] py-2' : 'min-h-13 pb-1 pt-0.5',
    rowsHaveFlags(layout) && 'ps-row-flag'
  );

interface NumberProps {
  code: CurrencyCode;
  position?: number;
  layout: WindowLayout;
  language: Language;
  side: 'left' | 'right';
  testID?: string;
}

/** The one part of a row that a key redraws. */
function Amount({ code, position, layout, language, ...props }: NumberProps) {
  const conversion = useConversion(position);
  const text = showAmount(code, conversion) ?? '—';
  const { largestRowSize } = cardFaceOf(conversion, layout, language);
  return (
    <NumberText {...fitRowAmount(text, largestRowSize, layout)} {...props}>
      {text}
    </NumberText>
  );
}

function UnitLine({ code, position, layout, language, ...props }: NumberProps) {
  const { t } = useWords();
  const pricing = useFromConversion(
    ({ baseCode, rates, style }) => ({ baseCode, rates, style }),
    position
  );
  const rate = showUnitRate(code, pricing);
  if (rate === null) {
    return (
      <AppText
        testID={props.testID}
        size="caption"
        tone="muted"
        align="end"
        className="shrink grow">
        {t('row.unavailable')}
      </AppText>
    );
  }
  const text = `1 ${pricing.baseCode} = ${rate} ${code}`;
  return (
    <NumberText
      tone="muted"
      isStrong={false}
      className="grow"
      {...fitUnitLine(text, currencyName(code, language), layout)}
      {...props}>
      {text}
    </NumberText>
  );
}

const HANDLE_ICON = <Icon name="reorder-three-outline" size="medium" tone="outline" />;

interface RowContentProps {
  code: CurrencyCode;
  /** The lifted row is a copy, which has no position, fade or test ids. */
  position?: number;
  fade?: AnimatedViewStyle;
}

export const RowContent = memo(function RowContent({ code, position, fade }: RowContentProps) {
  const { language, isRtl } = useWords();
  const layout = useWindowLayout();
  const idOf = (part: string) => (position === undefined ? undefined : `${part}-${code}`);
  const number = { code, position, layout, language, side: isRtl ? 'left' : 'right' } as const;
  const isStacked = hasOwnUnitLine(layout);
  const amount = <Amount testID={idOf('amount')} {...number} />;
  return (
    <>
      <NumberText fontSize={FONT_SIZES.body * layout.textScale}>{code}</NumberText>
      {fade ? <Animated.View style={fade}>{amount}</Animated.View> : amount}
      <>
        {rowsHaveFlags(layout) && (
          <Flag emoji={CURRENCIES[code].flag} className="absolute start-0" />
        )}
        <View className={clsx('w-full', !isStacked && 'flex-row items-center gap-x-2')}>
          <AppText
            size="caption"
            tone="muted"
            numberOfLines={isStacked ? undefined : 1}
            className="shrink">
            {currencyName(code, language)}
          </AppText>
          <UnitLine testID={idOf('unit')} {...number} />
        </View>
        <View
          testID={idOf('handle')}
          className="absolute inset-y-0 end-0 w-row-handle items-center justify-center web:cursor-grab web:touch-none">
          {HANDLE_ICON}
        </View>
      </>
    </>
  );
});
