import { isSameBarcode } from '../../../src/utils/contract/tapes/barcode';
import type { Copy } from '../../../src/utils/contract/api/copy';
import { COPY_FIELDS } from '../../../src/utils/contract/fields/copyFields';
import {
  EDITION_FIELD_NAMES,
  EDITION_FIELDS,
} from '../../../src/utils/contract/fields/editionFields';
import { columnOf, namesOf, pick } from '../../../src/utils/contract/fields/fieldTable';
import type { ImportRow, Layout } from '../../../src/utils/contract/api/imports';
import {
  type Column,
  COLUMN_NAMES,
  COLUMNS,
  headerOf,
} from '../../../src/utils/contract/fields/sheetColumns';
import { areSameTitle, titleKeys } from '../../../src/utils/contract/titles/titleKeys';
import { excerpt } from '../../storableText';
import type { Outcome } from './outcome';
import { copyOfRow, newTitleOf } from './rowCopy';
import { cellText, type SheetValues, sheetValuesOf } from './sheet/exportShelf';
import type { SheetRow } from './sheet/readRow';

// A row that has the id of one of the collector's own copies changes that copy.

/** The copy's film and edition, unless the row names others. A column that is missing says nothing. */
export function sameSubject(
  row: SheetRow,
  { movie, edition }: Copy,
  { fields }: Layout,
): Outcome | null {
  const isSameFilm =
    areSameTitle(titleKeys(row.title), titleKeys(movie.title)) &&
    (row.year ?? movie.release_year) === movie.release_year &&
    (row.tmdb_id ?? movie.tmdb_id) === movie.tmdb_id;
  if (!isSameFilm || (row.edition_id && row.edition_id !== edition?.id)) return null;
  const keepsEdition = edition && (row.edition_id || !fields.includes('edition_id'));
  return { state: 'matched', movie, edition: keepsEdition ? edition : undefined };
}

const SHOWN = COLUMN_NAMES.filter((name) => name !== 'tmdb_id');

export interface RowUpdate {
  /** Only the fields that change. */
  copy: Partial<Copy>;
  /** It gives the copy another film or edition. */
  moves: boolean;
  changes: ImportRow['changes'];
}

/** A blank cell clears its field. One that cannot be read leaves it alone. */
export function updateOf(
  own: Copy,
  row: SheetRow,
  outcome: Outcome,
  { fields }: Layout,
): RowUpdate {
  const { copy: read } = copyOfRow(row, outcome);
  const isGiven = (name: Column): boolean =>
    fields.includes(name) && !row.strays.some(({ column }) => column === name);
  const before = sheetValuesOf(own);

  const values = pick(
    { ...columnOf(COPY_FIELDS, 'default'), ...read },
    namesOf(COPY_FIELDS).filter(isGiven),
  );
  if (values.barcode && isSameBarcode(values.barcode, cellText(before.barcode)))
    values.barcode = own.barcode;
  if (!isGiven('notes') && read.notes && !own.notes?.includes(read.notes)) {
    values.notes = [own.notes, read.notes].filter(Boolean).join('\n');
  }
  const unsaid = EDITION_FIELD_NAMES.filter((name) => !isGiven(name));
  const hint = { ...pick(own.edition_hint ?? {}, unsaid), ...read.edition_hint };

  const movie = outcome.movie ?? { ...own.movie, ...newTitleOf(row) };
  const after = sheetValuesOf({
    ...own,
    ...values,
    edition_hint: hint,
    movie,
    edition: outcome.edition ?? null,
  });
  const text = (side: SheetValues, name: Column): string =>
    cellText(side[name] ?? (COLUMNS[name].default as null));
  const changed = SHOWN.filter((name) => text(before, name) !== text(after, name));
  const changesDetails = changed.some((name) => name === 'edition_id' || name in EDITION_FIELDS);
  return {
    copy: {
      ...pick(
        values,
        namesOf(COPY_FIELDS).filter((name) => changed.includes(name)),
      ),
      ...(changesDetails && { edition_hint: Object.keys(hint).length > 0 ? hint : null }),
    },
    moves: outcome.movie?.id !== own.movie.id || outcome.edition?.id !== own.edition?.id,
    changes: changed.map((name) => ({
      label: headerOf(name),
      before: excerpt(text(before, name)),
      after: excerpt(text(after, name)),
    })),
  };
}
