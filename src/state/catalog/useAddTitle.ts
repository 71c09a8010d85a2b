import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import type { TitleFields } from '../../utils/contract/api/movieSearch';
import type { SearchPurpose } from '../../utils/routes';
import { moviesApi } from '../api/movies';

/** Adds a title by hand with no form. For a scanned tape, that leads straight on to its edition. */
export function useAddTitle(purpose: SearchPurpose): (fields: TitleFields) => Promise<void> {
  const navigation = useNavigation();
  const [addTitle] = moviesApi.useAddTitleMutation();
  // Trying the same words again sends the same id.
  const [ids] = useState(new Map<string, string>());
  return async (fields) => {
    const id = ids.get(JSON.stringify(fields)) ?? uuid();
    ids.set(JSON.stringify(fields), id);
    await addTitle({ id, ...fields }).unwrap();
    if (navigation.isFocused())
      navigation.navigate(purpose.barcode ? 'NewEdition' : 'Movie', { ...purpose, movieId: id });
  };
}
