import type {ReactElement} from 'react';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {FullWindowOverlay} from 'react-native-screens';
import type {LayerProps} from './types';

/** iOS refuses a second Modal beside an open one, such as a question over a sheet. */
export function Layer({label, onDismiss, children}: LayerProps): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <GestureHandlerRootView>
        <View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          className="flex-1">
          {children}
        </View>
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}
