import '@/i18n';
import type {ComponentProps, ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ThemeProvider} from '@/themes';
import {KeyboardProvider} from './keyboard';
import {ConfirmProvider} from './overlays/confirm';
import {Toaster} from './overlays/toast';
import {GestureRoot} from './GestureRoot';
import {TapShield} from './Touchable/TapShield';

/** Everything that the kit's components need above them. */
export function KitProvider({
  children,
  ...theme
}: ComponentProps<typeof ThemeProvider>): ReactElement {
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider {...theme}>
            <ConfirmProvider>{children}</ConfirmProvider>
            <Toaster />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
      <TapShield />
    </GestureRoot>
  );
}
