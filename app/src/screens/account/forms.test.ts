import {
  parseDecimal,
  patientSchema,
  practiceSchema,
  practiceValues,
} from './forms';
import {timeZoneOptions} from './timeZones';

const badFields = (result: {error?: {issues: {path: unknown[]}[]}}) =>
  result.error?.issues.map(issue => issue.path.join('.'));

it.each([
  ['53,8', 53.8],
  [' −1.55° ', -1.55],
  ['', null],
  ['1,2,3', NaN],
  ['0x10', NaN],
])('reads %j as %p', (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

it("cleans a patient's details", () => {
  expect(
    patientSchema.parse({
      displayName: ' Ana  Silva ',
      birthYear: ' 1975',
      city: ' ',
    }),
  ).toEqual({displayName: 'Ana Silva', birthYear: 1975, city: null});
});

it.each(['', '75', 'soon', '2098'])('refuses the birth year %j', birthYear => {
  const result = patientSchema.safeParse({
    displayName: 'Ana',
    birthYear,
    city: '',
  });
  expect(badFields(result)).toEqual(['birthYear']);
  expect(result.error?.issues[0]?.message).toMatch(
    /such as 1975|still to come/,
  );
});

it('asks for an address and a city only for visits in person', () => {
  const values = {...practiceValues(), specialty: 'osteopath'};
  expect(badFields(practiceSchema.safeParse(values))).toEqual([
    'address',
    'city',
  ]);
  expect(practiceSchema.parse({...values, modes: ['online']})).toMatchObject({
    timeZone: 'Europe/London',
    lat: null,
    npi: null,
  });
});

it("offers the device's zone once, even under an old name", () => {
  for (const zone of ['Europe/London', 'Asia/Calcutta'])
    expect(timeZoneOptions(zone).filter(it => it.value === zone)).toHaveLength(
      1,
    );
});
