import { expect, test, vi } from 'vitest';
import * as z from 'zod';
import { api } from '../../src/state/api/api';
import { COPY_FIELDS } from '../../src/utils/contract/fields/copyFields';
import { EDITION_FIELDS } from '../../src/utils/contract/fields/editionFields';
import { feedPage } from '../../src/utils/contract/api/feed';
import { importPreview } from '../../src/utils/contract/api/imports';
import { shelfChanges, shelfPage } from '../../src/utils/contract/api/shelf';
import { change } from '../../src/utils/contract/api/suggestion';
import { parseAcrossVersions } from '../../src/utils/versions/parseAcrossVersions';

vi.mock('../../src/utils/device/network', () => ({ DEFAULT_SERVER: '' }));
import.meta.glob('../../src/state/api/*.ts', { eager: true });

/** The schema of every reply that the app reads. */
function replies() {
  const found = { shelfPage, shelfChanges };
  const inspect = (name) => (definition) => {
    if (!definition.query) return;
    const { reply } = definition.query(Object.assign('id', { queryArg: 'id', title: 'title' }));
    if (typeof reply === 'object') found[name] = reply;
  };
  const names = Object.keys(api.endpoints);
  api.enhanceEndpoints({
    endpoints: Object.fromEntries(names.map((name) => [name, inspect(name)])),
  });
  return found;
}

const LEAVES = { string: 'text', number: 1, boolean: true };

/** A value with nothing null and no list empty. `pick` chooses among a union's options. */
function sample(schema, pick = 0) {
  const { type, innerType, element, shape, options, keyType, valueType, values } = schema.def;
  if (type in LEAVES) return LEAVES[type];
  if (type === 'optional' || type === 'nullable') return sample(innerType, pick);
  if (type === 'enum') return schema.options[0];
  if (type === 'literal') return values[0];
  if (type === 'array') return [sample(element, pick)];
  if (type === 'union') return sample(options[pick % options.length], pick);
  if (type === 'record')
    return Object.fromEntries(keyType.options.map((key) => [key, sample(valueType)]));
  if (type !== 'object') throw new Error(`Teach parseAcrossVersions, and this test, about ${type}`);
  return Object.fromEntries(Object.entries(shape).map(([key, each]) => [key, sample(each, pick)]));
}

/** The path to each word in a sample that is one of a set of choices. */
function choicesIn(value, path = []) {
  if (typeof value === 'string') return value === LEAVES.string ? [] : [path];
  return Object.entries(value).flatMap(([key, each]) => choicesIn(each, [...path, key]));
}

const at = (value, path) => path.reduce((each, key) => each?.[key], value);

test('any unknown choice in any reply has a stand-in, apart from those that say what a row is', () => {
  const losses = new Set();
  let tried = 0;
  for (const [name, schema] of Object.entries(replies())) {
    for (const pick of [0, 1, 2, 3]) {
      for (const path of choicesIn(sample(schema, pick))) {
        const reply = sample(schema, pick);
        const holder = path.slice(0, -1);
        at(reply, holder)[path.at(-1)] = 'from_the_future';
        const { success, data } = parseAcrossVersions(schema, reply);
        tried++;
        const isEditionStatus = path.at(-1) === 'status' && 'movie_id' in at(reply, holder);
        if (isEditionStatus) expect(at(data, path)).toBeUndefined();
        if (isEditionStatus || (path.includes('layout') && success)) continue;
        if (!at(data, holder)) losses.add(`${name}.${path.at(-1)}: ${success ? 'row' : 'reply'}`);
      }
    }
  }
  expect(tried).toBeGreaterThan(400);
  expect([...losses].sort()).toEqual([
    'amendSuggestion.status: reply',
    'amendSuggestion.target_type: reply',
    'changes.kind: row',
    'decisions.action: row',
    'decisions.verdict: row',
    'feed.type: row',
    'mySuggestions.status: row',
    'mySuggestions.target_type: row',
    'openReports.target_type: row',
    'pendingSuggestions.status: row',
    'pendingSuggestions.target_type: row',
    'suggest.status: reply',
    'suggest.target_type: reply',
    'suggestionReview.status: reply',
    'suggestionReview.target_type: reply',
  ]);
});

test.each([
  ...Object.entries(COPY_FIELDS).map(([name, field]) => [name, field, []]),
  ...Object.entries(EDITION_FIELDS).map(([name, field]) => [name, field, ['edition']]),
])('a shelf with no %s reads as its default, and is otherwise whole', (name, field, place) => {
  const [sent, expected] = [sample(shelfPage), sample(shelfPage)];
  Reflect.deleteProperty(at(sent.items[0], place), name);
  at(expected.items[0], place)[name] = field.default;
  expect(parseAcrossVersions(shelfPage, sent).data).toEqual(expected);
});

test('an unknown event is left out alone, and the cursor stays', () => {
  const page = sample(feedPage);
  const sent = { ...page, items: [{ type: 'want_added' }, ...page.items] };
  expect(parseAcrossVersions(feedPage, sent).data).toEqual(page);
});

test('a change gains no fields that it did not touch', () => {
  const sent = { ...sample(change), after: { case_type: 'digipak' } };
  expect(parseAcrossVersions(change, sent).data.after).toStrictEqual({ case_type: 'other' });
});

test('counts of unknown kinds are left out', () => {
  const preview = sample(importPreview);
  const sent = { ...preview, counts: { ...preview.counts, doubtful: 2 } };
  expect(parseAcrossVersions(importPreview, sent).data).toEqual(preview);
});

test('an edition of an unknown status is not read, and its tape stays on the shelf', () => {
  const page = sample(shelfPage);
  page.items[0].edition.status = 'disputed';
  expect(parseAcrossVersions(shelfPage, page).data.items).toEqual([
    { ...page.items[0], edition: null },
  ]);
});

test('a union with no tag passes over unknown rows too', () => {
  const rows = z.array(z.union([z.literal('gap'), z.object({ size: z.enum(['small']) })]));
  const sent = ['gap', 'spacer', { size: 'vast' }, { size: 'small' }];
  expect(parseAcrossVersions(rows, sent).data).toEqual(['gap', { size: 'small' }]);
});

test.each([{ id: undefined }, { movie: null }, { grade_box: 'mint' }])(
  'a copy with %o is broken, not of another version',
  (damage) => {
    const page = sample(shelfPage);
    Object.assign(page.items[0], damage);
    expect(parseAcrossVersions(shelfPage, page).success).toBe(false);
  },
);
