import { clsx } from 'clsx';
import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { selectAmount, useConverter } from '~/entity/converter';
import { CURRENCIES } from '~/entity/currency';
import { FONT_SIZES } from '~/shared/consts/typography';
import { useRoom } from '~/shared/lib/useRoom';
import { Flag, MotionView, PinnedText, type Motion } from '~/shared/ui';
import { copyAmount } from '../../model/copyAmount';
import { BASE_ACTIONS, screenReaderActions } from '../../model/rowActions';
import { ActionsButton } from '../ActionsButton';
import { BaseAmount } from '../BaseAmount';
import { SpokenRow } from '../SpokenRow';

// `inset` is the width that these classes take from the line.
const DENSITIES = {
  regular: {
    margin: 'px-4 pb-1.5 pt-1.5',
    card: 'min-h-23 px-3 py-3',
    inset: 32 + 24,
    size: FONT_SIZES.display,
  },
  compact: {
    margin: 'px-3 pb-0.5',
    card: 'min-h-16 px-2.5 py-1.5',
    inset: 24 + 20,
    size: FONT_SIZES.largest,
  },
};

const FLAG_WIDTH = 4 + 36 + 10;
/** Holds the longest word of any name. */
const NAME_WIDTH = 84;

interface BaseRowProps extends Pick<ViewProps, 'onLayout'> {
  motionRef: Ref<Motion>;
}

export function BaseRow({ motionRef, onLayout }: BaseRowProps) {
  const code = useConverter((state) => state.baseCode);
  const { name, flag } = CURRENCIES[code];
  const { listWidth, pinnedScale, isCompact } = useRoom();
  const { margin, card, inset, size } = DENSITIES[isCompact ? 'compact' : 'regular'];
  const onOwnLine = listWidth - inset;
  const besideLabel = onOwnLine - FLAG_WIDTH - NAME_WIDTH * pinnedScale;

  return (
    <View className={clsx('z-10', margin)} onLayout={onLayout}>
      <SpokenRow
        testID="base"
        code={code}
        {...screenReaderActions(BASE_ACTIONS, code)}
        className="rounded-lg active:opacity-90"
        onPress={selectAmount}
        onLongPress={() => copyAmount(code)}>
        <MotionView ref={motionRef}>
          <View
            className={clsx(
              'select-none flex-row flex-wrap content-center items-center rounded-lg bg-accent',
              card
            )}>
            <View className="grow basis-16 flex-row items-center gap-2.5 pl-1">
              <Flag emoji={flag} />
              <View className="flex-1">
                <PinnedText testID="base-code" size="heading" tone="on-accent" isStrong>
                  {code}
                </PinnedText>
                <PinnedText size="note" tone="on-accent-muted">
                  {name}
                </PinnedText>
              </View>
            </View>
            <BaseAmount
              code={code}
              room={{ fullSize: size, textScale: pinnedScale, besideLabel, onOwnLine }}
            />
          </View>
        </MotionView>
      </SpokenRow>
      <ActionsButton code={code} actions={BASE_ACTIONS} />
    </View>
  );
}
