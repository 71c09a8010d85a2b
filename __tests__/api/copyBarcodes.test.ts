import { expect, test } from 'vitest';
import { checkDigit } from '../../src/utils/contract/tapes/barcode';
import {
  addCopies,
  approvedEdition,
  newBarcode,
  signUp,
  submitEdition,
} from '../support/collectors';
import { previewOf } from '../support/importing';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();
const [first, second] = [newBarcode(), newBarcode()];
const alone = (barcode) => ({ barcode, edition_hint: null });

test('a barcode among a copy’s details is its own, and is stored once', async () => {
  const owner = await signUp(server);
  const [copy] = await addCopies(owner, ['Krull'], { edition_hint: { barcode: first } });
  const change = (fields) => owner.patch(`/copies/${copy.id}`, fields);
  expect(copy).toMatchObject(alone(first));
  expect(await change({ barcode: second })).toMatchObject(alone(second));
  expect(await change({ barcode: null })).toMatchObject(alone(null));
  expect(await change({ edition_hint: { barcode: first } })).toMatchObject(alone(first));
  expect(await change({ edition_hint: { barcode: null } })).toMatchObject(alone(null));
  expect(await change({ edition_hint: { barcode: first }, barcode: second })).toMatchObject(
    alone(second),
  );
  const { barcode, edition_hint } = await change({ edition_hint: { studio: 'RCA' } });
  expect([barcode, edition_hint]).toEqual([second, { studio: 'RCA' }]);
});

test('identifying a copy keeps its barcode, which nobody else sees', async () => {
  const [owner, other] = [await signUp(server), await signUp(server)];
  const { id: edition_id } = await approvedEdition(server, owner, { barcode: second });
  const [{ id }] = await addCopies(owner, ['Krull'], { edition_hint: { barcode: first } });
  expect(await owner.patch(`/copies/${id}`, { edition_id })).toMatchObject({
    barcode: first,
    edition_hint: null,
  });
  expect(JSON.stringify(await other.all(`/users/${owner.id}/shelf`))).not.toContain(first);
});

test('a withdrawn edition leaves its barcode only to copies that have none', async () => {
  const owner = await signUp(server);
  const { id: edition_id } = await submitEdition(owner, { barcode: first });
  const added = [];
  for (const fields of [{}, { notes: 'Mine' }, { barcode: second }])
    added.push(await owner.post('/copies', { edition_id, ...fields }));
  await owner.delete(`/editions/${edition_id}`);
  const shelf = await owner.all('/shelf');
  expect(added.map(({ id }) => shelf.find((copy) => copy.id === id))).toMatchObject(
    [first, first, second].map((barcode) => ({ barcode })),
  );
});

test('an export has the copy’s barcode, or else its edition’s', async () => {
  const owner = await signUp(server);
  const [own, printed] = [newBarcode(), newBarcode()];
  const { id: edition_id } = await approvedEdition(server, owner, { barcode: printed });
  await owner.post('/copies', { edition_id, barcode: own });
  await owner.post('/copies', { edition_id });
  const csv = await owner.get('/shelf/export.csv');
  expect(csv.match(/(?<=')\d{12}/g).sort()).toEqual([own, printed].sort());
});

test('imported rows give copies their barcodes', async () => {
  const owner = await signUp(server);
  const [known, unknown] = [newBarcode(), newBarcode()];
  const edition = await approvedEdition(server, owner, { barcode: known });
  const file = `Title,UPC\nDeathstalker,${known}\nJazzercise,${unknown}`;
  const { id } = await previewOf(server.url, owner, file);
  await owner.post(`/imports/${id}/commit`);
  expect(await owner.all('/shelf')).toMatchObject([
    { barcode: known, edition: { id: edition.id } },
    alone(unknown),
  ]);
});

test('fourteen digits are tried as one code before they are tried with an add-on', async () => {
  const owner = await signUp(server);
  const upc = newBarcode();
  const whole = `${upc}1${checkDigit(`${upc}1`)}`;
  for (const barcode of [upc, whole]) {
    await approvedEdition(server, owner, { barcode });
    expect((await owner.get(`/editions?barcode=${whole}`)).items).toMatchObject([{ barcode }]);
  }
});

test('a sheet may have an add-on, or an ISBN-10 beside its barcode', async () => {
  const owner = await signUp(server);
  const barcode = newBarcode();
  const { id: editionId } = await approvedEdition(server, owner, { barcode: '9780306406157' });
  const file = `Title,UPC,ISBN
    Yoga,${barcode} 01995,
    Tai Chi,9780804429573,080442957X
    Deathstalker,,0-306-40615-2`;
  await owner.post(`/imports/${(await previewOf(server.url, owner, file)).id}/commit`);
  expect(await owner.all('/shelf')).toMatchObject([
    { barcode },
    { barcode: '9780804429573', notes: null },
    { edition: { id: editionId } },
  ]);
});
