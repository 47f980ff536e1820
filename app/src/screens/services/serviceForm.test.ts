import type {Service} from '@physio/contract';
import {newValues, serviceForm, valuesOf} from './serviceForm';

const typed = {
  name: '  Sports   massage ',
  mode: 'in_person',
  durationMin: ' 45 ',
  price: '45,50 €',
  currency: 'EUR',
};

test('typed values become a clean service', () => {
  expect(serviceForm.parse(typed)).toEqual({
    name: 'Sports massage',
    mode: 'in_person',
    durationMin: 45,
    priceMinor: 4550,
    currency: 'EUR',
  });
});

test('every wrong field is named at once', () => {
  const {error} = serviceForm.safeParse({
    ...typed,
    name: '',
    durationMin: 'an hour',
    price: '1.234',
  });
  expect(error?.issues.map(issue => issue.path[0]).sort()).toEqual([
    'durationMin',
    'name',
    'price',
  ]);
});

test("a new service takes the currency on offer, or else the device's", () => {
  const others = [
    {currency: 'USD', archived: true},
    {currency: 'CHF', archived: false},
  ] as Service[];
  expect(newValues(others, ['online'])).toMatchObject({
    currency: 'CHF',
    mode: 'online',
  });
  expect(newValues([], ['online']).currency).toBe('GBP');
});

test.each([
  ['IDR', '350.000', 'ambiguous'],
  ['IDR', '350000', 35_000_000],
  ['IDR', 'Rp 1.500.000', 150_000_000],
  ['IRR', '25,000,000', 2_500_000_000],
  ['COP', '80000', 8_000_000],
])('%s %s is %s', (currency, price, expected) => {
  const {data} = serviceForm.safeParse({...typed, currency, price});
  expect(data?.priceMinor ?? 'ambiguous').toBe(expected);
});

test('a price in doubt has to be typed again', () => {
  const values = valuesOf({
    ...typed,
    durationMin: 45,
    priceMinor: 80_000,
    currency: 'COP',
    priceUnclear: true,
  });
  expect(values.price).toBe('');
  expect(serviceForm.safeParse(values).error?.issues[0]?.path).toEqual([
    'price',
  ]);
});
