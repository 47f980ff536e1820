import {
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, type ReactElement} from 'react';
import {AppState} from 'react-native';
import {BookingLinkScreen} from '@/screens/specialist/BookingLinkScreen';
import {SpecialistScreen} from '@/screens/specialist/SpecialistScreen';
import {refetch} from '@/store/cache';
import {changeDrafts} from '@/store/drafts';
import type {LinkedRoute} from './addresses';
import {AccountScreen, BookingScreen, ShareLinkScreen} from './lateScreens';
import {basePath} from './linkSource';
import {useNavigationTheme} from './navigationTheme';
import type {VisitorRoutes} from './routes';
import {visitorPath, visitorRouteAt, visitorStack} from './visitorRoutes';

const Stack = createNativeStackNavigator<VisitorRoutes>();
const REFRESH_MS = 30_000;

/** It only keeps a browser's address bar. Links to the phone app go through `SignedOut`. */
const LINKING: LinkingOptions<VisitorRoutes> = {
  prefixes: [],
  getInitialURL: () => undefined,
  subscribe: () => undefined,
  getStateFromPath(path) {
    const route = visitorRouteAt(path.slice(basePath.length));
    return route && visitorStack(route);
  },
  getPathFromState: state => basePath + visitorPath(state),
};

/** A visitor has no socket to say that a time has been taken. */
function useRefresh(): void {
  useEffect(() => {
    const refresh = (): void => {
      if (AppState.currentState !== 'background')
        refetch(['Slots', 'Specialist']);
    };
    const timer = setInterval(refresh, REFRESH_MS);
    const foreground = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, []);
}

/** The screens of a booking link, for someone with no account. */
export function VisitorStack({first}: {first: LinkedRoute}): ReactElement {
  const navigation = useNavigationContainerRef<VisitorRoutes>();
  useRefresh();
  const rememberScreen = (): void =>
    changeDrafts({
      visited: {path: visitorPath(navigation.getRootState()!), at: Date.now()},
    });
  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      linking={LINKING}
      initialState={visitorStack(first)}
      documentTitle={{enabled: false}}
      onReady={rememberScreen}
      onStateChange={rememberScreen}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="BookingLink" component={BookingLinkScreen} />
        <Stack.Screen name="Specialist" component={SpecialistScreen} />
        <Stack.Screen name="Booking" component={BookingScreen} />
        <Stack.Screen name="ShareLink" component={ShareLinkScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
