import {testCardToken} from './testCards';

test.each([
  ['4242 4242 4242 4242', 'test_ok'],
  [' 42424242 42424242 ', 'test_ok'],
  ['4000-0000-0000-0002', 'test_declined'],
  ['4111 1111 1111 1111', null],
  ['4242 4242 4242 4242 4', null],
  ['test_ok', null],
  ['', null],
])('"%s" gives %s', (number, token) => {
  expect(testCardToken(number)).toBe(token);
});
