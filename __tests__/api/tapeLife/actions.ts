// Everything that can touch a tape. Each does it on the server, and tells the model what was said.
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { newBarcode } from '../../support/collectors';
import { previewOf, whenMatched } from '../../support/importing';
import { FIELDS, retag, type Tape, whereHeld } from './model';
import { familyOf, fits, type World } from './world';

export type Choose = <Item>(items: Item[]) => Item;
type Action = (world: World, device: World['devices'][number], choose: Choose) => Promise<unknown>;

const isEqual = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const some = <Item>(items: Item[], choose: Choose) => items.filter(() => choose([true, false]));
const someFields = (choose: Choose, names = some(Object.keys(FIELDS), choose)) =>
  Object.fromEntries(names.map((name) => [name, choose(FIELDS[name])]));
const BLANK = someFields((items) => items[0], Object.keys(FIELDS));
const withFields = (tape: Tape, fields): Tape => ({
  ...tape,
  fields: { ...tape.fields, ...fields },
});

/** The reply, or null if it was refused for one of the reasons that a stale device or a repair gives. */
async function tried(client, method: string, path: string, body?) {
  const reply = await client.send(method, path, body);
  if (reply.status < 300) return reply.body || {};
  expect(reply.body.error.code).toMatch(
    /^(not_found|forbidden|changed|not_in_catalog|already_decided|in_use|nothing_to_match)$/,
  );
  return null;
}

const someSubject = ({ films, editions }: World, choose: Choose) =>
  choose([{ movie_id: choose(films) }, { edition_id: choose(editions).id }]);

/** A change to many from a device is refused whole if it names a tape that has gone. */
async function changeMany(
  { owner, model, record }: World,
  path: string,
  ids: string[],
  body,
  change: (tape: Tape) => Tape | null,
) {
  if (ids.length === 0) return;
  const reply = await tried(owner, 'POST', path, { copy_ids: ids, ...body });
  expect(reply !== null).toBe(ids.every((id) => model.onShelf(id)));
  if (reply)
    await record(
      'other',
      ids.map((id) => [id, change(model.onShelf(id)!)]),
    );
}

const someIds = ({ copies }, choose: Choose): string[] => some(copies, choose).map(({ id }) => id);

async function repair(world: World, path: string, body) {
  const reply = await tried(world.moderator, 'POST', `/moderation/${path}`, body);
  if (reply) world.decisions.push(reply.decision_id);
}

