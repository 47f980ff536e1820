import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Page, PageList} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {PlanCard} from './components/PlanCard';
import {useMyPlans} from '@/hooks/workouts/usePlans';
import {useToday} from '@/hooks/workouts/useToday';
import {stageOf} from '@/domain/workouts/workoutDays';

const STAGE_ORDER = {running: 0, upcoming: 1, finished: 2, archived: 2};

export function WorkoutsScreen(): ReactElement {
  const {t} = useTranslation('workouts');
  const query = useMyPlans();
  const today = useToday();
  return (
    <Page title={t('title')} banner={<OfflineBanner />} scroll={false}>
      <QueryState query={query}>
        {plans => (
          <PageList
            data={[...plans].sort(
              (a, b) =>
                STAGE_ORDER[stageOf(a, today)] - STAGE_ORDER[stageOf(b, today)],
            )}
            renderItem={({item}) => <PlanCard plan={item} today={today} />}
            onRefresh={query.refetch}
            ListEmptyComponent={
              <EmptyState
                icon={Dumbbell}
                title={t('none.title')}
                message={t('none.message')}
              />
            }
          />
        )}
      </QueryState>
    </Page>
  );
}
