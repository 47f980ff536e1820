import {nextWindow, windowsOn, withWindows} from './weeklyHours';

const window = (startTime: string, endTime: string) => ({startTime, endTime});
const week = [
  {weekday: 1, ...window('09:00', '12:00')},
  {weekday: 2, ...window('10:00', '11:00')},
  {weekday: 6, ...window('08:00', '10:00')},
];

test('copying replaces the chosen days and leaves the others', () => {
  const split = [window('08:00', '12:00'), window('20:00', '24:00')];
  const rules = withWindows(week, [1, 2, 3], split);

  for (const weekday of [1, 2, 3])
    expect(windowsOn(rules, weekday)).toEqual(split);
  expect(windowsOn(rules, 6)).toEqual([window('08:00', '10:00')]);
});

test('no windows close the day', () => {
  expect(withWindows(week, [1], [])).toEqual(week.slice(1));
});

test('windows that touch or overlap become one', () => {
  const typed = [
    window('15:00', '16:00'),
    window('11:00', '13:00'),
    window('09:00', '11:00'),
    window('09:30', '10:00'),
  ];
  expect(withWindows([], [0], typed)).toEqual([
    {weekday: 0, ...window('09:00', '13:00')},
    {weekday: 0, ...window('15:00', '16:00')},
  ]);
});

test.each([
  [[], window('09:00', '17:00')],
  [[window('09:00', '12:00')], window('13:00', '16:00')],
  [[window('18:00', '21:30')], window('22:30', '24:00')],
  [[window('18:00', '24:00')], window('', '')],
])('after %j comes %j', (windows, expected) => {
  expect(nextWindow(windows)).toEqual(expected);
});

test('hours for one mode are kept apart from the hours beside them', () => {
  const online = {...window('17:00', '19:00'), mode: 'online' as const};
  const rules = withWindows(
    [],
    [1],
    [online, {...window('09:00', '17:00'), mode: null}],
  );
  expect(windowsOn(rules, 1)).toEqual([window('09:00', '17:00'), online]);
});
