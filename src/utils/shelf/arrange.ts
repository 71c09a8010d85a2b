import type { Copy } from '../contract/copy';
import type { EditionField, EditionFields } from '../contract/editionFields';
import { keysOf } from './copyKeys';

export const SORTS = { added: 'Date added', title: 'Title', grade: 'Grade' } as const;
export type Sort = keyof typeof SORTS;

/** Each filter is one value of one field. */
export const FORMATS = {
  'Big box': ['big_box', true],
  Clamshell: ['case_type', 'clamshell'],
  Slipcase: ['case_type', 'slipcase'],
  Rental: ['market', 'rental'],
  'Sell-through': ['market', 'sell_through'],
  'Hi-Fi Stereo': ['hifi_stereo', true],
  Screener: ['screener', true],
} satisfies Record<string, { [Name in EditionField]: [Name, EditionFields[Name]] }[EditionField]>;
export type Format = keyof typeof FORMATS;

/** The server's order. */
export function newestFirst(a: Copy, b: Copy): number {
  if (a.created_at !== b.created_at) return a.created_at < b.created_at ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

/** Groups by key and sorts only the keys, which the engine does without calling back. */
function groupsInOrder(copies: Copy[], keyOf: (copy: Copy) => string): Copy[][] {
  const groups = new Map<string, Copy[]>();
  for (const copy of copies) {
    const key = keyOf(copy);
    if (!groups.get(key)?.push(copy)) groups.set(key, [copy]);
  }
  return [...groups.keys()].sort().map((key) => groups.get(key) as Copy[]);
}

/** Takes copies newest first. Unreversed means newest first, A to Z, or best first. */
export function sortCopies(copies: Copy[], sort: Sort, reversed: boolean): Copy[] {
  if (sort === 'added') return reversed ? [...copies].reverse() : copies;
  const isUngraded = (copy: Copy): boolean => sort === 'grade' && copy.overall_grade === null;
  const groups = groupsInOrder(
    copies.filter((copy) => !isUngraded(copy)),
    sort === 'title'
      ? (copy) => keysOf(copy).filedAs
      : (copy) => String(900 - Math.round((copy.overall_grade ?? 0) * 10)),
  );
  return (reversed ? groups.reverse() : groups).flat().concat(copies.filter(isUngraded));
}

/** Copies that fit every field that is filtered. Two values of one field mean either. */
export function filterCopies(copies: Copy[], formats: Format[]): Copy[] {
  const wanted = new Map<EditionField, unknown[]>();
  for (const [field, value] of formats.map((format) => FORMATS[format])) {
    wanted.set(field, [...(wanted.get(field) ?? []), value]);
  }
  let kept = copies;
  for (const [field, values] of wanted) {
    kept = kept.filter((copy) => values.includes((copy.edition ?? copy.edition_hint)?.[field]));
  }
  return kept;
}
