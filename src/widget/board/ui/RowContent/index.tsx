import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { CURRENCIES, currencyName, type CurrencyCode } from '~/entity/currency';
import { FONT_SIZES } from '~/shared/consts/typography';
import { useWords } from '~/shared/i18n';
import { useWindowLayout, type WindowLayout } from '~/shared/lib/layout/windowLayout';
import { AppText, Flag, Icon, NumberText, PinnedText } from '~/shared/ui';
import {
  codeWidth,
  fitLeadingName,
  hasOwnNameLine,
  leastRowHeight,
  mayWrapName,
  rowsHaveFlags,
} from '../../lib/fitRow';
import type { AnimatedViewStyle } from '../../model/boardMotion';
import { useTouchedRow } from '../../model/useTouchedRow';
import { RowAmount, UnitLine } from '../RowNumbers';

/** The box that RowContent is laid out for. */
export const rowBox = (layout: WindowLayout) => ({
  className: clsx(
    'ms-row-margin flex-row flex-wrap content-center items-center justify-between border-b border-line pe-row-handle web:cursor-pointer web:touch-pan-y web:-outline-offset-2',
    layout.density === 'regular' ? 'py-2' : 'pb-1 pt-0.5',
    rowsHaveFlags(layout) && 'ps-row-flag'
  ),
  style: { minHeight: leastRowHeight(layout) },
});

const HANDLE_ICON = <Icon name="reorder-three-outline" size="medium" tone="outline" />;

const LEADING = { size: 'body', tone: 'ink', isStrong: true } as const;
const FOLLOWING = { size: 'caption', tone: 'muted', isStrong: false } as const;

/** A row is known by its code in English, and by its name in Arabic, also where that has its own line. */
const LOOKS = {
  en: { code: LEADING, name: FOLLOWING },
  ar: { code: FOLLOWING, name: { ...LEADING, size: 'note' as const } },
};

interface RowContentProps {
  code: CurrencyCode;
  /** The lifted row is a copy, which has no position, fade or test ids. */
  position?: number;
  fade?: AnimatedViewStyle;
}

export const RowContent = memo(function RowContent({ code, position, fade }: RowContentProps) {
  const { language, isRtl } = useWords();
  const layout = useWindowLayout();
  const isHeld = useTouchedRow(({ heldCode }) => heldCode === code);
  const idOf = (part: string) => (position === undefined ? undefined : `${part}-${code}`);
  const number = { code, position, layout, side: isRtl ? 'left' : 'right' } as const;
  const [name, looks] = [currencyName(code, language), LOOKS[language]];
  const { size: codeSize, ...codeLook } = looks.code;

  const isStacked = hasOwnNameLine(layout);
  const leadingName = !isStacked && language === 'ar' && fitLeadingName(name, layout);
  const caption = leadingName ? code : name;
  const leadWidth = leadingName ? leadingName.width : codeWidth(layout);
  const amount = <RowAmount testID={idOf('amount')} {...{ leadWidth, isHeld }} {...number} />;
  return (
    <>
      {isStacked && (
        <AppText {...looks.name} className="w-full">
          {name}
        </AppText>
      )}
      {leadingName ? (
        <PinnedText {...LEADING} scale={leadingName.scale}>
          {name}
        </PinnedText>
      ) : (
        <NumberText {...codeLook} fontSize={FONT_SIZES[codeSize] * layout.textScale}>
          {code}
        </NumberText>
      )}
      {fade ? <Animated.View style={fade}>{amount}</Animated.View> : amount}
      {rowsHaveFlags(layout) && <Flag emoji={CURRENCIES[code].flag} className="absolute start-0" />}
      <View className="w-full flex-row items-start gap-x-2">
        {!isStacked && (
          <AppText {...FOLLOWING} numberOfLines={mayWrapName(layout) ? 2 : 1} className="shrink">
            {caption}
          </AppText>
        )}
        <UnitLine testID={idOf('unit')} caption={isStacked ? '' : caption} {...number} />
      </View>
      <View
        testID={idOf('handle')}
        className="absolute inset-y-0 end-0 w-row-handle items-center justify-center web:cursor-grab web:touch-none">
        {HANDLE_ICON}
      </View>
    </>
  );
});
