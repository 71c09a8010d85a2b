import type { Copy } from '../contract/copy';
import type { EditionFields } from '../contract/editionFields';
import { foldText } from '../contract/fold';
import { keysOf } from './copyKeys';

export const SORTS = { added: 'Date added', title: 'Title', grade: 'Grade' } as const;
export type Sort = keyof typeof SORTS;

type Test = (edition: Partial<EditionFields>) => boolean | undefined;
export const FORMATS = {
  'Big box': (edition) => edition.big_box,
  Clamshell: (edition) => edition.case_type === 'clamshell',
  Slipcase: (edition) => edition.case_type === 'slipcase',
  Rental: (edition) => edition.market === 'rental',
  'Sell-through': (edition) => edition.market === 'sell_through',
  'Hi-Fi Stereo': (edition) => edition.hifi_stereo,
  Screener: (edition) => edition.screener,
} satisfies Record<string, Test>;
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
      ? (copy) => keysOf(copy).title
      : (copy) => String(900 - Math.round((copy.overall_grade ?? 0) * 10)),
  );
  return (reversed ? groups.reverse() : groups).flat().concat(copies.filter(isUngraded));
}

/** Copies that have every chosen format and contain every word. */
export function filterCopies(copies: Copy[], query: string, formats: Format[] = []): Copy[] {
  let kept = copies;
  for (const format of formats) {
    kept = kept.filter((copy) => FORMATS[format](copy.edition ?? copy.edition_hint ?? {}));
  }
  for (const word of foldText(query).split(' ').filter(Boolean)) {
    kept = kept.filter((copy) => keysOf(copy).text.includes(word));
  }
  return kept;
}