export const ACTIONS: Record<string, Action> = {
  sync: ({ sync }, device) => sync(device),

  async add(world, device, choose) {
    const [fields, details, barcode] = [
      someFields(choose),
      choose(world.hints),
      choose([null, newBarcode()]),
    ];
    const body = {
      ...someSubject(world, choose),
      ...fields,
      edition_hint: details,
      barcode,
      found_where: randomUUID(),
    };
    const copy = await tried(world.owner, 'POST', '/copies', body);
    if (!copy) return;
    const subject = { family: familyOf(copy.movie), details };
    await world.record('other', [
      [copy.id, { fields: { ...BLANK, ...fields }, subject, barcode, isDeleted: false }],
    ]);
    await world.sync(device);
  },

  async edit({ owner, model, record }, { copies }, choose) {
    const [seen, fields] = [choose(copies), someFields(choose)];
    if (!seen) return;
    const tape = model.onShelf(seen.id);
    const reply = await tried(owner, 'PATCH', `/copies/${seen.id}`, { ...fields, seen });
    const isSafe = (name) => [seen, fields].some((each) => isEqual(each[name], tape!.fields[name]));
    expect(reply !== null).toBe(tape !== null && Object.keys(fields).every(isSafe));
    if (reply) await record('other', [[seen.id, withFields(tape!, fields)]]);
  },

  async identify(world, { copies }, choose) {
    const id = choose(copies)?.id ?? randomUUID();
    const copy = await tried(world.owner, 'PATCH', `/copies/${id}`, someSubject(world, choose));
    const tape = world.model.onShelf(id)!;
    if (copy)
      await world.record('other', [
        [id, { ...tape, subject: { ...tape.subject, family: familyOf(copy.movie) } }],
      ]);
  },

  bulkEdit(world, device, choose) {
    const [fields, add_tags, remove_tags] = [
      someFields(choose, some(['location', 'mold'], choose)),
      choose(FIELDS.tags),
      choose(FIELDS.tags),
    ];
    return changeMany(
      world,
      '/copies/bulk-edit',
      someIds(device, choose),
      { changes: { ...fields, add_tags, remove_tags } },
      (tape) =>
        withFields(tape, { ...fields, tags: retag(tape.fields.tags, add_tags, remove_tags) }),
    );
  },

  async identifyMany({ owner, model, record }) {
    const fitting = (await owner.all('/shelf/fitting-editions')).map(({ copy_id, editions }) => [
      copy_id,
      editions[0],
    ]);
    if (fitting.length === 0) return;
    await owner.post('/copies/bulk-set', {
      copies: fitting.map(([id, edition]) => ({ id, edition_id: edition.id })),
    });
    await record(
      'other',
      fitting.map(([id]) => [id, model.onShelf(id)]),
    );
  },

  submit: (world, device, choose) =>
    changeMany(world, '/copies/submit-editions', someIds(device, choose), {}, (tape) => tape),

  async withdraw({ owner }, _, choose) {
    const edition = choose(
      (await owner.all('/me/editions')).filter(({ status }) => status === 'pending'),
    );
    if (edition) await owner.delete(`/editions/${edition.id}`);
  },

  delete: (world, device, choose) =>
    changeMany(world, '/copies/bulk-delete', someIds(device, choose).slice(0, 2), {}, () => null),

  async restoreOrErase({ owner, model, record }, _, choose) {
    const [id, tape] = choose([...model.tapes].filter(([, { isDeleted }]) => isDeleted)) ?? [];
    if (!id) return;
    if (choose([true, true, false])) {
      await owner.post(`/copies/${id}/restore`);
      return record('other', [[id, { ...tape!, isDeleted: false }]]);
    }
    await owner.delete(`/shelf/deleted/${id}`);
    model.erase(id);
  },

  async preview({ server, owner, model, previews, hints }, _, choose) {
    const names = ['notes', 'location'];
    const rows = some(await owner.all('/shelf'), choose).map(({ id, movie }) => ({
      id,
      title: movie.title,
      seen: model.onShelf(id)!.fields,
      fields: someFields(choose, names),
    }));
    const [place, distributor] = [randomUUID(), choose(hints).distributor];
    const lines = rows.map(({ id, title, fields }) =>
      [title, id, fields.notes, fields.location].join(),
    );
    const [updates, addition] = [
      await previewOf(
        server.url,
        owner,
        ['Title,Copy id,Notes,Location', 'Total,,,', ...lines].join('\n'),
      ),
      await previewOf(
        server.url,
        owner,
        `Title,Year,Found where,Distributor\n${['Alien', 1979, place, distributor].join()}`,
      ),
    ];
    previews.splice(0, 2, { ...updates, rows }, { ...addition, rows: [], place, distributor });
  },

  async commit({ owner, model, record, previews }) {
    const { id, rows, place, distributor } = previews.shift() ?? {};
    if (!id) return;
    await owner.post(`/imports/${id}/commit`);
    const tapes = rows.flatMap(({ id, seen, fields }) => {
      const tape = model.onShelf(id);
      return tape ? [[id, withFields(tape, whereHeld(tape.fields, seen, fields))]] : [];
    });
    if (place) {
      const added = (await owner.all('/shelf')).find(({ found_where }) => found_where === place);
      const subject = { family: 'Alien', details: distributor ? { distributor } : {} };
      tapes.push([added.id, { fields: BLANK, subject, barcode: null, isDeleted: false }]);
    }
    await record('import', tapes);
  },

  async matchAll({ owner }) {
    const started = await tried(owner, 'POST', '/me/titles/match');
    if (!started) return;
    await whenMatched(owner, started.id);
    await owner.post(`/imports/${started.id}/commit`);
  },

  async repair(world, _, choose) {
    const [gone, kept] = choose([
      [0, 1],
      [1, 2],
      [2, 0],
      [1, 0],
    ]).map((at) => world.editions[at]);
    await choose([
      () => repair(world, `editions/${gone.id}/merge`, { into: kept.id }),
      () => repair(world, `editions/${choose(world.editions).id}/retire`, { note: 'No.' }),
      async () => {
        // Two ids of one film cannot be merged.
        if ((await world.owner.get(`/movies/${kept.movie_id}`)).id !== gone.movie_id)
          await repair(world, `movies/${gone.movie_id}/merge`, { into: kept.movie_id });
      },
    ])();
  },

  async correct({ moderator, contributor, editions, decisions }, _, choose) {
    const proposed_changes = choose([
      { big_box: true },
      { big_box: false },
      { release_year: 1985 },
      { release_year: 1990 },
    ]);
    const target = await moderator.get(`/editions/${choose(editions).id}`);
    if (Object.entries(proposed_changes).every(([name, value]) => target[name] === value)) return;
    const body = {
      target_type: 'edition',
      target_id: target.id,
      proposed_changes,
      reason: 'It is on the box.',
    };
    const fix = await tried(contributor, 'POST', '/suggestions', body);
    if (fix)
      decisions.push(
        (
          await moderator.post(`/moderation/suggestions/${fix.id}/approve`, {
            version: fix.version,
          })
        ).decision_id,
      );
  },

  takeBack: ({ moderator, decisions }, _, choose) =>
    tried(
      moderator,
      'POST',
      `/moderation/decisions/${choose(decisions) ?? randomUUID()}/take-back`,
    ),

  async undo({ owner, model, record }, _, choose) {
    const change = choose(
      model.changes.filter(({ isUndone, entries }) => !isUndone && entries.size > 0).slice(-5),
    );
    if (!change) return;
    await owner.post(`/changes/${change.id}/undo`);
    const shelf = await owner.all('/shelf');
    const tapes = model.undone(change, (id, subject) =>
      fits(
        shelf.find((copy) => copy.id === id),
        subject,
      ),
    );
    (await record('other', tapes)).takesBack = !change.takesBack;
  },
};
