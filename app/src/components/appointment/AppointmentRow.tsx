import type {Appointment, AppRole} from '@physio/contract';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Card, Text, Touchable} from '@/components/kit';
import {
  courseNote,
  dependantNote,
  otherPartyName,
} from '@/domain/appointment/parties';
import {phaseOf} from '@/domain/appointment/visitState';
import {formatDateTimeRange, formatTimeRange, joinParts} from '@/i18n/format';
import {StatusBadge} from './StatusBadge';

interface Props {
  appointment: Appointment;
  viewer: AppRole;
  onPress: () => void;
  /** For lists that span several days. */
  showDate?: boolean;
  /** A change to it has not reached the server. */
  waiting?: boolean;
  /** Buttons under the row. */
  children?: ReactNode;
}

/** An appointment in a list. It stands inside a card. */
export function AppointmentRow({
  appointment,
  viewer,
  onPress,
  showDate = false,
  waiting = false,
  children,
}: Props): ReactElement {
  const {t} = useTranslation(['appointment', 'common']);
  const {start, end, mode, survey, serviceName} = appointment;
  const isSettled = ['over', 'off'].includes(phaseOf(appointment));
  const formatWhen = showDate ? formatDateTimeRange : formatTimeRange;
  const facts = [
    viewer === 'patient' || !survey
      ? serviceName
      : t('row.injury', {
          area: t(`common:bodyArea.${survey.bodyArea}`),
          pain: survey.pain,
        }),
    mode === 'online' && t('row.online'),
    courseNote(appointment),
    dependantNote(appointment, viewer),
  ];

  return (
    <Card surface={isSettled ? 'well' : 'tint'} padding="none">
      <Touchable className="min-h-14 px-3.5 py-2.5" onPress={onPress}>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="strong" className="shrink grow">
            {otherPartyName(appointment, viewer)}
          </Text>
          <StatusBadge appointment={appointment} />
          {waiting && <Badge tone="warning" label={t('row.waiting')} />}
        </View>
        <Text variant="detail">{formatWhen(start, end)}</Text>
        <Text variant="detail">{joinParts(...facts)}</Text>
      </Touchable>
      {children ? (
        <View className="flex-row flex-wrap gap-2 px-3.5 pb-3">{children}</View>
      ) : null}
    </Card>
  );
}
