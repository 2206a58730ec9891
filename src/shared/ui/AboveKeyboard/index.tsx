import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

const FILL = { flex: 1 };

/**
 * Ends its children at the keyboard's top, since Android's keyboard ignores a list's own insets.
 * The provider watches the window from wherever it is mounted, so the launch is spared it.
 */
export function AboveKeyboard({ children }: PropsWithChildren) {
  return (
    <KeyboardProvider preload={false}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={FILL}>
        {children}
      </KeyboardAvoidingView>
    </KeyboardProvider>
  );
}
