import type {Appointment, AppRole} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HoldCountdown} from '@/components/appointment/HoldCountdown';
import {Banner} from '@/components/kit';
import {formatVisitPrice, moneyStateOf} from '@/domain/appointment/money';
import {otherPartyName} from '@/domain/appointment/parties';
import {stateOf} from '@/domain/appointment/visitState';

interface Props {
  appointment: Appointment;
  viewer: AppRole;
}

/** What the visit waits for, or why it is off. */
export function StateNotice({appointment, viewer}: Props): ReactElement | null {
  const {t} = useTranslation('appointment');
  const {cancelReason, holdExpiresAt, refill} = appointment;
  const name = otherPartyName(appointment, viewer);

  if (cancelReason) {
    const sentences = [
      t(`notice.${viewer}.${cancelReason}`, {name}),
      moneyStateOf(appointment) === 'toReturn' &&
        t(`ask.toReturn.${viewer}`, {price: formatVisitPrice(appointment)}),
      refill && t(`notice.${refill}`),
    ];
    return (
      <Banner tone="neutral" message={sentences.filter(Boolean).join(' ')} />
    );
  }
  if (holdExpiresAt)
    return <HoldCountdown expiresAt={holdExpiresAt} viewer={viewer} />;
  if (stateOf(appointment) === 'requested')
    return <Banner message={t('notice.requested', {name})} />;
  return null;
}
