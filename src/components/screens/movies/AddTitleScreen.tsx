import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { moviesApi } from '../../../state/api/movies';
import { useCreation } from '../../../state/forms/useCreation';
import type {
  FoundMovie,
  MovieDetail,
  TitleFields as Title,
} from '../../../utils/contract/api/movieSearch';
import { rowKey } from '../../../utils/movieResults';
import type { ScreenProps } from '../../../utils/routes';
import { MovieRow } from '../../tape/MovieResultList';
import { Section } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useSubmit } from '../../ui/useAction';
import { TitleFields, useTitleForm } from './TitleFields';

export function AddTitleScreen({ route: { params = {} } }: ScreenProps<'AddTitle'>): ReactElement {
  const { title = '', ...purpose } = params;
  const navigation = useNavigation();
  const form = useTitleForm(title.trim(), null);
  const [findAlike] = moviesApi.useLazyAlikeMoviesQuery();
  const [addTitle] = moviesApi.useAddTitleMutation();
  const [correctTitle] = moviesApi.useCorrectTitleMutation();
  const create = useCreation<Title, MovieDetail>(addTitle, correctTitle);
  const [checked, setChecked] = useState<{ title: string; alike: FoundMovie[] }>();
  const open = (movieId: string): void =>
    navigation.dispatch(StackActions.replace('Movie', { ...purpose, movieId }));

  const add = useSubmit(form, async (values) => {
    if (checked?.title !== values.title) {
      const alike = await findAlike(values).unwrap();
      setChecked({ title: values.title, alike });
      if (alike.length > 0) return;
    }
    open((await create(values)).id);
  });

  const alike = checked?.title === form.watch('title').trim() ? checked.alike : [];
  return (
    <Screen
      title="Add a title"
      footer={
        <SubmitButton
          label={alike.length > 0 ? 'None of these: add mine' : 'Add title'}
          action={add}
        />
      }
    >
      <Text tone="muted">
        For tapes that no movie database lists: workouts, wrestling, promos, television.
      </Text>
      <TitleFields form={form} />
      {alike.length > 0 && (
        <Section title="Did you mean">
          {alike.map((movie) => (
            <MovieRow key={rowKey(movie)} movie={movie} onPress={() => open(rowKey(movie))} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
