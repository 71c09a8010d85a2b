import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import { button, field, fill, openAs, see, shown, tap, tapes, test } from '../support/browser';
import { addCopies, newBarcode, signUp, submitEdition } from '../support/collectors';
import { barcodePicture } from '../support/fakeCamera';
import { startFrontProxy } from '../support/frontProxy';
import { inLargePhotograph } from '../support/photograph';
import { startTestServer } from '../support/server';

for (const [colorScheme, ground, ring] of [
  ['dark', 'rgb(14, 13, 16)', 'rgb(255, 176, 32)'],
  ['light', 'rgb(250, 246, 238)', 'rgb(135, 80, 0)'],
] as const) {
  test(`the built page has a ${colorScheme} ground and a focus ring`, async ({ page, server }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto(`${server.url}/app/`);
    await field(page, 'E-mail').press('Tab');
    await expect(page.locator('body')).toHaveCSS('background-color', ground);
    await expect(page.locator(':focus')).toHaveCSS('outline', `${ring} solid 2px`);
  });
}

test('Save, a sheet’s footer and the field stay above a keyboard that covers the page', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const [{ movie }] = await addCopies(collector, ['Krull']);
  const raiseKeyboard = () =>
    page.evaluate(() => {
      Object.defineProperties(visualViewport, { height: { value: 480 }, offsetTop: { value: 40 } });
      visualViewport!.dispatchEvent(new Event('resize'));
    });
  async function expectInSight(...controls) {
    for (const control of controls) {
      const { y, height } = await control.boundingBox();
      expect([y >= 40, y + height <= 520]).toEqual([true, true]);
    }
  }
  await open(collector, `movies/${movie.id}/add-copy`);
  await field(page, 'Notes').focus();
  await raiseKeyboard();
  await expectInSight(button(page, 'Save'), button(page, 'Back'), field(page, 'Notes'));

  await open(collector, 'imports');
  await tap(page, 'Paste a list');
  await raiseKeyboard();
  await expectInSight(button(page, 'Preview'), button(page, 'Close'));
});

test('the file input is in the page until it answers', async ({ page, server, open }) => {
  await open(await signUp(server), 'imports');
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await choosing;
  await page.locator('input[type=file]').dispatchEvent('cancel');
  await expect(page.locator('input[type=file]')).toHaveCount(0);
  await expect(button(page, 'Choose a file')).toBeEnabled();
});

test('storage is asked to last, and an iPhone is told once of the home screen', async ({
  page,
  server,
  open,
}) => {
  await page.addInitScript(() => {
    Object.defineProperties(navigator, {
      standalone: { value: false },
      maxTouchPoints: { value: 5 },
    });
    navigator.storage.persist = async () => (window.wasAsked = true);
  });
  await open(await signUp(server));
  await see(page, 'Add to Home Screen');
  await tap(page, 'Got it');
  await page.reload();
  await page.waitForFunction(() => window.wasAsked);
  await see(page, 'Your shelf is empty');
  await expect(shown(page, 'Add to Home Screen')).toBeHidden();
});

