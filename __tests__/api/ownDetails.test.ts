import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { copiesWithBarcode } from '../../src/utils/shelf/ownership';
import { copySummary } from '../../src/utils/text/tapeText';
import {
  approvedEdition,
  newBarcode,
  signUp,
  signUpModerator,
  submitEdition,
} from '../support/collectors';
import { importAll } from '../support/importing';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();
const moderator = await signUpModerator(server);
const exported = async (owner) =>
  Papa.parse(await owner.get('/shelf/export.csv'), { header: true, skipEmptyLines: true }).data;
const submit = async (owner) =>
  owner.post('/copies/submit-editions', {
    copy_ids: (await owner.all('/shelf')).map(({ id }) => id),
  });
const ownWords = async (owner) =>
  (await owner.all('/shelf')).map(({ edition, edition_hint, barcode }) => ({
    edition,
    edition_hint,
    barcode,
  }));

test('a copy’s own detail wins on its owner’s shelf and in their export, and nobody else sees it', async () => {
  const owner = await signUp(server);
  const { id: edition_id } = await approvedEdition(server, owner, { big_box: true });
  const copy = await owner.post('/copies', {
    edition_id,
    edition_hint: { distributor: 'Lightning', big_box: false },
  });
  expect(copySummary(copy)).toBe('Lightning');
  expect(await exported(owner)).toMatchObject([{ Distributor: 'Lightning', 'Big box': 'no' }]);
  expect((await moderator.all(`/users/${owner.id}/shelf`)).map(copySummary)).toEqual([
    'Vestron · Big box',
  ]);
});

test('tapes that disagree are neither joined nor ticked, whatever number they share', async () => {
  const [owner, next] = [await signUp(server), await signUp(server)];
  const barcode = newBarcode();
  const rows = ['The Mutilator,Thorn EMI,1979,,yes', `The Mutilator,Thorn EMI,1979,${barcode},no`];
  const header = 'Title,Distributor,Cat no,UPC,Big box';
  await importAll(server.url, owner, [header, ...rows].join('\n'));
  expect((await submit(owner)).count).toBe(2);
  const editions = (await owner.all('/shelf')).map(({ edition }) => edition);
  expect(editions).toMatchObject([
    { big_box: true, barcode: null },
    { big_box: false, barcode },
  ]);

  const approve = async ({ id }) =>
    moderator.post(`/moderation/editions/${id}/approve`, {
      version: (await owner.get(`/editions/${id}`)).version,
    });
  await approve(editions[0]);
  await importAll(server.url, next, `${header}\nThe Mutilator,Thorn EMI,1979,,no`);
  expect(await next.all('/shelf/fitting-editions')).toMatchObject([
    { is_sure: false, disagrees: true },
  ]);
  await approve(editions[1]);
  expect(await next.all('/shelf/fitting-editions')).toMatchObject([
    { is_sure: true, editions: [{ big_box: false }, { big_box: true }] },
  ]);
});

test.each(['Withdrawing', 'Undo'])(
  '%s gives each of the tapes that were joined its own details back',
  async (how) => {
    const owner = await signUp(server);
    const file = `Title,Distributor,UPC,Big box,Screener\nAlien,CBS/Fox,,yes,\nAlien,cbs fox,${newBarcode()},,no`;
    await importAll(server.url, owner, file);
    const before = await ownWords(owner);
    const { count, change_id } = await submit(owner);
    const [{ id }] = await owner.all('/me/editions');
    expect([count, ...(await ownWords(owner))]).toMatchObject([
      1,
      ...Array(2).fill({ edition: { id }, edition_hint: null }),
    ]);
    await (how === 'Undo'
      ? owner.post(`/changes/${change_id}/undo`)
      : owner.delete(`/editions/${id}`));
    expect([await ownWords(owner), await owner.all('/me/editions')]).toEqual([before, []]);
  },
);

test('a merge drops no barcode and nothing that the copy said, and taking it back leaves no trace', async () => {
  const owner = await signUp(server);
  const gone = await approvedEdition(server, moderator, {
    barcode: newBarcode(),
    release_year: 1985,
    catalog_number: '5048',
  });
  const kept = await approvedEdition(server, owner, {
    barcode: newBarcode(),
    release_year: 1986,
    distributor: 'Vestron',
  });
  const added = await owner.post('/copies', {
    edition_id: gone.id,
    edition_hint: { release_year: 1985 },
  });
  const { decision_id } = await moderator.post(`/moderation/editions/${gone.id}/merge`, {
    into: kept.id,
  });
  const shelf = await owner.all('/shelf');
  for (const { barcode } of [gone, kept]) expect(copiesWithBarcode(shelf, barcode)).toHaveLength(1);
  expect(await exported(owner)).toMatchObject([
    {
      Barcode: `'${gone.barcode}`,
      'Tape year': '1985',
      'Catalog number': '5048',
      Distributor: 'Vestron',
    },
  ]);
  expect((await owner.all(`/copies/${added.id}/history`)).map(({ kind }) => kind)).toEqual([
    'merge',
    'add',
  ]);
  expect(await owner.all('/changes')).toMatchObject([{ kind: 'add' }]);

  await server.operator.query('delete from changes where owner_id = $1', [owner.id]);
  await moderator.post(`/moderation/decisions/${decision_id}/take-back`);
  expect(await owner.all('/shelf')).toEqual([added]);
});

test('a copy that leaves its owner’s pending edition for another film keeps that edition’s details', async () => {
  const owner = await signUp(server);
  const details = { distributor: 'Vestron Video', release_year: 1985, catalog_number: '5048' };
  const { id: edition_id, barcode } = await submitEdition(owner, {
    ...details,
    barcode: newBarcode(),
  });
  const { id } = await owner.post('/copies', { edition_id });
  const { id: movie_id } = await owner.get('/movies/111');
  expect(await owner.patch(`/copies/${id}`, { movie_id })).toMatchObject({
    edition: null,
    edition_hint: details,
    barcode,
  });
});

