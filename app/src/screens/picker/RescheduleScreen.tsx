import {limits, MINUTE_MS, type Appointment} from '@physio/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, dayOf, EmptyState, Page} from '@/components/kit';
import {AlternativesSheet} from '@/components/picker/AlternativesSheet';
import {
  ChosenTimeBar,
  type BarContent,
} from '@/components/picker/ChosenTimeBar';
import {SlotPicker} from '@/components/picker/SlotPicker';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {isWithinCancelDeadline} from '@/domain/picker/cancelDeadline';
import {formatStart} from '@/domain/picker/practiceClock';
import {useAppointment, useOutbox, useServerNow} from '@/hooks';
import {useChosenTime} from '@/hooks/picker/useChosenTime';
import {useMove} from '@/hooks/picker/useMove';
import type {ScreenProps} from '@/navigation/routes';
import {MovingVisit} from './components/MovingVisit';

export function RescheduleScreen({
  navigation,
  route,
}: ScreenProps<'Reschedule'>): ReactElement {
  const {t} = useTranslation('search');
  const {appointmentId} = route.params;
  const now = useServerNow(MINUTE_MS);
  const query = useAppointment(appointmentId);
  const chosen = useChosenTime(undefined, route.params.start);
  const move = useMove(moved => {
    chosen.choose(null);
    if (moved && navigation.isFocused()) navigation.goBack();
  });
  const isWaiting =
    useOutbox({names: ['changeAppointment'], appointmentId, status: 'waiting'})
      .length > 0;
  const visit = query.currentData;
  const canMove = visit?.actions.includes('reschedule') === true;

  function barFor(current: Appointment, start: string): BarContent {
    const isSoon = isWithinCancelDeadline(start, now);
    return {
      detail: t('reschedule.instead', {time: formatStart(current.start)}),
      warning: isSoon
        ? t('reschedule.soon', {hours: limits.freeCancellationHours})
        : undefined,
      action: {
        label: t('reschedule.move'),
        busy: move.busy,
        onPress: () => void move.moveTo(current, start),
      },
    };
  }

  function backToTimes(): void {
    move.dismiss();
    chosen.choose(null);
  }

  return (
    <Page
      title={t('reschedule.title')}
      onBack={navigation.goBack}
      banner={
        <>
          <OfflineBanner message={t('picker.offline')} />
          {move.error !== undefined && !move.lost && (
            <Banner tone="danger" message={move.error} />
          )}
        </>
      }
      footer={
        visit &&
        canMove &&
        !isWaiting && (
          <ChosenTimeBar
            chosen={chosen}
            content={start => barFor(visit, start)}
          />
        )
      }>
      <QueryState query={query}>
        {current => (
          <>
            <MovingVisit visit={current} />
            <WaitingWrites
              names={['changeAppointment']}
              appointmentId={appointmentId}
            />
            {canMove && !isWaiting && (
              <SlotPicker
                specialistId={current.specialistId}
                serviceId={current.serviceId}
                moving={current}
                opensOn={dayOf(route.params.start ?? current.start)}
                value={chosen.start}
                onChange={chosen.choose}
                // While a move is under way, its outcome tells what became of the time.
                onVanish={move.busy || move.lost ? undefined : chosen.lose}
              />
            )}
            {!canMove && (
              <EmptyState
                icon={CalendarX}
                title={t('reschedule.closedTitle')}
                message={t('reschedule.closed')}
                action={{
                  label: t('reschedule.open'),
                  onPress: () =>
                    navigation.popTo('Appointment', {appointmentId}),
                }}
              />
            )}
            <AlternativesSheet
              purpose="move"
              lost={move.lost}
              busy={move.busy}
              error={move.error}
              onChoose={start => void move.moveTo(current, start)}
              onSeeAll={backToTimes}
              onClose={backToTimes}
            />
          </>
        )}
      </QueryState>
    </Page>
  );
}
