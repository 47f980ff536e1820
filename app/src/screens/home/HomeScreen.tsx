import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OutboxItem} from '@/api';
import {
  Avatar,
  Card,
  EmptyState,
  IconButton,
  Page,
  Text,
} from '@/components/kit';
import {useMe} from '@/hooks';
import {useOpenTab, type ScreenProps} from '@/navigation/routes';
import {BookingWriteActions} from '@/components/booking/BookingWriteActions';
import {UnreadChats} from '@/components/chat/UnreadChats';
import {InboxButton} from '@/components/inbox/InboxButton';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {useMyPlans} from '@/hooks/workouts/usePlans';
import {AttentionCard} from './components/AttentionCard';
import {LastVisitCard} from './components/LastVisitCard';
import {NextVisitCard} from './components/NextVisitCard';
import {TodaysWorkouts} from './components/TodaysWorkouts';
import {useHomeVisits} from './useHomeVisits';

// The workout's own card says that its log waits.
const isUnsentLog = ({name, status}: OutboxItem): boolean =>
  name === 'logSession' && status === 'waiting';

export function HomeScreen({navigation}: ScreenProps<'Home'>): ReactElement {
  const {t} = useTranslation(['home', 'common']);
  const {displayName} = useMe();
  const openTab = useOpenTab();
  const {upcoming, needAction, isBooking, last, refresh} = useHomeVisits();
  const plans = useMyPlans();

  return (
    <Page
      title={t('tabs.Home')}
      banner={<OfflineBanner />}
      actions={<InboxButton />}
      onRefresh={() => Promise.all([refresh(), plans.refetch()])}>
      <Card
        padding="none"
        className="flex-row items-center gap-2.5 py-2.5 pl-3.5 pr-1.5">
        <Avatar size="small" name={displayName} />
        <Text
          variant="heading"
          color="accentText"
          numberOfLines={2}
          className="min-w-0 flex-1">
          {displayName}
        </Text>
        <IconButton
          variant="plain"
          icon={Settings}
          label={t('common:settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
      <WaitingWrites
        except={isUnsentLog}
        actions={item => <BookingWriteActions item={item} />}
      />
      {needAction.map((visit, index) => (
        <AttentionCard key={visit.id} visit={visit} first={index === 0} />
      ))}
      <QueryState query={upcoming}>
        {([next, ...later]) =>
          next ? (
            <NextVisitCard visit={next} later={later} />
          ) : isBooking ? null : (
            <EmptyState
              icon={CalendarPlus}
              title={t('none.title')}
              message={t('none.message')}
              action={{
                label: t('none.find'),
                variant: needAction.length > 0 ? 'tinted' : 'filled',
                onPress: () => openTab('Search'),
              }}
            />
          )
        }
      </QueryState>
      <TodaysWorkouts plans={plans} />
      <UnreadChats />
      {last && <LastVisitCard visit={last} />}
    </Page>
  );
}
