import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

export interface Search {
  text: string;
  setText(text: string): void;
  /** The trimmed, debounced text to send to the server; undefined when it is empty. */
  term: string | undefined;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  return { text, setText, term: debouncedText.trim() || undefined };
}
