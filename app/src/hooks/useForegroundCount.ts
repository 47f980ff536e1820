import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Rises each time that the app comes to the front, so that effects run again. */
export function useForegroundCount(): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    const watch = AppState.addEventListener('change', state => {
      if (state === 'active') setCount(before => before + 1);
    });
    return () => watch.remove();
  }, []);
  return count;
}
