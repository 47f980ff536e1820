import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/components/kit';
import {formatLongDate} from '@/i18n/format';
import {QueryState} from '@/components/sync/QueryState';
import {ClockNote} from '../components/ClockNote';
import {TimeOffRow} from '../timeOff/TimeOffRow';
import {useSheetFor} from '@/hooks/calendar/useSheetFor';
import {agendaFor, startingOn, timeOffOn} from './agenda';
import {AgendaRow} from './AgendaRow';
import {BlockSheet, type BlockDraft} from './BlockSheet';
import {DayActions} from './DayActions';
import {NextVisitLink} from './EmptyDay';
import {EmptyWorkDay} from './EmptyWorkDay';
import type {ShownDay} from './shownDay';
import {CancelledVisits} from './VisitList';

interface Props extends ShownDay {
  now: number;
}

export function SpecialistDay({now, ...shown}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const {day, today, month} = shown;
  const blockSheet = useSheetFor<BlockDraft>();
  const {visits = [], timeOff = []} = month.currentData ?? {};
  const daysOff = timeOffOn(day, timeOff);

  return (
    <>
      <ClockNote clock="device" />
      <QueryState query={month}>
        {diary => {
          const agenda = agendaFor(day, diary, now);
          if (agenda.length + daysOff.length === 0)
            return <EmptyWorkDay {...shown} />;
          return (
            <Card
              role="region"
              aria-label={t('day.agenda', {date: formatLongDate(day)})}
              className="gap-2">
              {daysOff.map(entry => (
                <TimeOffRow key={entry.id} named timeOff={entry} />
              ))}
              {agenda.map(entry => (
                <AgendaRow
                  key={entry.id}
                  day={day}
                  entry={entry}
                  onBlock={stretch => blockSheet.show({day, stretch})}
                />
              ))}
              {agenda.every(entry => entry.kind !== 'visit') && (
                <NextVisitLink {...shown} />
              )}
            </Card>
          );
        }}
      </QueryState>
      <DayActions
        day={day}
        today={today}
        available={day >= today && daysOff.length === 0}
        onBlock={() => blockSheet.show({day})}
      />
      <CancelledVisits
        key={day}
        visits={startingOn(day, visits)}
        viewer="specialist"
      />
      {blockSheet.props && (
        <BlockSheet key={blockSheet.key} {...blockSheet.props} />
      )}
    </>
  );
}
