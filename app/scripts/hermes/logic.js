// Prints one answer a line. Node and Hermes must print the same.
import {
  adherenceOf,
  currencyDigits,
  planInput,
  planProgress,
  shiftDate,
} from '@physio/contract';
import {writeItem} from '@/api/outbox/items';
import {Outbox} from '@/api/outbox/Outbox';
import {
  addDays,
  dayOf,
  monthStart,
  weekStart,
} from '@/components/kit/days/days';
import {instantAt, timeOn} from '@/domain/calendar/wallClock';
import {wantedReminders} from '@/domain/inbox/wantedReminders';
import {formatTime} from '@/i18n/format';
import {parsePrice, priceToText} from '@/i18n/parsePrice';

const say = (...parts) => console.log(JSON.stringify(parts));

function dates() {
  for (let ahead = 0; ahead < 365; ahead++) {
    const day = shiftDate('2027-01-01', ahead);
    say('days', day, addDays(day, 1), weekStart(day), monthStart(day, 1));
    // Clocks change at or near each of these but the last, in some zone.
    for (const time of ['00:00', '01:30', '02:30', '23:30', '14:00'])
      say('instant', day, time, instantAt(day, time));
    const instant = `${day}T15:45:00Z`;
    say(
      'clock',
      instant,
      dayOf(instant),
      timeOn(dayOf(instant), instant),
      formatTime(instant),
    );
  }
}

function plans() {
  const plan = {
    id: 'plan',
    startDate: '2027-03-01',
    endDate: '2027-04-30',
    weekdays: [0, 1, 3, 5],
    assignedOn: '2027-03-02',
    archivedOn: null,
    itemCount: 3,
    completedByDate: {'2027-03-03': 3, '2027-03-05': 1},
  };
  say('plan', planProgress(plan), adherenceOf([plan], '2027-03-08'));
  say(
    'bad plan',
    planInput.safeParse(plan).error.issues.map(issue => issue.path),
  );

  const sources = {
    role: 'patient',
    toggles: {pushEnabled: true, visitReminders: true, workoutReminders: true},
    visits: [
      {
        id: 'visit',
        status: 'confirmed',
        actions: [],
        start: '2027-03-28T10:00:00Z',
      },
    ],
    plans: [plan],
  };
  for (const {id, at} of wantedReminders(sources, Date.UTC(2027, 2, 8)))
    say('reminder', id, at);
}

// Off a phone, Hermes has only a stub of Intl.NumberFormat, so no price is formatted here.
function money() {
  const TYPED = [
    '45',
    '45,50',
    '45.5',
    '1.234',
    '1,234.56',
    '12,34,567',
    '45,-',
    '٤٥٫٥',
    '４５',
    '₿5',
    '0.005',
    '9'.repeat(15),
    'free',
  ];
  for (const currency of ['GBP', 'JPY', 'KWD', 'COP']) {
    say(
      'unit',
      currency,
      currencyDigits(currency),
      priceToText(4550, currency),
    );
    for (const text of TYPED) {
      const {minor, problem} = parsePrice(text, currency);
      say('price', currency, text, minor ?? problem);
    }
  }
}

/** Three writes wait through a restart. Then one is refused, and the rest go out in order. */
async function queue() {
  let isOnline = false;
  const start = () =>
    new Outbox({
      endsQuietly: () => false,
      onSettled: ({summary, status}) => say('settled', summary, status),
      async deliver({summary}) {
        if (!isOnline) return {error: {code: 'unreachable'}};
        return summary === 'B' ? {error: {code: 'slot_taken'}} : {data: {}};
      },
    });
  const write = summary =>
    writeItem('setBuffer', {body: {bufferMin: 5}}, {summary});

  const before = start();
  await before.open('ana');
  for (const summary of ['A', 'B', 'C'])
    say('offline', (await before.send(write(summary), () => true)).status);
  before.close();

  isOnline = true;
  const after = start();
  await after.open('ana');
  await after.send(write('D'), () => true);
  say(
    'left',
    after.items.get().map(({summary, status}) => `${summary} ${status}`),
  );
  after.close();
}

dates();
plans();
money();
queue().catch(error => console.log(error.stack));
