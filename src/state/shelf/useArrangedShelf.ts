import { useMemo } from 'react';
import { filterCopies } from '../../utils/shelf/filters';
import { type Found, searchShelf } from '../../utils/shelf/search';
import { sortCopies } from '../../utils/shelf/sorts';
import { useAppSelector } from '../hooks';

export interface ArrangedShelf extends Found {
  /** How many tapes fit the search, but not the filter. */
  filteredOut: number;
}

/** The shelf in the chosen order, narrowed by this text and the chosen filter. */
export function useArrangedShelf(query: string): ArrangedShelf {
  const copies = useAppSelector((state) => state.shelf.copies);
  const { sort, reversed, formats, facets, grades } = useAppSelector((state) => state.preferences);
  const sorted = useMemo(() => sortCopies(copies, sort, reversed), [copies, sort, reversed]);
  return useMemo(() => {
    const { matches: all, nearMisses } = searchShelf(sorted, query);
    const matches = filterCopies(all, { formats, facets, grades }, copies);
    return { matches, nearMisses, filteredOut: query.trim() ? all.length - matches.length : 0 };
  }, [copies, sorted, query, formats, facets, grades]);
}
