import {useEffect, useState} from 'react';

const PAUSE_MS = 250;

/** What is being typed, as it stood at the last pause. An emptied field counts at once. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  if (text === '' && settled !== '') setSettled('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
