import { View } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useIsSettled } from '../../lib/useIsSettled';
import { Icon, type IconName } from '../Icon';
import { PinnedText } from '../PinnedText';

function renderMessage({ isVisible, text1, text2, props }: ToastConfigParams<{ icon: IconName }>) {
  if (!isVisible) return null;
  return (
    <View className="w-full px-4">
      <View
        testID="toast"
        className="min-h-11 flex-row items-center gap-2.5 rounded bg-inverse px-4 py-2">
        <Icon name={props.icon} size={20} tone="on-inverse" />
        <View className="flex-1">
          <PinnedText size="note" tone="on-inverse">
            {text1}
          </PinnedText>
          {text2 !== undefined && (
            <PinnedText size="caption" tone="on-inverse">
              {text2}
            </PinnedText>
          )}
        </View>
      </View>
    </View>
  );
}

const LAYOUTS = { message: renderMessage, success: () => null };

/** Toasts show at the foot of its parent, and let touches through. showToast does the speaking. */
export function ToastHost({ bottomInset = 0 }: { bottomInset?: number }) {
  if (!useIsSettled()) return null;
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
      <Toast config={LAYOUTS} position="bottom" bottomOffset={8 + bottomInset} swipeable={false} />
    </View>
  );
}
