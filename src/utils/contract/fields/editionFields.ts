import {
  barcodeKind,
  choiceKind,
  countKind,
  flagKind,
  nameKind,
  textKind,
  yearKind,
} from './fieldKinds';
import { type FieldTable, namesOf, type ValuesOf } from './fieldTable';
import { LIMITS } from './limits';

/** What a collector may say about an edition. Whoever sees the edition sees all of it. */
export const EDITION_FIELDS = {
  studio: {
    ...nameKind(LIMITS.shortText),
    label: 'Studio',
    hint: 'Who made the film.',
    aliases: 'studios, production company',
  },
  distributor: {
    ...nameKind(LIMITS.shortText),
    label: 'Distributor',
    hint: 'Who put the tape out. Leave it blank rather than guess.',
    aliases: 'distributors, publisher, video label, released by',
  },
  release_year: {
    ...yearKind,
    label: 'Release year',
    hint: 'The tape’s year, not the film’s.',
    header: 'Tape year',
    aliases: 'vhs year, edition year, vhs release year, edition release date',
  },
  catalog_number: {
    ...textKind(LIMITS.shortText),
    label: 'Catalog number',
    hint: 'Usually on the spine.',
    aliases: 'catalogue number, catalog no, catalogue no, catalog, catalogue, cat no, cat',
  },
  barcode: {
    ...barcodeKind,
    label: 'Barcode',
    aliases: 'upc, ean, upc code, upc ean, barcode number, isbn, ean isbn13, upc isbn10',
  },
  case_type: {
    ...choiceKind({ clamshell: 'Clamshell', slipcase: 'Slipcase', other: 'Other' }, 'other'),
    label: 'Case type',
    header: 'Case',
    aliases: 'case type, packaging, box type',
  },
  big_box: { ...flagKind, label: 'Big box' },
  market: {
    ...choiceKind(
      { rental: 'Rental', sell_through: 'Sell-through', unknown: 'Unknown' },
      'unknown',
    ),
    label: 'Market',
    aliases: 'rental, ex rental',
  },
  hifi_stereo: { ...flagKind, label: 'Hi-Fi Stereo', aliases: 'hi fi' },
  screener: { ...flagKind, label: 'Screener' },
  variant_label: {
    ...textKind(LIMITS.shortText),
    label: 'Variant',
    hint: 'What sets it apart, such as “Widescreen” or “Second printing”.',
    aliases: 'edition, variant label',
  },
  video_standard: {
    ...choiceKind({ ntsc: 'NTSC', pal: 'PAL', secam: 'SECAM', unknown: 'Unknown' }, 'unknown'),
    label: 'Video standard',
    aliases: 'standard, tv standard, tv system, video system, video format, pal ntsc, ntsc pal',
  },
  tape_count: {
    ...countKind,
    label: 'Number of tapes',
    aliases: 'tapes, tape count, no of tapes, no of discs tapes, nr of discs',
  },
  also_contains: {
    ...textKind(LIMITS.notes),
    label: 'Also contains',
    hint: 'The other titles on a double feature or a set, one to a line.',
    aliases: 'also includes, second feature, other titles',
  },
  extra_notes: {
    ...textKind(LIMITS.notes),
    label: 'Other notes',
    hint: 'Everybody will see these.',
    header: 'Edition notes',
  },
} satisfies FieldTable;

export type EditionFields = ValuesOf<typeof EDITION_FIELDS>;
export type EditionField = keyof EditionFields;

export const EDITION_FIELD_NAMES: EditionField[] = namesOf(EDITION_FIELDS);

/** Those whose letter case, spacing and punctuation a moderator may tidy. */
export const EDITION_TEXT_FIELDS: EditionField[] = namesOf(
  EDITION_FIELDS,
  ({ kind }) => kind === 'text',
);
