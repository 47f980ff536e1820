import {filterForm, toFilterValues} from './filterForm';

const blank = toFilterValues({}, 'EUR');

test('input as people type it gives clean filters', () => {
  const typed = {...blank, city: '  São   Paulo ', maxPrice: ' 45,50 '};
  expect(filterForm.parse(typed)).toEqual({
    city: 'São Paulo',
    price: {currency: 'EUR', maxMinor: 4550},
  });
});

test('a limit of nothing is kept, to find free visits', () => {
  const filters = filterForm.parse({...blank, maxPrice: '0'});
  expect(filters.price?.maxMinor).toBe(0);
  expect(toFilterValues(filters, 'GBP')).toEqual({...blank, maxPrice: '0'});
});

test('an unreadable price is refused beside its field', () => {
  const {error} = filterForm.safeParse({...blank, maxPrice: 'cheap'});
  expect(error?.issues.map(issue => issue.path)).toEqual([['maxPrice']]);
});
