import type { PropsWithChildren } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useWords } from '../../i18n';
import { easeOut, useReduceMotion } from '../../lib/access/motion';
import { TAP_SLOP } from '../../lib/touch/finger';
import { AppText } from '../AppText';
import { ThemeScope } from '../ThemeScope';
import { Touchable } from '../Touchable';

const CLOSE_DISTANCE = 60;

const PANEL = { width: '100%', flexShrink: 1, alignItems: 'center' } as const;

/** Pulling the grabber down closes the sheet. */
function useGrabber(onClose: () => void) {
  const pulled = useSharedValue(0);
  const release = (isFar: boolean) => (isFar ? onClose() : pulled.set(withTiming(0, easeOut(160))));
  const gesture = Gesture.Pan()
    .activeOffsetY(TAP_SLOP)
    .onUpdate(({ translationY }) => pulled.set(Math.max(translationY, 0)))
    .onEnd((_, isReleased) => scheduleOnRN(release, isReleased && pulled.get() > CLOSE_DISTANCE));
  return {
    gesture,
    follow: useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] })),
  };
}

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const animation = useReduceMotion() ? 'none' : 'fade';
  const { gesture, follow } = useGrabber(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={animation}
      onRequestClose={onClose}>
      {/* On Android a Modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ThemeScope>
          <View className="flex-1 bg-scrim" style={{ paddingTop: top }}>
            <Touchable aria-label={t('app.close')} className="min-h-11 flex-1" onPress={onClose} />
            <Animated.View style={[PANEL, follow]}>
              <View
                className="w-full max-w-column shrink rounded-t-lg border-t border-pressed bg-ground"
                style={{ paddingBottom: bottom }}>
                <GestureDetector gesture={gesture}>
                  <View
                    testID="grabber"
                    collapsable={false}
                    className="items-center gap-4 px-4 pt-2 web:cursor-grab">
                    <View className="h-1 w-10 rounded-full bg-pressed" />
                    <AppText role="heading" size="heading" isStrong align="center">
                      {title}
                    </AppText>
                  </View>
                </GestureDetector>
                <ScrollView contentContainerClassName="gap-3 p-4">{children}</ScrollView>
              </View>
            </Animated.View>
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
