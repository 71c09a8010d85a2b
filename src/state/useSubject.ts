import { skipToken } from '@reduxjs/toolkit/query';
import type { Failure } from '../utils/failure';
import type { Loadable } from '../utils/loadable';
import type { Choice } from '../utils/routes';
import { editionsApi } from './api/editions';
import { type Subject, useMovieAtOnce } from './catalogHooks';

const NO_EDITION: Failure = {
  kind: 'refused',
  status: 404,
  code: 'not_found',
  message: 'That edition was not found.',
};

/** The film and edition that a choice names. */
export function useSubject({ movieId, editionId, barcode }: Partial<Choice>): Loadable<Subject> {
  // A scan has already fetched both, so its form opens with no further wait.
  const scan = editionsApi.endpoints.editionsByBarcode.useQueryState(barcode ?? skipToken);
  const scanned = scan.currentData?.items.find(({ id }) => id === editionId);
  const result = useMovieAtOnce(scanned ? undefined : movieId);

  const movie = scanned?.movie ?? result.currentData;
  const edition =
    scanned ?? result.currentData?.editions.find(({ id }) => id === editionId) ?? null;
  if (movie && (edition || !editionId)) return { ...result, currentData: { movie, edition } };
  return { ...result, currentData: undefined, error: result.error ?? (movie && NO_EDITION) };
}
