import type { Copy } from '../../../src/utils/contract/api/copy';
import { editionInput } from '../../../src/utils/contract/api/edition';
import type { Movie } from '../../../src/utils/contract/api/movie';
import type { EditionFields } from '../../../src/utils/contract/fields/editionFields';
import { namesOf } from '../../../src/utils/contract/fields/fieldTable';
import { VHS_ERA } from '../../../src/utils/contract/fields/limits';
import { headerOf } from '../../../src/utils/contract/fields/sheetColumns';
import { type Details, differingFields } from '../../../src/utils/contract/tapes/editionDetails';
import { divideDetails, type OwnDetails } from '../../../src/utils/contract/tapes/ownDetails';
import { articleFirst } from '../../../src/utils/contract/titles/fold';
import { type LooseReading, plainest } from '../../../src/utils/contract/titles/looseTitle';
import { areSameTitle, titleKeys } from '../../../src/utils/contract/titles/titleKeys';
import { excerpt } from '../../storableText';
import type { KnownFilm, Outcome } from './outcome';
import { factsOf } from './owned/pairUp';
import { cellText } from './sheet/exportShelf';
import type { SheetRow } from './sheet/readRow';

/** The copy that a row becomes, once its film and edition are known. */
export interface RowCopy {
  copy: Partial<Copy & OwnDetails>;
  /** The headers of the cells that went into the notes. */
  noted: string[];
  messages: string[];
}

type Stray = Pick<SheetRow['strays'][number], 'header' | 'cell'>;

/** The longest reading of a row's title that has no word which the film's title lacks. */
export function readingOf(
  { readings }: SheetRow,
  film: Pick<Movie, 'title'>,
): LooseReading | undefined {
  const title = titleKeys(film.title);
  return readings.find(
    (each) =>
      areSameTitle(each, title) ||
      (each.standard.length > 0 && each.standard.every((word) => title.standard.includes(word))),
  );
}

/** The hand-added title that a row gets when it has no film. */
export function newTitleOf(row: SheetRow): Pick<Movie, 'title' | 'release_year'> {
  const { title, year } = plainest(row.readings);
  return {
    title: row.isExported ? row.title : articleFirst(title),
    release_year: year ?? row.year,
  };
}

/** Those of the row's ids that its film does not show. */
function strayIds({ tmdb_id, imdb_id }: SheetRow, film?: KnownFilm): Stray[] {
  const strays = [];
  if (tmdb_id && tmdb_id !== film?.tmdb_id)
    strays.push({ header: headerOf('tmdb_id'), cell: `${tmdb_id}` });
  if (imdb_id && (imdb_id !== film?.imdb_id || !film.tmdb_id))
    strays.push({ header: headerOf('imdb_id'), cell: imdb_id });
  return strays;
}

/** Whatever of the title and year cells is not the film's own is about the tape, or else a stray. */
function aboutTheTape(
  row: SheetRow,
  film: Pick<Movie, 'title' | 'release_year'>,
): [Details, Stray[]] {
  const fitting = readingOf(row, film);
  const reading = fitting ?? plainest(row.readings);
  const details = { ...reading.details, ...row.copy.edition_hint };
  if (!editionInput.shape.variant_label.safeParse(details.variant_label).success)
    delete details.variant_label;
  const isWhole = fitting && differingFields(reading.details, details).length === 0;
  const strays = isWhole ? [] : [{ header: headerOf('title'), cell: row.title }];

  for (const year of [row.year, reading.year]) {
    if (year === null || year === film.release_year) continue;
    if (year >= Math.max(VHS_ERA.from, film.release_year ?? 0)) details.release_year ??= year;
    if (details.release_year !== year) strays.push({ header: headerOf('year'), cell: `${year}` });
  }
  return [details, strays];
}

export function copyOfRow(row: SheetRow, { movie, edition }: Outcome): RowCopy {
  const [details, fromTitle] = aboutTheTape(row, movie ?? newTitleOf(row));
  const strays = [...fromTitle, ...strayIds(row, movie), ...row.strays];
  const { notes } = row.copy;
  const lines = strays
    .map(({ header, cell }) => `${header}: ${cell}`)
    .filter((line) => !notes?.includes(line));

  const { edition_hint, confirmed_details } = divideDetails(details, edition);
  const kept = namesOf((edition_hint ?? {}) as EditionFields);
  const differences = kept.map((name) => `${headerOf(name)} “${excerpt(cellText(details[name]))}”`);
  return {
    copy: {
      ...row.copy,
      notes: [notes, ...lines].filter(Boolean).join('\n') || null,
      edition_hint,
      // What an export has of an edition is the catalog's word, not the collector's.
      confirmed_details: row.isExported ? null : confirmed_details,
    },
    noted: strays.map(({ header }) => header),
    messages:
      edition && kept.length > 0
        ? [
            ...row.messages,
            `This differs from the catalog’s edition, and is kept with your copy: ${differences.join(', ')}.`,
          ]
        : row.messages,
  };
}

/** A want has only a note, so that takes all that its row says. */
export function wantNoteOf({ notes, ...copy }: Partial<Copy>, { edition }: Outcome): string | null {
  const facts = factsOf({ ...copy.edition_hint, ...copy, ...(edition && { barcode: null }) });
  return (
    [notes, ...[...facts].map(([name, text]) => `${headerOf(name)}: ${text}`)]
      .filter(Boolean)
      .join('\n') || null
  );
}
