import { useEffect } from 'react';
import { useNumberStyle } from '~/entity/preferences';
import { takeTurn } from '~/shared/lib/touch/keyTurns';
import { keyForKeystroke, type Keystroke } from '../lib/keyForKeystroke';

export function usePhysicalKeys(press: (key: Keystroke) => void, isInFront: boolean) {
  useEffect(() => {
    if (!isInFront) return;
    function onKeyDown(event: KeyboardEvent) {
      const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
      const isInSheet = event.target instanceof Element && event.target.closest('[aria-modal]');
      const isForControl = event.key === 'Enter' && event.target !== document.body;
      const key = keyForKeystroke(event, useNumberStyle.getState());
      if (!key || isShortcut || isInSheet || isForControl) return;
      event.preventDefault();
      // People end an amount with Enter, which would press whatever they clicked last.
      if (event.target instanceof HTMLElement) event.target.blur();
      takeTurn().act(() => press(key));
    }
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, [press, isInFront]);
}
