import {
  limits,
  type Appointment,
  type Block,
  type LinkedPatient,
  type Service,
} from '@physio/contract';
import {useState} from 'react';
import {useListMyServicesQuery, type OutboxItem} from '@/api';
import {likelyService} from '@/domain/calendar/likelyService';
import {minutesOf} from '@/domain/calendar/stretches';
import {
  usePatientChoice,
  type PatientChoice,
} from '@/hooks/patients/usePatientChoice';
import type {QueryResult} from '@/hooks/queryResult';
import {useOneAtATime} from '@/hooks/useOneAtATime';
import {dismissWrite} from '@/hooks/writeActions';
import {useAppNavigation} from '@/navigation/routes';
import {useSendBooking} from './useSendBooking';
import {useVisitTime, type VisitTime} from './useVisitTime';

/** What the booking sheet opens with. */
export interface BookingDraft {
  start: string;
  /** The end of the free time that was tapped. */
  freeUntil?: string;
  /** The start is only a suggestion, so its fields are shown at once. */
  asksTime?: boolean;
  /** It gives way to the day's first free time that fits the service. */
  findsTime?: boolean;
  patient?: LinkedPatient;
  serviceId?: string;
  durationMin?: number;
  /** The block that is being turned into a visit. */
  block?: Block;
  /** A refused booking in the outbox, which this one takes the place of. */
  refused?: OutboxItem;
  /** Opens on the sheet's second choice. */
  opensOn?: 'block';
}

export interface BookingFormState {
  patient: PatientChoice;
  services: QueryResult<Service[]>;
  offered: Service[];
  service: Service | undefined;
  chooseService: (id: string) => void;
  time: VisitTime;
  running: 'book' | 'repeat' | undefined;
  book: () => Promise<void>;
  /** Goes on to plan a course that begins with this visit. */
  repeat: () => Promise<void>;
}

/** `onDone` gets the visit if the server has booked it, and nothing if it waits or became a course. */
export function useBookingForm(
  draft: BookingDraft,
  onDone: (visit?: Appointment) => void,
): BookingFormState {
  const navigation = useAppNavigation();
  const sendBooking = useSendBooking();
  const [running, start] = useOneAtATime<'book' | 'repeat'>();
  const patient = usePatientChoice(draft.patient, draft.block?.label ?? '');
  const services = useListMyServicesQuery();
  const [serviceId, chooseService] = useState(draft.serviceId);
  const offered = services.currentData?.filter(({archived}) => !archived) ?? [];
  const service =
    offered.find(({id}) => id === serviceId) ??
    likelyService(offered, patient.chosen);
  const time = useVisitTime({
    ...draft,
    usualMin: service?.durationMin ?? limits.minDurationMin,
    leavingId: draft.block?.id,
  });
  const {wanted} = time;

  async function book(): Promise<void> {
    const chosen = service && wanted && (await patient.resolve());
    if (!chosen) return;
    const outcome = await sendBooking(
      {patient: chosen, serviceId: service.id, wanted, block: draft.block},
      time.conflicts,
    );
    if (!outcome) return;
    if (outcome.status === 'refused') return time.setRefusal(outcome.error);
    if (draft.refused) await dismissWrite(draft.refused);
    onDone(outcome.status === 'done' ? outcome.reply : undefined);
  }

  async function repeat(): Promise<void> {
    const chosen = service && wanted && (await patient.resolve());
    if (!chosen) return;
    onDone();
    navigation.navigate('CoursePlanner', {
      specialistId: service.specialistId,
      serviceId: service.id,
      patientId: chosen.id,
      starts: wanted.start,
      durationMin: String(minutesOf(wanted)),
    });
  }

  return {
    patient,
    services,
    offered,
    service,
    chooseService(id) {
      chooseService(id);
      time.change({length: undefined});
    },
    time,
    running,
    book: () => start('book', book),
    repeat: () => start('repeat', repeat),
  };
}
