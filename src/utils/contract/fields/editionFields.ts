import { linesOf } from '../common/phrases';
import {
  barcodeKind,
  choiceKind,
  countKind,
  flagKind,
  nameKind,
  textKind,
  yearKind,
} from './fieldKinds';
import { type Field, namesOf, type ValuesOf } from './fieldTable';
import { LIMITS } from './limits';

interface EditionFieldRow extends Field {
  /** Two tapes that disagree on it are of different editions. */
  tellsApart: boolean;
  /** Its place among the traits that a list shows after an edition's name, or false if it is none. */
  listed: number | false;
  /** Its words in that list, where those are not its label or its value. */
  listedAs?: (value: string) => string;
  /** The catalog's editions can be found by its words. */
  searched: boolean;
}

/** What a collector may say about an edition. Whoever sees the edition sees all of it. */
export const EDITION_FIELDS = {
  studio: {
    ...nameKind(LIMITS.shortText),
    label: 'Studio',
    hint: 'Who made the film.',
    aliases: 'studios, production company',
    tellsApart: true,
    listed: false,
    searched: false,
  },
  distributor: {
    ...nameKind(LIMITS.shortText),
    label: 'Distributor',
    hint: 'Who put the tape out. Leave it blank rather than guess.',
    aliases: 'distributors, publisher, video label, released by',
    tellsApart: true,
    listed: false,
    searched: true,
    sortedAs: 'Distributor',
  },
  release_year: {
    ...yearKind,
    label: 'Release year',
    hint: 'The tape’s year, not the film’s.',
    header: 'Tape year',
    aliases: 'vhs year, edition year, vhs release year, edition release date',
    tellsApart: true,
    listed: false,
    searched: false,
  },
  catalog_number: {
    ...textKind(LIMITS.shortText),
    label: 'Catalog number',
    hint: 'Usually on the spine.',
    aliases: 'catalogue number, catalog no, catalogue no, catalog, catalogue, cat no, cat',
    tellsApart: true,
    listed: false,
    searched: true,
    sortedAs: 'Catalog no.',
  },
  barcode: {
    ...barcodeKind,
    label: 'Barcode',
    aliases: 'upc, ean, upc code, upc ean, barcode number, isbn, ean isbn13, upc isbn10',
    tellsApart: true,
    listed: false,
    searched: false,
  },
  case_type: {
    ...choiceKind({ clamshell: 'Clamshell', slipcase: 'Slipcase', other: 'Other' }, 'other'),
    label: 'Case type',
    header: 'Case',
    aliases: 'case type, packaging, box type',
    tellsApart: true,
    listed: 4,
    searched: false,
  },
  big_box: { ...flagKind, label: 'Big box', tellsApart: true, listed: 2, searched: false },
  market: {
    ...choiceKind(
      { rental: 'Rental', sell_through: 'Sell-through', unknown: 'Unknown' },
      'unknown',
    ),
    label: 'Market',
    aliases: 'rental, ex rental',
    tellsApart: true,
    listed: 5,
    searched: false,
  },
  hifi_stereo: {
    ...flagKind,
    label: 'Hi-Fi Stereo',
    aliases: 'hi fi',
    tellsApart: true,
    listed: 6,
    searched: false,
    listedAs: () => 'Hi-Fi',
  },
  screener: { ...flagKind, label: 'Screener', tellsApart: true, listed: 3, searched: false },
  variant_label: {
    ...textKind(LIMITS.shortText),
    label: 'Variant',
    hint: 'What sets it apart, such as “Widescreen” or “Second printing”.',
    aliases: 'edition, variant label',
    tellsApart: true,
    listed: false,
    searched: false,
  },
  video_standard: {
    ...choiceKind({ ntsc: 'NTSC', pal: 'PAL', secam: 'SECAM', unknown: 'Unknown' }, 'unknown'),
    label: 'Video standard',
    aliases: 'standard, tv standard, tv system, video system, video format, pal ntsc, ntsc pal',
    tellsApart: true,
    listed: 7,
    searched: false,
  },
  tape_count: {
    ...countKind,
    label: 'Number of tapes',
    aliases: 'tapes, tape count, no of tapes, no of discs tapes, nr of discs',
    tellsApart: true,
    listed: 8,
    searched: false,
    listedAs: (count) => `${count} tapes`,
  },
  also_contains: {
    ...textKind(LIMITS.notes),
    label: 'Also contains',
    hint: 'The other titles on a double feature or a set, one to a line.',
    aliases: 'also includes, second feature, other titles',
    tellsApart: true,
    listed: 1,
    searched: true,
    listedAs: (titles) => `With ${linesOf(titles).slice(0, 3).join(', ')}`,
  },
  extra_notes: {
    ...textKind(LIMITS.notes),
    label: 'Other notes',
    hint: 'Everybody will see these.',
    header: 'Edition notes',
    tellsApart: false,
    listed: false,
    searched: false,
  },
} satisfies Record<string, EditionFieldRow>;

export type EditionFields = ValuesOf<typeof EDITION_FIELDS>;
export type EditionField = keyof EditionFields;

export const EDITION_FIELD_NAMES: EditionField[] = namesOf(EDITION_FIELDS);

/** Those whose letter case, spacing and punctuation a moderator may tidy. */
export const EDITION_TEXT_FIELDS: EditionField[] = namesOf(
  EDITION_FIELDS,
  ({ kind }) => kind === 'text',
);
