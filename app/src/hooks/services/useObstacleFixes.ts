import type {Obstacle} from '@physio/contract';
import {useAppNavigation, useOpenTab} from '@/navigation/routes';

/** Opens the place where each obstacle to booking is put right. */
export function useObstacleFixes(
  serviceId: string | undefined,
): Record<Obstacle, () => void> {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  return {
    not_verified: () => navigation.navigate('EditPractice'),
    no_subscription: () => navigation.navigate('Subscription'),
    no_services: () => navigation.navigate('ServiceForm'),
    no_hours: () => openTab('Calendar', {view: 'hours'}),
    service_too_long: () => navigation.navigate('ServiceForm', {serviceId}),
    no_free_time: () => openTab('Calendar', {view: 'hours'}),
  };
}
