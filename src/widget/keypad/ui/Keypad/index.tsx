import { clsx } from 'clsx';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConverter, type Digit } from '~/entity/converter';
import { CURRENCIES } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { useRoom } from '~/shared/lib/useRoom';
import { Icon, PinnedText } from '~/shared/ui';
import { usePhysicalKeys } from '../../model/usePhysicalKeys';
import { useSelectAfterAbsence } from '../../model/useSelectAfterAbsence';
import { Key } from '../Key';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
] as const;

const DENSITIES = {
  regular: { tray: 'px-3 pt-2.5', gap: 'gap-1.5', row: 'min-h-13', foot: 10 },
  compact: { tray: 'px-2 pt-1.5', gap: 'gap-1', row: 'min-h-11', foot: 6 },
};

function DecimalKey() {
  const isDisabled = useConverter(({ baseCode }) => CURRENCIES[baseCode].decimals === 0);
  const sign = useNumberStyle((style) => style.decimalSeparator);
  return (
    <Key
      name="decimal"
      label={sign === ',' ? 'Decimal comma' : 'Decimal point'}
      isDisabled={isDisabled}>
      <PinnedText size="large">{sign}</PinnedText>
    </Key>
  );
}

const digitKey = (digit: Digit) => (
  <Key key={digit} name={digit}>
    <PinnedText size="large">{digit}</PinnedText>
  </Key>
);

export function Keypad() {
  usePhysicalKeys();
  useSelectAfterAbsence();
  const { bottom } = useSafeAreaInsets();
  const { tray, gap, row, foot } = DENSITIES[useRoom().isCompact ? 'compact' : 'regular'];

  return (
    <View
      testID="keypad"
      className={clsx('flex-row rounded-t-lg bg-surface', tray, gap)}
      style={{ paddingBottom: Math.max(bottom, foot) }}>
      <View className={clsx('flex-[3]', gap)}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} className={clsx('flex-row', gap, row)}>
            {digits.map(digitKey)}
          </View>
        ))}
        <View className={clsx('flex-row', gap, row)}>
          <DecimalKey />
          {/* Two keys and the gap between them. */}
          <View className="grow-[2] basis-1.5 flex-row">{digitKey('0')}</View>
        </View>
      </View>
      <View className={clsx('flex-1', gap)}>
        <Key name="backspace" label="Delete last digit" kind="erasing">
          <Icon name="backspace-outline" tone="accent-ink" />
        </Key>
        <Key name="clear" label="Clear" kind="erasing">
          <PinnedText size="title" tone="accent-ink" isStrong>
            C
          </PinnedText>
        </Key>
      </View>
    </View>
  );
}
