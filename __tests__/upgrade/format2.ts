// What 0.2.0 added: imports that update, commits in steps, wants, repairs, reports and blocks.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addCopies, apiClient, signUp, submitEdition } from '../support/collectors';
import { importAll, previewOf } from '../support/importing';
import { contains } from './expectations';

const CUT_SHORT_ROWS = 1500;

async function writeImports(url: string) {
  const importer = await signUp({ url }, 'importer');
  const first = await importAll(
    url,
    importer,
    `Title,Year,Notes,Location,Tags,Barcode,Distributor,Status
Alien,1979,First note,Box 1,"signed, rare",012345678905,CBS/Fox,
The Thing,1982,Second note,Box 1,,,,
Halloween,1978,Third note,Box 2,,,,
Back to the Future,1985,,Box 2,,,,
The Terminator,1984,Any edition,,,,,wish list`,
  );
  const [alien, thing, halloween, future] = first.shelf;
  const update = async (header: string, ...rows: [typeof alien, string][]) => {
    const lines = rows.map(([{ movie, id }, cell]) => `${movie.title},${id},${cell}`);
    return (await importAll(url, importer, [`Title,Copy id,${header}`, ...lines].join('\n'))).done;
  };
  const second = await update('Notes', [alien, ''], [thing, 'Changed once']);
  const third = await update('Notes', [thing, 'Changed twice'], [halloween, 'By the file']);
  await importer.patch(`/copies/${halloween.id}`, { notes: 'By hand' });
  const waiting = await previewOf(
    url,
    importer,
    `Title,Copy id,Price\nBack to the Future,${future.id},4.50`,
  );
  return { importer, imports: [first.done, second, third], waiting };
}

async function writeRepairs(url: string, moderator) {
  const collector = await signUp({ url }, 'repaired');
  const editions = [];
  for (const [at, distributor] of [
    'A&E Home Video',
    'Nørdisk Film',
    'Retired',
    'Moved',
  ].entries()) {
    const { id, version } = await submitEdition(collector, {
      title: `Repaired ${at}`,
      distributor,
      barcode: `1234567${at}`,
    });
    await moderator.post(`/moderation/editions/${id}/approve`, { version });
    const { movie } = await collector.post('/copies', { edition_id: id, for_trade: true });
    await collector.post('/wants', { movie_id: movie.id, edition_id: id, note: `Want ${at}` });
    await collector.put(`/movies/${movie.id}/review`, { rating: at + 1, body: `Review ${at}` });
    editions.push({ id, movie_id: movie.id });
  }
  const [kept, merged, retired, moved] = editions;
  await collector.post('/copies', { movie_id: moved.movie_id, hidden: true, mold: true });
  const before = { shelf: await collector.all('/shelf'), wants: await collector.all('/wants') };
  const repairs = [
    await moderator.post(`/moderation/editions/${merged.id}/merge`, { into: kept.id }),
    await moderator.post(`/moderation/editions/${retired.id}/retire`, { note: 'A bootleg.' }),
    await moderator.post(`/moderation/movies/${moved.movie_id}/merge`, { into: kept.movie_id }),
  ];
  return { collector, editions, before, repairs };
}

async function writeConduct(url: string, moderator) {
  const [reporter, rude] = [await signUp({ url }, 'reporter'), await signUp({ url }, 'rude')];
  const review = await rude.put('/movies/114/review', { rating: 1, body: 'Rude words.' });
  const report = (target_type, target_id) =>
    reporter.post('/reports', { target_type, target_id, reason: `About a ${target_type}.` });
  await report('review', review.id);
  await moderator.post(`/moderation/reviews/${review.id}/remove`, { note: 'Be civil.' });
  await moderator.post(`/moderation/reports/${(await report('user', rude.id)).id}/dismiss`);
  await report('movie', review.movie_id);
  await reporter.post('/blocks', { user_id: rude.id });
  await moderator.post(`/moderation/users/${rude.id}/suspend`, { note: 'Again.' });
  return { rude };
}

