import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 60;
export const FLOAT_MARGIN = 15;
/** Sets a floating bar apart from the cards that scroll under it. */
export const FLOAT_SHADOW = '0 2px 14px rgba(0, 0, 0, 0.18)';
export const PAGE_MARGIN = 12;
export const CARD_GAP = 8;

/** How far above the screen's bottom edge a floating bar rests. */
export function useFloatOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, FLOAT_MARGIN);
}

/** The room that the tab bar takes, which shows over each tab's first screen only. */
export function useTabBarRoom(): number {
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const state = useContext(NavigationContext)?.getState();
  const route = useContext(NavigationRouteContext);
  const pushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return inTabs && !pushed ? TAB_BAR_HEIGHT + CARD_GAP : 0;
}

export const PageInsetContext = createContext(0);

/** Inside a Page: the bottom padding that clears its footer and the tab bar. */
export function usePageInset(): number {
  return useContext(PageInsetContext);
}
