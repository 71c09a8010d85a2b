import type { HeaderRow } from './headers';

/** A file's cells, whether it was text or a workbook. */
export interface Grid {
  header: HeaderRow;
  /** Every row in turn, empty ones too. */
  eachRow: (take: (cells: string[]) => void) => void;
  /** What of the file is not in the grid. */
  notice?: string;
}
