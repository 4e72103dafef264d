import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  existsSync,
  mkdtempSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { findProgram } from './programs';

const PREFIX = resolve('.cache/couchdb');
const program = (): string =>
  findProgram('couchdb') ?? join(PREFIX, 'bin/couchdb');

/** Installs CouchDB from conda-forge, unless one is on the PATH. */
export function ensureCouchDb(): void {
  if (existsSync(program())) return;
  const installer = findProgram('micromamba', 'mamba', 'conda');
  if (!installer)
    throw new Error('Put couchdb or micromamba on the PATH to test sync.');
  execFileSync(
    installer,
    [
      'create',
      '-y',
      '-p',
      PREFIX,
      '--override-channels',
      '-c',
      'conda-forge',
      'couchdb',
    ],
    { stdio: 'inherit' }
  );
}

export interface CouchDb {
  origin: string;
  /** Makes a database with one member. */
  createDatabase(name: string, user: string, password: string): Promise<void>;
  stop(): Promise<void>;
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A server on loopback, with a data folder that `stop` throws away. */
export async function startCouchDb(): Promise<CouchDb> {
  ensureCouchDb();
  const folder = mkdtempSync(join(tmpdir(), 'couchdb-'));
  const port = await freePort();
  const secret = randomUUID();
  const [args, ini] = [join(folder, 'vm.args'), join(folder, 'local.ini')];
  writeFileSync(args, '-start_epmd false\n+Bd -noinput\n+S 2\n+sbwt none\n');
  writeFileSync(
    ini,
    `[couchdb]
single_node=true
database_dir=${folder}
view_index_dir=${folder}
[smoosh]
state_dir=${folder}
[chttpd]
port=${port}
bind_address=127.0.0.1
enable_cors=true
[cors]
origins=*
[admins]
admin=${secret}
`
  );
  const defaults = resolve(realpathSync(program()), '../../etc/default.ini');
  const child = spawn(program(), {
    stdio: 'ignore',
    env: {
      ...process.env,
      COUCHDB_ARGS_FILE: args,
      COUCHDB_INI_FILES: `${defaults} ${ini}`,
    },
  });
  const exited = once(child, 'exit');
  const origin = `http://127.0.0.1:${port}`;

  async function asAdmin(
    method: string,
    path: string,
    body?: object
  ): Promise<void> {
    const headers = { Authorization: `Basic ${btoa(`admin:${secret}`)}` };
    const { ok, status } = await fetch(`${origin}/${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    if (!ok) throw new Error(`CouchDB answered ${status} for ${path}`);
  }

  async function stop(): Promise<void> {
    child.kill();
    await exited;
    rmSync(folder, { recursive: true, force: true });
  }

  const deadline = Date.now() + 60_000;
  while (
    await asAdmin('GET', '_users').then(
      () => false,
      () => true
    )
  ) {
    if (Date.now() > deadline || child.exitCode !== null) {
      await stop();
      throw new Error('CouchDB did not start');
    }
    await sleep(200);
  }

  return {
    origin,
    stop,
    async createDatabase(database, name, password) {
      await asAdmin('PUT', `_users/org.couchdb.user:${name}`, {
        name,
        password,
        roles: [],
        type: 'user',
      });
      await asAdmin('PUT', database);
      await asAdmin('PUT', `${database}/_security`, {
        members: { names: [name] },
      });
    },
  };
}
