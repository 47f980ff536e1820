import {act, renderHook} from '@testing-library/react-native';
import type {PagedQuery} from './queryResult';
import {usePagedRows} from './usePagedRows';

const page = (...ids: string[]) => ({
  items: ids.map(id => ({id})),
  nextCursor: 'next',
});

function showList(state: Partial<PagedQuery<{id: string}>>) {
  const query = {
    currentData: {pages: [page('a', 'b')]},
    hasNextPage: true,
    isFetching: false,
    isFetchingNextPage: false,
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
  };
  const {result, rerender} = renderHook(
    (change: typeof state) => usePagedRows({...query, ...change}),
    {initialProps: state},
  );
  const reachEnd = () =>
    act(() => result.current.onEndReached?.({distanceFromEnd: 0}));
  return {result, rerender, reachEnd, fetchNextPage: query.fetchNextPage};
}

test('one page is read each time that the end is reached', () => {
  const {result, rerender, reachEnd, fetchNextPage} = showList({});
  expect(fetchNextPage).not.toHaveBeenCalled();
  reachEnd();
  rerender({isFetching: true, isFetchingNextPage: true});
  rerender({currentData: {pages: [page('a', 'b'), page('b', 'c')]}});
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
  expect(result.current.data).toEqual([{id: 'a'}, {id: 'b'}, {id: 'c'}]);
});

test.each([
  ['during a refetch', {isFetching: true}],
  ['with no connection', {error: {code: 'unreachable', message: ''}}],
])('an end that is reached %s is followed up afterwards', (_when, state) => {
  const {rerender, reachEnd, fetchNextPage} = showList(state);
  reachEnd();
  expect(fetchNextPage).not.toHaveBeenCalled();
  rerender({});
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
