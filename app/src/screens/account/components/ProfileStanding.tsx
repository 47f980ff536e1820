import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetMyProfileQuery} from '@/api';
import {Badge} from '@/components';

const tones = {
  pending: 'warning',
  verified: 'success',
  rejected: 'danger',
} as const;

export function ProfileStanding(): ReactElement | null {
  const {t} = useTranslation('account');
  const status = useGetMyProfileQuery().currentData?.status;
  if (!status) return null;
  return (
    <Badge
      className="mt-1.5 self-start"
      tone={tones[status]}
      label={t(`standing.${status}`)}
    />
  );
}
