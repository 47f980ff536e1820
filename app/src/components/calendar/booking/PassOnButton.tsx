import type {Appointment} from '@physio/contract';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {serverNow, useGetMyProfileQuery} from '@/api';
import {Button, type ButtonProps} from '@/components/kit';
import {confirmationOf, needsPassingOn} from '@/domain/calendar/confirmation';
import {passOn} from '@/hooks/passOn';

interface Props extends Pick<ButtonProps, 'variant' | 'className'> {
  visit: Appointment;
  /** The rest of its course, to go in the same message. */
  later?: readonly Appointment[];
}

/** For a patient with no account, whom the app cannot tell itself. Nothing for anyone else. */
export function PassOnButton({
  visit,
  later,
  ...look
}: Props): ReactElement | null {
  const {t} = useTranslation('calendar');
  const phone = useGetMyProfileQuery().currentData?.phone;
  if (!needsPassingOn(visit, serverNow())) return null;
  return (
    <Button
      variant="tinted"
      icon={Share2}
      label={t(
        visit.status === 'cancelled'
          ? 'confirmation.sendCancelled'
          : 'confirmation.send',
      )}
      onPress={() => void passOn(confirmationOf(visit, phone, later))}
      {...look}
    />
  );
}
