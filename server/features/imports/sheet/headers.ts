import { squeeze } from '../../../../src/utils/contract/fold';
import {
  type Column,
  COLUMN_NAMES,
  COLUMNS,
  headerOf,
} from '../../../../src/utils/contract/sheetColumns';

const BY_HEADER = new Map(
  COLUMN_NAMES.flatMap((column) =>
    [headerOf(column), ...(COLUMNS[column].aliases?.split(', ') ?? [])].map(
      (name) => [squeeze(name), column] as const,
    ),
  ),
);

/** A remark in brackets, as in "Price (EUR)", does not change what a header means. */
export function columnFor(header: string): Column {
  return BY_HEADER.get(squeeze(header.slice(0, 60).replace(/\(.*\)/, ''))) ?? 'other';
}
