import { StackActions, useNavigation } from '@react-navigation/native';
import type { Errand } from '../utils/routes';
import { copiesApi } from './api/copies';

type Finish = (movieId: string, editionId?: string, how?: 'push' | 'replace') => Promise<void>;

/** Ends a search for an edition: it goes on the copy that is being changed, or on a new one. */
export function useErrand({ copyId, barcode }: Errand): Finish {
  const navigation = useNavigation();
  const [changeCopy] = copiesApi.useChangeCopyMutation();
  return async (movieId, editionId, how = 'push') => {
    if (!copyId) {
      return navigation.dispatch(StackActions[how]('AddCopy', { movieId, editionId, barcode }));
    }
    await changeCopy({ id: copyId, movie_id: movieId, edition_id: editionId ?? null }).unwrap();
    navigation.dispatch(StackActions.popTo('EditCopy', { copyId }));
  };
}
