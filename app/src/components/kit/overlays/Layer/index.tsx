import type {ReactElement} from 'react';
import {Modal} from 'react-native';
import {ThemeScope} from '@/themes';
import {GestureRoot} from '../../GestureRoot';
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
      <GestureRoot>
        <ThemeScope>{children}</ThemeScope>
        <TapShield />
      </GestureRoot>
    </Modal>
  );
}
