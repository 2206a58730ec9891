import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import type { AmountKey } from '~/entity/currency';
import { FONT_SIZES } from '~/shared/consts/typography';
import type { Translate } from '~/shared/i18n';
import { buttonProps } from '~/shared/lib/screenReader';
import { Icon, NumberText } from '~/shared/ui';
import { actsOnRelease, frameOf, type Grid } from '../../lib/keyGrid';

interface KeyProps {
  name: AmountKey;
  grid: Grid;
  decimalSign: string;
  t: Translate;
  isDisabled: boolean;
  /** A covered screen's keys leave their test ids to the keys in front. */
  isInFront: boolean;
  /** A screen reader's or a keyboard's press. Fingers are the keypad's. */
  onPress: (key: AmountKey) => void;
}

/** As on calculators in both languages. */
const CLEAR_SIGN = 'C';

function faceOf({ name, grid, decimalSign }: KeyProps) {
  if (name === 'backspace') return <Icon name="backspace-outline" tone="accent-ink" />;
  if (name === 'clear') {
    return (
      <NumberText fontSize={FONT_SIZES.title * grid.textScale} tone="accent-ink">
        {CLEAR_SIGN}
      </NumberText>
    );
  }
  return (
    <NumberText fontSize={FONT_SIZES.large * grid.textScale} isStrong={false}>
      {name === 'decimal' ? decimalSign : name}
    </NumberText>
  );
}

function labelOf({ name, decimalSign, t }: KeyProps) {
  if (name === 'decimal') return t(decimalSign === ',' ? 'key.comma' : 'key.point');
  return actsOnRelease(name) ? t(`key.${name}`) : name;
}

export const Key = memo(function Key(props: KeyProps) {
  const { name, grid, isDisabled, isInFront, onPress } = props;
  return (
    <View
      testID={isInFront ? `key-${name}` : undefined}
      aria-label={labelOf(props)}
      aria-disabled={isDisabled}
      {...buttonProps(() => !isDisabled && onPress(name))}
      className={clsx(
        'absolute items-center justify-center rounded web:cursor-pointer',
        actsOnRelease(name) ? 'bg-accent-soft' : 'bg-raised',
        isDisabled && 'opacity-40'
      )}
      style={frameOf(name, grid)}>
      {faceOf(props)}
    </View>
  );
});
