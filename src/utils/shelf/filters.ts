import * as z from 'zod';
import type { Copy } from '../contract/api/copy';
import type { EditionField, EditionFields } from '../contract/fields/editionFields';
import { namesOf } from '../contract/fields/fieldTable';
import { groupedBy } from '../contract/common/groups';
import { monthOf } from '../dates';
import { filingKey, shownDetails } from './copyKeys';

type Test = (copy: Copy, shelf: Copy[]) => boolean;

const doubled = new WeakMap<Copy[], Set<string>>();

function doubledFilms(shelf: Copy[]): Set<string> {
  let twice = doubled.get(shelf);
  if (!twice) {
    const once = new Set<string>();
    doubled.set(shelf, (twice = new Set()));
    for (const { movie } of shelf) (once.has(movie.id) ? twice : once).add(movie.id);
  }
  return twice;
}

const format = <Name extends EditionField>(
  field: Name,
  value: EditionFields[Name],
): [string, Test] => [field, (copy) => shownDetails(copy)[field] === value];

/** Filters that are on or off. Two that are about the same thing mean either. */
export const SWITCHES = {
  Ungraded: ['grade', (copy) => copy.overall_grade === null],
  'Not identified': ['edition', (copy) => copy.edition === null],
  Doubles: ['movie', (copy, shelf) => doubledFilms(shelf).has(copy.movie.id)],
  Mold: ['mold', (copy) => copy.mold],
  'For trade': ['for_trade', (copy) => copy.for_trade],
  'Only me': ['hidden', (copy) => copy.hidden],
  'Big box': format('big_box', true),
  Clamshell: format('case_type', 'clamshell'),
  Slipcase: format('case_type', 'slipcase'),
  Rental: format('market', 'rental'),
  'Sell-through': format('market', 'sell_through'),
  'Hi-Fi Stereo': format('hifi_stereo', true),
  Screener: format('screener', true),
  NTSC: format('video_standard', 'ntsc'),
  PAL: format('video_standard', 'pal'),
  SECAM: format('video_standard', 'secam'),
  'Several tapes': ['tape_count', (copy) => (shownDetails(copy).tape_count ?? 1) > 1],
  'Several titles': ['also_contains', (copy) => !!shownDetails(copy).also_contains],
} satisfies Record<string, [about: string, Test]>;
export type Switch = keyof typeof SWITCHES;

interface FacetRule {
  label: string;
  valuesOf: (copy: Copy) => string[];
}

const ifAny = (value: string | null | undefined | 0): string[] => (value ? [value] : []);

/** Filters whose choices come from the shelf itself. */
export const FACETS = {
  location: { label: 'Location', valuesOf: (copy) => ifAny(copy.location) },
  tag: { label: 'Tag', valuesOf: (copy) => copy.tags },
  distributor: { label: 'Distributor', valuesOf: (copy) => ifAny(shownDetails(copy).distributor) },
  decade: {
    label: 'Decade',
    valuesOf: ({ movie: { release_year: year } }) => ifAny(year && `${year - (year % 10)}s`),
  },
  month: { label: 'Added in', valuesOf: (copy) => [monthOf(new Date(copy.created_at))] },
} satisfies Record<string, FacetRule>;
export type Facet = keyof typeof FACETS;

export const shelfFilter = z.object({
  formats: z.array(z.enum(namesOf(SWITCHES))),
  facets: z.array(z.object({ facet: z.enum(namesOf(FACETS)), value: z.string() })).default([]),
  /** Whole grades: a range that ends at 8 takes in 8.9. */
  grades: z.object({ from: z.number(), to: z.number() }).nullable().default(null),
});
export type ShelfFilter = z.infer<typeof shelfFilter>;

export const NO_FILTER: ShelfFilter = { formats: [], facets: [], grades: null };

export interface Condition {
  label: string;
  about: string;
  test: Test;
  /** The change to the filter that takes it away. */
  removal: Partial<ShelfFilter>;
}

export function conditionsOf({ formats, facets, grades }: ShelfFilter): Condition[] {
  const switched = formats.map((label): Condition => {
    const [about, test] = SWITCHES[label];
    return { label, about, test, removal: { formats: formats.filter((each) => each !== label) } };
  });
  const chosen = facets.map((choice): Condition => {
    const [key, { valuesOf }] = [filingKey(choice.value), FACETS[choice.facet]];
    return {
      label: choice.value,
      about: choice.facet,
      test: (copy) => valuesOf(copy).some((value) => filingKey(value) === key),
      removal: { facets: facets.filter((each) => each !== choice) },
    };
  });
  const graded = (grades ? [grades] : []).map(({ from, to }): Condition => ({
    label: from === to ? `Grade ${from}` : `Grade ${from} to ${to}`,
    about: 'grade',
    test: ({ overall_grade: grade }) => grade !== null && grade >= from && grade < to + 1,
    removal: { grades: null },
  }));
  return [...switched, ...chosen, ...graded];
}

/** Copies that meet one condition about each thing. Doubles are counted over the whole `shelf`. */
export function filterCopies(copies: Copy[], filter: ShelfFilter, shelf: Copy[] = copies): Copy[] {
  let kept = copies;
  for (const either of groupedBy(conditionsOf(filter), ({ about }) => [about]).values())
    kept = kept.filter((copy) => either.some(({ test }) => test(copy, shelf)));
  return kept;
}

export interface Tally {
  value: string;
  count: number;
}

/** A facet's values, most used first. Spellings that file alike are one. */
export function tallyOf(copies: Copy[], facet: Facet): Tally[] {
  const tallies = new Map<string, Tally>();
  for (const copy of copies) {
    for (const value of FACETS[facet].valuesOf(copy)) {
      const tally = tallies.get(filingKey(value));
      if (tally) tally.count++;
      else tallies.set(filingKey(value), { value, count: 1 });
    }
  }
  return [...tallies.values()].sort((a, b) => b.count - a.count);
}
