import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Whether a screen reader is on that goes by where things are drawn, as a phone's does. */
export function useSpatialScreenReader(): boolean {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsOn);
    const watch = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsOn,
    );
    return () => watch.remove();
  }, []);
  return isOn;
}
