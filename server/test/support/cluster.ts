import {fork, type ChildProcess} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs/promises';
import {inject, onTestFinished} from 'vitest';
import {newDataDir} from './folders';
import {People, Person} from './people';
import {freePort} from './postgres';
import {START} from './world';

export class ServerProcess {
  url: string;
  exited: Promise<unknown>;
  private child: ChildProcess;

  constructor(private readonly env: object) {}

  async start(now: number) {
    this.child = fork(inject('childServer'), {
      execArgv: [],
      env: {...process.env, ...this.env, CLOCK: new Date(now).toISOString()},
    });
    // Each question that is still open has a listener.
    this.child.setMaxListeners(0);
    this.exited = once(this.child, 'exit');
    this.url = await this.answer('ready');
  }

  private answer(id: string) {
    const {child, exited} = this;
    return new Promise<never>((resolve, reject) => {
      const hear = message => {
        if (message.id !== id) return;
        child.off('message', hear);
        resolve(message.result);
      };
      child.on('message', hear);
      void exited.then(() => reject(new Error('The server process ended')));
    });
  }

  ask(command: string, argument?: unknown) {
    const id = randomUUID();
    this.child.send({id, command, argument});
    return this.answer(id);
  }

  async kill() {
    this.child.kill('SIGKILL');
    await this.exited;
  }
}

/** Server processes on one database and one clock, ended with the test. */
export class Cluster {
  now = Date.parse(START);
  people: People;

  private constructor(
    readonly servers: ServerProcess[],
    readonly env: Record<string, string>,
  ) {}

  /** Two processes on PostgreSQL, or the one that the embedded database allows. */
  static async start(
    settings: Record<string, string>,
    size = settings.DATABASE_URL ? 2 : 1,
  ) {
    const env = {
      RATE_LIMIT: 'off',
      LOG_LEVEL: 'error',
      DATA_DIR: await newDataDir(settings),
      ...settings,
    };
    const servers = [];
    while (servers.length < size)
      servers.push(new ServerProcess({...env, PORT: String(await freePort())}));
    const cluster = new Cluster(servers, env);
    onTestFinished(async () => {
      await Promise.all(servers.map(server => server.kill()));
      await fs.rm(env.DATA_DIR, {recursive: true, force: true});
    });
    await Promise.all(servers.map(server => server.start(cluster.now)));
    cluster.people = new People(
      servers[0].url,
      async () => {
        const admin = new Person(servers[0].url);
        admin.email = await servers[0].ask('addAdmin');
        admin.session = await admin.signIn();
        return admin;
      },
      text => cluster.query(text),
    );
    return cluster;
  }

  get urls() {
    return this.servers.map(server => server.url);
  }

  query(text: string): Promise<Record<string, never>[]> {
    return this.servers[0].ask('query', text);
  }

  async advance(ms: number) {
    this.now += ms;
    await Promise.all(
      this.servers.map(server => server.ask('setClock', this.now)),
    );
  }

  async runDueWork() {
    await Promise.all(this.servers.map(server => server.ask('runDueWork')));
  }
}
