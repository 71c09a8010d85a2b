import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { newestFirst } from '../../../src/utils/contract/api/paging';
import { detailsOf } from '../../../src/utils/contract/tapes/ownDetails';
import { applyChanges } from '../../../src/utils/shelf/applyChanges';
import { approvedEdition, newBarcode, signUp } from '../../support/collectors';
import { type Change, FIELDS, Model, type Subject, type Tape } from './model';

export const familyOf = ({ title }) => title.split(' ')[0];

export const fits = (copy, { family, details }: Subject) =>
  familyOf(copy.movie) === family &&
  Object.entries(details).every(([name, value]) => detailsOf(copy)[name] === value);

/** One collector with two devices, a few films and editions, and the model that they are held to. */
export async function newWorld(server, moderator, contributor) {
  const owner = await signUp(server);
  const name = randomUUID().slice(0, 8);
  const [alien, ownAlien] = [
    await owner.get('/movies/111'),
    await owner.post('/movies', { title: 'Alien', release_year: 1979 }),
  ];
  const edition = (fields) =>
    approvedEdition(server, contributor, {
      distributor: `${name} One`,
      barcode: newBarcode(),
      ...fields,
    });
  const editions = [
    await edition({ title: `Krull ${name}`, big_box: true }),
    await edition({ title: `Krull ${name} II`, distributor: `${name} Two`, release_year: 1985 }),
    await edition({ title: `Krull ${name} III`, release_year: 1986 }),
    await edition({ movie_id: alien.id }),
  ];
  const model = new Model();
  const start = await owner.get('/shelf');
  const devices = [0, 1].map(() => ({ copies: [], token: start.sync_token }));

  async function sync(device) {
    const { changed, deleted_ids, sync_token } = await owner.get(
      `/shelf/changes?since=${device.token}`,
    );
    Object.assign(device, {
      copies: applyChanges(device.copies, changed, deleted_ids),
      token: sync_token,
    });
    expect(device.copies).toEqual(await owner.all('/shelf'));
  }

  /** Puts the collector's newest change into the model, if the server has recorded one since. */
  const recorded = new Set<string>();
  async function record(kind: Change['kind'], tapes: [string, Tape | null][]) {
    const [latest] = (await owner.get('/changes?limit=1')).items;
    const touched = [];
    for (const [id] of latest && !recorded.has(latest.id) ? tapes : []) {
      const [entry] = (await owner.get(`/copies/${id}/history?limit=1`)).items;
      if (entry.change_id === latest.id) touched.push(id);
    }
    recorded.add(latest?.id);
    const change = model.record(latest?.id, kind, tapes, touched);
    expect([...change.entries.keys()], 'what differed was recorded').toEqual(touched);
    return change;
  }

  async function assertAsSaid() {
    const [shelf, deleted] = [await owner.all('/shelf'), await owner.all('/shelf/deleted')];
    const copies = [...shelf, ...deleted].sort(newestFirst);
    expect(copies.map(({ id }) => id).sort()).toEqual([...model.tapes.keys()].sort());
    for (const copy of copies) {
      const { fields, subject, barcode, isDeleted } = model.tapes.get(copy.id)!;
      expect(deleted.includes(copy)).toBe(isDeleted);
      for (const name of Object.keys(FIELDS))
        expect([name, copy[name]]).toEqual([name, fields[name]]);
      expect([familyOf(copy.movie), detailsOf(copy)]).toMatchObject([
        subject.family,
        { ...subject.details, ...(barcode && { barcode }) },
      ]);
    }
  }

  return {
    server,
    moderator,
    contributor,
    owner,
    model,
    devices,
    editions,
    sync,
    record,
    assertAsSaid,
    films: [alien.id, ownAlien.id, editions[0].movie_id, editions[1].movie_id],
    hints: [
      {},
      { distributor: `${name} One`, big_box: false },
      { distributor: `${name} Two`, release_year: 1985 },
      { distributor: `${name} Three`, big_box: true },
      { distributor: `${name} Three`, screener: false },
    ],
    decisions: [] as string[],
    previews: [],
  };
}

export type World = Awaited<ReturnType<typeof newWorld>>;
