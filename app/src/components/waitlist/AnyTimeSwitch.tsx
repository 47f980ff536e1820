import type {Service} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '@/components/kit';
import {describeWaiting} from '@/domain/waitlist/describeWaiting';
import {useSuitableTimes} from '@/hooks/picker/useSuitableTimes';
import {useWaiting} from '@/hooks/waitlist/useWaiting';

interface Props {
  service: Service;
  patientId?: string;
}

/** For a picker that has no suitable time. */
export function AnyTimeSwitch({service, patientId}: Props): ReactElement {
  const {t} = useTranslation('waitlist');
  const {isWaiting, busy, join, leave} = useWaiting(
    {serviceId: service.id, patientId},
    service.name,
  );
  return (
    <SwitchRow
      label={t('switch.any')}
      detail={describeWaiting(useSuitableTimes())}
      value={isWaiting}
      disabled={busy}
      onChange={on => void (on ? join() : leave())}
    />
  );
}
