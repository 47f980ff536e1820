import {confirmationOf} from './confirmation';

const visitOn = (day: string) => ({
  start: `2027-${day}T09:00:00Z`,
  end: `2027-${day}T09:45:00Z`,
  timeZone: 'Europe/London',
  specialistName: 'Maya Okafor',
  address: '12 Park Row',
  status: 'confirmed',
});

test("a course's confirmation lists every date on the practice's clock", () => {
  const {text} = confirmationOf(visitOn('03-22'), null, [visitOn('03-29')]);
  expect(text.split('\n')).toEqual([
    expect.stringMatching(/Maya Okafor is on Monday,? 22 March, 09:00–09:45/),
    'After that:',
    expect.stringMatching(/^Monday,? 29 March, 10:00–10:45$/),
    '12 Park Row',
  ]);
});
