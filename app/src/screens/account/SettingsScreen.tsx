import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Palette from 'lucide-react-native/icons/palette';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Users from 'lucide-react-native/icons/users';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmailBanner} from '@/components/account/EmailBanner';
import {NotificationsOffHint} from '@/components/inbox/NotificationsOffHint';
import {Card, Divider, ListRow, Page} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {useMe} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {AccountCard} from './components/AccountCard';
import {useSignOut} from './useSignOut';

const ROWS = [
  {label: 'details', icon: UserRound, screen: 'EditProfile'},
  {label: 'family', icon: Users, screen: 'Dependants', only: 'patient'},
  {
    label: 'practice',
    icon: BriefcaseMedical,
    screen: 'EditPractice',
    only: 'specialist',
  },
  {
    label: 'subscription',
    icon: CreditCard,
    screen: 'Subscription',
    only: 'specialist',
  },
  {label: 'blocked', icon: Ban, screen: 'BlockedAccounts', only: 'specialist'},
  {label: 'password', icon: KeyRound, screen: 'Password'},
  {label: 'notifications', icon: Bell, screen: 'NotificationSettings'},
  {label: 'calendars', icon: CalendarSync, screen: 'Calendars'},
  {label: 'appearance', icon: Palette, screen: 'Appearance'},
] as const;

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {role} = useMe();
  const signOut = useSignOut();
  const rows = ROWS.filter(row => !('only' in row) || row.only === role);

  return (
    <Page
      title={t('common:settings')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}>
      <AccountCard />
      <EmailBanner />
      <NotificationsOffHint />
      <WaitingWrites />
      <Card padding="rows">
        {rows.map(({label, icon, screen}, index) => (
          <Fragment key={screen}>
            {index > 0 && <Divider />}
            <ListRow
              icon={icon}
              label={t(`settings.${label}`)}
              onPress={() => navigation.navigate(screen)}
            />
          </Fragment>
        ))}
      </Card>
      <Card padding="rows">
        <ListRow
          icon={LogOut}
          label={t('signOut.action')}
          trailing={false}
          onPress={() => void signOut()}
        />
        <Divider />
        <ListRow
          danger
          icon={UserRoundX}
          label={t('settings.delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Page>
  );
}
