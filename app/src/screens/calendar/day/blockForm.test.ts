import {stretchOf} from './blockForm';

test("typed times are on the device's clock, and 24:00 ends the day", () => {
  expect(
    stretchOf({date: '2027-07-01', startTime: '22:00', endTime: '24:00'}),
  ).toEqual({
    start: '2027-07-01T21:00:00.000Z',
    end: '2027-07-01T23:00:00.000Z',
  });
});

test('a free stretch in the second run of a repeated hour is blocked as shown', () => {
  const free = {
    start: '2027-10-31T01:30:00.000Z',
    end: '2027-10-31T04:00:00.000Z',
  };
  expect(
    stretchOf({date: '2027-10-31', startTime: '01:30', endTime: '03:00'}, free),
  ).toEqual({
    start: free.start,
    end: '2027-10-31T03:00:00.000Z',
  });
});
