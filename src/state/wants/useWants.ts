import type { Want } from '../../utils/contract/api/want';
import type { Loadable } from '../../utils/loadable';
import { useAppSelector } from '../hooks';
import { useShelf } from '../shelf/useShelf';

export const useWants = (): Want[] => useAppSelector((state) => state.wants.items);

/** The want list, for a screen that must tell an empty one from one that is not here yet. */
export function useWantList(): Loadable<Want[]> {
  const { items, syncToken, failure } = useAppSelector((state) => state.wants);
  return {
    ...useShelf(),
    currentData: syncToken || items.length > 0 ? items : undefined,
    error: failure,
  };
}
