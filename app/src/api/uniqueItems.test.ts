import {uniqueItems} from './uniqueItems';

test('an item that two pages share keeps its first place', () => {
  const page = (...ids: string[]) => ({
    items: ids.map(id => ({id})),
    nextCursor: null,
  });
  expect(uniqueItems([page('a', 'b'), page('c', 'a')])).toEqual(
    page('a', 'b', 'c').items,
  );
});
