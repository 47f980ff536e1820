import type {Appointment, AppRole} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/kit';
import {otherPartyName, standingOf} from '@/domain/appointment/standing';
import {HoldCountdown} from '@/components/appointment/HoldCountdown';

interface Props {
  appointment: Appointment;
  viewer: AppRole;
}

/** What the visit waits for, or why it is off. */
export function StandingNotice({
  appointment,
  viewer,
}: Props): ReactElement | null {
  const {t} = useTranslation('appointment');
  const {cancelReason, holdExpiresAt} = appointment;
  const standing = standingOf(appointment, viewer);
  const name = otherPartyName(appointment, viewer);
  if (cancelReason)
    return (
      <Banner
        tone="neutral"
        message={t(`notice.${viewer}.${cancelReason}`, {name})}
      />
    );
  if (standing === 'awaitingPayment' && holdExpiresAt)
    return <HoldCountdown expiresAt={holdExpiresAt} viewer={viewer} />;
  if (standing === 'awaitingSpecialist')
    return <Banner message={t('notice.awaitingSpecialist', {name})} />;
  return null;
}
