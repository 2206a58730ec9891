import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { isSumKey } from '~/entity/converter';
import { FONT_SIZES } from '~/shared/consts/typography';
import type { Translate } from '~/shared/i18n';
import { buttonProps } from '~/shared/lib/access/screenReader';
import { Icon, NumberText, PinnedText } from '~/shared/ui';
import { actsOnRelease, frameOf, type Grid, type KeyName } from '../../lib/keyGrid';
import { SIGNS } from '../../lib/signs';

interface KeyProps {
  name: KeyName;
  grid: Grid;
  decimalSign: string;
  t: Translate;
  /** Next is Done in a form's last field. */
  isDone: boolean;
  isDisabled: boolean;
  /** A covered screen's keys leave their test ids to the keys in front. */
  isInFront: boolean;
  /** A screen reader's or a keyboard's press. Fingers are the keypad's. */
  onPress: (key: KeyName) => void;
}

/** As on calculators in both languages. */
const CLEAR_SIGN = 'C';

function faceOf(props: KeyProps) {
  const { name, grid, decimalSign } = props;
  if (name === 'next') {
    return (
      <PinnedText tone="on-accent" isStrong>
        {labelOf(props)}
      </PinnedText>
    );
  }
  if (name === 'backspace') return <Icon name="backspace-outline" tone="accent-ink" />;
  if (name === 'clear' || isSumKey(name)) {
    return (
      <NumberText
        fontSize={FONT_SIZES[name === 'clear' ? 'title' : 'large'] * grid.textScale}
        tone="accent-ink"
        isStrong={name === 'clear'}>
        {name === 'clear' ? CLEAR_SIGN : SIGNS[name]}
      </NumberText>
    );
  }
  const size = name === '000' ? FONT_SIZES.title : FONT_SIZES.large;
  return (
    <NumberText fontSize={size * grid.textScale} isStrong={false}>
      {name === 'decimal' ? decimalSign : name}
    </NumberText>
  );
}

function labelOf({ name, decimalSign, isDone, t }: KeyProps) {
  if (isDone) return t('key.done');
  if (name === 'decimal') return t(decimalSign === ',' ? 'key.comma' : 'key.point');
  return name === '000' || actsOnRelease(name) || isSumKey(name) ? t(`key.${name}`) : name;
}

function fillOf(name: KeyName) {
  if (name === 'next') return 'bg-accent';
  if (isSumKey(name)) return 'bg-quiet';
  return actsOnRelease(name) ? 'bg-accent-soft' : 'bg-raised';
}

export const Key = memo(function Key(props: KeyProps) {
  const { name, grid, isDisabled, isInFront, onPress } = props;
  return (
    <View
      testID={isInFront ? `key-${name}` : undefined}
      aria-label={labelOf(props)}
      aria-disabled={isDisabled}
      // A disabled button may swallow its touch, which the keypad needs in order to say why.
      pointerEvents={isDisabled ? 'none' : 'auto'}
      {...buttonProps(() => onPress(name))}
      className={clsx(
        'absolute items-center justify-center rounded web:cursor-pointer',
        fillOf(name),
        isDisabled && 'opacity-40'
      )}
      style={frameOf(name, grid)}>
      {faceOf(props)}
    </View>
  );
});
