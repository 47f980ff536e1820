import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OutboxItem} from '@/api';
import {BookingWriteActions} from '@/components/booking/BookingWriteActions';
import {UnreadChats} from '@/components/chat/UnreadChats';
import {InboxButton} from '@/components/inbox/InboxButton';
import {
  Avatar,
  Card,
  EmptyState,
  IconButton,
  Page,
  RowText,
  Text,
} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {Offers} from '@/components/waitlist/Offers';
import {useMe} from '@/hooks';
import {useWaitlist} from '@/hooks/waitlist/useWaitlist';
import {useMyPlans} from '@/hooks/workouts/usePlans';
import {useOpenTab, type ScreenProps} from '@/navigation/routes';
import {AttentionCard} from './components/AttentionCard';
import {LastVisitCard} from './components/LastVisitCard';
import {NextVisitCard} from './components/NextVisitCard';
import {SurveyPrompt} from './components/SurveyPrompt';
import {TodaysWorkouts} from './components/TodaysWorkouts';
import {WaitingCard} from './components/WaitingCard';
import {useHomeVisits} from './useHomeVisits';

// The workout's own card says that its log waits, and a dismissed notice is simply gone.
const needsNoCard = ({name, status}: OutboxItem): boolean =>
  (name === 'logSession' || name === 'dismissNotice') && status === 'waiting';

export function HomeScreen({navigation}: ScreenProps<'Home'>): ReactElement {
  const {t} = useTranslation(['home', 'common']);
  const {displayName} = useMe();
  const openTab = useOpenTab();
  const {upcoming, needAction, unsurveyed, hasBookingUnderWay, last, refresh} =
    useHomeVisits();
  const waitlist = useWaitlist() ?? [];
  const plans = useMyPlans();

  return (
    <Page
      title={t('tabs.Home')}
      banner={<OfflineBanner />}
      actions={<InboxButton />}
      onRefresh={() => Promise.all([refresh(), plans.refetch()])}>
      <Offers />
      <Card
        padding="none"
        className="flex-row items-center gap-2.5 py-2.5 pl-3.5 pr-1.5">
        <Avatar size="small" name={displayName} />
        <RowText>
          <Text variant="heading" color="accentText" numberOfLines={2}>
            {displayName}
          </Text>
        </RowText>
        <IconButton
          variant="plain"
          icon={Settings}
          label={t('common:settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
      <WaitingWrites
        except={needsNoCard}
        actions={item => <BookingWriteActions item={item} />}
      />
      {needAction.map((visit, index) => (
        <AttentionCard key={visit.id} visit={visit} first={index === 0} />
      ))}
      {unsurveyed && <SurveyPrompt visit={unsurveyed} />}
      <QueryState query={upcoming}>
        {([next, ...later]) =>
          next ? (
            <NextVisitCard visit={next} later={later} />
          ) : hasBookingUnderWay || waitlist.length > 0 ? null : (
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
      {waitlist.map(
        entry => !entry.offer && <WaitingCard key={entry.id} entry={entry} />,
      )}
      <TodaysWorkouts plans={plans} />
      <UnreadChats />
      {last && <LastVisitCard visit={last} />}
    </Page>
  );
}