test.describe('at another address', () => {
  test.use({ serviceWorkers: 'allow', isWatched: false });

  test('a new build says so, a reload takes it, and another tab keeps its form', async ({
    page,
    context,
    server,
  }) => {
    let isUpgraded = false;
    const proxy = await startFrontProxy(server.url, ({ url }, reply) => {
      const upgraded = (file, type, from, to) =>
        reply
          .setHeader('content-type', type)
          .end(readFileSync(`dist/web/${file}`, 'utf8').replace(from, to));
      if (isUpgraded && url === '/app/service-worker.js')
        return upgraded('service-worker.js', 'text/javascript', '"name":"', '"name":"next');
      return (
        isUpgraded &&
        url === '/app/' &&
        upgraded('index.html', 'text/html', '<body', '<body id="next"')
      );
    });
    const collector = await signUp(server);
    const [{ movie }] = await addCopies(collector, ['Krull']);
    await openAs(page, proxy.url, collector);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const other = await context.newPage();
    await other.goto(`${proxy.url}/app/movies/${movie.id}/add-copy`);
    await fill(other, { Notes: 'Half a thought' });
    await expect(shown(page, 'A new version')).toBeHidden();

    isUpgraded = true;
    await page.evaluate(() => dispatchEvent(new Event('visibilitychange')));
    await see(page, 'A new version of the app is ready.');
    await tap(page, 'Reload');
    await expect(page.locator('body#next')).toBeVisible();
    await expect(tapes(page)).toHaveCount(1);
    await expect(shown(page, 'A new version')).toBeHidden();

    await field(other, 'Notes').click();
    const asking = other.waitForEvent('dialog');
    void other.evaluate(() => location.reload());
    await (await asking).dismiss();
    await expect(field(other, 'Notes')).toHaveValue('Half a thought');
    proxy.close();
  });

  for (const status of [302, 401]) {
    test(`a proxy that answers ${status} once its cookie has expired can be signed in to`, async ({
      page,
      context,
      server,
    }) => {
      const refused: string[] = [];
      const proxy = await startFrontProxy(server.url, ({ url, headers }, reply) => {
        if (url === '/gate')
          return reply.writeHead(302, { 'set-cookie': 'pass=1', location: '/' }).end();
        if (headers.cookie === 'pass=1') return false;
        refused.push(url!);
        const location = url!.startsWith('/?') ? '/gate' : 'http://127.0.0.1:9/';
        return reply
          .writeHead(status, { location, 'content-type': 'text/html' })
          .end('<meta http-equiv=refresh content="0;/gate">');
      });
      const collector = await signUp(server);
      await addCopies(collector, ['Krull']);
      await context.addCookies([{ name: 'pass', value: '1', url: proxy.url }]);
      await openAs(page, proxy.url, collector);
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      const manifest = await (await context.newCDPSession(page)).send('Page.getAppManifest');
      expect([manifest.data, refused]).toEqual([expect.stringContaining('standalone'), []]);

      await context.clearCookies();
      await addCopies(collector, ['Alien']);
      await page.evaluate(() => dispatchEvent(new Event('focus')));
      await see(page, 'a sign-in page is in the way');
      const opening = context.waitForEvent('page');
      await tap(page, 'Open the sign-in page');
      await expect(tapes(await opening)).toHaveCount(2);
      await page.evaluate(() => dispatchEvent(new Event('focus')));
      await expect(tapes(page)).toHaveCount(2);

      await context.clearCookies();
      await addCopies(collector, ['Tron']);
      await page.reload();
      await expect(tapes(page)).toHaveCount(3);
      proxy.close();
    });
  }

  test('over plain HTTP a picture is read on the device, upright or sideways, with each of its codes', async ({
    page,
    server,
  }) => {
    const collector = await signUp(server);
    const { barcode } = await submitEdition(collector, { barcode: newBarcode() });
    const other = newBarcode();
    const [first, second] = await Promise.all(
      [barcode, other].map(async (code) => PNG.sync.read(await barcodePicture(code))),
    );
    const both = new PNG({ width: first.width, height: 2 * first.height });
    both.data = Buffer.concat([first.data, second.data]);
    async function take(picture) {
      const choosing = page.waitForEvent('filechooser');
      await tap(page, 'Take a picture');
      expect(await (await choosing).element().getAttribute('capture')).toBe('environment');
      const buffer = picture.data
        ? PNG.sync.write(
            { ...picture, data: Buffer.from(picture.data) },
            { deflateLevel: 1, filterType: 0, colorType: 0 },
          )
        : picture;
      await (await choosing).setFiles({ name: 'tape.png', mimeType: 'image/png', buffer });
    }
    const uploads: string[] = [];
    page.on('request', (request) => request.method() !== 'GET' && uploads.push(request.url()));
    await openAs(page, server.url.replace('127.0.0.1', 'home.test'), collector, 'scan');
    await see(page, 'The live camera needs HTTPS');

    await take(Buffer.from('Not a picture'));
    await expect(page.getByTestId('toast')).toHaveText(/not a picture/);
    await take(new PNG({ width: 600, height: 600 }));
    await expect(page.getByTestId('toast')).toHaveText(/No barcode could be read/);
    await take(inLargePhotograph(both, 1, true));
    await expect(page.getByRole('dialog')).toContainText(barcode);
    await tap(page, other);
    await see(page, 'No edition in the catalog has this barcode');
    await take(inLargePhotograph(first, 2, false));
    await see(page, 'Add Copy');
    expect(uploads).toEqual([]);
  });

  test('with no movie database, a search leads with that', async ({ page }) => {
    const server = await startTestServer();
    await openAs(page, server.url, await signUp(server), 'search?query=Halloween');
    await see(page, /^This server has no movie database$/);
    await expect(shown(page, 'Check the spelling')).toBeHidden();
    await server.close();
  });
});
