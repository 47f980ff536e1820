import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {StatusBadge} from '@/components/appointment/StatusBadge';
import {
  Badge,
  Button,
  Card,
  Text,
  Touchable,
  type ButtonProps,
} from '@/components/kit';
import type {DirectAction} from '@/domain/appointment/actionLayout';
import {formatSpan} from '@/domain/appointment/formatSpan';
import {describeMoney} from '@/domain/appointment/money';
import {courseNote, dependantNote} from '@/domain/appointment/parties';
import {stateOf} from '@/domain/appointment/visitState';
import {injuryNote} from '@/domain/calendar/describeEntry';
import {formatStart} from '@/domain/picker/practiceClock';
import {useAppointment} from '@/hooks';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';
import {useHasUnsentChange} from '../day/useHasUnsentChange';
import type {VisitsView} from './VisitTasks';

const ACTIONS: Record<VisitsView, DirectAction[]> = {
  waiting: ['decline', 'confirm', 'no_show', 'complete', 'undo_mark'],
  coming: [],
  owed: ['mark_paid', 'undo_paid'],
};
const LOOKS: Partial<Record<DirectAction, ButtonProps['variant']>> = {
  confirm: 'filled',
  complete: 'filled',
  mark_paid: 'tinted',
  block_account: 'ghost',
};

interface Props {
  listed: Appointment;
  view: VisitsView;
  /** It may have left its list by now, so it is read on its own. */
  isHandled: boolean;
  /** Its account has asked for several visits. */
  offersBlock: boolean;
  onAction: () => void;
}

/** A visit in one of the specialist's lists, with the answers that the list is for. */
export function VisitTask({
  listed,
  view,
  isHandled,
  offersBlock,
  onAction,
}: Props): ReactElement {
  const {t} = useTranslation(['calendar', 'appointment']);
  const navigation = useAppNavigation();
  const {buttonFor, busy} = useAppointmentActions();
  const visit =
    useAppointment(isHandled ? listed.id : undefined).currentData ?? listed;
  const isUnsent = useHasUnsentChange()(visit);
  const {id, patientName, course, status, start} = visit;
  const wanted: DirectAction[] =
    view === 'waiting' && offersBlock
      ? [...ACTIONS[view], 'block_account']
      : ACTIONS[view];
  const actions = isUnsent
    ? []
    : wanted.filter(action => visit.actions.includes(action));
  const buttonsSayState =
    view === 'waiting' && ['toConfirm', 'toMark'].includes(stateOf(visit));
  const subject = t('attention.visit', {
    name: patientName,
    when: formatStart(start),
  });
  const isCourseRequest =
    view === 'waiting' && course !== null && listed.status === 'requested';

  return (
    <Card padding="none">
      <Touchable
        className="flex-row flex-wrap items-start gap-x-2 gap-y-1 p-3.5"
        onPress={() =>
          isCourseRequest
            ? navigation.navigate('Course', {courseId: course.id})
            : navigation.navigate('Appointment', {appointmentId: id})
        }>
        <View className="min-w-40 flex-1">
          <Text variant="strong">{patientName}</Text>
          <Text variant="detail" color="ink">
            {isCourseRequest && status !== 'cancelled'
              ? t('course.request', {
                  count: course.size - (course.number ?? 1) + 1,
                  when: formatStart(start),
                })
              : formatSpan(start, visit.end)}
          </Text>
          <Text variant="detail">
            {joinParts(
              visit.serviceName,
              !isCourseRequest && courseNote(visit),
              dependantNote(visit, 'specialist'),
              view !== 'owed' && injuryNote(visit),
            )}
          </Text>
          {view === 'owed' && (
            <Text variant="detail" color="ink">
              {describeMoney(visit)}
            </Text>
          )}
        </View>
        {isUnsent && (
          <Badge tone="warning" label={t('appointment:row.waiting')} />
        )}
        {!isUnsent && !buttonsSayState && <StatusBadge appointment={visit} />}
      </Touchable>
      {actions.length > 0 && (
        <View className="-mt-1 flex-row flex-wrap gap-2 px-3.5 pb-3.5">
          {actions.map(action => {
            const button = buttonFor(action, visit);
            return (
              <Button
                key={action}
                {...button}
                variant={LOOKS[action] ?? 'neutral'}
                className="grow"
                aria-label={t('about', {action: button.label, subject})}
                disabled={busy}
                onPress={() => {
                  onAction();
                  button.onPress();
                }}
              />
            );
          })}
        </View>
      )}
    </Card>
  );
}
