import { LIMITS } from '../../../src/utils/contract/fields/limits';
import { type Column, headerOf } from '../../../src/utils/contract/fields/sheetColumns';
import type { Caller } from '../../db/viewer';
import { Refusal } from '../../http/refusal';
import { cellText, type SheetValues } from './sheet/exportShelf';
import type { Sheet } from './sheet/readSheet';

const COLUMNS: Column[] = ['title', 'year', 'release_year', 'imdb_id', 'tmdb_id'];

/** The viewer's hand-added titles as a sheet, so that they are matched like the rows of any other. */
export async function titlesSheet({ database, session }: Caller): Promise<Sheet> {
  const json = await database.call(session, 'titles_to_match', [LIMITS.import.rows]);
  const titles = JSON.parse(json as string) as (SheetValues & { id: string })[];
  if (titles.length === 0)
    throw new Refusal(409, 'nothing_to_match', 'You have no titles to match.');
  return {
    headers: COLUMNS.map(headerOf),
    rows: titles.map((title, index) => ({
      line: index + 1,
      cells: COLUMNS.map((column) => cellText(title[column])),
      title_id: title.id,
    })),
  };
}
