import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SECOND } from '../../consts/time';
import { easeOut } from '../../lib/access/motion';
import { admitTouch, guardArea } from '../../lib/touch/strayTouch';
import { useWindowPlaces } from '../../lib/touch/windowPlaces';
import { endToast, useToast, type ToastMessage } from '../../lib/feedback/toasts';
import { useWindowLayout } from '../../lib/layout/windowLayout';
import { Icon } from '../Icon';
import { PinnedText } from '../PinnedText';

const FADE_DURATION = 150;

/** A tap or a swipe dismisses it, and reaches nothing beneath. */
function Toast({ message }: { message: ToastMessage }) {
  const { icon, title, detail } = message;
  const { density } = useWindowLayout();
  // Over the header, two lines of larger text would reach down to the amount.
  const scale = density === 'tight' && detail ? 1 : undefined;
  const ref = useRef<View>(null);
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, easeOut(FADE_DURATION))), [opacity]);

  const { spotOf, areaOf } = useWindowPlaces();

  function isMeant(event: GestureResponderEvent) {
    const spot = spotOf(event);
    return !spot || admitTouch(spot);
  }

  function dismiss() {
    // A finger may already be on its way to it.
    if (ref.current) guardArea(areaOf(ref.current));
    endToast();
  }

  const expire = useEffectEvent(dismiss);
  useEffect(() => {
    const timer = setTimeout(() => expire(), (message.detail ? 5 : 3) * SECOND);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <Animated.View style={useAnimatedStyle(() => ({ opacity: opacity.get() }))}>
      <View
        ref={ref}
        testID="toast"
        className="min-h-11 select-none flex-row items-center gap-2.5 rounded bg-inverse px-4 py-1 web:touch-none"
        onStartShouldSetResponder={isMeant}
        onResponderRelease={dismiss}>
        <Icon name={icon} size="medium" tone="on-inverse" />
        <View className="flex-1">
          <PinnedText size="note" scale={scale} tone="on-inverse">
            {title}
          </PinnedText>
          {detail ? (
            <PinnedText size="caption" scale={scale} tone="on-inverse">
              {detail}
            </PinnedText>
          ) : null}
        </View>
      </View>
    </Animated.View>
  );
}

/**
 * Shows the message while its screen is in front: at the foot of its parent, or over the header in
 * a window that leaves no room there.
 */
export function ToastHost({ bottomInset = 0 }: { bottomInset?: number }) {
  const isInFront = useIsFocused();
  const message = useToast((state) => (isInFront ? state.message : null));
  const place = useWindowLayout().density === 'tight' ? { top: 0 } : { bottom: 8 + bottomInset };
  if (!message) return null;
  return (
    // It has been spoken already.
    <View aria-hidden className="absolute inset-x-4" style={place}>
      <Toast message={message} />
    </View>
  );
}
