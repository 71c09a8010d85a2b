import type { Copy } from '../../../src/utils/contract/api/copy';
import type { ImportRow, Layout } from '../../../src/utils/contract/api/imports';
import { COPY_FIELDS, SUBJECT_FIELDS } from '../../../src/utils/contract/fields/copyFields';
import {
  EDITION_FIELD_NAMES,
  EDITION_FIELDS,
} from '../../../src/utils/contract/fields/editionFields';
import { columnOf, namesOf, pick } from '../../../src/utils/contract/fields/fieldTable';
import {
  type Column,
  COLUMN_NAMES,
  COLUMNS,
  headerOf,
} from '../../../src/utils/contract/fields/sheetColumns';
import { isSameBarcode } from '../../../src/utils/contract/tapes/barcode';
import { areSameTitle, titleKeys } from '../../../src/utils/contract/titles/titleKeys';
import { excerpt } from '../../storableText';
import type { OwnCopy } from '../shelf/ownCopies';
import { moveTo } from '../shelf/subject';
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
  /** Only the fields that change. With `edition_hint`, the row's film and edition are among them. */
  copy: Partial<OwnCopy>;
  /** What those held at the preview. One that holds something else by the commit is left alone. */
  seen: object;
  changes: ImportRow['changes'];
}

/** A blank cell clears its field. One that cannot be read leaves it alone. */
export function updateOf(
  own: OwnCopy,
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
  const moves = outcome.movie?.id !== own.movie.id || outcome.edition?.id !== own.edition?.id;
  const unsaid = EDITION_FIELD_NAMES.filter((name) => !isGiven(name));
  const hint = { ...pick(own.edition_hint ?? {}, unsaid), ...read.edition_hint };
  // The row speaks for the columns that it has, so nothing that the copy had in those comes back.
  const stays = {
    ...own,
    confirmed_details: moves ? pick(own.confirmed_details ?? {}, unsaid) : own.confirmed_details,
  };
  const { edition_hint, confirmed_details } = moveTo(
    { movie_id: own.movie.id, edition: outcome.edition ?? null },
    { ...stays, edition: null },
    hint,
  );

  const movie = outcome.movie ?? { ...own.movie, ...newTitleOf(row) };
  const after = sheetValuesOf({
    ...own,
    ...values,
    edition_hint,
    movie,
    edition: outcome.edition ?? null,
  });
  const text = (side: SheetValues, name: Column): string =>
    cellText(side[name] ?? (COLUMNS[name].default as null));
  const changed = SHOWN.filter((name) => text(before, name) !== text(after, name));
  const fieldNames = namesOf(COPY_FIELDS).filter((name) => changed.includes(name));
  const changesSubject =
    moves || changed.some((name) => name !== 'barcode' && name in EDITION_FIELDS);
  return {
    copy: {
      ...pick(values, fieldNames),
      ...(changesSubject && { edition_hint, confirmed_details }),
    },
    seen: pick({ ...own, movie_id: own.movie.id }, [
      ...fieldNames,
      ...(changesSubject ? SUBJECT_FIELDS : []),
    ]),
    changes: changed.map((name) => ({
      label: headerOf(name),
      before: excerpt(text(before, name)),
      after: excerpt(text(after, name)),
    })),
  };
}
