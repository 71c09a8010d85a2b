import type { Copy } from '../contract/api/copy';
import { groupedBy } from '../contract/common/groups';
import { COPY_FIELDS } from '../contract/fields/copyFields';
import { EDITION_FIELDS, type EditionField } from '../contract/fields/editionFields';
import { type KindName, mapTable, namesOf, pick } from '../contract/fields/fieldTable';
import { detailsOf } from '../contract/tapes/ownDetails';
import { filingKey, keysOf } from './copyKeys';

interface SortRule {
  label: string;
  /** Text that is in order as it is. Null comes last, whichever the direction. */
  keyOf: (copy: Copy) => string | null;
  /** The names of its usual direction, and of the reverse. */
  directions: [string, string];
}

const byText = (label: string, textOf: (copy: Copy) => string | null | undefined): SortRule => ({
  label,
  directions: ['A to Z', 'Z to A'],
  keyOf(copy) {
    const text = textOf(copy);
    return text ? filingKey(text) : null;
  },
});

const byNumber = (
  label: string,
  directions: [string, string],
  numberOf: (copy: Copy) => number | string | null,
): SortRule => ({
  label,
  directions,
  keyOf(copy) {
    const number = numberOf(copy);
    return number === null ? null : String(9e12 - Math.round(Number(number) * 100));
  },
});

const BEST_FIRST: [string, string] = ['Best first', 'Worst first'];
const LATEST_FIRST: [string, string] = ['Latest first', 'Earliest first'];
const DIRECTIONS: Partial<Record<KindName, [string, string]>> = {
  grade: BEST_FIRST,
  year: LATEST_FIRST,
  price: ['Dearest first', 'Cheapest first'],
  count: ['Most first', 'Fewest first'],
};

const FIELDS = { ...EDITION_FIELDS, ...COPY_FIELDS };
export type SortedField = {
  [Name in keyof typeof FIELDS]: (typeof FIELDS)[Name] extends { sortedAs: string } ? Name : never;
}[keyof typeof FIELDS];
export const SORTED_FIELDS = pick(
  FIELDS,
  namesOf(FIELDS, (field) => 'sortedAs' in field) as SortedField[],
);

/** A field of the copy, or else of the tape's edition. */
export const sortedValue = (copy: Copy, name: SortedField): string | number | null =>
  (name in COPY_FIELDS
    ? copy[name as keyof Copy & SortedField]
    : detailsOf(copy)[name as EditionField & SortedField]) ?? null;

function byField({ kind, sortedAs }: (typeof FIELDS)[SortedField], name: SortedField): SortRule {
  const directions = DIRECTIONS[kind];
  return directions
    ? byNumber(sortedAs, directions, (copy) => sortedValue(copy, name))
    : byText(sortedAs, (copy) => sortedValue(copy, name) as string | null);
}

export const SORTS = {
  added: { label: 'Date added', directions: ['Newest first', 'Oldest first'], keyOf: () => '' },
  title: { ...byText('Title', () => null), keyOf: (copy) => keysOf(copy).filedAs },
  grade: byNumber('Grade', BEST_FIRST, (copy) => copy.overall_grade),
  year: byNumber('Year', LATEST_FIRST, ({ movie }) => movie.release_year),
  ...mapTable(SORTED_FIELDS, byField),
} satisfies Record<string, SortRule>;
export type Sort = keyof typeof SORTS;

/** Takes copies newest first. Only the distinct keys are sorted, which the engine does without calling back. */
export function sortCopies(copies: Copy[], sort: Sort, reversed: boolean): Copy[] {
  if (sort === 'added') return reversed ? [...copies].reverse() : copies;
  const groups = groupedBy(copies, (copy) => [SORTS[sort].keyOf(copy)]);
  const keys = [...groups.keys()].filter((key) => key !== null).sort();
  return [...(reversed ? keys.reverse() : keys), null].flatMap((key) => groups.get(key) ?? []);
}

export function orderName(sort: Sort, reversed: boolean): string {
  const { label, directions } = SORTS[sort];
  const direction = directions[reversed ? 1 : 0];
  return ['added', 'title', 'grade'].includes(sort) ? direction : `${label}: ${direction}`;
}
