import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MINUTE } from '~/shared/consts/time';
import type { KeySurfaceProps } from './props';

const ACTIVATE = [{ name: 'activate' }];
const SLIP_DISTANCE = 24;

/**
 * A gesture rather than a Pressable: React Native has one responder at a time, and Android hands
 * a second finger to the first one's view, so two-thumb typing would drop or repeat digits.
 */
export function KeySurface(props: KeySurfaceProps) {
  const { actsOn, onAct, label, isDisabled, className, fillClassName, testID, children } = props;
  const [isPressed, setIsPressed] = useState(false);
  const activate = isDisabled ? undefined : onAct;

  const tap = Gesture.Tap()
    .withTestId(testID)
    .runOnJS(true)
    .enabled(!isDisabled)
    .maxDuration(MINUTE)
    .maxDistance(SLIP_DISTANCE)
    .onBegin(() => {
      if (actsOn === 'landing') onAct();
      setIsPressed(true);
    })
    .onEnd((_, isTap) => {
      if (isTap && actsOn === 'release') onAct();
    })
    .onFinalize(() => setIsPressed(false));

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={isDisabled}
        testID={testID}
        className={clsx(className, isPressed ? 'bg-pressed' : fillClassName)}
        // VoiceOver sends the first of these and TalkBack the second; neither then sends a touch.
        onAccessibilityTap={activate}
        accessibilityActions={process.env.EXPO_OS === 'android' ? ACTIVATE : undefined}
        onAccessibilityAction={activate}>
        {children}
      </View>
    </GestureDetector>
  );
}