/** Kills the server between two steps of a commit. */
export async function interrupt(url: string, kill: () => Promise<unknown>) {
  const interrupted = await signUp({ url }, 'interrupted');
  const [own] = await addCopies(interrupted, ['Own'], { notes: 'Before' });
  const rows = Array.from({ length: CUT_SHORT_ROWS }, (_, n) => `Tape ${n},${randomUUID()},`);
  const file = ['Title,Copy id,Notes', `Own,${own.id},After`, ...rows].join('\n');
  const cutShort = await previewOf(url, interrupted, file);
  const commit = interrupted.post(`/imports/${cutShort.id}/commit`).catch(() => 'cut short');
  while (!(await interrupted.get(`/imports/${cutShort.id}?limit=0`)).warning);
  await kill();
  assert.equal(await commit, 'cut short');
  return { interrupted, cutShort };
}

export async function write(url: string, command, scratch: string) {
  const moderator = await signUp({ url }, 'repairer');
  await command('moderator', 'add', moderator.username);
  const list = join(scratch, 'barcodes.csv');
  writeFileSync(list, 'Barcode,Name\n086112005539,Halloween (1978)');
  await command('catalog', 'load', list);
  await command('invite');
  return {
    ...(await writeImports(url)),
    ...(await writeRepairs(url, moderator)),
    ...(await writeConduct(url, moderator)),
    moderator,
  };
}

async function checkImports(importer, { imports: [first, second, third], waiting }) {
  const notes = async () => (await importer.all('/shelf')).map((copy) => copy.notes);
  const undo = ({ id }) => importer.delete(`/imports/${id}`);
  assert.equal((await importer.post(`/imports/${waiting.id}/commit`)).changed_count, 1);
  assert.equal((await importer.all('/shelf'))[3].price_paid, '4.50');
  assert.deepEqual(await undo(waiting), { removed: 0, kept: 0, restored: 1 });
  assert.deepEqual(await undo(third), { removed: 0, kept: 1, restored: 1 });
  assert.deepEqual(await notes(), [null, 'Changed once', 'By hand', null]);
  assert.deepEqual(await undo(second), { removed: 0, kept: 0, restored: 2 });
  assert.deepEqual(await notes(), ['First note', 'Second note', 'By hand', null]);
  assert.deepEqual(await undo(first), { removed: 3, kept: 1 });
  assert.deepEqual([await notes(), await importer.all('/wants')], [['By hand'], []]);
}

async function checkRepairs(collector, moderator, { repairs, before, editions }) {
  for (const { decision_id } of repairs.toReversed())
    await moderator.post(`/moderation/decisions/${decision_id}/take-back`);
  const held = ({ id, movie, edition, note, edition_hint }) => [
    id,
    movie,
    edition,
    note,
    edition_hint,
  ];
  assert(contains((await collector.all('/shelf')).map(held), before.shelf.map(held)));
  assert(contains((await collector.all('/wants')).map(held), before.wants.map(held)));
  for (const q of ['a&e', 'nordisk'])
    assert.equal((await collector.get(`/editions/search?q=${encodeURIComponent(q)}`)).total, 1);
  for (const [at, { movie_id }] of editions.entries())
    assert.equal((await collector.get(`/movies/${movie_id}`)).my_review.body, `Review ${at}`);
}

async function checkCutShort(interrupted, { cutShort }) {
  assert(contains(await interrupted.all('/shelf'), [{ notes: 'Before' }]));
  assert(
    contains(await interrupted.post(`/imports/${cutShort.id}/commit`), {
      copy_count: CUT_SHORT_ROWS,
      changed_count: 1,
    }),
  );
  assert.deepEqual(await interrupted.delete(`/imports/${cutShort.id}`), {
    removed: CUT_SHORT_ROWS,
    kept: 0,
    restored: 1,
  });
  assert(contains(await interrupted.all('/shelf'), [{ notes: 'Before' }]));
}

export async function check(url: string, stored) {
  const as = (name: string) => apiClient(url, stored[name].token);
  await checkImports(as('importer'), stored);
  await checkRepairs(as('collector'), as('moderator'), stored);
  await checkCutShort(as('interrupted'), stored);
  assert(
    contains(await as('moderator').all('/moderation/reports'), [{ reason: 'About a movie.' }]),
  );
  assert.equal((await as('rude').get('/me')).suspension_note, 'Again.');
  assert.equal((await as('importer').get('/editions?barcode=086112005539')).hints.length, 1);
}
