import { AccessibilityInfo, Platform, type View, type ViewProps } from 'react-native';
import type { PointerType } from 'react-native-gesture-handler';

export interface SpokenAction {
  name: string;
  label: string;
  run: () => unknown;
}

/** VoiceOver lets a change of focus cut off all but a high priority. */
export const announce = (message: string, priority: 'high' | 'default' = 'high') =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority });

export const moveFocusTo = (view: View) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

/** Offers the actions in the screen reader's own menu. */
export const actionProps = (
  actions: (Omit<SpokenAction, 'label'> & { label?: string })[]
): ViewProps => ({
  accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
  onAccessibilityAction: ({ nativeEvent }) =>
    actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
});

/**
 * For a view whose touches a gesture takes. VoiceOver presses it with an accessibility tap and
 * TalkBack with the "activate" action; neither then sends a touch.
 */
export const buttonProps = (press: () => void, actions: SpokenAction[] = []): ViewProps => ({
  accessible: true,
  role: 'button',
  onAccessibilityTap: press,
  ...actionProps(
    Platform.OS === 'android' ? [...actions, { name: 'activate', run: press }] : actions
  ),
});

/** The pointer type of a gesture that a keyboard starts. Phones have none, and give its number to fingers. */
export const KEYBOARD_POINTER: PointerType | null = null;
