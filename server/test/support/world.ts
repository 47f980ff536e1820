import fs from 'node:fs/promises';
import {sql} from 'kysely';
import {hashPassword} from '../../src/accounts/passwords';
import {createSessions} from '../../src/accounts/sessions';
import {buildApp, type App} from '../../src/app';
import {jobsFor} from '../../src/jobs';
import {readConfig} from '../../src/platform/config';
import {drain} from '../../src/platform/dueWork';
import {storeBuiltInExercises} from '../../src/workouts/exercises';
import {newDataDir} from './folders';
import {PASSWORD, People, Person} from './people';

/** A Wednesday. London is on UTC until 28 March. */
export const START = '2027-01-06T09:00:00.000Z';

export class TestClock {
  private setTo = Date.parse(START);
  private setAt = performance.now();

  constructor(private readonly ticks = false) {}

  now() {
    const elapsed = this.ticks ? performance.now() - this.setAt : 0;
    return new Date(this.setTo + elapsed);
  }

  set(time: string | number) {
    this.setTo = new Date(time).getTime();
    this.setAt = performance.now();
  }

  advance(ms: number) {
    this.set(this.now().getTime() + ms);
  }
}

const passwordHash = hashPassword(PASSWORD);

/** Nearly every test needs one, so it is stored directly, with one hash for all. */
export async function addAdmin(ctx, url: string) {
  const admin = new Person(url);
  const {id} = await ctx.db
    .insertInto('users')
    .values({
      role: 'admin',
      email: admin.email,
      displayName: 'Admin',
      passwordHash: await passwordHash,
      createdAt: ctx.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  admin.session = await (await createSessions(ctx)).start(id);
  return admin;
}

/** The real server and database in this process, with due work run by hand. */
export class World {
  people!: People;
  private readonly gateway;

  private constructor(
    readonly app: App,
    readonly url: string,
    readonly clock: TestClock,
  ) {
    this.gateway = app.ctx.gateway;
    this.forgetPeople();
  }

  static async start({env = {}, mode = 'demo', clock = new TestClock()} = {}) {
    const settings = {
      RATE_LIMIT: 'off',
      LOG_LEVEL: 'error',
      ...env,
    } as NodeJS.ProcessEnv;
    settings.DATA_DIR ??= await newDataDir(settings);
    const config = readConfig(mode as 'demo', settings, 'dist');
    const app = await buildApp(config, clock);
    const url = await app.http.listen({host: '127.0.0.1', port: 0});
    return new World(app, url, clock);
  }

  get ctx() {
    return this.app.ctx;
  }

  private forgetPeople() {
    this.people = new People(
      this.url,
      () => addAdmin(this.ctx, this.url),
      text => this.query(text),
    );
  }

  async query(text: string) {
    return (await sql.raw<Record<string, unknown>>(text).execute(this.ctx.db))
      .rows;
  }

  async runDueWork() {
    for (const job of jobsFor(this.ctx.config)) await drain(this.ctx, job);
  }

  /** Back to an empty database at the starting time. */
  async reset() {
    this.ctx.live.local.disconnectSockets(true);
    const tables = await this.query(`
      select tablename from pg_tables where schemaname = 'public'
        and tablename <> 'settings' and tablename not like 'kysely%'`);
    await this.ctx.db.transaction().execute(trx =>
      sql
        .raw(
          `set local session_replication_role = replica;
        ${tables.map(({tablename}) => `delete from ${tablename};`).join('')}`,
        )
        .execute(trx),
    );
    await storeBuiltInExercises(this.ctx.db);
    this.clock.set(START);
    this.ctx.gateway = this.gateway;
    this.forgetPeople();
  }

  async stop({keepData = false} = {}) {
    this.app.http.server.closeAllConnections();
    await this.app.http.close();
    if (!keepData)
      await fs.rm(this.ctx.config.dataDir, {recursive: true, force: true});
  }
}
