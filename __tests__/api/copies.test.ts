import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { copy as copySchema } from '../../src/utils/contract/api/copy';
import { GRADE_FIELDS, overallGrade } from '../../src/utils/contract/tapes/grade';
import { addCopies, approvedEdition, signUp, submitEdition } from '../support/collectors';
import { SEEDED, serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();
const [owner, other] = [await signUp(server), await signUp(server)];
const edition = await approvedEdition(server, owner, { barcode: '028485150485' });

test.each([
  '0028485150485',
  '00028485150485',
  '0 28485-15048 5',
  '2848515048',
  '28485150485',
  '02848515048',
  '028485150485 01995',
  '02848515048501',
])('%s finds the edition, and warns of a duplicate', async (barcode) => {
  for (const path of ['/editions', '/editions/similar']) {
    expect((await other.get(`${path}?barcode=${barcode}`)).items).toMatchObject([
      { id: edition.id, movie: { title: 'Deathstalker' } },
    ]);
  }
});

test('one id makes one copy and one feed event, and a fresh id makes another', async () => {
  const [adder, follower] = [await signUp(server), await signUp(server)];
  await follower.post('/follows', { user_id: adder.id });
  const body = { id: randomUUID(), edition_id: edition.id, notes: 'Once' };
  const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => adder.post('/copies', body)));
  expect(repeats).toEqual([first, first]);
  expect(await follower.all('/feed')).toHaveLength(1);
  expect((await follower.send('POST', '/copies', body)).status).toBe(409);
  await adder.post('/copies', { ...body, id: randomUUID() });
  expect(await adder.all('/shelf')).toHaveLength(2);
  expect(await other.get(`/editions/${edition.id}`)).toMatchObject({
    owner_count: 1,
    created_by: null,
  });
});

test('the form’s overall grade is the database’s, halves rounding up', async () => {
  const { id, overall_grade } = await owner.post('/copies', {
    edition_id: edition.id,
    grade_box: 8,
    grade_sleeve: 7,
    grade_label: 7,
    grade_seal: 7,
  });
  expect(overall_grade).toBe(7.3);
  const grade = fc.option(fc.integer({ min: 1, max: 10 }), { freq: 2 });
  await fc.assert(
    fc.asyncProperty(
      fc.record(Object.fromEntries(GRADE_FIELDS.map((field) => [field, grade]))),
      async (grades) => {
        const saved = copySchema.parse(await owner.patch(`/copies/${id}`, grades));
        expect(saved.overall_grade).toBe(overallGrade(saved));
      },
    ),
    SEEDED,
  );
});

test('a change touches only its fields, and a change of edition keeps the rest', async () => {
  const [{ id }] = await addCopies(owner, ['Krull'], {
    grade_box: 5,
    price_paid: 0,
    found_on: '2025-12-10',
    edition_hint: { studio: 'RCA' },
  });
  const kept = { grade_box: 5, price_paid: '0.00', found_on: '2025-12-10', notes: 'Later' };
  expect(await owner.patch(`/copies/${id}`, { notes: 'Later' })).toMatchObject({
    ...kept,
    edition_hint: { studio: 'RCA' },
  });
  expect(await owner.patch(`/copies/${id}`, { edition_id: edition.id })).toMatchObject({
    ...kept,
    movie: edition.movie,
    edition_hint: { studio: 'RCA' },
  });
  expect(await owner.patch(`/copies/${id}`, { edition_id: null })).toMatchObject({
    ...kept,
    movie: edition.movie,
    edition: null,
  });
});

test.each([
  { grade_box: 11 },
  { grade_box: 7.5 },
  { price_paid: -1 },
  { price_paid: '1,299' },
  { found_on: '2025-02-30' },
  { notes: 'a\0b' },
])('%j is refused, with the field named', async (fields) => {
  const { status, body } = await owner.send('POST', '/copies', {
    edition_id: edition.id,
    ...fields,
  });
  expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(fields)]);
});

test('another’s pending edition and copies are out of reach', async () => {
  const pending = await submitEdition(owner, { barcode: '086112005539' });
  const copy = await owner.post('/copies', { edition_id: pending.id });
  expect((await owner.get('/editions?barcode=086112005539')).items).toHaveLength(1);
  expect((await other.send('POST', '/copies', { edition_id: pending.id })).status).toBe(404);
  expect((await other.all(`/users/${owner.id}/shelf`))[0]).toMatchObject({
    id: copy.id,
    movie: pending.movie,
    edition: null,
  });
  expect((await other.send('PATCH', `/copies/${copy.id}`, { notes: 'Mine' })).status).toBe(403);
  expect((await other.send('DELETE', `/copies/${copy.id}`)).status).toBe(403);
});

test('two devices that edit one copy at once both have their way', async () => {
  const owner = await signUp(server);
  const [{ id }] = await addCopies(owner, ['Krull'], { notes: 'At first' });
  for (let round = 0; round < 40; round++) {
    const edits = [
      { grade_box: (round % 10) + 1, found_where: `Shop ${round}` },
      { notes: `Round ${round}` },
    ];
    await Promise.all(edits.map((edit) => owner.patch(`/copies/${id}`, edit)));
    expect(await owner.all('/shelf')).toMatchObject([{ ...edits[0], ...edits[1] }]);
  }
});

test('copies that are stored with a date far in the future still page', async () => {
  const owner = await signUp(server);
  const copies = await addCopies(owner, ['Krull', 'Alien', 'Tron']);
  for (const [index, year] of [2924, 9999].entries()) {
    await server.operator.query('update copies set created_at = $2 where id = $1', [
      copies[index].id,
      `${year}-03-01`,
    ]);
  }
  const titles = (await owner.all('/shelf?limit=1')).map(({ movie }) => movie.title);
  expect(titles).toEqual(['Alien', 'Krull', 'Tron']);
});
