// Enough of WebDriver to work WebKit's own small browser.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { globSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

export async function until<T>(what: string, attempt: () => Promise<T>): Promise<NonNullable<T>> {
  let cause;
  for (const end = Date.now() + 40_000; Date.now() < end; await pause(100)) {
    const result = await attempt().catch((error) => void (cause = error));
    if (result) return result;
  }
  throw new Error(`Gave up waiting for ${what}`, { cause });
}

async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

// It runs in the page. Covered screens stay there, hidden.
const FIND = `return [...document.querySelectorAll('[aria-label], [role], [dir]')].findLast((each) =>
  new RegExp(arguments[0]).test(each.getAttribute('aria-label') ?? each.textContent) &&
  each.offsetHeight > 0 && getComputedStyle(each).visibility === 'visible') ?? null`;

export async function startWebKit() {
  const port = await freePort();
  const driver = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
  });
  let base = `http://127.0.0.1:${port}`;
  async function send(path: string, body?: object, method = body ? 'POST' : 'GET') {
    const response = await fetch(base + path, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${path}: ${value.error}: ${value.message}`);
    return value;
  }
  async function stop() {
    await send('', undefined, 'DELETE').catch(() => undefined);
    process.kill(-driver.pid!);
  }

  const [binary] = globSync('/usr/lib/*/webkit2gtk-*/MiniBrowser');
  const { sessionId, capabilities } = await until('WebKit', () =>
    send('/session', {
      capabilities: {
        alwaysMatch: { 'webkitgtk:browserOptions': { binary, args: ['--automation'] } },
      },
    }),
  ).catch((error) => stop().then(() => Promise.reject(error)));
  base += `/session/${sessionId}`;

  const run = (script: string, ...args) => send('/execute/sync', { script, args });
  const find = (name: string) => until(name, () => run(FIND, name));
  const act = (name: string, verb: string, body: object) =>
    until(`${verb} on ${name}`, async () => {
      await send(`/element/${Object.values(await find(name))[0]}/${verb}`, body);
      return true;
    });
  return {
    version: capabilities.browserVersion,
    send,
    run,
    find,
    stop,
    tap: (name: string) => act(`^${name}`, 'click', {}),
    type: (label: string, text: string) => act(`^${label}$`, 'value', { text }),
  };
}
