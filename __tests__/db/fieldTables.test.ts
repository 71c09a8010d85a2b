import { describe, expect, test } from 'vitest';
import {
  COPY_FIELDS,
  PRIVATE_COPY_FIELDS,
  SHARED_COPY_FIELDS,
} from '../../src/utils/contract/fields/copyFields';
import { EDITION_FIELDS } from '../../src/utils/contract/fields/editionFields';
import { columnOf, type Field, mapTable, pick } from '../../src/utils/contract/fields/fieldTable';
import { addCopies, approvedEdition, signUp, signUpModerator } from '../support/collectors';
import { previewOf } from '../support/importing';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();
const { query } = server.operator;

const KINDS = {
  text: { type: 'text', sample: 'Some words' },
  choice: { type: 'text', wrong: ['neither'] },
  flag: { type: 'boolean', sample: true },
  year: { type: 'integer', sample: 1985, wrong: [1869, 2101] },
  grade: { type: 'smallint', sample: 7, wrong: [0, 11] },
  date: { type: 'date', sample: '2025-12-10' },
  price: { type: 'numeric', sample: '16.55', wrong: [-1] },
  count: { type: 'smallint', sample: 2, wrong: [0, 100] },
  tags: {
    type: 'ARRAY',
    sample: ['signed', 'big, "red"'],
    wrong: [Array.from({ length: 51 }, (_, n) => `${n}`)],
  },
  barcode: { type: 'text', sample: '028485150485', wrong: ['1234567', 'abcdefghij'] },
};
const sampleOf = ({ kind, choices, default: blank }: Field) =>
  KINDS[kind].sample ?? Object.keys(choices!).find((choice) => choice !== blank);

describe.each([
  [
    'editions',
    EDITION_FIELDS,
    'id movie_id status version created_at changed_xid number_key studio_key distributor_key search_words merged_into',
  ],
  [
    'copies',
    pick(COPY_FIELDS, SHARED_COPY_FIELDS),
    'id owner_id movie_id edition_id overall_grade import_id imported_at created_at updated_at changed_xid',
  ],
  [
    'copy_details',
    pick(COPY_FIELDS, PRIVATE_COPY_FIELDS),
    'copy_id owner_id edition_hint confirmed_details',
  ],
])('%s agrees with its field table', (table, fields: Record<string, Field>, bookkeeping) => {
  test('in its columns, their types and their defaults', async () => {
    const columns = await query<Record<string, string>>(
      `select column_name as name, data_type as type, is_nullable, column_default
       from information_schema.columns where table_name = $1 and column_name <> all ($2)`,
      [table, bookkeeping.split(' ')],
    );
    const stored = {};
    for (const { name, type, is_nullable, column_default } of columns) {
      const [{ blank }] = await query(`select ${column_default} as blank`);
      stored[name] = { type, blank, isNullable: is_nullable === 'YES' };
    }
    expect(stored).toEqual(
      mapTable(fields, ({ kind, default: blank }) => ({
        type: KINDS[kind].type,
        blank,
        isNullable: blank === null,
      })),
    );
  });

  test('in its limits', async () => {
    const owner = await signUp(server);
    await owner.post('/copies', {
      edition_id: (await approvedEdition(server, owner)).id,
      notes: 'x',
    });
    for (const [name, field] of Object.entries(fields)) {
      const isStored = (value) =>
        query(`update ${table} set ${name} = $1`, [value]).then(
          () => true,
          () => false,
        );
      const limit = field.max ? ['x'.repeat(field.max)] : Object.keys(field.choices ?? {});
      const wrong = field.max ? ['x'.repeat(field.max + 1)] : (KINDS[field.kind].wrong ?? []);
      for (const value of [...wrong, ...limit, sampleOf(field)]) {
        const verdicts = [field.input.safeParse(value).success, await isStored(value)];
        expect(verdicts, name).toEqual([!wrong.includes(value), !wrong.includes(value)]);
      }
    }
  });
});

test('a suggestion can change every field of an edition, and be taken back', async () => {
  const [author, moderator] = [await signUp(server), await signUpModerator(server)];
  const { id } = await approvedEdition(server, author, { distributor: '' });
  const proposed_changes = mapTable(EDITION_FIELDS, sampleOf);
  const { version, id: suggestion } = await author.post('/suggestions', {
    target_type: 'edition',
    target_id: id,
    proposed_changes,
    reason: 'It is all on the box.',
  });
  await moderator.post(`/moderation/suggestions/${suggestion}/approve`, { version });
  expect(await author.get(`/editions/${id}`)).toMatchObject(proposed_changes);
  const [decision] = await moderator.all('/moderation/decisions');
  await moderator.post(`/moderation/decisions/${decision.id}/take-back`);
  expect(await author.get(`/editions/${id}`)).toMatchObject(columnOf(EDITION_FIELDS, 'default'));
});

test('every field is saved, shown to the right people, exported and imported', async () => {
  const [owner, other] = [await signUp(server), await signUp(server)];
  const { barcode, ...edition_hint } = mapTable(EDITION_FIELDS, sampleOf);
  const values = {
    ...mapTable(COPY_FIELDS, sampleOf),
    edition_hint,
  };
  expect(await addCopies(owner, ['Krull'], values)).toMatchObject([values]);
  const csv = await owner.get('/shelf/export.csv');
  await owner.patch(`/copies/${(await owner.all('/shelf'))[0].id}`, { hidden: false });
  expect(await other.all(`/users/${owner.id}/shelf`)).toMatchObject([
    {
      ...values,
      hidden: false,
      ...pick(columnOf(COPY_FIELDS, 'default'), PRIVATE_COPY_FIELDS),
      edition_hint: null,
    },
  ]);

  const { id } = await previewOf(server.url, other, csv);
  await other.post(`/imports/${id}/commit`);
  expect(await other.all('/shelf')).toMatchObject([values]);
});

test('undoing an import keeps a copy whichever field was edited, beside one that was not', async () => {
  const owner = await signUp(server);
  const edits = Object.entries(COPY_FIELDS).map(([name, field]) => ({ [name]: sampleOf(field) }));
  const rows = ['Unedited', ...edits].map((_, index) => `Workout ${index},2`);
  const { id } = await previewOf(server.url, owner, ['Title,Box', ...rows].join('\n'));
  await owner.post(`/imports/${id}/commit`);
  const copies = await owner.all('/shelf');
  for (const [index, edit] of edits.entries()) {
    await owner.patch(`/copies/${copies[index].id}`, { grade_box: 2, ...edit });
  }
  expect(await owner.delete(`/imports/${id}`)).toEqual({ removed: 1, kept: edits.length });
});
