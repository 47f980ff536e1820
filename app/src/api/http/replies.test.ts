import {readReply, serverReachable} from './replies';

const refusal = (code: string) => JSON.stringify({code, message: 'No'});

it.each([
  [409, refusal('slot_taken'), 'slot_taken'],
  [409, refusal('from_a_newer_server'), 'from_a_newer_server'],
  [503, refusal('payment_unsettled'), 'payment_unsettled'],
  [413, '<h1>Too large</h1>', 'too_large'],
  [503, refusal('unavailable'), 'unreachable'],
  [502, '<h1>Bad gateway</h1>', 'unreachable'],
  [401, '<h1>Proxy sign-in</h1>', 'unreachable'],
  [200, '<h1>Hotel Wi-Fi</h1>', 'unreachable'],
])('reads %d %s as %s', (status, body, code) => {
  expect(readReply(status, body, true).error?.code).toBe(code);
  expect(serverReachable.get()).toBe(code !== 'unreachable');
});

it('passes on JSON and files', () => {
  expect(readReply(201, '{"id":"a"}', true)).toEqual({data: {id: 'a'}});
  expect(readReply(200, 'BEGIN', false)).toEqual({data: 'BEGIN'});
});
