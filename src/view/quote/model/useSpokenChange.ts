import { useEffect, useRef } from 'react';
import { announce } from '~/shared/lib/access/screenReader';

/** Speaks the words whenever they change. */
export function useSpokenChange(words: string, priority: 'default' | 'high') {
  const last = useRef(words);
  useEffect(() => {
    if (words !== last.current) announce(words, priority);
    last.current = words;
  }, [words, priority]);
}
