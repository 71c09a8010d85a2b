// The core job, a Top 10 drag and an offline reload, in Safari's engine.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { canRun } from '../../scripts/installed.js';
import { addCopies, newBarcode, signUp, submitEdition } from '../support/collectors';
import { barcodePicture } from '../support/fakeCamera';
import { runCommand } from '../support/serverProcess';
import { startWebKit, until } from './driver';

if (!canRun('The WebKit test', 'WebKitWebDriver', 'xvfb-run')) process.exit(0);

const folder = mkdtempSync(`${tmpdir()}/vhs-webkit-`);
const server = runCommand(['serve'], { DATA_DIR: folder });
const url = await server.ready;
const browser = await startWebKit().catch((error) =>
  server.stop().then(() => Promise.reject(error)),
);
const { send, run, find, tap, type } = browser;

async function catalogueTapes(collector) {
  const { barcode } = await submitEdition(collector, { barcode: newBarcode() });
  await send('/url', { url: `${url}/app/` });
  await type('E-mail', collector.email);
  await type('Password', collector.password);
  await tap('Sign in$');

  await tap('Scan$');
  // This stands in for the phone's camera.
  await run(
    `const taken = new DataTransfer();
     taken.items.add(new File([new Uint8Array(arguments[0])], 'tape.png'));
     HTMLInputElement.prototype.click = function () {
       Object.assign(this, { files: taken.files }).dispatchEvent(new Event('change'));
     }`,
    [...(await barcodePicture(barcode))],
  );
  await tap('Take a picture$');
  await tap('Box 8$');
  await tap('Label 6$');
  await tap('Save$');
  await find('^Deathstalker.*7\\.0');

  await send('/url', { url: `${url}/app/search` });
  await type('Search by title', 'Step Aerobics');
  await tap('Add “Step Aerobics”');
  await tap('Edition not identified');
  await tap('Box 9$');
  await tap('Save$');
  await find('^Step Aerobics.*9\\.0');
  assert.deepEqual(
    (await collector.all('/shelf')).map((copy) => copy.overall_grade),
    [9, 7],
  );
}

async function dragInTopTen(collector) {
  const ids = (await addCopies(collector, ['Alien', 'Krull', 'Tron'])).map(({ id }) => id);
  await collector.put('/top10', { copy_ids: ids });
  await send('/url', { url: `${url}/app/top-10` });
  const { x, y } = await run(
    'return arguments[0].getBoundingClientRect().toJSON()',
    await find('^1\\. Alien'),
  );
  const moveBy = (down) => ({
    type: 'pointerMove',
    x: Math.round(x - 20),
    y: Math.round(y + 45 + down),
    duration: 50,
  });
  const actions = [
    moveBy(0),
    { type: 'pointerDown', button: 0 },
    ...[10, 30, 60, 100, 150, 190].map(moveBy),
    { type: 'pointerUp', button: 0 },
  ];
  await send('/actions', { actions: [{ type: 'pointer', id: 'mouse', actions }] });
  await find('^3\\. Alien');
  await tap('Save$');
  await until(
    'the new order',
    async () => (await collector.all(`/users/${collector.id}/top10`))[2].copy.id === ids[0],
  );
}

async function reloadWithNoServer() {
  await send('/url', { url: `${url}/app/` });
  await find('^5 tapes');
  await until('the service worker', () => run('return !!navigator.serviceWorker.controller'));
  await server.stop();
  await send('/refresh', {});
  await find('^No connection');
  await find('^Deathstalker.*7\\.0');
}

try {
  const collector = await signUp({ url });
  for (const step of [catalogueTapes, dragInTopTen, reloadWithNoServer]) {
    await step(collector);
    console.log(`WebKit ${browser.version}: ${step.name} passed`);
  }
} catch (error) {
  console.error(await run('return document.body.innerText'));
  throw error;
} finally {
  await Promise.all([browser.stop(), server.stop()]);
  rmSync(folder, { recursive: true });
}
