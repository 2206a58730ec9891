import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import type { AmountKey } from '~/entity/currency';
import { useNumberStyle } from '~/entity/preferences';
import { FONT_SIZES } from '~/shared/consts/typography';
import { useWords, type Translate } from '~/shared/i18n';
import { buttonProps } from '~/shared/lib/screenReader';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { Icon, NumberText } from '~/shared/ui';
import { frameOf, type Grid } from '../../lib/keyGrid';
import { isErasing, useFingers } from '../../model/fingers';

interface KeyProps {
  name: AmountKey;
  grid: Grid;
  isDisabled: boolean;
  /** A covered screen's keys show no press, and leave their test ids to the keys in front. */
  isInFront: boolean;
  /** A screen reader's or a keyboard's press. Fingers are the keypad's. */
  onPress: (key: AmountKey) => void;
}

/** As on calculators in both languages. */
const CLEAR_SIGN = 'C';

const Face = memo(function Face({ name }: { name: AmountKey }) {
  const decimalSign = useNumberStyle((style) => style.decimalSeparator);
  const { pinnedScale } = useWindowLayout();
  if (name === 'backspace') return <Icon name="backspace-outline" tone="accent-ink" />;
  if (name === 'clear') {
    return (
      <NumberText fontSize={FONT_SIZES.title * pinnedScale} tone="accent-ink">
        {CLEAR_SIGN}
      </NumberText>
    );
  }
  return (
    <NumberText fontSize={FONT_SIZES.large * pinnedScale} isStrong={false}>
      {name === 'decimal' ? decimalSign : name}
    </NumberText>
  );
});

function labelOf(name: AmountKey, decimalSign: string, t: Translate) {
  if (name === 'decimal') return t(decimalSign === ',' ? 'key.comma' : 'key.point');
  return isErasing(name) ? t(`key.${name}`) : name;
}

export const Key = memo(function Key({ name, grid, isDisabled, isInFront, onPress }: KeyProps) {
  const isPressed = useFingers((fingers) => isInFront && fingers.some(({ key }) => key === name));
  const decimalSign = useNumberStyle((style) => style.decimalSeparator);
  const fill = isErasing(name) ? 'bg-accent-soft' : 'bg-raised';
  return (
    <View
      testID={isInFront ? `key-${name}` : undefined}
      aria-label={labelOf(name, decimalSign, useWords().t)}
      aria-disabled={isDisabled}
      {...buttonProps(() => !isDisabled && onPress(name))}
      className={clsx(
        'absolute items-center justify-center rounded web:cursor-pointer',
        isPressed ? 'bg-pressed' : fill,
        isDisabled && 'opacity-40'
      )}
      style={frameOf(name, grid)}>
      <Face name={name} />
    </View>
  );
});
