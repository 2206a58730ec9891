import { create } from 'zustand';
import type { IconName } from '../../consts/icons';
import { announce } from '../access/screenReader';

export interface ToastMessage {
  icon: IconName;
  title: string;
  detail?: string | null;
  /** It stays for its whole time, and an ordinary message waits for it. */
  isUrgent?: boolean;
  /** What it is about, for a message that can stop being true. */
  topic?: 'key' | 'refresh';
}

interface ToastState {
  message: ToastMessage | null;
  waiting: ToastMessage | null;
}

/** The message is held here for the screen in front, so it can be raised at any time. */
export const useToast = create<ToastState>(() => ({ message: null, waiting: null }));

/** Shows a message in place of the last, and speaks it. */
export function showToast(message: ToastMessage) {
  if (useToast.getState().message?.isUrgent && !message.isUrgent)
    return useToast.setState({ waiting: message });
  useToast.setState({ message });
  announce(message.detail ? `${message.title}. ${message.detail}` : message.title);
}

export function endToast() {
  const { waiting } = useToast.getState();
  useToast.setState({ message: null, waiting: null });
  if (waiting) showToast(waiting);
}

/** Takes down what was said on a topic, whether it shows or still waits. */
export function withdrawToast(topic: NonNullable<ToastMessage['topic']>) {
  const { message, waiting } = useToast.getState();
  if (waiting?.topic === topic) useToast.setState({ waiting: null });
  if (message?.topic === topic) endToast();
}
