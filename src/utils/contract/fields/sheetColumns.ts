import { COPY_FIELDS } from './copyFields';
import { EDITION_FIELDS } from './editionFields';
import { type Field, namesOf } from './fieldTable';

export interface SheetColumn extends Partial<Field> {
  label: string;
  isImportOnly?: boolean;
}

/** What a column can mean, in the export's order. The aliases are CLZ's, Libib's and home-made. */
const TABLE = {
  title: {
    label: 'Title',
    aliases:
      'name, movie, film, movie title, film title, movie name, film name, tape title, vhs title, titel, titre, titulo',
  },
  year: {
    kind: 'year',
    label: 'Year',
    aliases:
      'release year, film year, movie year, year released, released, release date, publish date, yr, jahr, annee',
  },
  ...EDITION_FIELDS,
  ...COPY_FIELDS,
  created_at: { kind: 'date', label: 'Added', aliases: 'added date, date added' },
  tmdb_id: { label: 'TMDB id', aliases: 'tmdb, tmdb url' },
  edition_id: { label: 'Edition id' },
  copy_id: { label: 'Copy id' },
  imdb_id: {
    label: 'IMDb id',
    aliases: 'imdb, imdb url, imdb number, imdb link, const',
    isImportOnly: true,
  },
  copies: { label: 'Quantity', aliases: 'copies, qty', isImportOnly: true },
  format: {
    label: 'Format',
    aliases: 'formats, item type, media, medium, media type',
    isImportOnly: true,
  },
  ownership: {
    label: 'Collection status',
    aliases: 'status, ownership, owned, own, have',
  },
  other: { label: 'Into the notes', isImportOnly: true },
} satisfies Record<string, SheetColumn>;

export type Column = keyof typeof TABLE;
export const COLUMNS: Record<Column, SheetColumn> = TABLE;
export const COLUMN_NAMES: Column[] = namesOf(COLUMNS);

export const headerOf = (column: Column): string => COLUMNS[column].header ?? COLUMNS[column].label;
