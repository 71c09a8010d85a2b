import * as z from 'zod';
import type { Copy } from '../contract/api/copy';
import { groupedBy } from '../contract/common/groups';
import { COPY_FIELDS, type CopyFieldWith } from '../contract/fields/copyFields';
import {
  EDITION_FIELDS,
  type EditionField,
  type EditionFields,
} from '../contract/fields/editionFields';
import { namesOf } from '../contract/fields/fieldTable';
import { detailsOf } from '../contract/tapes/ownDetails';
import { monthOf } from '../dates';
import { fieldText } from '../text/fieldText';
import { filingKey } from './copyKeys';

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

interface SwitchRule {
  label: string;
  /** Two that are about the same thing mean either. */
  about: string;
  test: Test;
}

const mark = (name: CopyFieldWith<{ kind: 'flag' }>): SwitchRule => ({
  label: COPY_FIELDS[name].label,
  about: name,
  test: (copy) => copy[name],
});

const format = <Name extends EditionField>(name: Name, value: EditionFields[Name]): SwitchRule => ({
  label: value === true ? EDITION_FIELDS[name].label : fieldText(EDITION_FIELDS[name], value),
  about: name,
  test: (copy) => detailsOf(copy)[name] === value,
});

/** Filters that are on or off, by the ids under which they are saved. */
export const SWITCHES = {
  ungraded: { label: 'Ungraded', about: 'grade', test: (copy) => copy.overall_grade === null },
  not_identified: { label: 'Not identified', about: 'edition', test: (copy) => !copy.edition },
  doubles: {
    label: 'Doubles',
    about: 'movie',
    test: (copy, shelf) => doubledFilms(shelf).has(copy.movie.id),
  },
  mold: mark('mold'),
  for_trade: mark('for_trade'),
  only_me: mark('hidden'),
  big_box: format('big_box', true),
  clamshell: format('case_type', 'clamshell'),
  slipcase: format('case_type', 'slipcase'),
  rental: format('market', 'rental'),
  sell_through: format('market', 'sell_through'),
  hi_fi_stereo: format('hifi_stereo', true),
  screener: format('screener', true),
  ntsc: format('video_standard', 'ntsc'),
  pal: format('video_standard', 'pal'),
  secam: format('video_standard', 'secam'),
  several_tapes: {
    label: 'Several tapes',
    about: 'tape_count',
    test: (copy) => (detailsOf(copy).tape_count ?? 1) > 1,
  },
  several_titles: {
    label: 'Several titles',
    about: 'also_contains',
    test: (copy) => !!detailsOf(copy).also_contains,
  },
} satisfies Record<string, SwitchRule>;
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
  distributor: { label: 'Distributor', valuesOf: (copy) => ifAny(detailsOf(copy).distributor) },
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

export interface Condition extends SwitchRule {
  /** The change to the filter that takes it away. */
  removal: Partial<ShelfFilter>;
}

export function conditionsOf({ formats, facets, grades }: ShelfFilter): Condition[] {
  const switched = formats.map((id): Condition => ({
    ...SWITCHES[id],
    removal: { formats: formats.filter((each) => each !== id) },
  }));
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
