import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {serverClockAhead} from '@/api/http/serverClock';
import {useCountUnreadNotificationsQuery} from '@/api/inbox/queries';
import {showToast} from '@/components/kit';
import {useMe} from '@/hooks/useMe';
import {isInFront} from '@/lib/foreground';
import {hearNews, watchNewsAfter} from '@/store/news';
import {callWaits} from '@/store/sync';

/** In front, the bell shows what is new. Behind, the device's notifications do. */
export function useNews(): void {
  const {t} = useTranslation('inbox');
  const userId = useMe().id;
  const {isSuccess, isFetching, startedTimeStamp} =
    useCountUnreadNotificationsQuery();
  const countedAt = isSuccess && !isFetching ? startedTimeStamp : undefined;

  useEffect(() => {
    if (countedAt === undefined) return;
    void (isInFront()
      ? watchNewsAfter(userId, countedAt + serverClockAhead.get())
      : hearNews());
  }, [userId, countedAt]);

  useEffect(
    () =>
      callWaits.subscribe(() =>
        showToast(t('events.waiting_in_call.title'), 'info'),
      ),
    [t],
  );
}
