import type {Appointment} from '@physio/contract';
import {CommonActions} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAppNavigation} from '@/navigation/routes';

/** Goes on to paying, or to the outcome. Going back skips the finished form. */
export function useShowBooked(): (appointment: Appointment) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({id, actions}) => {
      const next = {
        name: actions.includes('pay') ? 'Payment' : 'Confirmation',
        params: {appointmentId: id},
      };
      navigation.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), next],
        }),
      );
    },
    [navigation],
  );
}
