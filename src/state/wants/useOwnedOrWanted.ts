import { useMemo } from 'react';
import type { Edition } from '../../utils/contract/api/edition';
import { joined } from '../../utils/contract/common/phrases';
import { isMetBy, ON_WANT_LIST } from '../../utils/shelf/wanted';
import { useAppSelector } from '../hooks';
import { useWants } from './useWants';

/** Says whether an edition is owned or wanted, for marking a list of them. */
export function useOwnedOrWanted(): (edition: Edition) => string {
  const copies = useAppSelector((state) => state.shelf.copies);
  const wants = useWants();
  const owned = useMemo(() => new Set(copies.map(({ edition }) => edition?.id)), [copies]);
  return (edition) =>
    joined(
      owned.has(edition.id) && 'On your shelf',
      wants.some((want) => want.movie.id === edition.movie_id && isMetBy(want, edition)) &&
        ON_WANT_LIST,
    );
}
