import type {NavigationState, PartialState} from '@react-navigation/native';
import {pathOfRoute, routeAt, type LinkedRoute} from './addresses';

/** The screens that open with no account. */
const OPEN_SCREENS = [
  'BookingLink',
  'Specialist',
  'Booking',
  'ShareLink',
] as const;

export type StackState = NavigationState | PartialState<NavigationState>;

export function visitorRouteAt(path: string): LinkedRoute | undefined {
  const route = routeAt(path, OPEN_SCREENS);
  const {patientId, againFromId, starts} = route?.params ?? {};
  // These come from an account, and mean nothing without it.
  return (patientId ?? againFromId ?? starts) ? undefined : route;
}

/** A screen opens over its specialist's profile, which Back then leads to. */
export function visitorStack(top: LinkedRoute): PartialState<NavigationState> {
  const {specialistId, serviceId} = top.params;
  const isFirst = top.name === 'BookingLink' || top.name === 'Specialist';
  return {
    routes: isFirst
      ? [top]
      : [{name: 'Specialist', params: {specialistId, serviceId}}, top],
  };
}

/** The account is asked for at the address of the screen that needs it. */
export function visitorPath({routes}: StackState): string {
  const open = routes.filter(route => route.name !== 'Account');
  return pathOfRoute(open.at(-1)!);
}
