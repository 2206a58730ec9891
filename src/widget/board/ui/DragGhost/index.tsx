import type { Ref } from 'react';
import { View } from 'react-native';
import { MotionView, type Motion } from '~/shared/ui';
import { useBoardMotion } from '../../model/boardMotion';
import { RowFace } from '../RowFace';

export function DragGhost({ motionRef }: { motionRef: Ref<Motion> }) {
  const code = useBoardMotion(({ drag }) => drag?.code);
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-x-0 top-0">
      <MotionView ref={motionRef}>
        {code && (
          <View testID="drag-ghost" className="rounded bg-accent-soft">
            <RowFace code={code} isGhost />
          </View>
        )}
      </MotionView>
    </View>
  );
}
