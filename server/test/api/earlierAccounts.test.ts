import {tokenInLink} from '@physio/contract';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {hashPassword} from '../../src/accounts/passwords';
import {readConfig} from '../../src/platform/config';
import {migrate} from '../../src/platform/database/migrate';
import {openDatabase} from '../../src/platform/database/open';
import {newDataDir} from '../support/folders';
import {mailbox} from '../support/mailbox';
import {PASSWORD} from '../support/people';
import {databaseEnv} from '../support/useWorld';
import {START, World} from '../support/world';

const SET_ASIDE = '00000000-0000-4000-8000-000000000001';
const TWINS = ['jo@bücherei.test', 'jo@xn--bcherei-n2a.test'];

test('the accounts that release 0.1.0 set aside, or kept in punycode, all open', async () => {
  const database = await databaseEnv();
  const env = {...database, DATA_DIR: await newDataDir(database)};
  const {db, close} = await openDatabase(readConfig('demo', env, 'dist'));
  await migrate(db, '006-notifications');
  const hash = await hashPassword(PASSWORD);
  for (const email of [...TWINS, 'li@xn--bcherei-n2a.test'])
    await sql`
      insert into users (role, email, password_hash, display_name, created_at)
      values ('patient', ${email}, ${hash}, 'Jo', ${START})`.execute(db);
  await sql
    .raw(
      `insert into users (id, role, email, display_name, created_at)
      values ('${SET_ASIDE}', 'specialist', '${SET_ASIDE}', 'Maya Okafor', '${START}');
      insert into specialist_profiles (user_id, specialty, bio, modes, time_zone, status, subscription)
      values ('${SET_ASIDE}', 'osteopath', '', '{online}', 'UTC', 'verified', 'active')`,
    )
    .execute(db);
  await close();
  const world = await World.start({env});
  onTestFinished(() => world.stop());
  const mail = await mailbox(world);

  for (const email of TWINS)
    expect((await mail.login(email, PASSWORD)).body.user).toMatchObject({
      email,
      needsCode: true,
    });
  const body = {email: 'li@bücherei.test', password: PASSWORD};
  expect((await mail.visitor.call('login', {body})).status).toBe(200);
  const twin = {...body, role: 'patient', displayName: 'Li'};
  expect((await mail.visitor.call('register', {body: twin})).status).toBe(409);

  const admin = await world.people.admin();
  expect((await admin.ok('listAccounts')).items).toMatchObject([
    {id: SET_ASIDE, email: null},
  ]);
  const {url} = await admin.ok('issueSignInLink', {params: {id: SET_ASIDE}});
  const maya = await mail.enter(tokenInLink(url));
  expect(maya.session.password).toBe('needed');
  expect((await maya.ok('getMyProfile')).status).toBe('pending');
  await maya.ok('changeEmail', {body: {email: 'maya@example.test'}});
  const code = await mail.codeFor('maya@example.test');
  expect((await maya.ok('confirmEmail', {body: {code}})).emailConfirmed).toBe(
    true,
  );
});
