import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { preferred } from '../../../state/preferences';
import { filterCopies } from '../../../utils/shelf/arrange';
import { searchShelf } from '../../../utils/shelf/search';

/** Drops a filter or a search that would hide the tape that has just been added. */
export function useRevealAdded(query: string, clearQuery: () => void): void {
  const dispatch = useAppDispatch();
  const added = useAppSelector((state) => state.shelf.lastAdded);
  const formats = useAppSelector((state) => state.preferences.formats);
  const reveal = useEffectEvent(() => {
    if (!added) return;
    if (filterCopies([added], formats).length === 0) dispatch(preferred({ formats: [] }));
    if (searchShelf([added], query).matches.length === 0) clearQuery();
  });
  useEffect(() => reveal(), [added]);
}
