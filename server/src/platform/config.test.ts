import {expect, test} from 'vitest';
import {readConfig} from './config';

test.for([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://localhost/physio'],
  ['PUBLIC_URL', 'clinic.example'],
  ['SMTP_URL', 'smtp://127.0.0.1'],
  ['TRUSTED_PROXIES', '127.0.0.1, proxy'],
  ['ICE_SERVERS', 'stun:stun.clinic.example'],
  ['RATE_LIMIT', 'no'],
  ['CONTACT', 'Reception\n0113 496 0123'],
])('a bad %s stops the start, by name', ([name, value]) => {
  expect(() => readConfig('production', {[name]: value}, 'dist')).toThrow(name);
});

test('the demo stays on loopback, whatever HOST says', () => {
  expect(readConfig('demo', {HOST: '0.0.0.0'}, 'dist').host).toBe('127.0.0.1');
});
