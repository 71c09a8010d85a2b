import { expect } from '@playwright/test';
import * as fc from 'fast-check';
import { copiesWithBarcode } from '../../src/utils/shelf/ownership';
import { button, field, fill, handScan, see, shown, tap, test } from '../support/browser';
import { addCopies, approvedEdition, newBarcode, signUp } from '../support/collectors';
import { stored } from './deviceStorage';

async function openFilm(page, query, name) {
  await tap(page, 'Search by title');
  await field(page, 'Search by title').fill(query);
  await tap(page, name);
}

test('a code stays with its own tape, and the panel gives one answer', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const barcode = newBarcode();
  await open(collector, 'scan');
  await handScan(page, `${barcode} 01995`);
  for (const [query, name] of [
    ['mutilator', /^The Mutilator 1984/],
    ['childs play', /^Child's Play 1988/],
  ]) {
    await openFilm(page, query, name);
    await tap(page, 'Add new edition');
    await fill(page, { Distributor: 'Vestron' });
    await tap(page, 'Submit edition');
    await tap(page, 'Save and scan next');
    await see(page, 'You own 1 copy of this edition');
    await expect(button(page, /^The Mutilator \(1984\)/)).toBeVisible();
    await expect(shown(page, 'No edition')).toBeHidden();
  }
  expect(await collector.all('/shelf')).toMatchObject([
    { barcode: null, edition: { barcode: null } },
    { barcode, edition: { barcode } },
  ]);
});

test('a kept code can be dropped wherever it shows, and does not come back', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const known = await approvedEdition(server, collector, { barcode: newBarcode() });
  await open(collector, 'scan');
  await handScan(page, newBarcode());
  await openFilm(page, 'alien', /^Alien 1979/);
  await see(page, 'overview of Alien');
  await tap(page, 'Drop the barcode');
  for (const name of ['Back', 'Back', 'Search by title']) {
    await tap(page, name);
    await expect(shown(page, 'Keeping barcode')).toBeHidden();
  }
  await tap(page, 'Back');

  // A tape that was looked at and put back.
  await handScan(page, known.barcode);
  await expect(field(page, 'Barcode')).toHaveValue(known.barcode);
  await tap(page, 'Back');
  await tap(page, 'Search by title');
  await expect(field(page, 'Search by title')).toBeVisible();
  await expect(shown(page, 'Keeping barcode')).toBeHidden();
});

