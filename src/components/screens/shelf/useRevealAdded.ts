import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { preferred } from '../../../state/shelf/preferences';
import { filterCopies, NO_FILTER } from '../../../utils/shelf/filters';
import { searchShelf } from '../../../utils/shelf/search';

/** Drops a filter or a search that would hide the tape that has just been added. */
export function useRevealAdded(query: string, clearQuery: () => void): void {
  const dispatch = useAppDispatch();
  const added = useAppSelector((state) => state.shelf.lastAdded);
  const filter = useAppSelector((state) => state.preferences);
  const shelf = useAppSelector((state) => state.shelf.copies);
  const reveal = useEffectEvent(() => {
    if (!added) return;
    if (filterCopies([added], filter, shelf).length === 0) dispatch(preferred(NO_FILTER));
    if (searchShelf([added], query).matches.length === 0) clearQuery();
  });
  useEffect(() => reveal(), [added]);
}
