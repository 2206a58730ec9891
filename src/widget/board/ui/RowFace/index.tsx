import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { CURRENCIES, type CurrencyCode } from '~/entity/currency';
import { FONT_SIZES } from '~/shared/consts/typography';
import { useRoom } from '~/shared/lib/useRoom';
import { AppText, Flag, Icon } from '~/shared/ui';
import { useUnitRate } from '../../model/useFigures';
import { RowAmount } from '../RowAmount';

/** The width that the classes below spend on the margin, the flag and the handle. */
const FURNITURE_WIDTH = 16 + 36 + 10 + 44;
/** The widest code, and a gap after it. */
const CODE_WIDTH = 48;

interface RowFaceProps {
  code: CurrencyCode;
  /** The copy under a dragging finger, which carries no test ids. */
  isGhost?: boolean;
}

export const RowFace = memo(function RowFace({ code, isGhost }: RowFaceProps) {
  const { name, flag } = CURRENCIES[code];
  const unit = useUnitRate(code);
  const { width, textScale, isCompact } = useRoom();
  const onOwnLine = width - FURNITURE_WIDTH;
  const fullSize = FONT_SIZES.title * textScale;
  const idOf = (part: string) => (isGhost ? undefined : `${part}-${code}`);

  return (
    <View
      className={clsx(
        'ml-4 flex-row items-center border-b border-line',
        isCompact ? 'py-1' : 'py-2'
      )}>
      <Flag emoji={flag} />
      <View className="ml-2.5 flex-1">
        <View className="flex-row flex-wrap items-center">
          <AppText isStrong>{code}</AppText>
          <RowAmount
            testID={idOf('amount')}
            code={code}
            room={{ fullSize, onOwnLine, besideLabel: onOwnLine - CODE_WIDTH * textScale }}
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
            {unit ? `1 ${unit.baseCode} = ${unit.text} ${code}` : 'Rate unavailable'}
          </AppText>
        </View>
      </View>
      <View className="w-11 items-center">
        <Icon name="reorder-two-outline" size={20} tone="outline" />
      </View>
    </View>
  );
});
