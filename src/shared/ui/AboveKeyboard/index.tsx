import type { PropsWithChildren } from 'react';
import { KeyboardProvider, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

function Padded({ children }: PropsWithChildren) {
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ flex: 1, paddingBottom: -height.get() }));
  return (
    <Animated.View testID="above-keyboard" style={style}>
      {children}
    </Animated.View>
  );
}

/**
 * For a list that reaches the screen's foot, since Android's keyboard ignores a list's own insets.
 * The provider watches the window from wherever it is mounted, so the launch is spared it.
 */
export function AboveKeyboard({ children }: PropsWithChildren) {
  return (
    <KeyboardProvider preload={false}>
      <Padded>{children}</Padded>
    </KeyboardProvider>
  );
}
