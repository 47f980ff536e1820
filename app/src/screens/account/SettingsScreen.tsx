import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar, Card, Divider, ListRow, Page, Text} from '@/components';
import {useMe} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '../sync/components/OfflineBanner';
import {WaitingWrites} from '../sync/components/WaitingWrites';
import {ProfileStanding} from './components/ProfileStanding';
import {useSignOut} from './useSignOut';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {displayName, email, role} = useMe();
  const signOut = useSignOut();
  const isSpecialist = role === 'specialist';

  return (
    <Page
      title={t('common:settings')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}>
      <Card className="flex-row items-center gap-3">
        <Avatar name={displayName} />
        <View className="flex-1">
          <Text variant="heading">{displayName}</Text>
          <Text variant="detail">{email}</Text>
          {isSpecialist && <ProfileStanding />}
        </View>
      </Card>
      <WaitingWrites />
      <Card padding="rows">
        <ListRow
          icon={UserRound}
          label={t('settings.details')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Divider />
        {isSpecialist && (
          <>
            <ListRow
              icon={BriefcaseMedical}
              label={t('settings.practice')}
              onPress={() => navigation.navigate('EditPractice')}
            />
            <Divider />
          </>
        )}
        <ListRow
          danger
          icon={LogOut}
          label={t('signOut.action')}
          trailing={false}
          onPress={() => void signOut()}
        />
      </Card>
    </Page>
  );
}
