import type {ReactElement} from 'react';
import {Modal} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ThemeScope} from '@/themes';
import {TapShield} from '../../Touchable/TapShield';
import type {LayerProps} from './types';
import {useCovered} from './useCovered';

/** A modal dialog over the whole window. Its children keep the screen's contexts. */
export function Layer({label, onDismiss, children}: LayerProps): ReactElement {
  const covered = useCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onDismiss}>
      <GestureHandlerRootView>
        <ThemeScope>{children}</ThemeScope>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}
