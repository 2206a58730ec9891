import { router } from 'expo-router';
import type { GestureResponderEvent } from 'react-native';
import { shieldFromSecondTap } from './secondTap';

/** Unlike going back, this also works on a screen that was opened by its address. */
export function backToConverter(press?: GestureResponderEvent) {
  if (press) shieldFromSecondTap(press);
  router.dismissTo('/');
}
