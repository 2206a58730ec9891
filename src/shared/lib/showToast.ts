import Toast from 'react-native-toast-message';
import { SECOND } from '../consts/time';
import type { IconName } from '../ui/Icon';
import { announce } from './announce';
import { motionDuration } from './reduceMotion';

export interface ToastMessage {
  icon: IconName;
  title: string;
  detail?: string | null;
}

/** Shows a message and speaks it. */
export function showToast({ icon, title, detail }: ToastMessage) {
  Toast.show({
    type: 'message',
    text1: title,
    text2: detail ?? undefined,
    props: { icon },
    visibilityTime: 3 * SECOND,
    animationConfig: { type: 'timing', duration: motionDuration(180) },
  });
  announce(detail ? `${title}. ${detail}` : title);
}
