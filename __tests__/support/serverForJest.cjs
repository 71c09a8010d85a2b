const { spawn } = require('node:child_process');
const { once } = require('node:events');

// The real server, in a process of its own, since PGlite does not run inside Jest.
// It ends when Jest does, which closes its input.
const SERVE = `
  const server = await (await import('./__tests__/support/server.ts')).startTestServer();
  await (await import('./server/commands/demoSeed.ts')).seedDemo(server.url, server.operator);
  console.log(server.url);
  process.stdin.resume().on('end', () => process.exit());`;

module.exports = async function startServer() {
  const child = spawn(process.execPath, ['--import=tsx', '--input-type=module', '--eval', SERVE]);
  process.env.TEST_SERVER_URL = String(await once(child.stdout, 'data')).trim();
  for (const handle of [child, child.stdin, child.stdout, child.stderr]) handle.unref();
};
