import {limits, type Obstacle} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import {useGetMyProfileQuery} from '@/api';

interface ObstacleWords {
  title: string;
  message: string;
  fix: string;
}

/** Describes each obstacle to booking. A rejected profile is not one that waits. */
export function useObstacleWords(): (obstacle: Obstacle) => ObstacleWords {
  const {t} = useTranslation(['search', 'account']);
  const profile = useGetMyProfileQuery().currentData;
  return obstacle => {
    if (obstacle === 'not_verified' && profile?.status === 'rejected') {
      const reason = profile.rejectionReason;
      return {
        title: t('account:events.profile_rejected.title'),
        message: reason
          ? t('account:rejection.withReason', {reason})
          : t('account:rejection.noReason'),
        fix: t('account:rejection.fix'),
      };
    }
    return {
      title: t(`preview.obstacle.${obstacle}.title`),
      message: t(`preview.obstacle.${obstacle}.message`, {
        days: limits.bookingHorizonDays,
      }),
      fix: t(`preview.obstacle.${obstacle}.fix`),
    };
  };
}
