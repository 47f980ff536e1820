import {blockBody, blockForm, blockValues} from './blockForm';

const lunch = {
  start: '2027-07-01T11:00:00.000Z',
  end: '2027-07-01T12:00:00.000Z',
};

test("typed times are on the device's clock, and 24:00 ends the day", () => {
  expect(
    blockBody({...blockValues(lunch), startTime: '22:00', endTime: '24:00'}),
  ).toMatchObject({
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
    blockBody({...blockValues(free), endTime: '03:00'}, free),
  ).toMatchObject({
    start: free.start,
    end: '2027-10-31T03:00:00.000Z',
  });
});

test('one date leaves its series, and later dates keep it', () => {
  const repeat = {everyWeeks: 2, until: '2027-09-30'};
  const values = blockValues({
    ...lunch,
    repeat: {...repeat, date: '2027-07-01'},
  });
  expect(blockBody(values).repeat).toBeUndefined();
  expect(blockBody({...values, scope: 'following'}).repeat).toEqual(repeat);
  expect(
    blockForm.safeParse({...values, scope: 'following', until: '2027-06-30'})
      .error?.issues[0]?.path,
  ).toEqual(['until']);
  expect(blockForm.safeParse({...values, date: '2027-10-01'}).success).toBe(
    true,
  );
});
