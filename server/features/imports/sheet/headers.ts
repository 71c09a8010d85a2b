import { foldText } from '../../../../src/utils/contract/fold';
import { type Column, COLUMNS } from '../../../../src/utils/contract/imports';

/** Other names for each column: CLZ's, Libib's, Letterboxd's and home-made ones. */
const ALIASES: Partial<Record<Column, string>> = {
  title:
    'name, movie, film, movie title, film title, movie name, film name, tape title, vhs title, titel, titre, titulo',
  year: 'release year, film year, movie year, year released, released, release date, publish date, yr, jahr, annee',
  studio: 'studios, production company',
  distributor: 'distributors, publisher, video label, released by',
  release_year: 'vhs year, edition year, vhs release year, edition release date',
  catalog_number: 'catalogue number, catalog no, catalogue no, catalog, catalogue, cat no, cat',
  barcode: 'upc, ean, upc code, upc ean, barcode number, isbn, ean isbn13, upc isbn10',
  case_type: 'case type, packaging, box type',
  market: 'rental, ex rental',
  hifi_stereo: 'hi fi',
  variant_label: 'edition, variant label',
  grade_box: 'box grade, grade box, box condition',
  grade_sleeve: 'sleeve grade, grade sleeve, sleeve condition',
  grade_label: 'label grade, grade label, label condition',
  grade_seal: 'seal grade, grade seal',
  grade_playback: 'playback grade, grade playback',
  found_where:
    'where found, where, found at, bought at, bought from, purchased from, store, purchase store, shop',
  found_on:
    'date found, found, bought, bought on, date bought, purchased, purchase date, date purchased, acquired, date acquired',
  price_paid: 'paid, price paid, cost, purchase price',
  notes: 'note, comments, comment, remarks, description',
  created_at: 'added date, date added',
  tmdb_id: 'tmdb, tmdb url',
  imdb_id: 'imdb, imdb url, imdb number, imdb link',
  copies: 'copies, qty',
  format: 'formats, item type, media, medium, media type',
};

export const squeeze = (text: string): string => foldText(text).replaceAll(' ', '');

const BY_HEADER = new Map(
  (Object.keys(COLUMNS) as Column[]).flatMap((column) =>
    [COLUMNS[column], ...(ALIASES[column]?.split(', ') ?? [])].map(
      (name) => [squeeze(name), column] as const,
    ),
  ),
);

/** A remark in brackets, as in "Price (EUR)", does not change what a header means. */
export function columnFor(header: string): Column {
  return BY_HEADER.get(squeeze(header.slice(0, 60).replace(/\(.*\)/, ''))) ?? 'other';
}
