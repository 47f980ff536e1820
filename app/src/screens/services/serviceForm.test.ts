import type {Service} from '@physio/contract';
import {newValues, serviceForm} from './serviceForm';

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
