import type {ReactElement} from 'react';
import {Card} from '@/components/kit';
import type {Diary, DiaryDay} from '@/domain/calendar/diaryDay';
import {isCancelled, startingOn} from '../day/ofDay';
import {DayWorkouts} from '../day/DayWorkouts';
import {TimeOffRow} from '../timeOff/TimeOffRow';
import {useMonthPlans} from '../useMonthPlans';
import {CancelledInDiary} from './CancelledInDiary';
import {DayActions} from './DayActions';
import type {ShownDiary} from './shownDiary';

interface Props {
  shown: ShownDiary;
  diary: Diary;
  current: DiaryDay;
  onBlock: () => void;
}

/** What follows a day's hours: its time off, what was cancelled, ways to reshape it, and the patients' workouts. */
export function DayExtras({
  shown: {day, today},
  diary,
  current,
  onBlock,
}: Props): ReactElement {
  const plans = useMonthPlans(day);
  return (
    <>
      {current.timeOff.length > 0 && (
        <Card className="gap-2">
          {current.timeOff.map(entry => (
            <TimeOffRow key={entry.id} named timeOff={entry} />
          ))}
        </Card>
      )}
      <CancelledInDiary
        key={`cancelled-${day}`}
        visits={startingOn(day, diary.visits).filter(isCancelled)}
      />
      <DayActions
        day={day}
        today={today}
        diary={diary}
        available={day >= today && current.timeOff.length === 0}
        onBlock={onBlock}
      />
      <DayWorkouts key={day} day={day} today={today} plans={plans} />
    </>
  );
}
