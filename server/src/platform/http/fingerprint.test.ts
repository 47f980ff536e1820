import {expect, test} from 'vitest';
import {z} from 'zod';
import {fingerprintOf} from './fingerprint';

const rule = z.object({weekday: z.number()});
const before = z.object({name: z.string().trim(), rules: z.array(rule)});
const after = before.extend({
  rules: z.array(rule.extend({mode: z.string().default('any')})),
  audience: z.string().default('anyone'),
});

const under = (schema, body) =>
  fingerprintOf(
    'write',
    {},
    {query: undefined, body: schema.parse(body)},
    {query: {}, body},
  );

test('a release that adds fields with defaults still knows a repeat, and tells another request from it', () => {
  const body = {rules: [{weekday: 1}], name: ' Visit '};
  expect(under(after, body)).toBe(under(before, body));
  expect(under(after, {...body, audience: 'new'})).not.toBe(
    under(before, body),
  );
  expect(under(after, {...body, rules: [{weekday: 2}]})).not.toBe(
    under(before, body),
  );
});
