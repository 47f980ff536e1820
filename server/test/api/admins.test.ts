import fs from 'node:fs/promises';
import path from 'node:path';
import {expect, onTestFinished} from 'vitest';
import {createAdmin, removeAdmin} from '../../src/operations/admins';
import {serveOperations} from '../../src/operations/control';
import {runCli} from '../support/cli';
import {Client} from '../support/client';
import {PASSWORD} from '../support/people';
import {test} from '../support/useWorld';
import {addAdmin} from '../support/world';

/** The command line, beside the running server. */
async function operatorOf(world) {
  onTestFinished(await serveOperations(world.ctx));
  const {dataDir, databaseUrl = ''} = world.ctx.config;
  const env = {DATA_DIR: dataDir, DATABASE_URL: databaseUrl};
  return (...args: string[]) => runCli(env, ...args);
}

const passwordIn = ({output}) => /shown once: (\S{24})/.exec(output)[1];

test('create-admin works beside a running server, and never promotes a user', async ({
  world,
  people,
}) => {
  const run = await operatorOf(world);
  const roleOf = async (email, password) =>
    (await new Client(world.url).ok('login', {body: {email, password}})).user
      .role;
  const ana = await people.patient();

  const [generated, taken] = await Promise.all([
    run('create-admin', 'First@Clinic.test'),
    run('create-admin', ana.email),
  ]);
  const password = passwordIn(generated);
  expect(await roleOf('first@clinic.test', password)).toBe('admin');
  expect(taken).toEqual({
    failed: true,
    output: `${ana.email} already has an account\n`,
  });
});

test('a reset or a removal signs an admin out, keeps the record, and touches no other user', async ({
  world,
  people,
}) => {
  const run = await operatorOf(world);
  const [ada, bob, ana] = [
    await people.admin(),
    await addAdmin(world.ctx, world.url),
    await people.patient(),
  ];
  await people.specialist();
  const signIn = async ({email}, password) =>
    (await new Client(world.url).call('login', {body: {email, password}}))
      .status;

  const [removed, reset] = await Promise.all([
    run('remove-admin', ada.email.toUpperCase()),
    run('reset-admin', bob.email),
  ]);
  expect(removed.failed).toBe(false);
  await expect(removeAdmin(world.ctx, ana.email)).rejects.toThrow(
    `${ana.email} is not an admin`,
  );
  for (const admin of [ada, bob]) {
    const {refreshToken} = admin.session;
    expect(
      (await new Client(world.url).call('refresh', {body: {refreshToken}}))
        .status,
    ).toBe(401);
    expect(await signIn(admin, PASSWORD)).toBe(401);
  }
  expect(await signIn(ana, PASSWORD)).toBe(200);

  bob.session = await bob.ok('login', {
    body: {email: bob.email, password: passwordIn(reset)},
  });
  const {items} = await bob.ok('listAdminActions');
  expect(items[0].adminEmail).toContain(`${ada.email} (removed 20`);
  await createAdmin(world.ctx, {email: ada.email, password: PASSWORD});
  expect(await signIn(ada, PASSWORD)).toBe(200);
});

test.skipIf(process.env.TEST_DATABASE === 'postgres')(
  'a command says when DATA_DIR is too long to reach the server',
  async ({world}) => {
    const {dataDir} = world.ctx.config;
    const DATA_DIR = path.join(dataDir, 'long'.repeat(25));
    await fs.symlink(dataDir, DATA_DIR);
    onTestFinished(() => fs.unlink(DATA_DIR));
    expect(await runCli({DATA_DIR}, 'create-admin', 'ada@clinic.test')).toEqual(
      {
        failed: true,
        output: expect.stringContaining('DATA_DIR is too long a path'),
      },
    );
  },
);
