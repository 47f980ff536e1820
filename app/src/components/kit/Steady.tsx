import {useEffect, useState, type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

const DOUBLE_TAP_MS = 300;

interface Props extends ViewProps {
  /** Changes when another control takes the place of the one just tapped. */
  showing: string;
}

/** Takes no touch for a moment after a change, so that a double tap acts once. */
export function Steady({showing, ...rest}: Props): ReactElement {
  const [settled, setSettled] = useState(showing);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(showing), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [showing]);
  return (
    <View pointerEvents={settled === showing ? 'auto' : 'box-only'} {...rest} />
  );
}
