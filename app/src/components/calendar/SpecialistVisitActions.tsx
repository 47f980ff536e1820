import type {Appointment} from '@physio/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/kit';
import {PassOnButton} from './booking/PassOnButton';
import {useBookingSheets} from './booking/useBookingSheets';

/** What only the specialist does from a visit's page: book the next one, and tell a patient who has no account. */
export function SpecialistVisitActions({
  visit,
}: {
  visit: Appointment;
}): ReactElement {
  const {t} = useTranslation('calendar');
  const {bookNext, notice, sheets} = useBookingSheets();
  return (
    <>
      {notice}
      <View className="flex-row flex-wrap gap-2">
        {visit.actions.includes('book_next') && !visit.patientErased && (
          <Button
            variant="tinted"
            icon={CalendarPlus}
            className="grow"
            label={t('next.action')}
            onPress={() => bookNext(visit)}
          />
        )}
        {!notice && <PassOnButton visit={visit} className="grow" />}
      </View>
      {sheets}
    </>
  );
}
