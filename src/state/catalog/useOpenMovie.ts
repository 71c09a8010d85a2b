import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Movie } from '../../utils/contract/api/movie';
import type { SearchPurpose } from '../../utils/routes';
import { movieChosen } from './chosenMovie';
import { useAppDispatch } from '../hooks';

/** Opens a film from a row of any list. A search row may have only its TMDB id. */
export function useOpenMovie(): (
  movie: Omit<Movie, 'id'> & { id: string | null },
  purpose?: SearchPurpose,
) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return useCallback(
    (movie, purpose) => {
      const movieId = movie.id ?? `${movie.tmdb_id}`;
      dispatch(movieChosen({ ...movie, id: movieId }));
      navigation.navigate('Movie', { ...purpose, movieId });
    },
    [dispatch, navigation],
  );
}
