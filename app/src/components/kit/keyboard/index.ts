import {useKeyboardState} from 'react-native-keyboard-controller';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export function useKeyboardVisible(): boolean {
  return useKeyboardState(state => state.isVisible);
}

/** How much of the screen the keyboard covers. */
export function useKeyboardHeight(): number {
  return useKeyboardState(state => (state.isVisible ? state.height : 0));
}
