import { spawn } from 'node:child_process';
import { once } from 'node:events';

// Even by mistake, no test reaches beyond loopback.
export const NO_TMDB = {
  TMDB_TOKEN: '',
  TMDB_BASE_URL: 'http://127.0.0.1:9',
  TMDB_IMAGE_URL: 'http://127.0.0.1:9',
};

/** Runs the built `vhs-tracker` command. `ready` gives its address, or fails with what it printed. */
export function runCommand(
  args: string[],
  settings: Record<string, string>,
  nodeArgs: string[] = [],
  program = 'dist/main.js',
) {
  const env = {
    ...process.env,
    ...NO_TMDB,
    DATABASE_URL: '',
    HOST: '',
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '0',
    ...settings,
  };
  const child = spawn(process.execPath, [...nodeArgs, program, ...args], { env });
  let output = '';
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  const ready = new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /is at (\S+)\/app\//.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    void ended.then(() => reject(new Error(output)));
  });
  ready.catch(() => undefined);
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
  return { child, ready, ended, stop, output: () => output };
}
