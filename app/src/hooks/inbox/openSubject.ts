import type {InboxEntry} from '@physio/contract';
import type {NavigationProp} from '@react-navigation/native';
import {dayOf} from '@/components/kit';
import type {Subject} from '@/lib/push/types';
import {showTab, type Routes} from '@/navigation/routes';

export function openSubject(
  navigation: Pick<NavigationProp<Routes>, 'navigate' | 'dispatch'>,
  {kind, refId, event, fromId, patientId, start}: Subject & Partial<InboxEntry>,
): void {
  if (event === 'session_logged' && fromId)
    navigation.navigate('Patient', {patientId: patientId ?? fromId});
  else if (event === 'invitation_claimed')
    navigation.navigate('Patient', {patientId: refId});
  else if (kind === 'record' || kind === 'waitlist')
    navigation.dispatch(showTab('Home'));
  else if (event === 'busy_over_visit')
    navigation.dispatch(
      showTab('Calendar', {date: dayOf(start!), view: 'day'}),
    );
  else if (kind === 'calendar') navigation.navigate('Calendars');
  else if (event === 'plans_erased') navigation.dispatch(showTab('Workouts'));
  else if (kind === 'workout') navigation.navigate('Plan', {planId: refId});
  else if (kind === 'chat') navigation.navigate('Thread', {threadId: refId});
  else if (event === 'prices_to_check')
    navigation.dispatch(showTab('Services'));
  else if (event?.startsWith('profile_')) navigation.navigate('SlotPreview');
  else if (event?.startsWith('subscription_'))
    navigation.navigate('Subscription');
  else if (event === 'link_issued') navigation.navigate('Password');
  else if (kind === 'account') navigation.navigate('Settings');
  else if (kind === 'review') navigation.navigate('Reviews');
  else navigation.navigate('Appointment', {appointmentId: refId});
}
