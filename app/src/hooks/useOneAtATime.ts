import {useRef, useState} from 'react';

/** Resolves with the task's result, or with nothing if it was not run. */
type Start<Name> = <Result>(
  name: Name,
  task: () => Promise<Result>,
) => Promise<Result | undefined>;

/** Runs a task unless one is running, so that a double tap acts once. */
export function useOneAtATime<Name>(): [Name | undefined, Start<Name>] {
  const [running, setRunning] = useState<Name>();
  // State alone would let in a second tap that comes before the next render.
  const locked = useRef(false);

  const start: Start<Name> = async (name, task) => {
    if (locked.current) return undefined;
    locked.current = true;
    setRunning(name);
    try {
      return await task();
    } finally {
      locked.current = false;
      setRunning(undefined);
    }
  };
  return [running, start];
}
