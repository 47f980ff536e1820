import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import Tag from 'lucide-react-native/icons/tag';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, ChipGroup, EmptyState, Text} from '@/components/kit';
import {PatientChooser} from '@/components/patients/PatientChooser';
import {QueryState} from '@/components/sync/QueryState';
import {describeService} from '@/domain/specialist/describeService';
import type {
  BookingDraft,
  BookingFormState,
} from '@/hooks/calendar/useBookingForm';
import {formatTimeRange} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';
import {VisitTimeFields} from './VisitTimeFields';

interface Props {
  booking: BookingFormState;
  draft: BookingDraft;
  onClose: () => void;
}

/** Whom, which service and when. */
export function BookingFields({booking, draft, onClose}: Props): ReactElement {
  const {t} = useTranslation(['calendar', 'services', 'patients']);
  const navigation = useAppNavigation();
  const [showsTime, setShowsTime] = useState(draft.asksTime === true);
  const {patient, service, time, running} = booking;
  const {chosen, newRecord} = patient;
  const hasPatient = Boolean(chosen ?? newRecord);

  function addService(): void {
    onClose();
    navigation.navigate('ServiceForm');
  }

  if (!service)
    return (
      <QueryState query={booking.services}>
        {() => (
          <EmptyState
            icon={Tag}
            title={t('services:empty.title')}
            message={t('booking.noServices')}
            action={{label: t('services:add'), onPress: addService}}
          />
        )}
      </QueryState>
    );

  const times =
    time.wanted && formatTimeRange(time.wanted.start, time.wanted.end);
  return (
    <>
      <PatientChooser choice={patient} />
      <ChipGroup
        label={t('booking.service')}
        hideLabel
        hint={hasPatient ? describeService(service) : undefined}
        options={booking.offered.map(({id, name}) => ({
          value: id,
          label: name,
        }))}
        value={service.id}
        onChange={booking.chooseService}
      />
      {service.mode === 'online' &&
        (newRecord || chosen?.kind === 'record') && (
          <Text variant="label">{t('booking.noRoom')}</Text>
        )}
      <View className="flex-row flex-wrap gap-2">
        <Chip
          icon={Clock}
          label={times ?? t('booking.start')}
          aria-label={t('booking.changeTime', {time: times ?? ''})}
          selected={showsTime}
          onPress={() => setShowsTime(!showsTime || !times)}
        />
        {!draft.block && (
          <Chip
            icon={Repeat}
            label={t('booking.repeat')}
            disabled={!hasPatient || !times || running !== undefined}
            onPress={() => void booking.repeat()}
          />
        )}
      </View>
      {showsTime && <VisitTimeFields time={time} />}
    </>
  );
}
