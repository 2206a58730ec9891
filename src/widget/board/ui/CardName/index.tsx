import { View } from 'react-native';
import { CURRENCIES } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { Flag, Icon, PinnedText } from '~/shared/ui';
import { measureCard } from '../../lib/fitCard';
import { cardFaceOf } from '../../model/cardFace';
import { useFromConversion } from '../../model/useConversion';

export function CardName() {
  const [{ language }, layout] = [useWords(), useWindowLayout()];
  const { nameSize } = measureCard(layout);
  const { code, name, hasFlag, hasName } = useFromConversion((conversion) => {
    const { name, hasFlag, hasName } = cardFaceOf(conversion, layout, language);
    return { code: conversion.baseCode, name, hasFlag, hasName };
  });
  return (
    <View className="flex-row items-center">
      {/* On a plate, as a flag may be of the card's own colour. */}
      {hasFlag && (
        <View className="me-2 size-11 items-center justify-center rounded bg-flag-plate">
          <Flag emoji={CURRENCIES[code].flag} />
        </View>
      )}
      <View className="items-start">
        <View className="flex-row items-center gap-0.5">
          <PinnedText testID="base-code" size="heading" tone="on-accent" isStrong>
            {code}
          </PinnedText>
          <Icon name="chevron-down" size="small" tone="on-accent" />
        </View>
        {hasName && (
          <PinnedText testID="base-name" size={nameSize} tone="on-accent-muted">
            {name}
          </PinnedText>
        )}
      </View>
    </View>
  );
}
