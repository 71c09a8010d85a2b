import { expect, type Page } from '@playwright/test';
import { button, field, see, tap, test } from '../support/browser';
import { addCopies, signUp } from '../support/collectors';
import { pointerOn } from '../support/pointers';
import type { TestServer } from '../support/server';

async function collectorWith(server: TestServer, letters: string) {
  const collector = await signUp(server);
  const copies = await addCopies(
    collector,
    [...letters].map((letter) => `Tape ${letter}`),
  );
  await collector.put('/top10', { copy_ids: copies.slice(0, 10).map((copy) => copy.id) });
  return { collector, copies };
}

const row = (page: Page, letter: string) =>
  page.getByRole('listitem').filter({ hasText: `Tape ${letter}` });
const top = async (page: Page, letter: string) =>
  Math.round((await row(page, letter).boundingBox())!.y);
const order = async (page: Page) =>
  (await page.getByRole('listitem').allTextContents())
    .map((text) => /Tape (.)/.exec(text)![1])
    .join('');
const scrolled = (page: Page) => page.getByTestId('ranks').evaluate((list) => list.scrollTop);

for (const kind of ['mouse', 'touch'] as const) {
  test.describe(`by ${kind}`, () => {
    test.use({ hasTouch: kind === 'touch' });

    test('a row follows the pointer, goes back if cancelled, and its place survives a reload', async ({
      page,
      server,
      open,
    }) => {
      await open((await collectorWith(server, 'ABCDE')).collector, 'top-10');
      const pointer = await pointerOn(page, kind);
      const [first, last] = [await top(page, 'A'), await top(page, 'E')];

      await pointer.down(30, first + 45);
      await pointer.moveTo(first + 45 + 200);
      await expect
        .poll(async () => Math.abs((await top(page, 'A')) - first - 200))
        .toBeLessThan(22);
      await expect.poll(() => top(page, 'B')).toBe(first);
      await expect(row(page, 'A').getByTestId('rank')).toHaveCSS(
        'transform',
        'matrix(1, 0, 0, 1, 0, -72)',
      );
      await pointer.cancel();
      await expect.poll(() => top(page, 'A')).toBe(first);
      expect(await order(page)).toBe('ABCDE');

      await pointer.down(30, first + 45);
      await pointer.moveTo(last + 60);
      await pointer.up();
      await expect.poll(() => order(page)).toBe('BCDEA');
      await expect.poll(() => top(page, 'A')).toBe(last);

      // This time by a long press on the row itself.
      await pointer.down(180, last + 45);
      await expect(row(page, 'A')).toHaveCSS('z-index', '1');
      await pointer.moveTo(first + 30);
      await pointer.up();
      await expect.poll(() => order(page)).toBe('ABCDE');

      await button(page, 'Move Tape C up').press('Enter');
      await expect(page.locator('#announcer')).toHaveText('Tape C is now number 2 of 5');
      await tap(page, 'Save');
      await see(page, '5 tapes');
      await page.goto(`${server.url}/app/top-10`);
      await expect.poll(() => order(page)).toBe('ACBDE');
    });

    test('a short list scrolls at its edges', async ({ page, server, open }) => {
      await page.setViewportSize({ width: 360, height: 500 });
      await open((await collectorWith(server, 'ABCDEFGHIJ')).collector, 'top-10');
      const pointer = await pointerOn(page, kind);
      const first = await top(page, 'A');
      const end = await page
        .getByTestId('ranks')
        .evaluate((list) => list.scrollHeight - list.clientHeight);
      for (const [from, to, offset, expected] of [
        [first + 45, 425, end, 'BCDEFGHIJA'],
        [390, first + 5, 0, 'ABCDEFGHIJ'],
      ] as const) {
        await pointer.down(30, from);
        await pointer.moveTo(to);
        await expect.poll(() => scrolled(page)).toBe(offset);
        await pointer.up();
        await expect.poll(() => order(page)).toBe(expected);
        await expect
          .poll(async () => (await top(page, 'A')) + offset - first)
          .toBe(expected.indexOf('A') * 90);
      }
      if (kind === 'mouse') return;
      await pointer.down(180, 380);
      await pointer.moveTo(180);
      await pointer.up();
      expect(await scrolled(page)).toBeGreaterThan(100);
      expect(await order(page)).toBe('ABCDEFGHIJ');
    });
  });
}

test('acceptance check 9: an eleventh is blocked, and the limit is named', async ({
  page,
  server,
  open,
}) => {
  const { collector, copies } = await collectorWith(server, 'ABCDEFGHIJK');
  await open(collector, `copies/${copies[10].id}`);
  await tap(page, 'Add to Top 10');
  await see(page, 'the limit is 10');
  await tap(page, 'Add tapes');
  await expect(button(page, /^Tape A.*Number 1 in your Top 10/)).toBeVisible();
  await field(page, 'Search your shelf').fill('tape k');
  await tap(page, /^Tape K/);
  await expect(page.getByRole('dialog')).toContainText('the limit is 10');
  await tap(page, 'Done');
  expect(await order(page)).toBe('ABCDEFGHIJ');
});

test('the order outlives an undo, a failed save and a deletion elsewhere', async ({
  page,
  context,
  server,
  open,
}) => {
  const { collector, copies } = await collectorWith(server, 'ABCD');
  await open(collector, 'me');
  await tap(page, 'Edit Top 10');
  await tap(page, 'Remove Tape B');
  await tap(page, 'Undo');
  await tap(page, 'Move Tape A down');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');

  await page.route('**/top10', (route) => route.abort(), { times: 1 });
  await tap(page, 'Save');
  await see(page, 'No connection');
  await collector.delete(`/copies/${copies[2].id}`);
  await tap(page, 'Retry');
  await see(page, '1 tape was deleted on another device');
  await context.setOffline(true);
  await tap(page, 'Save');
  await see(page, "You're offline");
  await context.setOffline(false);
  await tap(page, 'Retry');
  await expect(page.getByTestId('ranked')).toHaveText([/Tape B/, /Tape A/, /Tape D/]);
});

test('Undo is offered only while it can put the tape back', async ({ page, server, open }) => {
  await open((await collectorWith(server, 'ABC')).collector, 'top-10');
  await tap(page, 'Remove Tape B');
  await expect(button(page, 'Undo')).toBeVisible();
  await tap(page, 'Save');
  await see(page, '3 tapes');
  expect(await button(page, 'Undo').count()).toBe(0);
});
