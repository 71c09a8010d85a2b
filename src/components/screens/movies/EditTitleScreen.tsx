import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { moviesApi } from '../../../state/api/movies';
import { useMovie } from '../../../state/catalog/catalogHooks';
import type { Movie } from '../../../utils/contract/api/movie';
import type { ScreenProps } from '../../../utils/routes';
import { Button } from '../../ui/Button';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { SubmitButton } from '../../ui/SubmitButton';
import { useAction, useSubmit } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { MatchSheet } from './MatchSheet';
import { TitleFields, useTitleForm } from './TitleFields';

const TITLE = 'Edit title';

function EditTitleForm({ movie }: { movie: Movie }): ReactElement {
  const navigation = useNavigation();
  const form = useTitleForm(movie.title, movie.release_year);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [isMatching, setMatching] = useState(false);
  const [correctTitle] = moviesApi.useCorrectTitleMutation();
  const [deleteTitle] = moviesApi.useDeleteTitleMutation();
  const { confirm, toast } = useOverlays();
  const save = useSubmit(form, async (values) => {
    await correctTitle({ id: movie.id, ...values }).unwrap();
    allowLeaving();
    navigation.goBack();
  });

  const remove = useAction(async () => {
    const text = 'This works only for a title with no copy, edition or review.';
    if (!(await confirm({ title: 'Delete this title?', text, action: 'Delete' }))) return;
    await deleteTitle(movie.id).unwrap();
    toast(`${movie.title} is deleted`);
    allowLeaving();
    // Past the title's own page.
    navigation.dispatch(StackActions.pop(2));
  });

  function showFilm(movieId: string): void {
    allowLeaving();
    navigation.dispatch(StackActions.popTo('Movie', { movieId }, { merge: true }));
  }
  return (
    <Screen title={TITLE} footer={<SubmitButton label="Save" action={save} />}>
      <TitleFields form={form} />
      <Button label="Match to the movie database" onPress={() => setMatching(true)} />
      <Button kind="danger" label="Delete this title" busy={remove.busy} onPress={remove.run} />
      {isMatching && (
        <MatchSheet movie={movie} onMatched={showFilm} onClose={() => setMatching(false)} />
      )}
    </Screen>
  );
}

export function EditTitleScreen({ route: { params } }: ScreenProps<'EditTitle'>): ReactElement {
  return (
    <ScreenFor title={TITLE} result={useMovie(params.movieId)}>
      {(movie) => <EditTitleForm movie={movie} />}
    </ScreenFor>
  );
}
