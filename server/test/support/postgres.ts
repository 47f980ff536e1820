import {execFile, execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import {promisify} from 'node:util';
import pg from 'pg';
import {temporaryDir} from './folders';

export async function freePort(): Promise<number> {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await new Promise(resolve => probe.once('listening', resolve));
  const {port} = probe.address() as net.AddressInfo;
  await new Promise(resolve => probe.close(resolve));
  return port;
}

/** Debian keeps the server's programs off the PATH. */
export function findPostgres(): string | undefined {
  const debian = '/usr/lib/postgresql';
  const versions = fs.existsSync(debian)
    ? fs.readdirSync(debian).sort().reverse()
    : [];
  return [
    process.env.POSTGRES_BIN,
    ...versions.map(version => path.join(debian, version, 'bin')),
    ...process.env.PATH.split(path.delimiter),
  ].find(dir => dir && fs.existsSync(path.join(dir, 'initdb')));
}

/** initdb refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  return {uid: id('-u'), gid: id('-g')};
}

/** A real PostgreSQL on loopback, in a temporary folder. */
export async function startPostgres(settings: Record<string, string> = {}) {
  const bin = findPostgres();
  if (!bin)
    throw new Error('Install PostgreSQL 15 or later, or set POSTGRES_BIN');
  const dir = await temporaryDir();
  const user = owner();
  if (user) fs.chownSync(dir, user.uid, user.gid);
  const data = path.join(dir, 'data');
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(path.join(bin, program), ['-D', data, ...args], {
      ...user,
      cwd: dir,
    });
  const port = await freePort();
  const password = randomUUID();
  fs.writeFileSync(path.join(dir, 'password'), password);
  await run(
    'initdb',
    '-U',
    'physio',
    '-A',
    'md5',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  const conf = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  };
  fs.appendFileSync(
    path.join(data, 'postgresql.conf'),
    Object.entries(conf)
      .map(([name, value]) => `${name} = '${value}'\n`)
      .join(''),
  );
  const logFile = path.join(dir, 'log');
  const start = () => run('pg_ctl', '-w', '-l', logFile, 'start');
  const halt = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');
  await start();
  return {
    url: `postgres://physio:${password}@127.0.0.1:${port}/postgres`,
    start,
    halt,
    async remove() {
      if (fs.existsSync(path.join(data, 'postmaster.pid'))) await halt();
      fs.rmSync(dir, {recursive: true, force: true});
    },
  };
}

export async function queryAt(url: string, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** The address of a new, empty database on that server. */
export async function createDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryAt(serverUrl, `create database ${name}`);
  return serverUrl.replace(/\/postgres$/, `/${name}`);
}
