import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

interface Check {
  name: string;
  args: string[];
  env?: NodeJS.ProcessEnv;
}

const { TEST_DATABASE_URL, ...embedded } = process.env;
const check = (name: string, ...args: string[]): Check => ({ name, args: [name, '--', ...args] });

// Longest first, so that the lanes end together.
const checks: Check[] = [
  check('test:acceptance'),
  check('test:node'),
  check('check:phone'),
  check('test:screens'),
  check('test:faults', '--short'),
  check('test:upgrade'),
  check('test:commands'),
  check('test:webkit'),
  ...(TEST_DATABASE_URL
    ? [{ ...check('test:node'), name: 'test:node on PostgreSQL', env: process.env }]
    : []),
  check('check:types'),
  check('check:lint'),
  check('check:format'),
];

const failed: string[] = [];

async function run({ name, args, env = embedded }: Check): Promise<void> {
  const started = Date.now();
  const child = spawn('npm', ['run', '--silent', ...args], {
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const [status] = await once(child, 'close');
  if (status !== 0) failed.push(name);
  const seconds = Math.round((Date.now() - started) / 1000);
  console.log(`\n=== ${name}: ${status === 0 ? 'passed' : 'FAILED'} in ${seconds} s\n${output}`);
}

const queue = checks.values();
const lanes = Array.from({ length: Math.min(2, availableParallelism()) }, async () => {
  for (const next of queue) await run(next);
});
await Promise.all(lanes);

if (failed.length > 0) console.log(`Failed: ${failed.join(', ')}`);
console.log(`checks: ${checks.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
