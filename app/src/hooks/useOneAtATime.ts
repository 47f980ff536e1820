import {useRef, useState} from 'react';

type Start<Name> = (name: Name, task: () => Promise<unknown>) => Promise<void>;

/** Runs a task unless one is running, so that a double tap acts once. */
export function useOneAtATime<Name>(): [Name | undefined, Start<Name>] {
  const [running, setRunning] = useState<Name>();
  // State alone would let in a second tap that comes before the next render.
  const locked = useRef(false);

  const start: Start<Name> = async (name, task) => {
    if (locked.current) return;
    locked.current = true;
    setRunning(name);
    try {
      await task();
    } finally {
      locked.current = false;
      setRunning(undefined);
    }
  };
  return [running, start];
}
