import {expect, test} from 'vitest';
import {adminCredentials} from './admins';

test('a piped password loses its line ending and nothing else', () => {
  expect(adminCredentials('Ada@Clinic.test', ' a pass phrase \r\n')).toEqual({
    email: 'ada@clinic.test',
    password: ' a pass phrase ',
  });
});

test('an empty pipe or a bad address is refused by name', () => {
  expect(() => adminCredentials('ada@clinic.test', '')).toThrow(
    'password: Use at least 8 characters',
  );
  expect(() => adminCredentials('ada')).toThrow('email: Enter an e-mail');
});
