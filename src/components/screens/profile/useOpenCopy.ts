import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useOpenMovie } from '../../../state/catalog/useOpenMovie';
import type { Copy } from '../../../utils/contract/api/copy';

/** Your own copy opens its form. Anybody else's opens its edition, or its film. */
export function useOpenCopy(isOwn: boolean): (copy: Copy) => void {
  const navigation = useNavigation();
  const openMovie = useOpenMovie();
  return useCallback(
    ({ id, edition, movie }) => {
      if (isOwn) navigation.navigate('EditCopy', { copyId: id });
      else if (edition) navigation.navigate('Edition', { editionId: edition.id });
      else openMovie(movie);
    },
    [isOwn, navigation, openMovie],
  );
}
