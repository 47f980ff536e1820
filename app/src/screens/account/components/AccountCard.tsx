import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGetMyProfileQuery} from '@/api';
import {Badge, Card, Text} from '@/components/kit';
import {useMe} from '@/hooks';
import {SpecialistAvatar} from '@/components/specialist/SpecialistAvatar';

const tones = {
  pending: 'warning',
  verified: 'success',
  rejected: 'danger',
} as const;

export function AccountCard(): ReactElement {
  const {t} = useTranslation('account');
  const {displayName, email, role} = useMe();
  const profile = useGetMyProfileQuery(undefined, {
    skip: role !== 'specialist',
  }).currentData;
  return (
    <Card className="flex-row items-center gap-3">
      <SpecialistAvatar name={displayName} photoUrl={profile?.photoUrl} />
      <View className="flex-1">
        <Text variant="heading">{displayName}</Text>
        {email !== null && <Text variant="detail">{email}</Text>}
        {profile && (
          <Badge
            className="mt-1.5 self-start"
            tone={tones[profile.status]}
            label={t(`standing.${profile.status}`)}
          />
        )}
      </View>
    </Card>
  );
}
