import type { Copy } from '../contract/api/copy';
import { COPY_FIELDS } from '../contract/fields/copyFields';
import { mapTable, pick } from '../contract/fields/fieldTable';
import { GRADE_FIELDS, type GradeField } from '../contract/tapes/grade';
import { groupedBy } from '../contract/common/groups';
import { filingKey, keysOf, shownDetails } from './copyKeys';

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

const byGrade = (label: string, field: GradeField | 'overall_grade'): SortRule =>
  byNumber(label, ['Best first', 'Worst first'], (copy) => copy[field]);

export const SORTS = {
  added: { label: 'Date added', directions: ['Newest first', 'Oldest first'], keyOf: () => '' },
  title: { ...byText('Title', () => null), keyOf: (copy) => keysOf(copy).filedAs },
  grade: byGrade('Grade', 'overall_grade'),
  year: byNumber('Year', ['Latest first', 'Earliest first'], ({ movie }) => movie.release_year),
  price: byNumber('Price', ['Dearest first', 'Cheapest first'], (copy) => copy.price_paid),
  location: byText('Location', (copy) => copy.location),
  distributor: byText('Distributor', (copy) => shownDetails(copy).distributor),
  catalog_number: byText('Catalog no.', (copy) => shownDetails(copy).catalog_number),
  ...mapTable(pick(COPY_FIELDS, GRADE_FIELDS), ({ label }, field) => byGrade(label, field)),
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
