import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { moderationApi } from '../../../state/api/moderation';
import { useEdition, useMovie } from '../../../state/catalog/catalogHooks';
import { useMe } from '../../../state/hooks';
import { useSuggestion } from '../../../state/catalog/useSuggestion';
import type { EditionWithMovie } from '../../../utils/contract/api/edition';
import type { Movie } from '../../../utils/contract/api/movie';
import { reason, type RepairKind, repairKind } from '../../../utils/contract/api/suggestion';
import { refusal } from '../../../utils/failure';
import { titleForm } from '../../../utils/forms/titleForm';
import type { ScreenProps } from '../../../utils/routes';
import { MovieHeading } from '../../tape/MovieHeading';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { SubmitButton } from '../../ui/SubmitButton';
import { useSubmit } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { DuplicateSheet } from './DuplicateSheet';
import { KeptFilmSheet } from './KeptFilmSheet';
import { RepairView } from './RepairView';

const TITLES: Record<RepairKind, string> = {
  edition_merge: 'Merge editions',
  edition_retire: 'Retire an edition',
  movie_merge: 'Merge films',
  movie_rename: 'Rename a film',
};

const resolver = zodResolver(titleForm.extend({ reason }));

interface Props {
  kind: RepairKind;
  movie: Movie;
  edition?: EditionWithMovie;
  into?: string;
}

function RepairForm({ kind, movie, edition, into }: Props): ReactElement {
  const navigation = useNavigation();
  const { toast } = useOverlays();
  const form = useForm({
    resolver,
    defaultValues: {
      title: movie.title,
      release_year: `${movie.release_year ?? ''}`,
      reason: into ? 'They are the same film.' : '',
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [keptId, setKeptId] = useState(into);
  const [isChoosing, setChoosing] = useState(kind.endsWith('merge') && !into);
  const after = {
    edition: useEdition(kind === 'edition_merge' ? keptId : undefined).currentData,
    movie: useMovie(kind === 'movie_merge' ? keptId : undefined).currentData,
  };
  const suggest = useSuggestion(kind, edition?.id ?? '');
  const [merge] = moderationApi.useMergeMutation();
  const [retire] = moderationApi.useRetireMutation();

  function requireKept(): string {
    const kept = after.edition ?? after.movie;
    if (!kept) throw refusal('Choose which one is kept.');
    return kept.id;
  }
  function leave(words: string): void {
    toast(words);
    allowLeaving();
    navigation.goBack();
  }
  const propose = useSubmit(form, async ({ title, release_year: year, reason }) => {
    const changes = {
      edition_merge: () => ({ edition_id: requireKept() }),
      edition_retire: () => ({}),
      movie_merge: () => ({ movie_id: requireKept() }),
      movie_rename: () => ({ title, year }),
    };
    await suggest({ proposed_changes: changes[kind](), reason });
    leave('Thank you. A moderator will look at it.');
  });
  const repair = useSubmit(form, async ({ reason: note }) => {
    const id = edition?.id ?? '';
    if (kind === 'edition_retire') await retire({ id, note }).unwrap();
    else if (kind === 'edition_merge')
      await merge({ kind: 'editions', id, into: requireKept(), note }).unwrap();
    else await merge({ kind: 'movies', id: movie.id, into: requireKept(), note }).unwrap();
    leave('Done. History can take it back.');
  });

  function choose(id: string): void {
    setKeptId(id);
    setChoosing(false);
  }
  const mayRepair = useMe().is_moderator && kind !== 'movie_rename';
  return (
    <Screen
      title={TITLES[kind]}
      footer={
        mayRepair ? (
          <SubmitButton
            label={kind === 'edition_retire' ? 'Retire it' : 'Merge them'}
            action={repair}
          />
        ) : (
          <SubmitButton label="Propose it" action={propose} />
        )
      }
    >
      {kind !== 'movie_merge' && <MovieHeading movie={movie} />}
      {kind.endsWith('merge') && (
        <Button label="Choose which is kept" onPress={() => setChoosing(true)} />
      )}
      {kind === 'movie_rename' && (
        <>
          <Field control={form.control} name="title" label="Title" autoCapitalize="words" />
          <Field control={form.control} name="release_year" label="Year" inputMode="numeric" />
        </>
      )}
      <Field control={form.control} name="reason" label="Reason" hint="10 to 500 characters." />
      <RepairView kind={kind} movie={movie} edition={edition} after={after} />
      {isChoosing && kind === 'movie_merge' && (
        <KeptFilmSheet movie={movie} onChoose={choose} onClose={() => setChoosing(false)} />
      )}
      {isChoosing && kind === 'edition_merge' && edition && (
        <DuplicateSheet
          edition={edition}
          effect="Choose the edition that is kept."
          onChoose={({ id }) => choose(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

export function RepairScreen({ route: { params } }: ScreenProps<'Repair'>): ReactElement {
  const { movieId, editionId, into } = params;
  const kind = repairKind.safeParse(params.kind).data ?? 'movie_merge';
  const [edition, movie] = [useEdition(editionId), useMovie(editionId ? undefined : movieId)];
  return editionId ? (
    <ScreenFor title={TITLES[kind]} result={edition}>
      {(found) => <RepairForm kind={kind} movie={found.movie} edition={found} />}
    </ScreenFor>
  ) : (
    <ScreenFor title={TITLES[kind]} result={movie}>
      {(found) => <RepairForm kind="movie_merge" movie={found} into={into} />}
    </ScreenFor>
  );
}
