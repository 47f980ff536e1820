import type {Context, ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {FullWindowOverlay} from 'react-native-screens';
import {TapShield} from '../../Touchable/TapShield';
import type {LayerProps} from './types';

// As in a Modal, a list in here is not nested in the page that scrolls behind it.
const {Context: OuterScroll} = ScrollView as unknown as {
  Context: Context<null>;
};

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
          <OuterScroll value={null}>{children}</OuterScroll>
        </View>
        <TapShield />
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}
