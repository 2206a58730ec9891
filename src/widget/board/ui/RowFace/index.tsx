import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { CURRENCIES, type CurrencyCode } from '~/entity/currency';
import { FONT_SIZES } from '~/shared/consts/typography';
import { useRoom } from '~/shared/lib/useRoom';
import { AppText, Flag, Icon } from '~/shared/ui';
import { useFigures } from '../../model/useFigures';
import { Figure } from '../Figure';

// The widths that the classes below spend on the margin and the handle, and on the flag.
const MARGINS_WIDTH = 16 + 44;
const FLAG_WIDTH = 36 + 10;
/** The widest code, and a gap after it. */
const CODE_WIDTH = 48;
/** In a window narrower than this, at normal text size, the flag gives its room to the number. */
const LEAST_WIDTH_FOR_FLAG = 180;

interface RowFaceProps {
  code: CurrencyCode;
  /** The copy under a dragging finger, which carries no test ids. */
  isGhost?: boolean;
}

export const RowFace = memo(function RowFace({ code, isGhost }: RowFaceProps) {
  const { name, flag } = CURRENCIES[code];
  const unitLine = useFigures(({ baseCode, unitRateOf }) => {
    const rate = unitRateOf(code);
    return rate === null ? 'Rate unavailable' : `1 ${baseCode} = ${rate} ${code}`;
  });
  const { listWidth, textScale, isCompact } = useRoom();
  const hasFlag = listWidth / textScale >= LEAST_WIDTH_FOR_FLAG;
  const onOwnLine = listWidth - MARGINS_WIDTH - (hasFlag ? FLAG_WIDTH : 0);
  const idOf = (part: string) => (isGhost ? undefined : `${part}-${code}`);

  return (
    <View
      className={clsx(
        'ml-4 flex-row items-center border-b border-line',
        isCompact ? 'py-1' : 'py-2'
      )}>
      {hasFlag && <Flag emoji={flag} />}
      <View className={clsx('flex-1', hasFlag && 'ml-2.5')}>
        <View className="flex-row flex-wrap items-center">
          <AppText isStrong>{code}</AppText>
          <Figure
            testID={idOf('amount')}
            code={code}
            room={{
              fullSize: FONT_SIZES.title,
              textScale,
              onOwnLine,
              besideLabel: onOwnLine - CODE_WIDTH * textScale,
            }}
          />
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          <AppText size="caption" tone="muted" className="shrink">
            {name}
          </AppText>
          <AppText
            testID={idOf('unit')}
            size="caption"
            tone="muted"
            className="shrink grow text-right">
            {unitLine}
          </AppText>
        </View>
      </View>
      <View className="w-11 items-center">
        <Icon name="reorder-two-outline" size={20} tone="outline" />
      </View>
    </View>
  );
});
