import { EDITION_FIELDS } from './editionFields';
import { dateKind, flagKind, gradeKind, priceKind, tagsKind, textKind } from './fieldKinds';
import { type Field, namesOf, type ValuesOf } from './fieldTable';
import { LIMITS } from './limits';

interface CopyField extends Field {
  /** Whoever sees the copy, or its owner alone. They are stored in `copies` and `copy_details`. */
  seenBy: 'viewers' | 'owner';
}

/** What a collector records about one of their tapes. */
export const COPY_FIELDS = {
  grade_box: {
    ...gradeKind,
    label: 'Box',
    hint: 'The outer box or case: corners, flaps, hinges',
    aliases: 'box grade, grade box, box condition',
    seenBy: 'viewers',
  },
  grade_sleeve: {
    ...gradeKind,
    label: 'Sleeve',
    hint: 'The printed art or insert: fading, tears',
    aliases: 'sleeve grade, grade sleeve, sleeve condition',
    seenBy: 'viewers',
  },
  grade_label: {
    ...gradeKind,
    label: 'Label',
    hint: 'The labels on the cassette itself',
    aliases: 'label grade, grade label, label condition',
    seenBy: 'viewers',
  },
  grade_seal: {
    ...gradeKind,
    label: 'Seal',
    hint: 'The factory wrap. N/A if it is opened',
    aliases: 'seal grade, grade seal',
    seenBy: 'viewers',
  },
  grade_playback: {
    ...gradeKind,
    label: 'Playback',
    hint: 'Picture and sound. N/A if not played',
    aliases: 'playback grade, grade playback',
    seenBy: 'viewers',
  },
  found_where: {
    ...textKind(LIMITS.shortText),
    label: 'Found where',
    aliases:
      'where found, where, found at, bought at, bought from, purchased from, store, purchase store, shop',
    seenBy: 'owner',
  },
  found_on: {
    ...dateKind,
    label: 'Found on',
    aliases:
      'date found, found, bought, bought on, date bought, purchased, purchase date, date purchased, acquired, date acquired',
    seenBy: 'owner',
  },
  price_paid: {
    ...priceKind,
    label: 'Price paid',
    hint: '0 if it was free. Leave it blank if you don’t know.',
    header: 'Price',
    aliases: 'paid, price paid, cost, purchase price',
    seenBy: 'owner',
  },
  notes: {
    ...textKind(LIMITS.notes),
    label: 'Notes',
    aliases: 'note, comments, comment, remarks, description',
    seenBy: 'owner',
  },
  location: {
    ...textKind(LIMITS.shortText),
    label: 'Location',
    hint: 'Where you keep it, such as “Box 7”.',
    aliases:
      'storage, storage device, storage location, stored, stored in, shelf, bin, box number, box no',
    seenBy: 'owner',
  },
  tags: {
    ...tagsKind,
    label: 'Tags',
    hint: 'With commas between them.',
    aliases: 'tag, my tags, keywords',
    seenBy: 'owner',
  },
  mold: { ...flagKind, label: 'Mold', aliases: 'mould, moldy, mouldy', seenBy: 'viewers' },
  for_trade: {
    ...flagKind,
    label: 'For trade',
    aliases: 'trade, to trade, tradeable, swap',
    seenBy: 'viewers',
  },
  hidden: { ...flagKind, label: 'Only me', aliases: 'hidden, private', seenBy: 'viewers' },
  // One column of a spreadsheet stands for both.
  barcode: {
    ...EDITION_FIELDS.barcode,
    hint: 'The one on this box, whatever its edition says.',
    seenBy: 'owner',
  },
} satisfies Record<string, CopyField>;

type Table = typeof COPY_FIELDS;
export type CopyValues = ValuesOf<Table>;
export type CopyFieldName = keyof Table;

/** The names of the fields that have these properties. */
export type CopyFieldWith<Properties> = {
  [Name in CopyFieldName]: Table[Name] extends Properties ? Name : never;
}[CopyFieldName];

const seenBy = <Who extends CopyField['seenBy']>(who: Who): CopyFieldWith<{ seenBy: Who }>[] =>
  namesOf(COPY_FIELDS, (field) => field.seenBy === who) as never;

export const SHARED_COPY_FIELDS = seenBy('viewers');
export const PRIVATE_COPY_FIELDS = seenBy('owner');
