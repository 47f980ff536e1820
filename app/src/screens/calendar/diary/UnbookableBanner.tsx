import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetBookabilityQuery} from '@/api';
import {Banner} from '@/components/kit';
import {useAppNavigation} from '@/navigation/routes';

/** Without it, a diary full of free time would look open while nobody can book. */
export function UnbookableBanner(): ReactElement | null {
  const {t} = useTranslation('calendar');
  const navigation = useAppNavigation();
  const obstacles = useGetBookabilityQuery({}).currentData?.obstacles ?? [];
  // The day itself shows missing hours and a full diary.
  const isHidden = obstacles.some(
    obstacle => obstacle !== 'no_hours' && obstacle !== 'no_free_time',
  );
  if (!isHidden) return null;
  return (
    <Banner
      tone="warning"
      message={t('unbookable.message')}
      action={{
        label: t('unbookable.why'),
        onPress: () => navigation.navigate('SlotPreview'),
      }}
    />
  );
}
