import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import type {
  KeyboardAvoidingViewProps,
  KeyboardAwareScrollViewProps,
  KeyboardStickyViewProps,
} from 'react-native-keyboard-controller';

// A browser resizes the page around its keyboard and reveals the focused input itself.

export {Fragment as KeyboardProvider} from 'react';

export function KeyboardAvoidingView({
  style,
  pointerEvents,
  children,
}: KeyboardAvoidingViewProps): ReactElement {
  return (
    <View style={style} pointerEvents={pointerEvents}>
      {children}
    </View>
  );
}

export function KeyboardStickyView({
  style,
  pointerEvents,
  children,
}: KeyboardStickyViewProps): ReactElement {
  return (
    <View style={style} pointerEvents={pointerEvents}>
      {children}
    </View>
  );
}

export function KeyboardAwareScrollView(
  props: KeyboardAwareScrollViewProps,
): ReactElement {
  return <ScrollView {...props} />;
}

export function useKeyboardVisible(): boolean {
  return false;
}

export function useKeyboardHeight(): number {
  return 0;
}
