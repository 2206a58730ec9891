import { useEffect, useRef } from 'react';
import { announce } from '~/shared/lib/access/screenReader';

/** Speaks the words whenever they change, in a way that the next key can cut short. */
export function useSpokenChange(words: string) {
  const last = useRef(words);
  useEffect(() => {
    if (words !== last.current) announce(words, 'default');
    last.current = words;
  }, [words]);
}
