import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';

const debianFolders = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort().reverse() : [];

/** The folder with PostgreSQL's server programs, if this machine has them. */
export const programs = [
  ...(process.env.POSTGRES_BIN ? [process.env.POSTGRES_BIN] : []),
  ...debianFolders.map((version) => join(DEBIAN_HOME, version, 'bin')),
  ...process.env.PATH.split(delimiter),
].find((folder) => existsSync(join(folder, 'initdb')));

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/**
 * Starts a throw-away PostgreSQL server on loopback, from the programs on this machine.
 * It is plain JavaScript because CI runs it before any package is installed.
 */
export async function startCluster(settings = []) {
  if (!programs) throw new Error('This needs PostgreSQL’s server programs. Install them first.');
  const folder = mkdtempSync(join(tmpdir(), 'vhs-postgres-'));

  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(join(programs, program), args, { ...user, cwd: folder, stdio: 'pipe' });

  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${folder}`,
  ];
  const flags = [...options, ...settings].map((setting) => `-c ${setting}`).join(' ');
  const control = (...args) => run('pg_ctl', '-D', 'data', '-l', 'log', '-w', '-o', flags, ...args);

  run('initdb', '-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  control('start');
  const owner = ['create role owner login createdb createrole', 'create database vhs owner owner'];
  for (const sql of owner) run('psql', '-h', folder, '-p', `${port}`, '-U', 'postgres', '-c', sql);

  return {
    // As on a hosted service, the owner is not a superuser.
    url: `postgres://owner@127.0.0.1:${port}/vhs`,
    restart: (mode) => void control('restart', '-m', mode),
    remove() {
      control('stop', '-m', 'immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
