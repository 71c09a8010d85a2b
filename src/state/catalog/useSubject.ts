import { skipToken } from '@reduxjs/toolkit/query';
import type { Edition } from '../../utils/contract/api/edition';
import type { Loadable } from '../../utils/loadable';
import type { Choice } from '../../utils/routes';
import { editionsApi } from '../api/editions';
import { type Subject, useEdition, useMovieAtOnce } from './catalogHooks';

/** The film and edition that a choice names. Whatever the device holds of them will do, so forms open at once. */
export function useSubject({ movieId, editionId, barcode }: Partial<Choice>): Loadable<Subject> {
  const isChosen = ({ id }: Edition): boolean => id === editionId;
  const scanned = editionsApi.endpoints.editionsByBarcode
    .useQueryState(barcode ?? skipToken)
    .currentData?.items.find(isChosen);
  const film = useMovieAtOnce(scanned ? undefined : movieId);
  const listed = film.currentData?.editions.find(isChosen) ?? null;
  const isByFilm = !editionId || listed !== null;
  const fetched = useEdition(scanned || isByFilm ? undefined : editionId);

  if (isByFilm)
    return {
      ...film,
      currentData: film.currentData && { movie: film.currentData, edition: listed },
    };
  const edition = scanned ?? fetched.currentData;
  return { ...fetched, currentData: edition && { movie: edition.movie, edition } };
}
