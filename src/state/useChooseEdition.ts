import { StackActions, useNavigation } from '@react-navigation/native';
import type { SearchPurpose } from '../utils/routes';
import { copiesApi } from './api/copies';

type Choose = (movieId: string, editionId?: string, how?: 'push' | 'replace') => Promise<void>;

/** Ends a search for an edition: it goes on the copy that is being changed, or on a new one. */
export function useChooseEdition({ copyId, barcode }: SearchPurpose): Choose {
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