test('“This is that copy” identifies a tape, and loses nothing of it', async ({
  page,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const edition = await approvedEdition(server, await signUp(server), {
    title: 'Krull',
    barcode: newBarcode(),
  });
  const details = { grade_box: 6, notes: 'From Dad' };
  const [copy] = await addCopies(collector, ['krull'], {
    ...details,
    edition_hint: { distributor: 'Vestron', variant_label: 'Widescreen' },
  });
  await addCopies(collector, ['Krull'], { barcode: newBarcode() });
  await open(collector, 'scan');
  await handScan(page, edition.barcode);
  await tap(page, 'This is that copy');
  await see(page, 'You own 1 copy of this edition: 6.0');
  const [, identified] = await collector.all('/shelf');
  expect(identified).toMatchObject({
    ...details,
    id: copy.id,
    barcode: edition.barcode,
    edition: { id: edition.id },
  });
  expect(identified.edition_hint).toEqual({ variant_label: 'Widescreen' });

  await open(collector, `copies/${copy.id}`);
  await see(page, 'Variant: Widescreen');
  await tap(page, 'Forget it');
  await expect(shown(page, 'Variant: Widescreen')).toBeHidden();
});

test('the last 50 codes that were scanned with no signal can be finished at home', async ({
  page,
  context,
  server,
  open,
}) => {
  const collector = await signUp(server);
  const { barcode } = await approvedEdition(server, collector, { barcode: newBarcode() });
  await open(collector);
  await tap(page, 'Scan');
  await context.setOffline(true);
  const codes = [...Array.from({ length: 51 }, newBarcode), barcode, `0${barcode}`];
  await handScan(page, codes.join('\n'));
  await see(page, "You're offline");
  await tap(page, 'Drop the barcode');
  await expect.poll(() => stored(page)).toContain(`0${barcode}`);
  await context.setOffline(false);
  await page.reload();
  await tap(page, 'Recent scans');
  await expect(button(page, /Not on your shelf/)).toHaveCount(50);
  await tap(page, new RegExp(barcode));
  await tap(page, 'Save and scan next');
  await tap(page, 'Recent scans');
  await see(page, 'On your shelf: Deathstalker');
});

test('opening Scan catches up with another device', async ({ page, server, open }) => {
  const collector = await signUp(server);
  await open(collector);
  await see(page, 'Your shelf is empty');
  const [{ barcode }] = await addCopies(collector, ['Krull'], { barcode: newBarcode() });
  await tap(page, 'Scan');
  await handScan(page, barcode);
  await see(page, 'You own 1 copy of this tape');
});

test('whatever is scanned, searched, saved and identified, a code is on the copies that it was scanned for', async ({
  page,
  server,
  open,
}) => {
  test.setTimeout(400_000);
  const step = fc.record({
    scanned: fc.constantFrom(0, 1, 2, null),
    isDropped: fc.constantFrom(false, false, true),
    as: fc.constantFrom('new edition', 'edition with no barcode', 'not identified'),
    ending: fc.constantFrom('save', 'save', 'identify', 'put it back'),
  });
  const runs = await fc.sample(fc.array(step, { minLength: 8, maxLength: 8 }), {
    seed: 1976,
    numRuns: 3,
  });

  for (const [run, steps] of runs.entries()) {
    const collector = await signUp(server);
    const title = `Sequence ${run}`;
    await approvedEdition(server, collector, { title });
    const codes = [newBarcode(), newBarcode(), newBarcode()];
    const inCatalog = new Set();
    const tapes = [];
    await open(collector, 'scan');

    for (const { scanned, isDropped, as, ending } of steps) {
      const tape = { barcode: codes[scanned] ?? null, isIdentified: true };
      if (tape.barcode) await handScan(page, tape.barcode);
      let depth = 1;
      const same = tape.barcode && tapes.find(({ barcode }) => barcode === tape.barcode);
      if (same && !inCatalog.has(tape.barcode)) {
        await tap(page, 'Add another copy');
        tape.isIdentified = same.isIdentified;
      } else if (!inCatalog.has(tape.barcode)) {
        depth = 3;
        await openFilm(page, title, new RegExp(`^${title} 1983`));
        await expect(button(page, 'Add new edition')).toBeVisible();
        if (isDropped && tape.barcode) {
          await tap(page, 'Drop the barcode');
          tape.barcode = null;
        }
        tape.isIdentified = as !== 'not identified';
        if (as === 'new edition') {
          await tap(page, 'Add new edition');
          await fill(page, { Distributor: `Label ${tapes.length}` });
          await tap(page, 'Submit edition');
          if (tape.barcode) inCatalog.add(tape.barcode);
        } else if (tape.isIdentified) await button(page, 'Add copy').first().click();
        else await tap(page, /^Edition not identified/);
      }
      await expect(button(page, 'Save and scan next')).toBeVisible();

      const earlier = tapes.find(
        (each) =>
          !each.isIdentified && (!each.barcode || !tape.barcode || each.barcode === tape.barcode),
      );
      if (ending === 'put it back') {
        while (depth--) await tap(page, 'Back');
        if (tape.barcode) await tap(page, 'Drop the barcode');
      } else if (ending === 'identify' && earlier && tape.isIdentified) {
        await button(page, 'This is that copy').first().click();
        Object.assign(earlier, { isIdentified: true, barcode: tape.barcode ?? earlier.barcode });
      } else {
        await tap(page, 'Save and scan next');
        tapes.unshift(tape);
      }
      await expect(button(page, 'Type the code')).toBeVisible();
    }

    const shelf = await collector.all('/shelf');
    expect(shelf.map(({ barcode, edition }) => ({ barcode, isIdentified: !!edition }))).toEqual(
      tapes,
    );
    for (const code of codes)
      expect(copiesWithBarcode(shelf, code)).toEqual(
        shelf.filter((_, at) => tapes[at].barcode === code),
      );
  }
});
