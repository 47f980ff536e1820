import {
  isAccountEvent,
  type InboxEntry,
  type NotificationKind,
} from '@physio/contract';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Badge,
  Card,
  classes,
  dayOf,
  Icon,
  Text,
  type Glyph,
} from '@/components/kit';
import {formatDateTime, formatTime, joinParts} from '@/i18n/format';

const ICONS: Record<NotificationKind, Glyph> = {
  booking: CalendarDays,
  reminder: AlarmClock,
  workout: Dumbbell,
  chat: MessageCircle,
  review: Star,
  waitlist: Hourglass,
  record: UserRoundCheck,
  calendar: CalendarSync,
  account: UserRound,
};

interface Props {
  entry: InboxEntry;
  today: string;
  onOpen: (entry: InboxEntry) => void;
}

export const EntryCard = memo(function EntryCard({
  entry,
  today,
  onOpen,
}: Props): ReactElement {
  const {t} = useTranslation(['inbox', 'account']);
  const {
    kind,
    event,
    fromName,
    patientName,
    visitCount,
    start,
    sentAt,
    readAt,
  } = entry;
  const isNew = readAt === null;
  const words = isAccountEvent(event)
    ? (`account:events.${event}` as const)
    : (`events.${event}` as const);
  return (
    <Card className="flex-row gap-3" onPress={() => onOpen(entry)}>
      <View
        className={classes(
          'h-10 w-10 items-center justify-center rounded-full',
          isNew ? 'bg-tint' : 'bg-well',
        )}>
        <Icon icon={ICONS[kind]} color={isNew ? 'accentText' : 'muted'} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant={isNew ? 'strong' : 'body'}>{t(`${words}.title`)}</Text>
        <Text variant="detail">
          {joinParts(
            t(`${words}.detail`, {
              name: fromName ?? '',
              start: start ? formatDateTime(start) : '',
            }),
            visitCount > 1 && t('visitCount', {count: visitCount}),
            patientName !== null && t('forPatient', {name: patientName}),
          )}
        </Text>
        {entry.reason && <Text>{entry.reason}</Text>}
        <View className="min-h-6 flex-row flex-wrap content-center items-center justify-between gap-x-2">
          <Text variant="caption">
            {dayOf(sentAt) === today
              ? t('sentToday', {time: formatTime(sentAt)})
              : t('sent', {time: formatDateTime(sentAt)})}
          </Text>
          {isNew && <Badge tone="info" label={t('unread')} />}
        </View>
      </View>
    </Card>
  );
});
