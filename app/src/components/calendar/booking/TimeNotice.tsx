import type {ApiError} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, ChipGroup} from '@/components/kit';
import type {Conflicts} from '@/domain/calendar/conflicts';
import {formatStart} from '@/domain/picker/practiceClock';
import type {VisitTime} from '@/hooks/calendar/useVisitTime';
import {i18n} from '@/i18n';
import {formatTime, formatTimeRange} from '@/i18n/format';

/** The server's words for these two are a patient's. */
export function describeRefusal({code, message}: ApiError): string {
  return code === 'slot_taken' || code === 'slot_unavailable'
    ? i18n.t(`calendar:claim.${code}`)
    : message;
}

function describeConflicts({
  taken,
  offers: [offer],
  closed,
}: Conflicts): string | undefined {
  const t = i18n.getFixedT(null, 'calendar', 'claim');
  if (taken)
    return t('overlaps', {
      name: taken.title,
      time: formatTimeRange(taken.start, taken.end),
    });
  if (offer)
    return t('held', {
      name: offer.patientName,
      time: formatTime(offer.expiresAt),
    });
  return closed && t(`closed.${closed}`);
}

/** Why the server refused a time, with the nearest free ones. Before that, what the diary has there. */
export function TimeNotice({time}: {time: VisitTime}): ReactElement | null {
  const {t} = useTranslation('calendar');
  const {refusal, conflicts} = time;
  if (!refusal) {
    const message = conflicts && describeConflicts(conflicts);
    return message ? <Banner tone="warning" message={message} /> : null;
  }
  const alternatives = [...(refusal.alternatives ?? [])].sort();
  return (
    <>
      <Banner tone="danger" message={describeRefusal(refusal)} />
      {alternatives.length > 0 && (
        <ChipGroup
          label={t('claim.alternatives')}
          options={alternatives.map(value => ({
            value,
            label: formatStart(value),
          }))}
          value={undefined}
          onChange={time.choose}
        />
      )}
    </>
  );
}
