import type {Appointment} from '@physio/contract';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AddAtEndButton} from '@/components/course/AddAtEndButton';
import {Button, IconButton, showToast} from '@/components/kit';
import {describeMoney} from '@/domain/appointment/money';
import {dependantNote} from '@/domain/appointment/parties';
import {stateOf} from '@/domain/appointment/visitState';
import {formatStart} from '@/domain/picker/practiceClock';
import {useWrite} from '@/hooks';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {useCurrentVisit} from '@/hooks/useCurrentVisit';
import {formatTime, joinParts} from '@/i18n/format';
import {useOpenTab} from '@/navigation/routes';
import {HomeCard} from './HomeCard';

interface Props {
  visit: Appointment;
  /** The first card holds the screen's one filled button. */
  first: boolean;
}

/** A hold that waits for payment, or a visit that the other side cancelled. */
export function AttentionCard({visit: listed, first}: Props): ReactElement {
  const {t} = useTranslation(['home', 'appointment', 'common']);
  const {buttonFor} = useAppointmentActions();
  const openTab = useOpenTab();
  const write = useWrite();
  const visit = useCurrentVisit(listed);
  const {
    holdExpiresAt,
    cancelReason,
    specialistName: name,
    actions,
    course,
  } = visit;
  const when = formatStart(visit.start);
  const step = (['pay', 'book_again'] as const).find(action =>
    actions.includes(action),
  );
  const next = step
    ? buttonFor(step, visit)
    : {label: t('attention.findAnother'), onPress: () => openTab('Search')};
  const goesOn = cancelReason && course !== null && course.size > 0;

  async function dismiss(): Promise<void> {
    const outcome = await write(
      'dismissNotice',
      {params: {id: visit.id}},
      {summary: t('attention.dismiss', {when})},
    );
    if (outcome.status === 'refused')
      showToast(outcome.error.message, 'danger');
  }

  return (
    <HomeCard
      visit={visit}
      label={joinParts(
        holdExpiresAt
          ? t('attention.hold', {time: formatTime(holdExpiresAt)})
          : t('attention.cancelled'),
        dependantNote(visit, 'patient'),
      )}
      title={when}
      badge={
        listed.cancelReason && (
          <View className="-m-2.5">
            <IconButton
              variant="plain"
              color="muted"
              icon={X}
              label={t('attention.dismiss', {when})}
              onPress={() => void dismiss()}
            />
          </View>
        )
      }
      lines={[
        cancelReason
          ? t(`appointment:notice.patient.${cancelReason}`, {name})
          : joinParts(
              name,
              visit.serviceName,
              course !== null && t('attention.course', {count: course.size}),
            ),
        // A course's sum is on its payment page.
        visit.paymentMethod === 'online' && !(holdExpiresAt && course)
          ? describeMoney(visit)
          : undefined,
      ]}
      lead={
        <>
          {goesOn && (
            <AddAtEndButton
              visit={visit}
              variant={first ? 'filled' : 'tinted'}
            />
          )}
          <Button
            variant={
              first && !goesOn && stateOf(visit) !== 'paymentUnsettled'
                ? 'filled'
                : 'tinted'
            }
            {...next}
          />
        </>
      }
    />
  );
}
