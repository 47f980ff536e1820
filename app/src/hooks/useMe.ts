import type {User} from '@physio/contract';
import {createContext, useContext} from 'react';

export const MeContext = createContext<User | null>(null);

/** The signed-in user, on every screen past Welcome. */
export function useMe(): User {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe needs a signed-in user');
  return me;
}
