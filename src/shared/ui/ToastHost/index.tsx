import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { SECOND } from '../../consts/time';
import { motionDuration } from '../../lib/motion';
import { endToast, useToast, type ToastMessage } from '../../lib/toasts';
import { Icon } from '../Icon';
import { PinnedText } from '../PinnedText';

function renderMessage({ props: { icon, title, detail } }: ToastConfigParams<ToastMessage>) {
  return (
    // The library's container hands touches to its children, even inside a parent that takes none.
    <View pointerEvents="none" className="w-full px-4">
      <View
        testID="toast"
        className="min-h-11 flex-row items-center gap-2.5 rounded bg-inverse px-4 py-2">
        <Icon name={icon} size="medium" tone="on-inverse" />
        <View className="flex-1">
          <PinnedText size="note" tone="on-inverse">
            {title}
          </PinnedText>
          {detail ? (
            <PinnedText size="caption" tone="on-inverse">
              {detail}
            </PinnedText>
          ) : null}
        </View>
      </View>
    </View>
  );
}

const LAYOUTS = { message: renderMessage, success: () => null };

/**
 * Toasts show at the foot of its parent, and let touches through. Only the screen in front mounts
 * the library's Toast, which otherwise draws on whichever screen mounted it last.
 */
export function ToastHost({ bottomInset = 0 }: { bottomInset?: number }) {
  const isInFront = useIsFocused();
  const message = useToast((state) => (isInFront ? state.message : null));

  useEffect(() => {
    if (!message) return;
    Toast.show({
      type: 'message',
      props: message,
      visibilityTime: (message.detail ? 5 : 3) * SECOND,
      animationConfig: { type: 'timing', duration: motionDuration(180) },
      onHide: endToast,
    });
  }, [message]);

  if (!message) return null;
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
      <Toast config={LAYOUTS} position="bottom" bottomOffset={8 + bottomInset} swipeable={false} />
    </View>
  );
}
