import { View } from 'react-native';
import { CURRENCIES } from '~/entity/currency';
import { FONT_SIZES } from '~/shared/consts/typography';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { Flag, Icon, NumberText, PinnedText } from '~/shared/ui';
import { cardFaceOf } from '../../model/cardFace';
import { useFromConversion } from '../../model/useConversion';

/** The name lies under both the flag and the code, where it takes least from the numbers. */
export function CardName() {
  const [{ language }, layout] = [useWords(), useWindowLayout()];
  const { code, name, nameSize, isNamed } = useFromConversion((conversion) => {
    const { name, nameSize, isNamed } = cardFaceOf(conversion, layout, language);
    return { code: conversion.baseCode, name, nameSize, isNamed };
  });
  return (
    <View className="items-start">
      <View className="flex-row items-center gap-0.5">
        {/* On a plate, as a flag may be of the card's own colour. */}
        {isNamed && (
          <View testID="base-flag" className="me-1 rounded-sm bg-flag-plate">
            <Flag emoji={CURRENCIES[code].flag} size="small" />
          </View>
        )}
        <NumberText
          testID="base-code"
          fontSize={FONT_SIZES.heading * layout.pinnedScale}
          tone="on-accent">
          {code}
        </NumberText>
        <Icon name="chevron-down" size="small" tone="on-accent" />
      </View>
      {isNamed && (
        <PinnedText testID="base-name" scale={nameSize / FONT_SIZES.body} tone="on-accent-muted">
          {name}
        </PinnedText>
      )}
    </View>
  );
}