test('an edition is found by the words that a query folds to, whoever changed it last', async () => {
  const owner = await signUp(server);
  const found = async (q) => (await owner.get(`/editions/search?q=${encodeURIComponent(q)}`)).total;
  const { id } = await submitEdition(owner, { distributor: 'A&E Home Video' });
  expect([await found('A&E'), await found('a and e home')]).toEqual([1, 1]);
  const { version } = await owner.patch(`/editions/${id}`, { distributor: 'Nørdisk Film' });
  await moderator.post(`/moderation/editions/${id}/approve`, {
    version,
    tidied: { distributor: 'NØRDISK film' },
  });
  expect([await found('A&E'), await found('Nørdisk'), await found('nordisk f')]).toEqual([0, 1, 1]);
  expect(await owner.all('/editions/companies?field=distributor&q=nord')).toEqual(['NØRDISK film']);

  const fix = await owner.post('/suggestions', {
    target_type: 'edition',
    target_id: id,
    proposed_changes: { distributor: 'Æsir' },
    reason: 'It is on the box.',
  });
  const { decision_id } = await moderator.post(`/moderation/suggestions/${fix.id}/approve`, {
    version: fix.version,
  });
  expect([await found('aesir'), await found('nordisk')]).toEqual([1, 0]);
  await moderator.post(`/moderation/decisions/${decision_id}/take-back`);
  expect([await found('aesir'), await found('nordisk')]).toEqual([0, 1]);
});

test('a tape that could be of either of two editions is joined with neither', async () => {
  const owner = await signUp(server);
  const rows = ['1984,', '1986,', ',yes', ',no', ',', ','].map((cells) => `1941,Trio,T1,${cells}`);
  await importAll(
    server.url,
    owner,
    ['Title,Distributor,Cat no,Tape year,Hi-Fi', ...rows].join('\n'),
  );
  expect((await submit(owner)).count).toBe(5);
  const said = (await owner.all('/shelf')).map(({ edition }) => [
    edition.release_year,
    edition.hifi_stereo,
  ]);
  expect(said).toEqual([
    [1984, false],
    [1986, false],
    [null, true],
    ...Array(3).fill([null, false]),
  ]);
});

test('what a creator corrects in their edition outlasts an undo of its submission, and its withdrawal', async () => {
  const owner = await signUp(server);
  await importAll(
    server.url,
    owner,
    'Title,Distributor\nAlien,Wizrd\nThe Terminator,Unmoved\nThe Mutilator,Unchanged',
  );
  const { change_id } = await submit(owner);
  const [corrected, moved] = (await owner.all('/shelf')).map(({ edition }) => edition.id);
  await owner.patch(`/editions/${corrected}`, { distributor: 'Wizard Video' });
  await owner.patch(`/editions/${moved}`, { movie_id: (await owner.get('/movies/101')).id });
  expect(await owner.post(`/changes/${change_id}/undo`)).toMatchObject({ restored: 1, kept: 2 });
  await owner.delete(`/editions/${corrected}`);
  expect(await owner.all('/shelf')).toMatchObject([
    { edition_hint: { distributor: 'Wizard Video' } },
    { movie: { title: 'Deathstalker' }, edition: { id: moved } },
    { edition: null },
  ]);
});

test('another’s correction of an edition leaves a tape what it said, but the author’s tape takes it', async () => {
  const [owner, author] = [await signUp(server), await signUp(server)];
  const { id } = await approvedEdition(server, owner, { release_year: 1984 });
  const edition_hint = { release_year: 1984, screener: false };
  for (const each of [owner, author]) await each.post('/copies', { edition_id: id, edition_hint });
  const fix = await author.post('/suggestions', {
    target_type: 'edition',
    target_id: id,
    proposed_changes: { release_year: 1990, screener: true },
    reason: 'It is on the box.',
  });
  const { decision_id } = await moderator.post(`/moderation/suggestions/${fix.id}/approve`, {
    version: fix.version,
  });
  expect([await ownWords(owner), await ownWords(author)]).toMatchObject([
    [{ edition_hint }],
    [{ edition_hint: null }],
  ]);
  await moderator.post(`/moderation/decisions/${decision_id}/take-back`);
  expect(await ownWords(owner)).toMatchObject([{ edition_hint: null }]);
});

test.each(['a duplicate', 'a merge'])(
  'what a collector typed as an edition stays with their tape after %s',
  async (how) => {
    const owner = await signUp(server);
    const kept = await approvedEdition(server, moderator, { release_year: 1985 });
    const typed = { release_year: 1987, hifi_stereo: true, variant_label: 'Red border' };
    const { id, version, barcode } = await submitEdition(owner, {
      ...typed,
      movie_id: kept.movie_id,
      barcode: newBarcode(),
    });
    await owner.post('/copies', { edition_id: id });
    if (how === 'a merge') {
      await moderator.post(`/moderation/editions/${id}/approve`, { version });
      await moderator.post(`/moderation/editions/${id}/merge`, { into: kept.id });
    } else {
      await moderator.post(`/moderation/editions/${id}/reject`, {
        version,
        note: 'Same.',
        duplicate_of: kept.id,
      });
      await owner.post(`/editions/${id}/move-copies`);
    }
    expect(await ownWords(owner)).toEqual([
      { edition: expect.objectContaining({ id: kept.id }), edition_hint: typed, barcode },
    ]);
  },
);
