import { View } from 'react-native';

import type { CurrencyCode } from '~/entity/currency';
import { LINE_HEIGHT } from '~/shared/consts/typography';
import { AppText, MotionView, useMotion, type Tone } from '~/shared/ui';
import { fitFigure, type FigureRoom } from '../../lib/fitFigure';
import { shownAmount, useFigures, type Figures } from '../../model/useFigures';
import { Digits } from '../Digits';

interface FigureProps {
  code: CurrencyCode;
  room: FigureRoom;
  tone?: Tone;
  textClassName?: string;
  testID?: string;
}

/** An amount at the end of a wrapping line, sized so that every digit shows. */
export function Figure({ code, room, tone, textClassName, testID }: FigureProps) {
  const motion = useMotion();
  const fit = (figures: Figures) => fitFigure(shownAmount(figures, code), room);
  const fontSize = useFigures((figures) => fit(figures).fontSize);
  const hasOwnLine = useFigures((figures) => fit(figures).hasOwnLine);
  // Beside its label a shrinking number keeps its line's height, so typing moves no row.
  const lineHeight = Math.round(
    (hasOwnLine ? fontSize : room.fullSize * room.textScale) * LINE_HEIGHT
  );
  return (
    <View
      className="ml-auto web:block"
      style={{ width: hasOwnLine ? '100%' : room.besideLabel, height: lineHeight }}>
      {/* A box of fixed size, so that new digits lay out nothing around them. */}
      <View className="size-full items-end web:[contain:size_layout] web:*:will-change-[opacity]">
        <MotionView ref={motion}>
          <AppText
            isStrong
            testID={testID}
            tone={tone}
            className={textClassName}
            allowFontScaling={false}
            style={{ fontSize, lineHeight }}>
            <Digits code={code} motion={motion} />
          </AppText>
        </MotionView>
      </View>
    </View>
  );
}
