import type { MouseEvent } from 'react';
import type { View } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { SECOND } from '../../consts/time';

// React Native's announcement does nothing in a browser; this region in index.html speaks instead.
const region = document.getElementById('announcements');
let clearing: ReturnType<typeof setTimeout> | undefined;

export function announce(message: string) {
  // A new text node is spoken even when its words equal the last.
  region?.replaceChildren(message);
  clearTimeout(clearing);
  clearing = setTimeout(() => region?.replaceChildren(), 3 * SECOND);
}

export const moveFocusTo = (view: View) => view.focus();

/** A browser has no menu of actions. ActionsButton offers them there. */
export const actionProps = () => ({});

// A button that took the focus from a mouse would be pressed again by Enter.
const refuseFocus = (event: MouseEvent) => event.preventDefault();

export const buttonProps = (press: () => void) => ({
  role: 'button',
  onMouseDown: refuseFocus,
  // A click that counts no presses comes from a keyboard or a screen reader, and is no gesture.
  onClick: ({ detail }: MouseEvent) => detail === 0 && press(),
});

export const KEYBOARD_POINTER = PointerType.KEY;
