import {isPlanDay} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/kit';
import {formatLongDate} from '@/i18n/format';
import {useOpenTab} from '@/navigation/routes';
import {QueryState} from '@/components/sync/QueryState';
import {isCancelled, startingOn} from './ofDay';
import {EmptyDay} from './EmptyDay';
import type {ShownDay} from './shownDay';
import {CancelledVisits, VisitList} from './VisitList';

export function PatientDay(shown: ShownDay): ReactElement {
  const {day, month, plans} = shown;
  const {t} = useTranslation('calendar');
  const openTab = useOpenTab();
  const hasWorkout = plans.currentData?.some(plan => isPlanDay(plan, day));
  return (
    <QueryState query={month}>
      {({visits}) => {
        const ofDay = startingOn(day, visits);
        const standing = ofDay.filter(visit => !isCancelled(visit));
        return (
          <>
            {standing.length > 0 ? (
              <Card
                role="region"
                aria-label={t('day.agenda', {date: formatLongDate(day)})}
                className="gap-2">
                <VisitList visits={standing} viewer="patient" />
              </Card>
            ) : hasWorkout ? null : (
              <EmptyDay
                shown={shown}
                title={t('day.noVisits')}
                otherwise={{
                  label: t('day.findSpecialist'),
                  onPress: () => openTab('Search'),
                }}
              />
            )}
            <CancelledVisits key={day} visits={ofDay} viewer="patient" />
          </>
        );
      }}
    </QueryState>
  );
}
