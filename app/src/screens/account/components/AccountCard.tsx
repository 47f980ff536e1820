import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetMyProfileQuery} from '@/api';
import {Badge, Card, RowText, Text} from '@/components/kit';
import {SpecialistAvatar} from '@/components/specialist/SpecialistAvatar';
import {useMe} from '@/hooks';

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
      <RowText>
        <Text variant="heading">{displayName}</Text>
        {email !== null && <Text variant="detail">{email}</Text>}
        {profile && (
          <Badge
            className="mt-1.5 self-start"
            tone={tones[profile.status]}
            label={t(`standing.${profile.status}`)}
          />
        )}
      </RowText>
    </Card>
  );
}
