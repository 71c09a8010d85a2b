import { beforeEach, expect, test } from 'vitest';
import { ListCache } from '../../src/state/storage/listCache';
import { copy } from '../../src/utils/contract/api/copy';
import { applyChanges } from '../../src/utils/shelf/applyChanges';
import { keysOf } from '../../src/utils/shelf/copyKeys';
import { phoneStorage } from '../support/phoneStorage';
import { sampleCopy } from '../support/sampleCopy';

const shelfOf = (count: number, notes: string) => ({
  syncToken: 'first',
  items: applyChanges(
    [],
    Array.from({ length: count }, (_, index) => sampleCopy(`Tape ${index}`, { notes })),
    [],
  ),
});
const afterRestart = () => new ListCache('a/', copy, keysOf).load(() => undefined);

beforeEach(() => {
  Object.assign(phoneStorage, { values: new Map(), writes: [], failAfter: Infinity });
});

test.each([
  [2000, 'n'.repeat(1000)],
  [200, '録'.repeat(5000)],
])('%i copies with long notes all come back, from pieces under 1 MB', async (count, notes) => {
  const shelf = shelfOf(count, notes);
  await new ListCache('a/', copy, keysOf).save(shelf);
  expect(await afterRestart()).toEqual(shelf);
  expect(Math.max(...phoneStorage.writes.map((value) => Buffer.byteLength(value)))).toBeLessThan(
    1e6,
  );
});

test('one edit rewrites one piece and the manifest', async () => {
  const cache = new ListCache('a/', copy, keysOf);
  const { items } = shelfOf(2000, '');
  await cache.save({ items, syncToken: 'first' });
  const keys = phoneStorage.values.size;
  phoneStorage.writes = [];
  const edited = {
    items: applyChanges(items, [{ ...items[900], grade_box: 3 }], []),
    syncToken: 'second',
  };
  await cache.save(edited);
  expect([phoneStorage.writes.length, phoneStorage.values.size]).toEqual([2, keys]);
  expect(await afterRestart()).toEqual(edited);
});

test('a save that is cut short leaves the shelf as it was', async () => {
  const cache = new ListCache('a/', copy, keysOf);
  const shelf = shelfOf(500, '');
  await cache.save(shelf);
  phoneStorage.failAfter = 2;
  await expect(cache.save(shelfOf(500, 'other'))).rejects.toThrow();
  expect(await afterRestart()).toEqual(shelf);
});

test.each(['', '[]', '[{"id":', '[{"id":"x"}]'])(
  'a piece that reads "%s" drops the whole cache',
  async (damage) => {
    await new ListCache('a/', copy, keysOf).save(shelfOf(500, ''));
    phoneStorage.values.set([...phoneStorage.values.keys()][3], damage);
    expect(await afterRestart()).toBeNull();
  },
);

test('a shelf that an app with fewer fields cached loads whole, and stays outdated until it is fetched', async () => {
  const shelf = shelfOf(3, null);
  const pieces = [{ key: 'a/piece/old', count: 3 }];
  phoneStorage.values.set('a/manifest', JSON.stringify({ syncToken: 'first', pieces }));
  phoneStorage.values.set(
    'a/piece/old',
    JSON.stringify(shelf.items.map(({ notes, ...known }) => known)),
  );
  const outdated = { ...shelf, isOutdated: true };
  expect(await afterRestart()).toEqual(outdated);
  await new ListCache('a/', copy, keysOf).save(outdated);
  expect(await afterRestart()).toEqual(outdated);
  await new ListCache('a/', copy, keysOf).save(shelf);
  expect(await afterRestart()).toEqual(shelf);
});
