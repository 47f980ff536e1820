import type {ApiError, Appointment, NextVisitOptions} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGetNextVisitOptionsQuery} from '@/api';
import {Banner, Button, ChoiceRow, Sheet, Text} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {stretchFrom} from '@/domain/calendar/stretches';
import {formatStart} from '@/domain/picker/practiceClock';
import {useOneAtATime} from '@/hooks';
import {useSendBooking} from '@/hooks/calendar/useSendBooking';
import type {SheetProps} from '@/hooks/calendar/useSheetFor';
import {formatDuration, joinParts} from '@/i18n/format';
import {describeRefusal} from './TimeNotice';

interface Props extends SheetProps<Appointment> {
  onBooked: (visit: Appointment) => void;
  onOtherTime: () => void;
}

/** The same time in 1, 2 or 4 weeks, or the nearest free one. */
export function BookNextSheet({
  subject: visit,
  onBooked,
  onOtherTime,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const query = useGetNextVisitOptionsQuery(visit.id);
  const sendBooking = useSendBooking();
  const [busy, start] = useOneAtATime<true>();
  const [weeks, setWeeks] = useState<number>();
  const [refusal, setRefusal] = useState<ApiError>();
  // The booking itself changes the options, which must not shift while the sheet slides away.
  const [sent, setSent] = useState<NextVisitOptions>();
  const next = sent ?? query.currentData;
  const free = next?.options.filter(option => option.start !== null) ?? [];
  const chosen = free.find(option => option.weeks === weeks) ?? free[0];

  async function book(): Promise<void> {
    if (!next?.service || !chosen?.start) return;
    setSent(next);
    const outcome = await sendBooking({
      patient: {id: visit.patientId, displayName: visit.patientName},
      serviceId: next.service.id,
      wanted: stretchFrom(chosen.start, next.durationMin),
    });
    if (!outcome || outcome.status === 'refused') {
      setSent(undefined);
      return setRefusal(outcome?.error);
    }
    sheet.onClose();
    if (outcome.status === 'done') onBooked(outcome.reply);
  }

  return (
    <Sheet
      {...sheet}
      title={t('next.title')}
      message={joinParts(
        visit.patientName,
        next?.service?.name,
        next?.service ? formatDuration(next.durationMin) : undefined,
      )}>
      <QueryState query={{...query, currentData: next}}>
        {({options, service}) =>
          service ? (
            <View
              role="radiogroup"
              aria-label={t('next.title')}
              className="gap-2">
              {options.map(option => (
                <ChoiceRow
                  key={option.weeks}
                  label={formatStart(option.start ?? option.wanted)}
                  detail={
                    option.start === option.wanted
                      ? undefined
                      : t(option.start ? 'next.nearest' : 'next.none', {
                          when: formatStart(option.wanted),
                        })
                  }
                  aside={t('next.weeks', {count: option.weeks})}
                  disabled={option.start === null}
                  selected={option === chosen}
                  onPress={() => setWeeks(option.weeks)}
                />
              ))}
            </View>
          ) : (
            <Text variant="detail">{t('next.noService')}</Text>
          )
        }
      </QueryState>
      {refusal && <Banner tone="danger" message={describeRefusal(refusal)} />}
      {chosen?.start && (
        <Button
          label={t('booking.title', {when: formatStart(chosen.start)})}
          busy={busy || !sheet.open}
          onPress={() => void start(true, book)}
        />
      )}
      <Button
        variant="ghost"
        label={t('next.other')}
        disabled={busy}
        onPress={onOtherTime}
      />
    </Sheet>
  );
}
