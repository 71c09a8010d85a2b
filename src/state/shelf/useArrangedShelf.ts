import { useMemo } from 'react';
import type { Copy } from '../../utils/contract/copy';
import { filterCopies, sortCopies } from '../../utils/shelf/arrange';
import { useAppSelector } from '../hooks';

/** The shelf in the chosen order, narrowed by the chosen formats and this text. */
export function useArrangedShelf(query: string): Copy[] {
  const copies = useAppSelector((state) => state.shelf.copies);
  const { sort, reversed, formats } = useAppSelector((state) => state.preferences);
  const sorted = useMemo(() => sortCopies(copies, sort, reversed), [copies, sort, reversed]);
  return useMemo(() => filterCopies(sorted, query, formats), [sorted, query, formats]);
}
