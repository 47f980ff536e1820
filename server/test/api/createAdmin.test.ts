import {expect, onTestFinished} from 'vitest';
import {serveOperations} from '../../src/operations/control';
import {runCli} from '../support/cli';
import {Client} from '../support/client';
import {test} from '../support/useWorld';

test('create-admin works beside a running server, and never promotes a user', async ({
  world,
  people,
}) => {
  onTestFinished(await serveOperations(world.ctx));
  const {dataDir, databaseUrl = ''} = world.ctx.config;
  const env = {DATA_DIR: dataDir, DATABASE_URL: databaseUrl};
  const roleOf = async (email, password) =>
    (await new Client(world.url).ok('login', {body: {email, password}})).user
      .role;
  const ana = await people.patient();

  const [generated, taken] = await Promise.all([
    runCli(env, 'create-admin', 'First@Clinic.test'),
    runCli(env, 'create-admin', ana.email),
  ]);
  const [, password] = /shown once: (\S{24})/.exec(generated.output);
  expect(await roleOf('first@clinic.test', password)).toBe('admin');
  expect(taken).toEqual({
    failed: true,
    output: `${ana.email} already has an account\n`,
  });
});
