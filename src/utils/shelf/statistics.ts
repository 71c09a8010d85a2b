import type { Copy } from '../contract/api/copy';
import { groupedBy, sumOf } from '../contract/common/groups';
import { numeral } from '../contract/common/phrases';
import { type Facet, type ShelfFilter, tallyOf } from './filters';

export interface Bar {
  label: string;
  count: number;
  /** Shows exactly these tapes. */
  filter: Partial<ShelfFilter>;
}

const MOST_DISTRIBUTORS = 10;
const MONTHS = 12;

/** What these tapes cost, added up in cents so that it is exact. Null if none has a price. */
export function spentOn(copies: Copy[]): string | null {
  if (!copies.some(({ price_paid }) => price_paid !== null)) return null;
  const cents = sumOf(copies, ({ price_paid }) => Math.round(Number(price_paid) * 100));
  return `${numeral(Math.floor(cents / 100))}.${String(cents % 100).padStart(2, '0')}`;
}

function gradeBars(copies: Copy[]): Bar[] {
  const graded = groupedBy(copies, (copy) => [Math.floor(copy.overall_grade ?? 0)]);
  return [10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0].map((grade) => ({
    label: grade ? `${grade}` : 'Ungraded',
    count: graded.get(grade)?.length ?? 0,
    filter: grade ? { grades: { from: grade, to: grade } } : { formats: ['ungraded'] },
  }));
}

export function chartsOf(copies: Copy[]): Record<string, Bar[]> {
  const barsOf = (facet: Facet): Bar[] =>
    tallyOf(copies, facet).map(({ value, count }) => ({
      label: value,
      count,
      filter: { facets: [{ facet, value }] },
    }));
  const inOrder = (bars: Bar[]): Bar[] => bars.sort((a, b) => (a.label < b.label ? -1 : 1));
  return {
    Grades: gradeBars(copies).filter(({ count }) => count > 0),
    Decades: inOrder(barsOf('decade')),
    Distributors: barsOf('distributor').slice(0, MOST_DISTRIBUTORS),
    'Added by month': inOrder(barsOf('month')).slice(-MONTHS),
  };
}
