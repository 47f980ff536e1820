import type {Appointment} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useListDiaryVisitsInfiniteQuery,
  useListWaitingVisitsInfiniteQuery,
} from '@/api';
import {Card, EmptyState, PageList, Text} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {usePagedRows, useRefetchAtChange} from '@/hooks';
import {formatPrice, joinParts} from '@/i18n/format';
import type {Routes} from '@/navigation/routes';
import {VisitTask} from './VisitTask';

export type VisitsView = NonNullable<NonNullable<Routes['Visits']>['view']>;

const ICONS = {waiting: CircleCheck, coming: CalendarDays, owed: Banknote};

/** The order in which the server lists them: requests first where they wait, and then by start. */
function inOrder(view: VisitsView): (a: Appointment, b: Appointment) => number {
  const rank = (visit: Appointment): number =>
    Number(view === 'waiting' && visit.status !== 'requested');
  return (a, b) => rank(a) - rank(b) || a.start.localeCompare(b.start);
}

export function VisitTasks({view}: {view: VisitsView}): ReactElement {
  const {t} = useTranslation('calendar');
  const waiting = useListWaitingVisitsInfiniteQuery(
    view === 'waiting' ? undefined : skipToken,
  );
  const others = useListDiaryVisitsInfiniteQuery(
    view === 'waiting'
      ? skipToken
      : {view: view === 'owed' ? 'owed' : 'upcoming'},
  );
  const query = view === 'waiting' ? waiting : others;
  const rows = usePagedRows(query);
  useRefetchAtChange(rows.data);

  // A visit that was dealt with here keeps its place, so that no row slides under the finger and a slip can be undone.
  const [handled, setHandled] = useState<Appointment[]>([]);
  const isHandled = ({id}: Appointment): boolean =>
    handled.some(visit => visit.id === id);
  const visits = [
    ...handled,
    ...rows.data.filter(visit => !isHandled(visit)),
  ].sort(inOrder(view));
  const owed = query.currentData?.pages[0]?.owed ?? [];
  const requestsOf = ({accountId}: Appointment): number =>
    rows.data.filter(
      visit => visit.status === 'requested' && visit.accountId === accountId,
    ).length;

  return (
    <PageList
      {...rows}
      data={visits}
      onRefresh={query.refetch}
      ListHeaderComponent={
        <QueryState query={query}>
          {() =>
            visits.length === 0 ? (
              <EmptyState
                icon={ICONS[view]}
                title={t(`visits.${view}.empty`)}
                message={t(`visits.${view}.about`)}
              />
            ) : (
              owed.length > 0 && (
                <Card>
                  <Text variant="label">{t('visits.owed.total')}</Text>
                  <Text variant="heading">
                    {joinParts(
                      ...owed.map(sum =>
                        formatPrice(sum.priceMinor, sum.currency),
                      ),
                    )}
                  </Text>
                </Card>
              )
            )
          }
        </QueryState>
      }
      renderItem={({item}) => (
        <VisitTask
          listed={item}
          view={view}
          isHandled={isHandled(item)}
          offersBlock={requestsOf(item) > 1}
          onAction={() =>
            setHandled(isHandled(item) ? handled : [...handled, item])
          }
        />
      )}
    />
  );
}
