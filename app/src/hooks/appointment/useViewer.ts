import type {AppRole} from '@physio/contract';
import {useMe} from '@/hooks';

/** The side of an appointment that the user is on. */
export function useViewer(): AppRole {
  return useMe().role === 'specialist' ? 'specialist' : 'patient';
}
