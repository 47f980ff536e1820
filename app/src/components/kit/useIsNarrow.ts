import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH = 375;

/** Whether the phone is one on which the largest text breaks inside words. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}
