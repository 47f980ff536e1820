import {
  serviceTerms,
  type Dependant,
  type Service,
  type ServiceTerms,
} from '@physio/contract';
import {useFocusEffect} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useCallback, useState} from 'react';
import {useListDependantsQuery} from '@/api';
import {useMeIfSignedIn} from '@/hooks';
import {useAskForAccount} from '@/navigation/routes';
import {awaitedBooking, type AwaitedBooking} from '@/store/drafts';

type Sequel = 'send' | 'addPerson' | 'nothing';

/** An account with dependants is asked who is meant. So is one whose list did not load. */
function sequelOf(
  {isForOther}: AwaitedBooking,
  dependants: Dependant[] | undefined,
): Sequel {
  if (dependants?.length !== 0) return 'nothing';
  return isForOther ? 'addPerson' : 'send';
}

interface Awaiting {
  /** Those that the patient agreed to as a visitor, or else today's. */
  terms: ServiceTerms;
  /** How the form goes on by itself after signing in. It is set at most once. */
  sequel: Sequel | undefined;
  /** Keeps a visitor's booking, and asks for their account. */
  awaitAccount: (start: string, isForOther: boolean) => void;
}

/** The form is drawn anew after signing in, so a visitor's tap on Book is handed from one to the next. */
export function useAwaitedBooking(
  service: Service,
  pickedStart: string | undefined,
): Awaiting {
  const isVisitor = useMeIfSignedIn() === null;
  const askForAccount = useAskForAccount();
  const [awaited] = useState(() => {
    const asked = awaitedBooking.get();
    return !isVisitor &&
      asked?.serviceId === service.id &&
      asked.start === pickedStart
      ? asked
      : undefined;
  });
  const family = useListDependantsQuery(awaited ? undefined : skipToken);
  const [sequel, setSequel] = useState<Sequel>();
  if (awaited && !sequel && (family.isSuccess || family.isError))
    setSequel(sequelOf(awaited, family.currentData?.items));
  // It has now been taken up, or the visitor has come back without signing in.
  useFocusEffect(useCallback(() => awaitedBooking.set(null), []));

  function awaitAccount(start: string, isForOther: boolean): void {
    awaitedBooking.set({
      serviceId: service.id,
      start,
      terms: serviceTerms.parse(service),
      isForOther,
    });
    askForAccount('signUp');
  }
  return {terms: awaited?.terms ?? service, sequel, awaitAccount};
}
