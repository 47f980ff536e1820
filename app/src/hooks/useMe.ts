import type {User} from '@physio/contract';
import {createContext, useContext} from 'react';

export const MeContext = createContext<User | null>(null);

/** Null for a visitor, on the screens that a booking link opens. */
export function useMeIfSignedIn(): User | null {
  return useContext(MeContext);
}

/** The signed-in user, on every other screen past Welcome. */
export function useMe(): User {
  const me = useMeIfSignedIn();
  if (!me) throw new Error('useMe needs a signed-in user');
  return me;
}
