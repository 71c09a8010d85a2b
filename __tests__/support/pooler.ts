import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../../scripts/postgresCluster';

/** PgBouncer on loopback, in front of that database. It replaces a connection after an idle second. */
export async function startPooler(databaseUrl: string, mode: 'transaction' | 'session') {
  const { hostname, port, username, password } = new URL(databaseUrl);
  const [folder, ownPort] = [mkdtempSync(join(tmpdir(), 'vhs-pooler-')), await freePort()];
  const settings = join(folder, 'pgbouncer.ini');
  const lines = [
    '[databases]',
    `* = host=${hostname} port=${port} user=${username} ${password && `password=${password}`}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${ownPort}`,
    'unix_socket_dir =',
    'auth_type = any',
    `pool_mode = ${mode}`,
    'server_idle_timeout = 1',
  ];
  writeFileSync(settings, lines.join('\n'), { mode: 0o644 });
  chmodSync(folder, 0o755);

  // It refuses to run as root.
  const user = process.getuid?.() === 0 ? ['-u', 'nobody'] : [];
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const child = spawn('pgbouncer', [...user, settings], { env });
  let log = '';
  await new Promise<void>((resolve, reject) => {
    child.on('error', reject).on('close', () => reject(new Error(log)));
    child.stderr.on('data', (chunk) => (log += chunk).includes('process up') && resolve());
  });
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${ownPort}` }).href,
    async stop() {
      child.kill('SIGQUIT');
      await once(child, 'close');
      rmSync(folder, { recursive: true });
    },
  };
}
