import type {Appointment} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Segmented, Sheet} from '@/components/kit';
import {likelyBlock} from '@/domain/calendar/blockForm';
import {formatStart} from '@/domain/picker/practiceClock';
import {
  useBookingForm,
  type BookingDraft,
} from '@/hooks/calendar/useBookingForm';
import {useGuardedClose} from '@/hooks/calendar/useGuardedClose';
import type {SheetProps} from '@/hooks/calendar/useSheetFor';
import {useBlockForm} from '../blocks/BlockFields';
import {NewBlockForm} from '../blocks/NewBlockForm';
import {BookingFields} from './BookingFields';
import {BookingSubmit} from './BookingSubmit';

const CHOICES = ['patient', 'block'] as const;

interface Props extends SheetProps<BookingDraft> {
  onBooked: (visit: Appointment) => void;
}

/** Books a patient or, as its second choice, blocks the time. Both forms live here, so switching loses nothing. */
export function BookingSheet({
  subject: draft,
  onBooked,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const [choice, setChoice] = useState<(typeof CHOICES)[number]>(
    draft.opensOn ?? 'patient',
  );
  const booking = useBookingForm(draft, visit => {
    sheet.onClose();
    if (visit) onBooked(visit);
  });
  const blockTime = likelyBlock(draft.start, draft.freeUntil);
  const block = useBlockForm(blockTime);
  const blockState = useFormState({control: block.control});
  const close = useGuardedClose(
    {
      isDirty: blockState.isDirty || booking.patient.newRecord !== undefined,
      isSubmitting: blockState.isSubmitting || booking.running !== undefined,
    },
    sheet.onClose,
  );
  const {wanted} = booking.time;

  return (
    <Sheet
      tall
      open={sheet.open}
      title={
        choice === 'block'
          ? t('block.add')
          : wanted
            ? t('booking.title', {when: formatStart(wanted.start)})
            : t('booking.action')
      }
      message={draft.block && t('booking.replacesBlock')}
      footer={
        choice === 'patient' &&
        booking.service && <BookingSubmit booking={booking} open={sheet.open} />
      }
      onClose={close}>
      {!draft.patient && !draft.block && (
        <View className="-my-1.5">
          <Segmented
            role="tab"
            label={t('booking.choice.group')}
            options={CHOICES.map(value => ({
              value,
              label: t(`booking.choice.${value}`),
            }))}
            value={choice}
            onChange={setChoice}
          />
        </View>
      )}
      {choice === 'patient' ? (
        <BookingFields
          booking={booking}
          draft={draft}
          onClose={sheet.onClose}
        />
      ) : (
        <NewBlockForm form={block} source={blockTime} {...sheet} />
      )}
    </Sheet>
  );
}
