import assert from 'node:assert/strict';
import { applyChanges } from '../../src/utils/shelf/applyChanges';
import { apiClient } from '../support/collectors';
import { whenMatched } from '../support/importing';

/** Later releases add fields. Nothing else may differ. */
export function contains(now, then): boolean {
  if (typeof then !== 'object' || then === null || now == null) return now === then;
  if (Array.isArray(then) && now.length !== then.length) return false;
  // A title that 0.1.0 hid again after its last edition moved is back in the catalog.
  const fields = Object.entries(then).filter(([name, value]) => name !== 'movie' || value);
  return fields.every(([name, value]) => contains(now[name], value));
}

/** A copy's barcode is no longer repeated among its details. */
const withBarcodeOnce = (stored) =>
  JSON.parse(JSON.stringify(stored), (_, value) => {
    if (!value?.edition_hint || !('barcode' in value.edition_hint)) return value;
    const { barcode, ...rest } = value.edition_hint;
    return { ...value, barcode, edition_hint: Object.keys(rest).length > 0 ? rest : null };
  });

export function assertEveryRowKept(then, now, borrowedId?: string) {
  for (const [table, rows] of Object.entries<object[]>(withBarcodeOnce(then))) {
    // Search keys are made from the titles, and format 2 checks that its imports can still be undone.
    if (['private.title_keys', 'public.import_updates'].includes(table)) continue;
    for (const { movie_id, ...row } of rows) {
      // What was built on another's title has a title of its own, as format 1 checks.
      const kept = movie_id && movie_id !== borrowedId ? { movie_id, ...row } : row;
      // An import row with no film has a state of its own now, which that checks too.
      if (kept.state === 'matched' && !movie_id) delete kept.state;
      assert(
        now[table].some((each) => contains(each, kept)),
        `${table} lost ${JSON.stringify(kept)}`,
      );
    }
  }
}

export async function assertStillWorks(url: string, fixture) {
  for (const {
    token,
    path,
    body: { sync_token, ...body },
  } of withBarcodeOnce(fixture.replies)) {
    const reply = await apiClient(url, token).get(path);
    // The changelog's step for a program that reads an import.
    if (reply.counts && !body.groups) reply.counts.matched += reply.counts.new_title;
    for (const row of (!body.groups && reply.rows) || [])
      row.state = row.state.replace('new_title', 'matched');
    assert(
      contains(reply, body),
      `${path}\nwas ${JSON.stringify(body)}\nnow ${JSON.stringify(reply)}`,
    );
  }
  const [owner, anybody] = [apiClient(url, fixture.owner.token), apiClient(url)];

  const shelf = await owner.all('/shelf?limit=1');
  const changes = await owner.get(`/shelf/changes?since=${fixture.synced.sync_token}`);
  if (!changes.reset)
    assert(
      contains(
        shelf,
        applyChanges(withBarcodeOnce(fixture.synced.items), changes.changed, changes.deleted_ids),
      ),
    );
  for (const [q, title] of [
    ['トトロ', 'となりのトトロ'],
    ['et and friends', 'E.T. and Friends'],
    ['fall break', 'The Mutilator'],
  ]) {
    const { items } = await owner.get(`/movies/search?source=catalog&q=${encodeURIComponent(q)}`);
    assert.equal(items[0].title, title);
  }

  assert.equal((await owner.get(`/movies/${fixture.editions.moved.movie_id}`)).editable, false);
  const suggestions = await apiClient(url, fixture.friend.token).all('/me/suggestions');
  const waiting = suggestions.find(({ after }) => after.catalog_number);
  assert(contains(waiting, { target_changed: true, edition_then: { release_year: null } }));

  await whenMatched(owner, fixture.unfinished.id);
  assert.equal((await owner.post(`/imports/${fixture.unfinished.id}/commit`)).copy_count, 2);
  assert(JSON.stringify(await owner.all('/shelf')).includes('028485150959'));
  assert(contains(await owner.delete(`/imports/${fixture.finished.id}`), { removed: 3, kept: 0 }));

  const { email, password } = fixture.owner;
  await anybody.post('/auth/login', { email, password });
  await anybody.post('/auth/reset', {
    email: fixture.friend.email,
    code: fixture.resetCode,
    password,
  });
}
