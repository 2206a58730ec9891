import type { GestureResponderEvent } from 'react-native';

/** True for a browser's click by finger or mouse. A keyboard's or screen reader's counts no clicks. */
export const isPointerClick = ({ nativeEvent }: GestureResponderEvent) =>
  'detail' in nativeEvent && nativeEvent.detail !== 0;
