import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {Client} from '../support/client';
import {limitRates, mailbox} from '../support/mailbox';
import {PASSWORD} from '../support/people';
import {refusal, test as base} from '../support/useWorld';

const test = base.extend({
  stranger: ({world}, provide) => provide(new Client(world.url)),
  ana: ({people}, provide) => people.patient().then(provide),
});

const ANA = {
  email: ' Ana.Silva@Example.TEST ',
  password: PASSWORD,
  role: 'patient',
  displayName: ' Ana  Silva ',
};
const SIGNED_OUT = refusal(401, 'unauthenticated');

test('an address is one account, whatever its case or outer spaces', async ({
  world,
  stranger,
}) => {
  const {user} = await stranger.ok('register', {body: ANA});
  expect(user).toMatchObject({
    email: 'ana.silva@example.test',
    displayName: 'Ana Silva',
    onboarded: false,
  });
  const email = 'ANA.silva@example.test';
  expect(
    await stranger.call('register', {body: {...ANA, email}}),
  ).toMatchObject(refusal(409, 'email_taken'));
  expect(
    (await stranger.ok('login', {body: {email, password: PASSWORD}})).user.id,
  ).toBe(user.id);
  expect(
    (await world.query('select password_hash from users'))[0].passwordHash,
  ).toMatch(/^\$argon2id\$/);
});

test.for([
  ['asha@उदाहरण.test', 'asha@xn--p1b6ci4b4b3a.test', 'asha@उदाहरण.test'],
  ['Jo@XN--BCHEREI-N2A.test', 'jo@bu\u0308cherei.test', 'jo@bücherei.test'],
  ['li＠例え。ｔｅｓｔ', 'li@xn--r8jz45g.test', 'li@例え.test'],
  [
    'ali@نامه\u200Cای.test',
    'ali@xn--mgba3gch31f060k.test',
    'ali@نامه\u200Cای.test',
  ],
])(
  '%s and %s are one account, which gets its mail',
  async ([first, second, email], {world, stranger}) => {
    const mail = await mailbox(world);
    const {user} = await stranger.ok('register', {
      body: {...ANA, email: first},
    });
    expect(user.email).toBe(email);
    expect(
      await stranger.call('register', {body: {...ANA, email: second}}),
    ).toMatchObject(refusal(409, 'email_taken'));
    expect((await mail.login(second, PASSWORD)).body.user.id).toBe(user.id);
    expect((await mail.signIn(second)).id).toBe(user.id);
    expect(await mail.mailsTo(email)).toHaveLength(2);
  },
);

test('a wrong password and an unknown address get the same answer', async ({
  stranger,
  ana,
}) => {
  const [known, unknown] = await Promise.all(
    [ana.email, 'nobody@example.test'].map(email =>
      stranger.call('login', {body: {email, password: 'wrong'}}),
    ),
  );
  expect(known).toMatchObject(refusal(401, 'wrong_credentials'));
  expect(unknown.body).toEqual(known.body);
});

test.for([
  {role: 'admin'},
  {email: 'ana@'},
  {email: 'ana@example'},
  {email: 'ana@example.test.'},
  {email: 'ana@example..test'},
  {email: 'ana@example.test\nBcc: eve@example.test'},
  {password: 'short'},
  {displayName: '  '},
])('registering with %j is refused', async (fault, {stranger}) => {
  const {body} = await stranger.call('register', {body: {...ANA, ...fault}});
  expect(Object.keys(body.fields)).toEqual(Object.keys(fault));
});

test('users cannot change their own role', async ({ana}) => {
  expect(
    await ana.ok('updateMe', {body: {role: 'admin', city: 'York'}}),
  ).toMatchObject({role: 'patient', city: 'York', onboarded: true});
  expect(
    (await ana.call('updateMe', {body: {birthYear: 2028}})).body.fields,
  ).toHaveProperty('birthYear');
});

test('an access token ends after 15 minutes, and an altered one never works', async ({
  world,
  ana,
}) => {
  const {accessToken} = ana.session;
  const [header, payload, signature] = accessToken.split('.');
  const claims = {
    ...JSON.parse(Buffer.from(payload, 'base64url').toString()),
    role: 'admin',
  };
  ana.session.accessToken = [
    header,
    Buffer.from(JSON.stringify(claims)).toString('base64url'),
    signature,
  ].join('.');
  expect(await ana.send('getMe')).toMatchObject(SIGNED_OUT);
  ana.session.accessToken = accessToken;
  world.clock.advance(15 * 60_000 - 1);
  expect((await ana.send('getMe')).status).toBe(200);
  world.clock.advance(1);
  expect(await ana.send('getMe')).toMatchObject(SIGNED_OUT);
});

test('a spent refresh token repeats for its own client, and ends the session for any other', async ({
  stranger,
  ana,
}) => {
  const body = {refreshToken: ana.session.refreshToken, clientId: randomUUID()};
  const renewed = await stranger.ok('refresh', {body});
  expect(renewed.refreshToken).not.toBe(body.refreshToken);
  expect((await stranger.ok('refresh', {body})).refreshToken).toBe(
    renewed.refreshToken,
  );
  expect(
    await stranger.call('refresh', {body: {refreshToken: body.refreshToken}}),
  ).toMatchObject(SIGNED_OUT);
  expect(
    await stranger.call('refresh', {
      body: {refreshToken: renewed.refreshToken},
    }),
  ).toMatchObject(SIGNED_OUT);
  expect(await ana.send('getMe')).toMatchObject(SIGNED_OUT);
});

test('signing out ends that session at once, and no other', async ({
  stranger,
  ana,
}) => {
  const other = await ana.signIn();
  await stranger.ok('logout', {body: {refreshToken: ana.session.refreshToken}});
  expect(await ana.call('getMe')).toMatchObject(SIGNED_OUT);
  ana.session = other;
  expect((await ana.call('getMe')).status).toBe(200);
});

test('guessing passwords is cut short for 15 minutes', async ({
  world,
  stranger,
  ana,
}) => {
  limitRates(world);
  const signIn = password =>
    stranger.call('login', {body: {email: ana.email, password}});
  for (let count = 0; count < 10; count++)
    expect((await signIn('wrong')).status).toBe(401);
  const refused = await signIn(PASSWORD);
  expect(refused).toMatchObject(refusal(429, 'rate_limited'));
  expect(refused.headers.get('retry-after')).toBe('900');
  world.clock.advance(15 * 60_000);
  expect((await signIn(PASSWORD)).status).toBe(200);
});

test.for([
  ['{"email":', 'application/json', 400, 'invalid_input'],
  ['null', 'application/json', 400, 'invalid_input'],
  ['<a/>', 'application/xml', 415, 'unsupported_media'],
  [`"${'x'.repeat(70_000)}"`, 'application/json', 413, 'too_large'],
] as const)(
  'a malformed body gets a clear error (%#)',
  async ([body, type, status, code], {world}) => {
    const reply = await fetch(`${world.url}/auth/login`, {
      method: 'POST',
      body,
      headers: {'content-type': type},
    });
    expect({status: reply.status, body: await reply.json()}).toMatchObject(
      refusal(status, code),
    );
  },
);

test('odd parts of a request are ignored or understood', async ({ana}) => {
  expect(
    (
      await ana.call('updateMe', {
        query: {clientId: 'abc'},
        body: {city: 'York'},
      })
    ).status,
  ).toBe(200);
  const cursor = Buffer.from(
    JSON.stringify(['2027-01-01T00:00:00+23:00', ana.id]),
  ).toString('base64url');
  expect((await ana.call('listAppointments', {query: {cursor}})).status).toBe(
    200,
  );
});
