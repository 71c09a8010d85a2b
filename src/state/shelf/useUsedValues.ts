import { useMemo } from 'react';
import { type Facet, tallyOf } from '../../utils/shelf/filters';
import { useAppSelector } from '../hooks';

export type UsedValues = Record<'location' | 'tags', string[]>;

/** The locations and tags on the shelf, most used first. */
export function useUsedValues(): UsedValues {
  const copies = useAppSelector((state) => state.shelf.copies);
  return useMemo(() => {
    const valuesOf = (facet: Facet): string[] => tallyOf(copies, facet).map(({ value }) => value);
    return { location: valuesOf('location'), tags: valuesOf('tag') };
  }, [copies]);
}
