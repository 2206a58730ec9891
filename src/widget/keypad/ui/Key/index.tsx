import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { AmountKey } from '~/entity/converter';
import { useNumberStyle } from '~/entity/preferences';
import { useWords, type Translate } from '~/shared/i18n';
import { buttonProps } from '~/shared/lib/screenReader';
import { Icon, PinnedText } from '~/shared/ui';
import { frameOf, type Grid } from '../../lib/keyGrid';
import { isErasing, useFingers } from '../../model/fingers';

interface KeyProps {
  name: AmountKey;
  grid: Grid;
  isDisabled: boolean;
  /** A screen reader's or a keyboard's press. Fingers are the keypad's. */
  onPress: (key: AmountKey) => void;
}

/** It stands apart so that a press redraws no label. */
function KeyCap({
  name,
  grid,
  isDisabled,
  onPress,
  label,
  children,
}: KeyProps & { label: string; children: ReactNode }) {
  const isPressed = useFingers((fingers) => fingers.some(({ key }) => key === name));
  const fill = isErasing(name) ? 'bg-accent-soft' : 'bg-raised';
  return (
    <View
      testID={`key-${name}`}
      aria-label={label}
      aria-disabled={isDisabled}
      {...buttonProps(() => !isDisabled && onPress(name))}
      className={clsx(
        'absolute items-center justify-center rounded web:cursor-pointer',
        isPressed ? 'bg-pressed' : fill,
        isDisabled && 'opacity-40'
      )}
      style={frameOf(name, grid)}>
      {children}
    </View>
  );
}

/** As on calculators in both languages. */
const CLEAR_SIGN = 'C';

function faceOf(name: AmountKey, decimalSign: string, t: Translate) {
  switch (name) {
    case 'backspace':
      return {
        label: t('key.backspace'),
        children: <Icon name="backspace-outline" tone="accent-ink" />,
      };
    case 'clear':
      return {
        label: t('key.clear'),
        children: (
          <PinnedText size="title" tone="accent-ink" isStrong>
            {CLEAR_SIGN}
          </PinnedText>
        ),
      };
    case 'decimal':
      return {
        label: t(decimalSign === ',' ? 'key.comma' : 'key.point'),
        children: <PinnedText size="large">{decimalSign}</PinnedText>,
      };
    default:
      return { label: name, children: <PinnedText size="large">{name}</PinnedText> };
  }
}

export const Key = memo(function Key(props: KeyProps) {
  const decimalSign = useNumberStyle((style) => style.decimalSeparator);
  return <KeyCap {...props} {...faceOf(props.name, decimalSign, useWords().t)} />;
});
