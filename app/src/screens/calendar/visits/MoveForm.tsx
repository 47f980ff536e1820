import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TimeNotice} from '@/components/calendar/booking/TimeNotice';
import {VisitTimeFields} from '@/components/calendar/booking/VisitTimeFields';
import {ActionBar, Card, Page, Text} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {formatSpan} from '@/domain/appointment/formatSpan';
import {minutesOf} from '@/domain/calendar/stretches';
import {announce, useOneAtATime, useWrite} from '@/hooks';
import {useClaimTime} from '@/hooks/calendar/useClaimTime';
import {useVisitTime} from '@/hooks/calendar/useVisitTime';
import {joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';

/** Moves a visit to any minute, or changes its length. */
export function MoveForm({visit}: {visit: Appointment}): ReactElement {
  const {t} = useTranslation('calendar');
  const navigation = useAppNavigation();
  const write = useWrite();
  const claimTime = useClaimTime();
  const [busy, start] = useOneAtATime<true>();
  const {id, patientName: name} = visit;
  const time = useVisitTime({
    start: visit.start,
    usualMin: visit.durationMin,
    leavingId: id,
  });
  const {wanted} = time;
  const isChanged =
    wanted !== undefined &&
    (wanted.start !== visit.start || wanted.end !== visit.end);

  async function move(): Promise<void> {
    if (!wanted) return;
    const when = formatSpan(wanted.start, wanted.end);
    const body = {
      start: wanted.start,
      durationMin: minutesOf(wanted),
      expectedStart: visit.start,
    };
    const outcome = await claimTime('move', time.conflicts, outsideHours =>
      write(
        'changeAppointment',
        {params: {id}, body: {...body, outsideHours}},
        {summary: t('move.summary', {name, when}), patientName: name},
      ),
    );
    if (
      outcome &&
      announce(outcome, {
        done: t('move.done', {when}),
        onRefusal: time.setRefusal,
      }) &&
      navigation.isFocused()
    )
      navigation.goBack();
  }

  return (
    <Page
      title={t('move.title')}
      onBack={navigation.goBack}
      banner={
        <>
          <OfflineBanner />
          {isChanged && !time.refusal && <TimeNotice time={time} />}
          {time.refusal && (
            <Card padding="none" className="gap-2 p-2">
              <TimeNotice time={time} />
            </Card>
          )}
        </>
      }
      footer={
        <ActionBar
          title={
            isChanged ? formatSpan(wanted.start, wanted.end) : t('move.choose')
          }
          action={{
            label: t('move.submit'),
            disabled: !isChanged,
            busy,
            onPress: () => void start(true, move),
          }}
        />
      }>
      <Card className="gap-0.5">
        <Text variant="strong">{name}</Text>
        <Text variant="detail">
          {joinParts(formatSpan(visit.start, visit.end), visit.serviceName)}
        </Text>
        <Text variant="label">
          {t(visit.accountId ? 'move.told' : 'move.notTold')}
        </Text>
      </Card>
      <WaitingWrites names={['changeAppointment']} appointmentId={id} />
      <Card className="gap-3">
        <VisitTimeFields time={time} />
      </Card>
    </Page>
  );
}
