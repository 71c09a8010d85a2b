import type { Copy } from '../../utils/contract/api/copy';
import type { Loadable } from '../../utils/loadable';
import { useAppDispatch, useAppSelector } from '../hooks';
import { refreshShelf } from './refresh';

/** The collector's own copies. There is no data until all of them are on the device. */
export function useShelf(): Loadable<Copy[]> {
  const dispatch = useAppDispatch();
  const currentData = useAppSelector(({ shelf }) => (shelf.syncToken ? shelf.copies : undefined));
  const error = useAppSelector(({ shelf }) => shelf.failure);
  return { currentData, error, isFetching: false, refetch: () => dispatch(refreshShelf()) };
}

/** What to say in place of "not on your shelf", while only a part of it is here. */
export const uncheckedText = ({ error }: Loadable<Copy[]>): string =>
  error ? 'Your shelf could not be checked' : 'Checking your shelf…';
