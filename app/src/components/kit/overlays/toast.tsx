import type {Tone} from '@physio/client';
import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {Banner} from '../Banner';
import {FLOAT_SHADOW} from '../page/insets';

function renderNews({
  isVisible,
  text1 = '',
  props,
}: ToastConfigParams<{tone: Tone}>): ReactElement | null {
  // The library only moves a finished toast off screen, where it would still be read.
  if (!isVisible) return null;
  return (
    <View pointerEvents="none" className="w-full px-3">
      <View
        className="rounded-[17px] border border-line"
        style={{boxShadow: FLOAT_SHADOW}}>
        <Banner tone={props.tone} message={text1} />
      </View>
    </View>
  );
}

const config: ToastConfig = {news: renderNews};

/** A toast lies under a page's header, and leaves Back in view. */
const HEADER_HEIGHT = 64;

// A change of user leaves a moment with no Toaster, and news of it must wait.
let toasters = 0;
let waiting: (() => void) | undefined;

/** Toasts show in the one that mounted last. */
export function Toaster(): ReactElement {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    toasters++;
    waiting?.();
    waiting = undefined;
    return () => {
      toasters--;
    };
  }, []);
  // With no type, the library parks its own toast off screen, wider than a small phone.
  return (
    <Toast type="news" config={config} topOffset={insets.top + HEADER_HEIGHT} />
  );
}

export function showToast(message: string, tone: Tone = 'success'): void {
  const show = (): void =>
    Toast.show({type: 'news', text1: message, props: {tone}});
  if (toasters > 0) show();
  else waiting = show;
  AccessibilityInfo.announceForAccessibility(message);
}
