import {expect, test} from 'vitest';
import {readConfig} from '../platform/config';
import {isListed, isPublicAddress} from './hostGuard';

test('only addresses on the public internet are public', () => {
  const inside =
    `127.0.0.1 127.9.9.9 0.0.0.0 10.1.2.3 172.16.0.1 172.31.255.255 192.168.1.1
    169.254.169.254 100.64.0.1 198.18.0.1 192.0.0.8 224.0.0.1 255.255.255.255
    :: ::1 fe80::1 fd00::1 ff02::1 ::ffff:127.0.0.1 ::ffff:a00:1 ::7f00:1
    64:ff9b::a00:1 2002:a00:1:: 2001::1 2001:db8::1`.split(/\s+/);
  const outside = [
    '1.1.1.1',
    '172.32.0.1',
    '100.128.0.1',
    '::ffff:1.1.1.1',
    '2606:4700::1',
  ];
  expect([...inside, ...outside].filter(isPublicAddress)).toEqual(outside);
});

test('CALENDAR_HOSTS lists whole hosts, with or without a port', () => {
  const read = (list: string) =>
    readConfig('production', {CALENDAR_HOSTS: list}, 'dist').calendarHosts;
  const hosts = read('Cloud.Clinic.example, box:443,[::1]:8080');
  const listed = [
    'http://cloud.clinic.example:81/',
    'https://box/',
    'http://[::1]:8080/',
  ];
  const others = [
    'https://cloud.clinic.example.org/',
    'https://a.cloud.clinic.example/',
    'https://cloud.clinic.example@other.example/',
    'http://box/',
    'http://[::1]/',
  ];
  expect(
    [...listed, ...others].filter(url => isListed(new URL(url), hosts)),
  ).toEqual(listed);
  for (const list of ['https://box', '*.clinic.example', 'box:99999'])
    expect(() => read(list)).toThrow('CALENDAR_HOSTS');
});
