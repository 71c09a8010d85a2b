import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useEdition } from '../../../state/catalog/catalogHooks';
import { useSuggestion } from '../../../state/catalog/useSuggestion';
import { changedFields } from '../../../utils/changedFields';
import type { EditionDetail } from '../../../utils/contract/api/edition';
import { namesOf } from '../../../utils/contract/fields/fieldTable';
import type { Movie } from '../../../utils/contract/api/movie';
import { reason, type RepairKind } from '../../../utils/contract/api/suggestion';
import { refusal } from '../../../utils/failure';
import type { ScreenProps } from '../../../utils/routes';
import { editionName } from '../../../utils/text/tapeText';
import { MovieHeading } from '../../tape/MovieHeading';
import { Field } from '../../ui/Field';
import { Fold } from '../../ui/Fold';
import { Section, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useSubmit } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { EditionFields, useEditionForm } from './EditionFields';
import { EditionHints } from './EditionHints';
import { MovieChoice } from './MovieChoice';

const TITLE = 'Suggest fix';
const reasonForm = z.object({ reason });

const REPAIRS: Record<RepairKind, string> = {
  edition_merge: 'It repeats another edition',
  edition_retire: 'It should not be in the catalog',
  movie_merge: 'Its film is listed twice',
  movie_rename: 'Its film’s title or year is wrong',
};

function Repairs({ edition: { id: editionId, movie } }: { edition: EditionDetail }): ReactElement {
  const navigation = useNavigation();
  const kinds = namesOf(REPAIRS).filter(
    (kind) => kind !== 'movie_rename' || movie.tmdb_id === null,
  );
  return (
    <Fold label="A duplicate, or a bigger fault" isInUse={false}>
      <Stack gap={0}>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            title={REPAIRS[kind]}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('Repair', { kind, editionId, movieId: movie.id }),
              )
            }
          />
        ))}
      </Stack>
    </Fold>
  );
}

function SuggestFixForm({ edition }: { edition: EditionDetail }): ReactElement {
  const navigation = useNavigation();
  const { toast } = useOverlays();
  const fields = useEditionForm(edition);
  const why = useForm({ resolver: zodResolver(reasonForm), defaultValues: { reason: '' } });
  const [movie, setMovie] = useState<Movie | null>(null);
  const allowLeaving = useLeaveGuard(
    [fields.formState.isDirty, why.formState.isDirty, movie].some(Boolean),
  );
  const suggestChanges = useSuggestion('edition', edition.id);
  const suggestMove = useSuggestion('movie_link', edition.id);

  const submit = useSubmit(fields, (values) =>
    why.handleSubmit(async ({ reason }) => {
      const changes = changedFields(edition, values);
      const hasChanges = Object.keys(changes).length > 0;
      if (!hasChanges && !movie) throw refusal('Change at least one field.');
      if (hasChanges) await suggestChanges({ proposed_changes: changes, reason });
      if (movie) await suggestMove({ proposed_changes: { movie_id: movie.id }, reason });
      toast('Thank you. A moderator will look at it.');
      allowLeaving();
      navigation.goBack();
    })(),
  );

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <EditionHints form={fields} movie={movie ?? edition.movie} except={edition.id} />
          <SubmitButton label="Submit suggestion" action={submit} />
        </>
      }
    >
      <MovieHeading movie={edition.movie}>
        <Text variant="small" tone="muted">
          {editionName(edition)}
        </Text>
      </MovieHeading>
      <MovieChoice current={edition.movie} chosen={movie} onChange={setMovie} />
      <Repairs edition={edition} />
      <Section title="Change what is wrong" />
      <EditionFields form={fields} />
      <Field
        control={why.control}
        name="reason"
        label="Reason"
        multiline
        hint="10 to 500 characters. Say where you saw it, such as on the spine."
      />
    </Screen>
  );
}

export function SuggestFixScreen({ route: { params } }: ScreenProps<'SuggestFix'>): ReactElement {
  return (
    <ScreenFor title={TITLE} result={useEdition(params.editionId)}>
      {(edition) => <SuggestFixForm edition={edition} />}
    </ScreenFor>
  );
}
