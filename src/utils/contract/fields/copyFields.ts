import { EDITION_FIELDS } from './editionFields';
import { dateKind, flagKind, gradeKind, priceKind, tagsKind, textKind } from './fieldKinds';
import { type Field, namesOf, type ValuesOf } from './fieldTable';
import { LIMITS } from './limits';

interface CopyField extends Field {
  /** Whoever sees the copy, or its owner alone. They are stored in `copies` and `copy_details`. */
  seenBy: 'viewers' | 'owner';
  /** The form that edits many tapes at once offers it. */
  inBulk: boolean;
}

/** What a collector records about one of their tapes. */
export const COPY_FIELDS = {
  grade_box: {
    ...gradeKind,
    label: 'Box',
    hint: 'The outer box or case: corners, flaps, hinges',
    aliases: 'box grade, grade box, box condition',
    seenBy: 'viewers',
    inBulk: true,
    sortedAs: 'Box',
  },
  grade_sleeve: {
    ...gradeKind,
    label: 'Sleeve',
    hint: 'The printed art or insert: fading, tears',
    aliases: 'sleeve grade, grade sleeve, sleeve condition',
    seenBy: 'viewers',
    inBulk: true,
    sortedAs: 'Sleeve',
  },
  grade_label: {
    ...gradeKind,
    label: 'Label',
    hint: 'The labels on the cassette itself',
    aliases: 'label grade, grade label, label condition',
    seenBy: 'viewers',
    inBulk: true,
    sortedAs: 'Label',
  },
  grade_seal: {
    ...gradeKind,
    label: 'Seal',
    hint: 'The factory wrap. N/A if it is opened',
    aliases: 'seal grade, grade seal',
    seenBy: 'viewers',
    inBulk: true,
    sortedAs: 'Seal',
  },
  grade_playback: {
    ...gradeKind,
    label: 'Playback',
    hint: 'Picture and sound. N/A if not played',
    aliases: 'playback grade, grade playback',
    seenBy: 'viewers',
    inBulk: true,
    sortedAs: 'Playback',
  },
  found_where: {
    ...textKind(LIMITS.shortText),
    label: 'Found where',
    aliases:
      'where found, where, found at, bought at, bought from, purchased from, store, purchase store, shop',
    seenBy: 'owner',
    inBulk: true,
  },
  found_on: {
    ...dateKind,
    label: 'Found on',
    aliases:
      'date found, found, bought, bought on, date bought, purchased, purchase date, date purchased, acquired, date acquired',
    seenBy: 'owner',
    inBulk: true,
  },
  price_paid: {
    ...priceKind,
    label: 'Price paid',
    hint: '0 if it was free. Leave it blank if you don’t know.',
    header: 'Price',
    aliases: 'paid, price paid, cost, purchase price',
    seenBy: 'owner',
    inBulk: false,
    sortedAs: 'Price',
  },
  notes: {
    ...textKind(LIMITS.notes),
    label: 'Notes',
    aliases: 'note, comments, comment, remarks, description',
    seenBy: 'owner',
    inBulk: false,
  },
  location: {
    ...textKind(LIMITS.shortText),
    label: 'Location',
    hint: 'Where you keep it, such as “Box 7”.',
    aliases:
      'storage, storage device, storage location, stored, stored in, shelf, bin, box number, box no',
    seenBy: 'owner',
    inBulk: true,
    sortedAs: 'Location',
  },
  tags: {
    ...tagsKind,
    label: 'Tags',
    hint: 'With commas between them.',
    aliases: 'tag, my tags, keywords',
    seenBy: 'owner',
    inBulk: true,
  },
  mold: {
    ...flagKind,
    label: 'Mold',
    aliases: 'mould, moldy, mouldy',
    seenBy: 'viewers',
    inBulk: true,
  },
  for_trade: {
    ...flagKind,
    label: 'For trade',
    aliases: 'trade, to trade, tradeable, swap',
    seenBy: 'viewers',
    inBulk: true,
  },
  hidden: {
    ...flagKind,
    label: 'Only me',
    aliases: 'hidden, private',
    seenBy: 'viewers',
    inBulk: true,
  },
  // One column of a spreadsheet stands for both.
  barcode: {
    ...EDITION_FIELDS.barcode,
    hint: 'The one on this box, whatever its edition says.',
    seenBy: 'owner',
    inBulk: false,
  },
} satisfies Record<string, CopyField>;

type Table = typeof COPY_FIELDS;
export type CopyValues = ValuesOf<Table>;
export type CopyFieldName = keyof Table;

/** The names of the fields that have these properties. */
export type CopyFieldWith<Properties> = {
  [Name in CopyFieldName]: Table[Name] extends Properties ? Name : never;
}[CopyFieldName];

export function copyFieldsWith<const Properties extends Partial<CopyField>>(
  properties: Properties,
): CopyFieldWith<Properties>[] {
  const wanted = Object.entries(properties) as [keyof CopyField, unknown][];
  return namesOf<string, CopyField>(COPY_FIELDS, (field) =>
    wanted.every(([name, value]) => field[name] === value),
  ) as never;
}

export const SHARED_COPY_FIELDS = copyFieldsWith({ seenBy: 'viewers' });
export const PRIVATE_COPY_FIELDS = copyFieldsWith({ seenBy: 'owner' });

/** What says which tape a copy is: its film, its edition, and its own details of that. */
export const SUBJECT_FIELDS = [
  'movie_id',
  'edition_id',
  'edition_hint',
  'confirmed_details',
] as const;

const GROUPS: string[][] = [[...SUBJECT_FIELDS]];

/** The fields that an undo puts back together with this one, or not at all. */
export const groupOf = (name: string): string[] =>
  GROUPS.find((group) => group.includes(name)) ?? [name];
