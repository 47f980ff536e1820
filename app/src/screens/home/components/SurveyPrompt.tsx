import type {Appointment} from '@physio/contract';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '@/components/kit';
import {dependantNote} from '@/domain/appointment/parties';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {formatDate, joinParts} from '@/i18n/format';

/** A visit that the specialist booked comes with no answers. */
export function SurveyPrompt({visit}: {visit: Appointment}): ReactElement {
  const {t} = useTranslation('home');
  const {buttonFor} = useAppointmentActions();
  const {label, onPress} = buttonFor('fill_survey', visit);
  return (
    <Card padding="rows">
      <ListRow
        icon={ClipboardPen}
        label={label}
        detail={joinParts(
          t('survey', {
            name: visit.specialistName,
            date: formatDate(visit.start),
          }),
          dependantNote(visit, 'patient'),
        )}
        onPress={onPress}
      />
    </Card>
  );
}
