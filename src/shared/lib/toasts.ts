import { create } from 'zustand';
import type { IconName } from '../ui/Icon';
import { announce } from './screenReader';

export interface ToastMessage {
  icon: IconName;
  title: string;
  detail?: string | null;
}

/** The message waits here for the screen in front, so it can be raised at any time. */
export const useToast = create<{ message: ToastMessage | null }>(() => ({ message: null }));

/** Shows a message and speaks it. */
export function showToast(message: ToastMessage) {
  useToast.setState({ message });
  announce(message.detail ? `${message.title}. ${message.detail}` : message.title);
}

export const endToast = () => useToast.setState({ message: null });
