import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { hashSecret } from '../../server/features/accounts/tokens';
import {
  approvedEdition,
  newBarcode,
  signUp,
  signUpModerator,
  submitEdition,
} from '../support/collectors';
import { previewOf } from '../support/importing';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();

/** What may read the table itself, and why. Everything else reads `shelved_copies`. */
const BARE = {
  'the definitions': 'shelved_copies copy_states',
  'the writer':
    'private.insert_copies private.write_copies add_copy private.delete_copies private.unimport delete_account_step',
  'an unfinished import’s own': 'private.finish_commit private.discard_staged discard_step',
  'whatever holds a row in place, or must move with it': `private.movie_references private.remembered_ids
    private.unsubmit private.leave_edition private.move_to_film private.move_contents
    private.record_moves`,
  'the last write to a shelf': 'sync_token',
};

test('only the listed places read copies bare', async () => {
  const bare = /\b(from|join|into|update)\s+(\(*\s*)(public\.)?copies\b/i;
  const code = await server.operator.query<{ name: string; sql: string }>(`
    select p.oid::regproc::text as name, pg_get_functiondef(p.oid) as sql from pg_proc p
    where prokind = 'f' and pronamespace::regnamespace::text in ('public', 'private')
    union all select oid::regclass::text, pg_get_viewdef(oid) from pg_class
    where relkind = 'v' and relnamespace::regnamespace::text in ('public', 'private')
    union all select polname, pg_get_expr(polqual, polrelid) from pg_policy`);
  expect(
    code
      .filter(({ sql }) => bare.test(sql ?? ''))
      .map(({ name }) => name)
      .sort(),
  ).toEqual(Object.values(BARE).join(' ').split(/\s+/).sort());

  const files = readdirSync('server', { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.ts'),
  );
  const isBare = (source: string) =>
    bare.test(source.replace(/\/\*[^]*?\*\/|\/\/.*/g, '')) || /From\('copies\b/.test(source);
  expect(files.filter((file) => isBare(readFileSync(`server/${file}`, 'utf8')))).toEqual([]);
});

test('the copies of an unfinished import count nowhere, and follow what happens meanwhile', async () => {
  const [author, importer, moderator] = [
    await signUp(server),
    await signUp(server),
    await signUpModerator(server),
  ];
  const barcode = newBarcode();
  const { id, version } = await submitEdition(author, { barcode, catalog_number: 'VA 5048' });
  const { decision_id } = await moderator.post(`/moderation/editions/${id}/approve`, { version });
  const other = await approvedEdition(server, author, { barcode: newBarcode() });
  const file = `Title,UPC\nDeathstalker,${barcode}\nDeathstalker,${other.barcode}`;
  const { id: importId } = await previewOf(server.url, importer, file);
  await server.database.call(hashSecret(importer.token), 'commit_step', [importId, 10]);

  expect([
    await importer.all('/shelf'),
    await importer.all('/changes'),
    (await author.get(`/editions/${id}`)).owner_count,
    (await moderator.get(`/moderation/impact/${id}`)).copies,
    (await importer.get('/editions/search?q=5048')).owned,
    (await author.get(`/users/${importer.id}`)).copy_count,
  ]).toEqual([[], [], 0, 0, 0, 0]);
  await moderator.post(`/moderation/decisions/${decision_id}/take-back`);
  await author.patch(`/editions/${id}`, {
    distributor: 'Not public',
    movie_id: (await author.post('/movies', { title: 'Private' })).id,
  });
  await moderator.post(`/moderation/editions/${other.id}/retire`, { note: 'A bootleg.' });

  await importer.post(`/imports/${importId}/commit`);
  const unidentified = {
    edition: null,
    movie: { title: 'Deathstalker' },
    edition_hint: { distributor: 'Vestron Video' },
  };
  expect(await importer.all('/shelf')).toMatchObject([{ ...unidentified, barcode }, unidentified]);
});
